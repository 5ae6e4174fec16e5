import type { Edition, ProgrammeContent, Room, Session, Speaker } from '@conference/domain/programme/records';
import { zonedIso } from '@conference/domain/time/zone';
import type { SourceSession } from './source';

export interface Merged {
  content: ProgrammeContent;
  changes: Record<'added' | 'changed' | 'removed', string[]>;
}

/** Finds each source session's stored twin. Where a file repeats an id, a sitting at the same time is matched first. */
function matchSessions(stored: Session[], source: SourceSession[]): (Session | undefined)[] {
  const unmatched = new Set(stored);
  const matches: (Session | undefined)[] = [];
  for (const sameTime of [true, false]) {
    const keyOf = ({ sourceId, title }: Session | SourceSession, startMs: number): string =>
      `${sourceId ?? title}/${sameTime ? startMs : ''}`;
    const waiting = new Map<string, Session[]>();
    for (const session of [...unmatched].reverse()) {
      const key = keyOf(session, Date.parse(session.start));
      if (!waiting.get(key)?.push(session)) waiting.set(key, [session]);
    }
    source.forEach((session, index) => {
      const match = (matches[index] ??= waiting.get(keyOf(session, session.startMs))?.pop());
      if (match) unmatched.delete(match);
    });
  }
  return matches;
}

/** The draft after an import. Ids, room positions and whatever else the file does not carry are kept. */
export function mergeProgramme(
  draft: ProgrammeContent,
  source: SourceSession[],
  edition: Edition,
  newId: () => string,
): Merged {
  const editionId = edition.id;
  const rooms = [...draft.rooms];
  const roomsByName = new Map(rooms.map((room) => [room.name, room]));
  function roomNamed(name: string): Room {
    const known = roomsByName.get(name);
    if (known) return known;
    const room: Room = {
      id: newId(),
      editionId,
      name,
      floor: null,
      lon: null,
      lat: null,
      kind: 'room',
      service: null,
    };
    roomsByName.set(name, room);
    rooms.push(room);
    return room;
  }
  const storedSpeakers = new Map(draft.speakers.map((speaker) => [speaker.name, speaker]));
  const speakers = new Map<string, Speaker>();
  function speakerId(name: string): string {
    const speaker = speakers.get(name) ??
      storedSpeakers.get(name) ?? { id: newId(), name, organisation: '', bio: '', photoUrl: null };
    speakers.set(name, speaker);
    return speaker.id;
  }

  const matches = matchSessions(draft.sessions, source);
  const kept = new Set(matches);
  const removed = draft.sessions.filter((session) => !kept.has(session)).map(({ id }) => id);
  const changes: Merged['changes'] = { added: [], changed: [], removed };
  const sessions = source.map(
    ({ sourceId, type, title, description, track, room, startMs, endMs, speakers: names }, index) => {
      const before = matches[index];
      const session: Session = {
        ...(before ?? { id: newId(), editionId, tags: [], cancelled: false }),
        ...{ sourceId, type, title, description, track },
        roomId: room === null ? null : roomNamed(room).id,
        start: zonedIso(startMs, edition.timezone),
        end: zonedIso(endMs, edition.timezone),
        speakerIds: names.map(speakerId),
      };
      if (!before) changes.added.push(session.id);
      else if (
        (['title', 'start', 'end', 'roomId'] as const).some((field) => before[field] !== session[field])
      ) {
        changes.changed.push(session.id);
      }
      return session;
    },
  );
  return { content: { sessions, rooms, speakers: [...speakers.values()] }, changes };
}
