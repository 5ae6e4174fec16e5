import type { KeptSession } from '../programme/favourite';
import type { Entry, Timetable } from '../programme/timetable';
import { intervalOf } from '../time/interval';
import { wallClock } from '../time/zone';
import { findConflicts } from './conflicts';

export interface Itinerary {
  entries: Entry[];
  flags: Map<Entry, 'conflict' | 'dropped'>;
}

function entryOfDropped(id: string, { title, start, end, timezone }: KeptSession): Entry {
  const { startMs, endMs } = intervalOf({ start, end });
  return {
    session: {
      id,
      title,
      start,
      end,
      type: 'session',
      track: '',
      roomId: null,
      speakerIds: [],
      cancelled: false,
    },
    ...{
      startMs,
      endMs,
      from: wallClock(startMs, timezone),
      to: wallClock(endMs, timezone),
      room: undefined,
    },
  };
}

/** This edition's stars by time. A cancelled or dropped session stays listed, and conflicts with nothing. */
export function buildItinerary(stars: ReadonlyMap<string, KeptSession>, timetable: Timetable): Itinerary {
  const entries: Entry[] = [];
  const flags: Itinerary['flags'] = new Map();
  for (const [id, kept] of stars) {
    if (kept.editionId !== timetable.edition.id) continue;
    const current = timetable.entry(id);
    const entry = current ?? entryOfDropped(id, kept);
    entries.push(entry);
    if (!current) flags.set(entry, 'dropped');
  }
  for (const entry of findConflicts(entries.filter((each) => !each.session.cancelled && !flags.has(each))))
    flags.set(entry, 'conflict');
  return {
    entries: entries.sort((a, b) => a.startMs - b.startMs || a.session.title.localeCompare(b.session.title)),
    flags,
  };
}
