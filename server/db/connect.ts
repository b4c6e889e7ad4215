import { mkdirSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, PostgresAdapter, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';

import { sqliteFile } from '../data-folder';
import type { Settings } from '../settings';
import { ReadAsideDriver } from './sqlite-driver';
import type { Database } from './tables';

/** Kysely assumes otherwise, and a migration that was cut short would then leave the data unopenable. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqliteDialect(dataDir: string): Dialect {
  const database = new Sqlite(sqliteFile(dataDir));
  database.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('cache_size = -65536');
  // SQLite rolls back by itself on a full disk, and a second rollback's error would hide the cause.
  const prepare = (text: string): Sqlite.Statement =>
    database.prepare(text === 'rollback' && !database.inTransaction ? 'select 1' : text);
  const main = { prepare, close: () => database.close() };
  const driver = new ReadAsideDriver(main, new Sqlite(sqliteFile(dataDir), { readonly: true }));
  return Object.assign(new SqliteDialect({ database: main }), {
    createDriver: () => driver,
    createAdapter: () => new TransactionalSqliteAdapter(),
  });
}

function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // The pool replaces a connection that breaks, idle or in use; unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

export function connect({ DATA_DIR, DATABASE_URL }: Settings): Database {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR) });
}

export const onPostgres = (db: Database): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** Runs several reads against one moment. */
export function readConsistently<T>(db: Database, read: (db: Database) => Promise<T>): Promise<T> {
  return (onPostgres(db) ? db.transaction().setIsolationLevel('repeatable read') : db.transaction()).execute(
    read,
  );
}
