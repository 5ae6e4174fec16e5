import { listFavourites, star, unknownSession, unstar } from '@conference/api/favourites';
import { Refusal } from '@conference/api/problem';
import type { KeptSession } from '@conference/domain/programme/favourite';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { type Route, route } from '../http/route';

/** A star that was taken back stays as a row, so that an older tap from another device cannot revive it. */
async function recordTap(
  db: Database,
  userId: string,
  sessionId: string,
  starred: boolean,
  at: number,
): Promise<boolean> {
  if (
    !(await db.selectFrom('published_sessions').select('id').where('id', '=', sessionId).executeTakeFirst())
  ) {
    throw new Refusal(unknownSession);
  }
  const standing = await db
    .insertInto('favourites')
    .values({ user_id: userId, session_id: sessionId, starred: Number(starred), tapped_at: at })
    .onConflict((row) =>
      row.columns(['user_id', 'session_id']).doUpdateSet({
        starred: sql`case when favourites.tapped_at <= ${at} then excluded.starred else favourites.starred end`,
        tapped_at: sql`case when favourites.tapped_at <= ${at} then excluded.tapped_at else favourites.tapped_at end`,
      }),
    )
    .returning('starred')
    .executeTakeFirstOrThrow();
  return standing.starred === 1;
}

export function favouriteRoutes(db: Database): Route[] {
  return [
    route(listFavourites, async ({ userId }) => {
      const rows = await db
        .selectFrom('favourites')
        .innerJoin('published_sessions', 'id', 'session_id')
        .select(['session_id', 'tapped_at', 'kept_json'])
        .where('user_id', '=', userId)
        .where('starred', '=', 1)
        .orderBy('tapped_at')
        .execute();
      return rows.map((row) => ({
        accountId: userId,
        sessionId: row.session_id,
        createdAt: new Date(row.tapped_at).toISOString(),
        session: JSON.parse(row.kept_json) as KeptSession,
      }));
    }),
    ...[star, unstar].map((endpoint) =>
      route(endpoint, async ({ userId, params: { sessionId }, query: { age = 0 }, now }) => ({
        sessionId,
        starred: await recordTap(db, userId, sessionId, endpoint === star, now - age),
      })),
    ),
  ];
}
