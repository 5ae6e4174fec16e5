import { getMe, noProfile, putMe } from '@conference/api/accounts';
import { isRefusal } from '@conference/api/problem';
import {
  MAX_ACCOUNTS_PER_DEVICE,
  type Profile,
  type ProfileInput,
} from '@conference/domain/accounts/profile';
import { adoptGuestStars } from '../favourites/favourites';
import type { Runtime } from '../runtime';
import type { Store } from '../store/store';
import { put } from '../store/tables';
import { type Account, accountById, activation, ownProfile, storedAccounts } from './account';
import type { AuthSession } from './auth-client';
import { revocationOf, syncRevocations } from './sign-out';

export class TooManyAccounts extends Error {}

export function accountWithEmail(store: Store, email: string): Account | undefined {
  return storedAccounts(store).find((account) => account.email === email);
}

export function hasRoomForAccount(store: Store): boolean {
  return storedAccounts(store).length < MAX_ACCOUNTS_PER_DEVICE;
}

/** The user's profile, or undefined for a newcomer who has yet to fill one in. */
export async function fetchProfile({ server }: Runtime, session: AuthSession): Promise<Profile | undefined> {
  try {
    return await server.withToken(await session.getToken()).call(getMe);
  } catch (error) {
    if (isRefusal(error, noProfile)) return undefined;
    throw error;
  }
}

export async function createProfile(
  { server }: Runtime,
  session: AuthSession,
  body: ProfileInput,
): Promise<Profile> {
  return server.withToken(await session.getToken()).call(putMe, { body });
}

/** Stores the account, or renews its token if it is stored already, and makes it the active one. */
export async function addAccount(
  { store, server, sync }: Runtime,
  { session, email, profile }: { session: AuthSession; email: string; profile: Profile },
): Promise<void> {
  const id = session.userId;
  const previous = accountById(store, id);
  if (!previous && !hasRoomForAccount(store)) throw new TooManyAccounts();

  const sessionTokenRef = `token.${session.sessionId}`;
  await server.secrets.write(sessionTokenRef, await session.getToken());
  const account = { id, email, sessionTokenRef, type: profile.type, displayName: profile.name };
  await store.write([
    ...activation({ ...account, lastUsedAt: Date.now(), needsSignIn: false }),
    put(ownProfile, id, 'me', profile),
    ...adoptGuestStars(store, id),
    ...(previous && previous.sessionTokenRef !== sessionTokenRef ? [revocationOf(previous)] : []),
  ]);
  void sync.runAll(id);
  void sync.run(syncRevocations);
}
