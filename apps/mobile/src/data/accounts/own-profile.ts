import { getMe } from '@conference/api/accounts';
import type { Profile } from '@conference/domain/accounts/profile';
import type { Store } from '../store/store';
import { DEVICE, put } from '../store/tables';
import type { SyncTask } from '../sync/task';
import { accountById, accounts, ownProfile } from './account';

async function keepProfile(store: Store, profile: Profile): Promise<void> {
  const { userId: id, type, name: displayName } = profile;
  const account = accountById(store, id);
  if (!account || JSON.stringify(profile) === JSON.stringify(store.rows(ownProfile, id).get('me'))) return;
  await store.write([
    put(ownProfile, id, 'me', profile),
    put(accounts, DEVICE, id, { ...account, type, displayName }),
  ]);
}

export const syncOwnProfile: SyncTask = {
  name: 'profile',
  scope: 'account',
  run: async ({ store, client }) => keepProfile(store, await client.call(getMe)),
};
