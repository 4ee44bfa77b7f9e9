import { run } from './shell.mjs';

// Installing from a git URL runs `prepare` and not `prepack`. So does every install in a checkout,
// which should build nothing; npm sets this variable only when it is about to pack.
if (process.env.npm_package_resolved) run('npm run -s prepack --no-ignore-scripts');
