import { createHash, randomBytes } from 'node:crypto';
import { Refusal, unauthorised } from '@conference/api/problem';
import { DAY_MS, HOUR_MS } from '@conference/domain/time/interval';
import type { Database } from '../database/tables';
import { newId } from '../ids';

export const TOKEN_LIFE_MS = 400 * DAY_MS;

export interface SignIn {
  userId: string;
  sessionId: string;
}

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueToken(
  db: Database,
  email: string,
  now: number,
): Promise<SignIn & { token: string }> {
  const { id: userId } = await db
    .insertInto('users')
    .values({ id: newId(), email })
    .onConflict((row) => row.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const [sessionId, token] = [newId(), randomBytes(32).toString('base64url')];
  await db
    .insertInto('sign_ins')
    .values({ id: sessionId, user_id: userId, token_hash: hashOf(token), last_used_at: now })
    .execute();
  return { token, userId, sessionId };
}

export async function authenticate(
  db: Database,
  authorization: string | undefined,
  now: number,
): Promise<SignIn> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  const signIn = await db
    .selectFrom('sign_ins')
    .selectAll()
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  if (!signIn || signIn.last_used_at + TOKEN_LIFE_MS <= now) throw new Refusal(unauthorised);
  // Once an hour is exact enough, and keeps reads from writing.
  if (signIn.last_used_at + HOUR_MS < now) {
    await db.updateTable('sign_ins').set({ last_used_at: now }).where('id', '=', signIn.id).execute();
  }
  return { userId: signIn.user_id, sessionId: signIn.id };
}
