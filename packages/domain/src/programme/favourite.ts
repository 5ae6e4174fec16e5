import * as v from 'valibot';
import { Id, Instant, OptionalText } from '../schema';
import { TimeZone } from '../time/zone';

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
