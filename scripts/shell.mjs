import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join, resolve } from 'node:path';

export const environment = {
  ...process.env,
  PATH: resolve('node_modules/.bin') + delimiter + process.env.PATH,
};

/** Runs a set-up command, or exits. Its output goes to stderr: stdout is for answers alone. */
export function run(command, options) {
  const settings = { shell: true, stdio: ['ignore', 2, 2], env: environment, ...options };
  const { status } = spawnSync(command, settings);
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}

function digest(inputs) {
  const hash = createHash('sha256');
  for (const input of inputs) {
    const inside = statSync(input).isDirectory() ? readdirSync(input, { recursive: true }) : [''];
    for (const file of inside.sort().map(name => join(input, name))) {
      if (statSync(file).isFile()) hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Does the work unless `stamp` shows that it was done for these very inputs. */
export function whenChanged(stamp, inputs, work, setting = '') {
  const now = `${digest(inputs)} ${process.versions.modules}${setting}`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === now) return;
  work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, now);
}

export const findProgram = (...names) =>
  names
    .flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
    .find(existsSync);
