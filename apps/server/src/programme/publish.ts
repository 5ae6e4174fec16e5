import { keepSession } from '@conference/domain/programme/favourite';
import { Timetable } from '@conference/domain/programme/timetable';
import { writeFact } from '../database/facts';
import type { Database } from '../database/tables';
import { newId } from '../ids';
import { type Draft, saveDraft } from './drafts';

const ROWS_PER_INSERT = 500;

/** Saves the draft, releases it and makes its edition the active one. The same content twice makes one release. */
export async function publish(tx: Database, draft: Draft, now: number): Promise<void> {
  const edition = { ...draft.edition, active: true };
  await saveDraft(tx, { ...draft, edition });
  await writeFact(tx, 'active_edition', edition.id);

  const sessions = draft.sessions.toSorted(
    (a, b) => Date.parse(a.start) - Date.parse(b.start) || (a.id < b.id ? -1 : 1),
  );
  const content = JSON.stringify({
    edition,
    sessions,
    speakers: draft.speakers,
    rooms: draft.rooms,
  } satisfies Draft);
  const last = await tx
    .selectFrom('releases')
    .selectAll()
    .where('edition_id', '=', edition.id)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last?.content_json === content) return;

  const release = { id: newId(), edition_id: edition.id, number: (last?.number ?? 0) + 1, published_at: now };
  await tx
    .insertInto('releases')
    .values({ ...release, content_json: content })
    .execute();
  await tx.updateTable('editions').set({ release_id: release.id }).where('id', '=', edition.id).execute();

  const kept = new Timetable(draft).entries.map((entry) => ({
    id: entry.session.id,
    kept_json: JSON.stringify(keepSession(entry, edition)),
  }));
  for (let first = 0; first < kept.length; first += ROWS_PER_INSERT) {
    await tx
      .insertInto('published_sessions')
      .values(kept.slice(first, first + ROWS_PER_INSERT))
      .onConflict((same) =>
        same.column('id').doUpdateSet((row) => ({ kept_json: row.ref('excluded.kept_json') })),
      )
      .execute();
  }
}
