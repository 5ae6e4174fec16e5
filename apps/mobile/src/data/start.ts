import { syncOwnProfile } from './accounts/own-profile';
import { syncRevocations } from './accounts/sign-out';
import { syncFavourites } from './favourites/sync';
import { timetableOf } from './programme/programme';
import { syncTexts } from './programme/sync';
import type { Runtime } from './runtime';
import { syncServiceInfo } from './server/service-info';

function followOutline({ store, sync }: Runtime): () => void {
  let followed = timetableOf(store);
  return store.subscribe(() => {
    if (timetableOf(store) === followed) return;
    followed = timetableOf(store);
    void sync.run(syncTexts);
  });
}

/** Starts all that the first screen does not wait for. Returns the way to stop it. */
export function startServices(runtime: Runtime): () => void {
  for (const task of [syncTexts, syncFavourites, syncOwnProfile, syncRevocations, syncServiceInfo]) {
    void runtime.sync.add(task);
  }
  void runtime.store.compact();
  return followOutline(runtime);
}
