import { randomUUID } from 'node:crypto';
import type { ReleaseSummary } from '@conference/api/admin/programme';
import { problem, Refusal } from '@conference/api/problem';
import type { EditionDocuments } from '@conference/domain/organising/edition-input';
import type { Edition, ProgrammeContent } from '@conference/domain/programme/records';
import type { Records } from '../records';

export interface MemoryRecords extends Records {
  stars: { person: string; sessionId: string }[];
  log: { action: string; subject: string }[];
  pictures: Uint8Array[];
}

/** Stands in for the database, the media store and the other subjects. It has no transactions and tells nobody. */
export function memoryRecords(now: () => number): MemoryRecords {
  const editions = new Map<string, Edition>();
  const documents = new Map<string, EditionDocuments>();
  const drafts = new Map<string, ProgrammeContent>();
  const releases: (ReleaseSummary & { editionId: string; content: ProgrammeContent })[] = [];
  const draftOf = (id: string): ProgrammeContent =>
    drafts.get(id) ?? { sessions: [], speakers: [], rooms: [] };
  const releasesOf = (id: string): typeof releases => releases.filter(({ editionId }) => editionId === id);
  const starsOf = (ids: string[]): MemoryRecords['stars'] =>
    self.stars.filter((star) => ids.includes(star.sessionId));

  const self: MemoryRecords = {
    stars: [],
    log: [],
    pictures: [],
    now,
    listEditions: async () => [...editions.values()],
    findEdition: async (id) => editions.get(id),
    saveEdition: async (edition) => void editions.set(edition.id, edition),
    async setActiveEdition(activeId) {
      for (const [id, edition] of editions) editions.set(id, { ...edition, active: id === activeId });
    },
    findDocuments: async (id) => documents.get(id),
    saveDocuments: async (id, written) => void documents.set(id, written),
    readDraft: async (id) => draftOf(id),
    saveDraft: async (id, draft) => void drafts.set(id, draft),
    listReleases: async (id) => releasesOf(id),
    findRelease: async (editionId, releaseId) =>
      releasesOf(editionId).find(({ id }) => id === releaseId)?.content,
    async publish(editionId) {
      const content = draftOf(editionId);
      const number = releasesOf(editionId).length + 1;
      const publishedAt = new Date(now()).toISOString();
      const summary = { id: randomUUID(), number, publishedAt, sessions: content.sessions.length };
      releases.unshift({ ...summary, editionId, content });
      return summary;
    },
    async storePicture(bytes) {
      if (Buffer.from(bytes).toString('latin1', 1, 4) !== 'PNG') {
        throw new Refusal(problem(400, 'not_a_picture', 'That is not a picture.'));
      }
      return `/api/media/${self.pictures.push(bytes) - 1}`;
    },
    copyVenuePlan: async () => undefined,
    countPeopleWhoStarred: async (ids) => new Set(starsOf(ids).map(({ person }) => person)).size,
    readTotals: async (editionId) => ({
      favourites: starsOf(draftOf(editionId).sessions.map(({ id }) => id)).length,
      pendingRequests: 0,
      slots: 0,
      networkingChosen: false,
    }),
    audit: async (action, subject) => void self.log.unshift({ action, subject }),
  };
  return self;
}
