import { createHash } from 'node:crypto';
import { editedMeanwhile } from '@conference/api/admin/versions';
import { notFound, Refusal } from '@conference/api/problem';

/** A version is a digest of the content, so an import, a restore or the command line changes it too. */
export function versionOf(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url').slice(0, 16);
}

/** Of the named fields alone: a new photo or map position does not conflict with a form that lacks it. */
export function versionOfFields(record: object, fields: object): string {
  return versionOf(Object.keys(fields).map((field) => (record as Record<string, unknown>)[field]));
}

export function expectVersion(current: string, read: string): void {
  if (current !== read) throw new Refusal(editedMeanwhile);
}

export function found<Record>(record: Record | undefined): Record {
  if (record === undefined) throw new Refusal(notFound);
  return record;
}
