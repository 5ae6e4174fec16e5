import { randomUUID } from 'node:crypto';
import type { EditionRecord } from '@conference/api/admin/editions';
import { EditionInput } from '@conference/domain/organising/edition-input';
import type { Edition } from '@conference/domain/programme/records';
import type { Records } from './records';
import { expectVersion, found, versionOfFields } from './versions';

export function editionRecord(edition: Edition): EditionRecord {
  return { ...edition, version: versionOfFields(edition, EditionInput.entries) };
}

function withYear(details: EditionInput): EditionInput & { year: number } {
  return { ...details, year: Number(details.startDate.slice(0, 4)) };
}

async function carryOver(records: Records, from: string, to: string): Promise<void> {
  const documents = await records.findDocuments(from);
  if (documents) await records.saveDocuments(to, documents);
  const { rooms } = await records.readDraft(from);
  const copies = rooms.map((room) => ({ ...room, id: randomUUID(), editionId: to }));
  await records.saveDraft(to, { sessions: [], speakers: [], rooms: copies });
  await records.copyVenuePlan(from, to);
}

export async function addEdition(
  records: Records,
  details: EditionInput,
  copyFrom?: string | null,
): Promise<Edition> {
  const source = copyFrom ? found(await records.findEdition(copyFrom)) : undefined;
  const edition = { ...withYear(details), id: randomUUID(), active: false, logoUrl: source?.logoUrl ?? null };
  await records.saveEdition(edition);
  if (source) await carryOver(records, source.id, edition.id);
  await records.audit('edition.added', edition.name);
  return edition;
}

async function replaceEdition(records: Records, edition: Edition): Promise<Edition> {
  await records.saveEdition(edition);
  await records.audit('edition.changed', edition.name);
  return edition;
}

export function changeEdition(
  records: Records,
  edition: Edition,
  { version, ...details }: EditionInput & { version: string },
): Promise<Edition> {
  expectVersion(editionRecord(edition).version, version);
  return replaceEdition(records, { ...edition, ...withYear(details) });
}

export async function setLogo(records: Records, edition: Edition, picture?: Uint8Array): Promise<void> {
  await replaceEdition(records, {
    ...edition,
    logoUrl: picture ? await records.storePicture(picture) : null,
  });
}

/** Asking twice does nothing more, and deactivating an edition never ends another that took its place. */
export async function setActive(records: Records, edition: Edition, active: boolean): Promise<void> {
  if (edition.active === active) return;
  await records.setActiveEdition(active ? edition.id : null);
  await records.audit(active ? 'edition.activated' : 'edition.deactivated', edition.name);
}

export async function findActiveEdition(records: Records): Promise<Edition | undefined> {
  return (await records.listEditions()).find(({ active }) => active);
}
