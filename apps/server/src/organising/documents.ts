import type { VersionedDocuments } from '@conference/api/admin/editions';
import { blanksIn, DOCUMENT_NAMES, EditionDocuments } from '@conference/domain/organising/edition-input';
import type { Edition } from '@conference/domain/programme/records';
import type { Records } from './records';
import { expectVersion, versionOfFields } from './versions';

const UNWRITTEN: EditionDocuments = { privacyNotice: '', terms: '', accessibilityStatement: '' };

export async function readDocuments(records: Records, { id }: Edition): Promise<VersionedDocuments> {
  const documents = (await records.findDocuments(id)) ?? UNWRITTEN;
  return { ...documents, version: versionOfFields(documents, EditionDocuments.entries) };
}

export async function changeDocuments(
  records: Records,
  edition: Edition,
  { version, ...documents }: VersionedDocuments,
): Promise<VersionedDocuments> {
  expectVersion((await readDocuments(records, edition)).version, version);
  await records.saveDocuments(edition.id, documents);
  await records.audit('documents.changed', edition.name);
  return readDocuments(records, edition);
}

/** A template with parts left to fill in is not shown to attendees. */
export async function readFinishedDocuments(records: Records, edition: Edition): Promise<EditionDocuments> {
  const documents = await readDocuments(records, edition);
  const finished = { ...UNWRITTEN };
  for (const name of DOCUMENT_NAMES)
    if (blanksIn(documents[name]).length === 0) finished[name] = documents[name];
  return finished;
}
