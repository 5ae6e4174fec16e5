import { keepSession } from '@conference/domain/programme/favourite';
import { activeOwner } from '../accounts/account';
import { timetableOf } from '../programme/programme';
import type { Runtime } from '../runtime';
import { queueTap, starsOf } from './favourites';
import { syncFavourites } from './sync';

/** Shows at once, and reaches the server when it can. Returns whether the session is now starred. */
export function toggleStar({ store, sync }: Runtime, sessionId: string): boolean {
  const owner = activeOwner(store);
  const kept = starsOf(store, owner).get(sessionId);
  const timetable = timetableOf(store);
  const entry = kept ? undefined : timetable?.entry(sessionId);
  const session = timetable && entry ? keepSession(entry, timetable.edition) : kept;
  if (!session) return false;
  void queueTap(store, owner, { sessionId, starred: !kept, session }).then(() =>
    sync.run(syncFavourites, owner),
  );
  return !kept;
}
