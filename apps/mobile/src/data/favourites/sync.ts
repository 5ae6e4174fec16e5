import { listFavourites, star, unstar } from '@conference/api/favourites';
import { Refusal } from '@conference/api/problem';
import { type Change, put, remove } from '../store/tables';
import type { SyncContext, SyncTask } from '../sync/task';
import { confirmedStars, type Tap, taps, tapsInOrder } from './favourites';

/** A refusal that waiting or signing in again would not change. */
function isFinal(error: unknown): boolean {
  return error instanceof Refusal && error.status !== 401 && error.status !== 429;
}

async function deliver(
  { client, owner }: SyncContext,
  { sessionId, starred, at, session }: Tap,
): Promise<Change[]> {
  const query = { age: String(Math.max(0, Date.now() - at)) };
  try {
    const outcome = await client.call(starred ? star : unstar, { params: { sessionId }, query });
    return [
      outcome.starred
        ? put(confirmedStars, owner, sessionId, session)
        : remove(confirmedStars, owner, sessionId),
    ];
  } catch (error) {
    if (isFinal(error)) return [];
    throw error;
  }
}

/** Sending and reading are one task, so a list that is on its way can never undo a newer tap. */
export const syncFavourites: SyncTask = {
  name: 'favourites',
  scope: 'account',
  async run(context) {
    const { store, client, owner } = context;
    for (const [key, tap] of tapsInOrder(store, owner)) {
      await store.write([...(await deliver(context, tap)), remove(taps, owner, key)]);
    }
    const favourites = await client.call(listFavourites);
    await store.replaceRows(
      confirmedStars,
      owner,
      new Map(favourites.map(({ sessionId, session }) => [sessionId, session])),
    );
  },
};
