import { expect, onTestFinished, test, vi } from 'vitest';
import { openKeyring } from '../auth/keyring';
import { startTestServer } from '../testing/test-server';
import { startMailOutbox } from './outbox';

test.each([
  [451, 2],
  [550, 1],
])('after an SMTP %i a mail is tried %i times in all, then erased', async (responseCode, tries) => {
  // The server's own outbox stands at time zero, so nothing here is ever due for it.
  const { db, stop } = await startTestServer({ clock: () => 0 });
  const send = vi.fn().mockRejectedValueOnce({ responseCode });
  const outbox = startMailOutbox(db, openKeyring('', 'a key for this test'), send, Date.now);
  onTestFinished(() => outbox.stop().then(stop));
  const mail = { to: 'ana@example.org', subject: 'Hello', text: '' };
  await outbox.add(db, mail, Date.now() + 60_000);
  await expect
    .poll(() => db.selectFrom('mail_outbox').selectAll().execute(), { timeout: 30_000 })
    .toEqual([]);
  expect(send.mock.calls).toEqual(Array(tries).fill([mail]));
});
