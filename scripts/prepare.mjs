import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './shell.mjs';

const { env } = process;

/** Without --install-links, npm links a global install to its temporary clone and unpacks into that. */
function detachFromClone() {
  const home = join(execSync('npm root --global').toString().trim(), env.npm_package_name);
  const isLink = lstatSync(home, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(home) !== realpathSync('.')) return;
  unlinkSync(home);
  mkdirSync(home);
}

// Installing from a git URL runs `prepare` and not `prepack`. But so does every install in a
// checkout, npm's own in its clone included, and those should build nothing.
if (env.npm_package_resolved && !env._PACOTE_NO_PREPARE_) {
  if (env.npm_config_global === 'true' && /git-clone\w+$/.test(process.cwd())) detachFromClone();
  run('npm run -s prepack --no-global --no-ignore-scripts');
}
