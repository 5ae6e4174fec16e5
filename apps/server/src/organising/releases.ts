import { draftChanged, type ReleaseSummary, type Review } from '@conference/api/admin/programme';
import { Refusal } from '@conference/api/problem';
import { concernsStarrers, reviewDraft } from '@conference/domain/organising/review';
import type { Edition, ProgrammeContent } from '@conference/domain/programme/records';
import type { Records } from './records';
import { found, versionOf } from './versions';

const NOTHING: ProgrammeContent = { sessions: [], speakers: [], rooms: [] };

export async function review(records: Records, edition: Edition): Promise<Review> {
  const draft = await records.readDraft(edition.id);
  const [latest] = await records.listReleases(edition.id);
  const changes = reviewDraft(
    latest ? found(await records.findRelease(edition.id, latest.id)) : NOTHING,
    draft,
  );
  const now = records.now();
  const sessionIds = changes
    .filter((change) => edition.active && concernsStarrers(change, now))
    .map(({ id }) => id);
  const peopleTold = sessionIds.length > 0 ? await records.countPeopleWhoStarred(sessionIds) : 0;
  return { version: versionOf(draft), changes, peopleTold };
}

/** Nobody publishes or discards a colleague's change that they have not seen. */
async function expectReviewed(
  records: Records,
  edition: Edition,
  version: string | undefined,
): Promise<void> {
  if (version !== undefined && version !== versionOf(await records.readDraft(edition.id))) {
    throw new Refusal(draftChanged);
  }
}

export async function publish(records: Records, edition: Edition, version?: string): Promise<ReleaseSummary> {
  await expectReviewed(records, edition, version);
  const release = await records.publish(edition.id);
  await records.audit('programme.published', `${edition.name} (${release.number})`);
  return release;
}

export async function restore(
  records: Records,
  edition: Edition,
  releaseId: string,
  version?: string,
): Promise<void> {
  const { number } = found((await records.listReleases(edition.id)).find(({ id }) => id === releaseId));
  await expectReviewed(records, edition, version);
  await records.saveDraft(edition.id, found(await records.findRelease(edition.id, releaseId)));
  await records.audit('programme.restored', `${edition.name} (${number})`);
}
