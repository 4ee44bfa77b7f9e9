import { run } from './shell.mjs';

// Installing from a git URL runs `prepare` and not `prepack`. But so does every install in a
// checkout, npm's own in its clone included, and those should build nothing.
const { env } = process;
const inClone = Boolean(env._PACOTE_NO_PREPARE_);
if (inClone && env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
  console.error('Add --install-links, or npm leaves only a link to a temporary folder.');
  process.exit(1);
}
if (env.npm_package_resolved && !inClone) run('npm run -s prepack --no-ignore-scripts');
