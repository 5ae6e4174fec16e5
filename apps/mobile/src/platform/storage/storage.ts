import { type DB, open } from '@op-engineering/op-sqlite';
import type { RxStorage } from 'rxdb/plugins/core';
import { RXDB_VERSION } from 'rxdb/plugins/utils';
import { createSqliteInstance } from './sqlite-instance';

let connection: DB | undefined;

/** RxDB's storage on phones: one SQLite file, with a table per collection. */
export const storage: RxStorage<unknown, unknown> = {
  name: 'op-sqlite',
  rxdbVersion: RXDB_VERSION,
  createStorageInstance: (params) =>
    createSqliteInstance((connection ??= open({ name: 'conference.sqlite' })), params),
};
