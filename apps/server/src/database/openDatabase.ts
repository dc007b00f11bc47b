import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';

import { createSqliteDialect } from './createSqliteDialect.ts';
import { assertSupportedVersion, migrateDatabase } from './migrateDatabase.ts';
import type { Database, Schema } from './schema.ts';
import { SqliteHandle } from './SqliteHandle.ts';

const DEFAULT_LOCK_TIMEOUT_MS = 10_000;
const MAX_MAPPED_BYTES = 2 * 1024 ** 3;

/** Closes the connection when `prepareDatabase` throws. */
async function connectDatabase(
  sqlite: Sqlite.Database,
  lockTimeoutMs: number,
  prepareDatabase: (database: Database) => Promise<void>,
): Promise<Database> {
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    // Overwrites deleted rows, so that an erased note does not remain in the file's free pages.
    sqlite.pragma('secure_delete = ON');
    // From here on, SqliteHandle waits for locks asynchronously.
    sqlite.pragma('busy_timeout = 0');

    const dialect = createSqliteDialect(new SqliteHandle(sqlite, lockTimeoutMs));
    const database = new Kysely<Schema>({ dialect });
    await prepareDatabase(database);
    return database;
  } catch (error) {
    sqlite.close();
    throw error;
  }
}

/** Opens or creates the database at `path`, and migrates it. */
export async function openDatabase(
  path: string,
  lockTimeoutMs = DEFAULT_LOCK_TIMEOUT_MS,
): Promise<Database> {
  const sqlite = new Sqlite(path, { timeout: lockTimeoutMs });
  sqlite.pragma('journal_mode = WAL');
  // Reads pages without a system call each, which makes an uncached Library page 4 times cheaper.
  sqlite.pragma(`mmap_size = ${MAX_MAPPED_BYTES}`);
  return connectDatabase(sqlite, lockTimeoutMs, migrateDatabase);
}

/** Neither creates nor migrates the database, and keeps its journal mode. */
export async function openExistingDatabase(path: string): Promise<Database> {
  const sqlite = new Sqlite(path, { fileMustExist: true, timeout: DEFAULT_LOCK_TIMEOUT_MS });
  return connectDatabase(sqlite, DEFAULT_LOCK_TIMEOUT_MS, assertSupportedVersion);
}
