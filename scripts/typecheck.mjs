import { readdirSync } from 'node:fs';
import { run } from './shell.mjs';

for (const group of ['packages', 'apps']) {
  for (const workspace of readdirSync(group)) run(`npx tsc -p ${group}/${workspace}`);
}
