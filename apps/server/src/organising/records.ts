import type { ReleaseSummary } from '@conference/api/admin/programme';
import type { EditionDocuments } from '@conference/domain/organising/edition-input';
import type { Edition, ProgrammeContent } from '@conference/domain/programme/records';

type Act = 'added' | 'changed' | 'removed';

export type AuditAction =
  | `${'session' | 'speaker' | 'room'}.${Act}`
  | `edition.${'added' | 'changed' | 'activated' | 'deactivated'}`
  | `programme.${'published' | 'restored'}`
  | 'documents.changed';

/** What organising needs from the rest of the server, within the one transaction of a request. */
export interface Records {
  listEditions(): Promise<Edition[]>;
  /** In a request that writes, this locks the edition, so that a version is checked and replaced in one step. */
  findEdition(editionId: string): Promise<Edition | undefined>;
  /** Adds or replaces it. A change to the active edition reaches devices without publishing its draft. */
  saveEdition(edition: Edition): Promise<void>;
  /** Rolls every device over to that edition, or to none. */
  setActiveEdition(editionId: string | null): Promise<void>;
  findDocuments(editionId: string): Promise<EditionDocuments | undefined>;
  saveDocuments(editionId: string, documents: EditionDocuments): Promise<void>;

  readDraft(editionId: string): Promise<ProgrammeContent>;
  saveDraft(editionId: string, draft: ProgrammeContent): Promise<void>;
  /** Latest first. */
  listReleases(editionId: string): Promise<ReleaseSummary[]>;
  findRelease(editionId: string, releaseId: string): Promise<ProgrammeContent | undefined>;
  /** Releases the draft, and tells those whom it affects. */
  publish(editionId: string): Promise<ReleaseSummary>;

  /** Gives the picture's address. Refuses all but PNG, JPEG and WebP, with the code `not_a_picture`. */
  storePicture(bytes: Uint8Array): Promise<string>;
  copyVenuePlan(fromEditionId: string, toEditionId: string): Promise<void>;
  countPeopleWhoStarred(sessionIds: string[]): Promise<number>;
  readTotals(editionId: string): Promise<EditionTotals>;
  /** Logs an act of the organiser who is calling. */
  audit(action: AuditAction, subject: string): Promise<void>;
  now(): number;
}

export interface EditionTotals {
  favourites: number;
  pendingRequests: number;
  slots: number;
  networkingChosen: boolean;
}
