import { installAndBuild } from './shell.mjs';

installAndBuild();
process.argv.splice(2, 0, 'serve', '--demo');
await import('../dist/cli.js');
