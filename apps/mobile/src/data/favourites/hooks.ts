import type { KeptSession } from '@conference/domain/programme/favourite';
import { activeOwner } from '../accounts/account';
import { useStored } from '../store/hooks';
import { starsOf } from './favourites';

/** The active account's stars, of every edition, by session id. */
export function useStars(): ReadonlyMap<string, KeptSession> {
  return useStored((store) => starsOf(store, activeOwner(store)));
}

export function useIsStarred(sessionId: string): boolean {
  return useStored((store) => starsOf(store, activeOwner(store)).has(sessionId));
}
