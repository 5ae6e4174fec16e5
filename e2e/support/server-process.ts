import { resolve } from 'node:path';
import { demoProgramme } from '../../apps/server/src/demo/programme';
import { publish } from '../../apps/server/src/programme/publish';
import { startTestServer } from '../../apps/server/src/testing/test-server';

const now = Number(process.argv[3]);
const began = Date.now();
const server = await startTestServer({
  demo: process.argv[2] === 'true',
  webRoot: resolve('dist/web'),
  clock: () => now + Date.now() - began,
});
const { db } = server;

const commands = {
  nextCode: server.nextCode,
  starsOf: async (userId) =>
    (
      await db
        .selectFrom('favourites')
        .selectAll()
        .where('user_id', '=', userId)
        .where('starred', '=', 1)
        .execute()
    ).map((row) => row.session_id),
  revokeTokensOf: async (userId) =>
    void (await db.deleteFrom('sign_ins').where('user_id', '=', userId).execute()),
  release(changes) {
    const draft = demoProgramme(now);
    const sessions = draft.sessions
      .filter(({ id }) => changes[id] !== null)
      .map((session) => ({ ...session, ...changes[session.id] }));
    return db.transaction().execute((tx) => publish(tx, { ...draft, sessions }, now));
  },
};
process.on('message', async ({ command, argument }) =>
  process.send((await commands[command](argument)) ?? true),
);
process.on('disconnect', () => server.stop().then(() => process.exit()));
process.send(server.url);
