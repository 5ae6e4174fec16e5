import type { SessionOutline } from '@conference/domain/programme/records';

/** How many sessions each room and speaker has, by id. */
export function countSessions(sessions: readonly SessionOutline[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { roomId, speakerIds } of sessions) {
    for (const id of [roomId, ...speakerIds]) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

const byName = new Intl.Collator(undefined, { numeric: true });

export function sortByName<Named extends { name: string }>(records: readonly Named[]): Named[] {
  return records.toSorted((a, b) => byName.compare(a.name, b.name));
}
