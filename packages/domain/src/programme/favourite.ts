import * as v from 'valibot';
import { Id, Instant, OptionalText } from '../schema';
import { TimeZone } from '../time/zone';
import type { Edition } from './records';
import type { Entry } from './timetable';

/** Enough of a starred session to list it after a release drops it or a new edition begins. */
export const KeptSession = v.object({
  title: v.string(),
  start: Instant,
  end: Instant,
  roomName: OptionalText,
  editionId: Id,
  editionName: v.string(),
  timezone: TimeZone,
});
export type KeptSession = v.InferOutput<typeof KeptSession>;

export const Favourite = v.object({
  accountId: Id,
  sessionId: Id,
  createdAt: Instant,
  /** The session as it was last published. */
  session: KeptSession,
});
export type Favourite = v.InferOutput<typeof Favourite>;

export function keepSession({ session, room }: Entry, edition: Edition): KeptSession {
  const { title, start, end } = session;
  const { id: editionId, name: editionName, timezone } = edition;
  return { title, start, end, roomName: room?.name ?? '', editionId, editionName, timezone };
}
