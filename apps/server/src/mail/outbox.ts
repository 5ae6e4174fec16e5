import { MINUTE_MS } from '@conference/domain/time/interval';
import type { Keyring } from '../auth/keyring';
import type { Database, Tables } from '../database/tables';
import { newId } from '../ids';
import type { Mail, SendMail } from './mailer';

const POLL_MS = 1_000;
const AT_ONCE = 10;
/** How long a process may hold a mail before another takes it to have died. */
const LEASE_MS = 2 * MINUTE_MS;

/** Mail is queued, encrypted, with the change that causes it, and erased once it is sent. */
export interface MailOutbox {
  add(tx: Database, mail: Mail, expiresAt: number): Promise<void>;
  wake(): void;
  stop(): Promise<void>;
}

export function startMailOutbox(
  db: Database,
  keyring: Keyring,
  send: SendMail,
  clock: () => number,
): MailOutbox {
  async function deliver({ id, sealed, due_at, expires_at, failures }: Tables['mail_outbox']): Promise<void> {
    const thisMail = db.updateTable('mail_outbox').where('id', '=', id);
    // Of several processes that saw it due, one moves its time and so wins it.
    const claim = thisMail.where('due_at', '=', due_at).set({ due_at: clock() + LEASE_MS });
    if (!(await claim.executeTakeFirstOrThrow()).numUpdatedRows) return;
    try {
      if (clock() < expires_at) await send(JSON.parse(keyring.unseal(sealed)) as Mail);
    } catch (error) {
      const { responseCode = 0, code } = error as { responseCode?: number; code?: string };
      console.error(`A mail was not sent (${responseCode || code}).`);
      if (responseCode < 500) {
        const retryAt = clock() + Math.min(POLL_MS * 2 ** failures, MINUTE_MS);
        await thisMail.set({ due_at: retryAt, failures: failures + 1 }).execute();
        return;
      }
    }
    await db.deleteFrom('mail_outbox').where('id', '=', id).execute();
  }

  async function drain(): Promise<void> {
    for (;;) {
      const due = await db
        .selectFrom('mail_outbox')
        .selectAll()
        .where('due_at', '<=', clock())
        .orderBy('due_at')
        .limit(AT_ONCE)
        .execute();
      if (due.length === 0) return;
      await Promise.all(due.map(deliver));
    }
  }

  let draining: Promise<void> | undefined;
  function wake(): void {
    draining ??= drain()
      .catch((error: Error) => console.error(`The mail queue failed: ${error.message}`))
      .finally(() => (draining = undefined));
  }
  const timer = setInterval(wake, POLL_MS);
  return {
    wake,
    async add(tx, mail, expiresAt) {
      const sealed = keyring.seal(JSON.stringify(mail));
      await tx
        .insertInto('mail_outbox')
        .values({ id: newId(), sealed, due_at: clock(), expires_at: expiresAt, failures: 0 })
        .execute();
    },
    async stop() {
      clearInterval(timer);
      await draining;
    },
  };
}
