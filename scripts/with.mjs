// Usage: node scripts/with.mjs STEP,STEP [COMMAND …]. Sets up what a command needs, then runs it.
import { spawnSync } from 'node:child_process';
import { setUp } from './setUp.mjs';
import { environment } from './shell.mjs';

const [steps, command, ...args] = process.argv.slice(2);
for (const step of steps.split(',')) setUp[step]();
if (command) {
  const options = { stdio: 'inherit', env: environment, shell: process.platform === 'win32' };
  process.exitCode = spawnSync(command, args, options).status ?? 1;
}
