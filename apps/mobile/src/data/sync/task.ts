import type { Client } from '@conference/api/client';
import type { Server } from '../server/server';
import type { Store } from '../store/store';

export interface SyncContext {
  store: Store;
  server: Server;
  /** Calls as the account, or with no token in a task of the device. */
  client: Client;
  /** The account's id, or `DEVICE`. */
  owner: string;
}

/** Brings one kind of stored data level with the server. It may fail at any point, and is then tried again. */
export interface SyncTask {
  name: string;
  /** An `account` task runs for every stored account, active or not. */
  scope: 'device' | 'account';
  run(context: SyncContext): Promise<void>;
}
