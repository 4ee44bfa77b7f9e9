#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import open from 'open';
import sirv from 'sirv';

/** Fixed, because the browser keeps the notes per address. */
const DEFAULT_PORT = '41961';

function refuse(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    const options = {
      port: { type: 'string', default: DEFAULT_PORT },
      'no-open': { type: 'boolean' },
    };
    return parseArgs({ options }).values;
  } catch (error) {
    return refuse(`${error.message}\nUsage: bible-study-notes [--port N] [--no-open]`);
  }
}

const { port, 'no-open': noOpen } = readOptions();
if (!/^\d+$/.test(port) || Number(port) > 65535)
  refuse(`--port takes a number up to 65535, not "${port}".`);

const app = sirv(fileURLToPath(new URL('../dist', import.meta.url)), { etag: true });
const server = createServer(app).listen(Number(port), '127.0.0.1', () => {
  const address = `http://127.0.0.1:${server.address().port}/`;
  console.log(`Bible Study Notes is at ${address}`);
  if (!noOpen) void open(address);
});
server.on('error', error =>
  refuse(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use; the app may be running already at http://127.0.0.1:${port}/.`
      : error.message,
  ),
);
