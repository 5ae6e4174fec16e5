import { rateLimited, Refusal } from '@conference/api/problem';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export interface Limit {
  most: number;
  perMs: number;
}

/** Counts in one statement in the database, so the limit holds across processes, restarts and parallel requests. */
export async function spendAttempt(
  db: Database,
  subject: string,
  { most, perMs }: Limit,
  now: number,
): Promise<void> {
  const { used } = await db
    .insertInto('attempts')
    .values({ subject, used: 1, resets_at: now + perMs })
    .onConflict((row) =>
      row.column('subject').doUpdateSet({
        used: sql`case when attempts.resets_at <= ${now} then 1 else attempts.used + 1 end`,
        resets_at: sql`case when attempts.resets_at <= ${now} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  if (used > most) throw new Refusal(rateLimited);
}
