import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import * as core from './migrations/001-core';
import type { Database, Tables } from './tables';

const migrations = { '001-core': core };

function sqlite(dataFolder: string): Dialect {
  const database = new Sqlite(join(dataFolder, 'conference.sqlite'), { timeout: 15_000 });
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
  ]) {
    database.pragma(pragma);
  }
  // A transaction that reads first and writes later would fail, not wait, while a command writes beside the server.
  const prepare = (source: string): Sqlite.Statement =>
    database.prepare(source === 'begin' ? 'begin immediate' : source);
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}

function postgres(connectionString: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString });
  pool.on('error', (error) => console.error(`An idle database connection failed: ${error.message}`));
  return new PostgresDialect({ pool });
}

export async function openDatabase(dataFolder: string, databaseUrl: string | undefined): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: databaseUrl ? postgres(databaseUrl) : sqlite(dataFolder) });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
