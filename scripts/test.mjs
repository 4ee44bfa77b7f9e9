import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { setUp } from './setUp.mjs';

const HERMESC = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const bundle = platform =>
  `react-native bundle --platform ${platform} --dev false --entry-file index.js --max-workers 2` +
  ` --bundle-output out/${platform}.js && "node_modules/hermes-compiler/hermesc/${HERMESC}/hermesc"` +
  ` -O -w -emit-binary -out out/${platform}.hbc out/${platform}.js`;

const SIDE_BY_SIDE = {
  'phone bundles and Hermes bytecode': `${bundle('ios')} && ${bundle('android')}`,
  types: 'tsc && tsc -p tsconfig.web.json && tsc -p tsconfig.node.json',
  jest: 'jest --maxWorkers 2',
  lint: 'eslint .',
  format: 'prettier --check .',
  codegen: 'react-native codegen --platform all --outputPath out/codegen',
};

const results = [];
async function check([name, command]) {
  const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const [status] = await once(child, 'close');
  results.push(status === 0);
  const shown = status !== 0 || name.match(/jest|browser/) ? `\n${output}` : '';
  console.log(`${status === 0 ? 'ok' : 'FAILED'}: ${name}${shown}`);
}

mkdirSync('out', { recursive: true });
setUp.ktlint();
const waiting = Object.entries(SIDE_BY_SIDE);
await Promise.all(
  Array.from({ length: Math.min(3, availableParallelism()) }, async () => {
    while (waiting.length > 0) await check(waiting.shift());
  }),
);
// Alone, since a starved browser misses its timeouts.
await check(['browser', 'playwright test']);

const failed = results.filter(passed => !passed).length;
console.log(`checks: ${results.length - failed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
