import { DEFAULT_ACCENT, type Edition } from '@conference/domain/programme/records';
import { wallClock } from '@conference/domain/time/zone';
import { readFrabXml } from '@conference/importers/programme/frab-xml';
import { type Merged, mergeProgramme } from '@conference/importers/programme/merge';
import { ImportError, type SourceProgramme } from '@conference/importers/programme/source';
import type { Database } from '../database/tables';
import { newId } from '../ids';
import { readWorkingDraft, saveDraft } from './drafts';
import { publish } from './publish';

export interface ImportOptions {
  timezone?: string;
  dryRun?: boolean;
  publish?: boolean;
  /** Allows a file that removes most of the programme. */
  force?: boolean;
}

export interface ImportResult {
  sessions: object[];
  changes: Merged['changes'];
  warnings: string[];
}

function editionFor(
  { name, venueName, timezone, sessions }: SourceProgramme,
  stored: Edition | undefined,
): Edition {
  const dates = sessions.map(({ startMs }) => wallClock(startMs, timezone).date).sort();
  const [startDate = '', endDate = ''] = [dates[0], dates.at(-1)];
  const edition = stored ?? {
    id: newId(),
    name,
    venueName,
    active: false,
    accentColour: DEFAULT_ACCENT,
    logoUrl: null,
  };
  return { ...edition, timezone, startDate, endDate, year: Number(startDate.slice(0, 4)) };
}

export async function importProgramme(
  db: Database,
  bytes: Uint8Array,
  options: ImportOptions,
  now: number,
): Promise<ImportResult> {
  const fallback = (await readWorkingDraft(db))?.edition.timezone;
  const source = readFrabXml(bytes, { chosen: options.timezone, fallback });
  return db.transaction().execute(async (tx) => {
    const stored = await readWorkingDraft(tx);
    const edition = editionFor(source, stored?.edition);
    const { content, changes } = mergeProgramme(
      stored ?? { sessions: [], speakers: [], rooms: [] },
      source.sessions,
      edition,
      newId,
    );
    if (!options.dryRun) {
      if (stored && !options.force && changes.removed.length * 2 > stored.sessions.length) {
        throw new ImportError(
          `The file would remove ${changes.removed.length} of ${stored.sessions.length} sessions. Add --force if that is right.`,
        );
      }
      const draft = { ...content, edition };
      await (options.publish ? publish(tx, draft, now) : saveDraft(tx, draft));
    }
    const sessions = source.sessions.map(({ room, defaulted }, index) => ({
      ...content.sessions[index],
      room,
      defaulted,
    }));
    return { sessions, changes, warnings: source.warnings };
  });
}
