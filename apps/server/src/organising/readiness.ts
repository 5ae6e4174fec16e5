import type { getActivationEffects } from '@conference/api/admin/editions';
import type { Output } from '@conference/api/endpoint';
import { type ChecklistStep, missingSteps } from '@conference/domain/organising/checklist';
import { type Edition, isPlaced } from '@conference/domain/programme/records';
import { readDocuments } from './documents';
import { findActiveEdition } from './editions';
import type { Records } from './records';

export async function findMissingSteps(records: Records, edition: Edition): Promise<ChecklistStep[]> {
  const { sessions, rooms } = await records.readDraft(edition.id);
  return missingSteps({
    ...(await records.readTotals(edition.id)),
    venueName: edition.venueName,
    documents: await readDocuments(records, edition),
    sessions: sessions.length,
    published: ((await records.listReleases(edition.id))[0]?.sessions ?? 0) > 0,
    rooms: rooms.length,
    unplacedRooms: rooms.filter((room) => !isPlaced(room)).length,
  });
}

export async function countActivationEffects(
  records: Records,
  edition: Edition,
): Promise<Output<typeof getActivationEffects>> {
  const publishedSessions = (await records.listReleases(edition.id))[0]?.sessions ?? 0;
  const active = await findActiveEdition(records);
  if (!active) return { publishedSessions, outgoing: null };
  const { favourites, pendingRequests } = await records.readTotals(active.id);
  return { publishedSessions, outgoing: { name: active.name, favourites, pendingRequests } };
}
