import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** The demo's second day at 10:05 in Madrid. */
export const DEMO_NOW = Date.parse('2027-06-09T10:05:00+02:00');

/** A real server with SMTP in a process of its own, for Playwright and Jest alike. Run from the repository's root. */
export async function startWorld({ demo = true } = {}) {
  const child = fork(resolve('e2e/support/server-process.ts'), [String(demo), String(DEMO_NOW)], {
    execArgv: ['--import', 'tsx'],
  });
  const reply = async () => (await once(child, 'message'))[0];
  const url = await reply();
  function ask(command, argument) {
    child.send({ command, argument });
    return reply();
  }
  return {
    url,
    nextCode: (email) => ask('nextCode', email),
    starsOf: (userId) => ask('starsOf', userId),
    revokeTokensOf: (userId) => ask('revokeTokensOf', userId),
    /** Publishes the demo again with these sessions changed, or dropped where the change is null. */
    release: (changes) => ask('release', changes),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
