import type { Edition, ProgrammeContent } from '@conference/domain/programme/records';
import { readFact } from '../database/facts';
import type { Database } from '../database/tables';

/** An edition with its programme. A draft changes freely; a release is a frozen copy of one. */
export interface Draft extends ProgrammeContent {
  edition: Edition;
}

/** The active edition's draft, or that of the edition that has yet to be published. */
export async function readWorkingDraft(db: Database): Promise<Draft | undefined> {
  const activeId = await readFact(db, 'active_edition');
  const editions = db.selectFrom('editions').selectAll();
  const row = await (activeId ? editions.where('id', '=', activeId) : editions).executeTakeFirst();
  return (
    row && {
      ...(JSON.parse(row.draft_json) as ProgrammeContent),
      edition: JSON.parse(row.edition_json) as Edition,
    }
  );
}

export async function saveDraft(db: Database, { edition, ...content }: Draft): Promise<void> {
  const row = { edition_json: JSON.stringify(edition), draft_json: JSON.stringify(content) };
  await db
    .insertInto('editions')
    .values({ id: edition.id, ...row })
    .onConflict((same) => same.column('id').doUpdateSet(row))
    .execute();
}
