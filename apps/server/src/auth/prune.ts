import type { Database } from '../database/tables';
import { TOKEN_LIFE_MS } from './tokens';

export async function pruneExpired(db: Database, now: number): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
  await db.deleteFrom('attempts').where('resets_at', '<=', now).execute();
  await db
    .deleteFrom('sign_ins')
    .where('last_used_at', '<=', now - TOKEN_LIFE_MS)
    .execute();
}
