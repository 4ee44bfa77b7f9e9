import { run } from './shell.mjs';

// Installing from a git URL runs `prepare` and not `prepack`. But so does every install in a
// checkout, npm's own in its clone included, and those should build nothing.
const { npm_package_resolved: packing, _PACOTE_NO_PREPARE_: inClone } = process.env;
if (packing && !inClone) run('npm run -s prepack --no-ignore-scripts');
