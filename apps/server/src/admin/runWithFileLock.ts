import Sqlite from 'better-sqlite3';

import { isBusyError } from '../database/databaseErrors.ts';

/**
 * Throws at once when another run holds the lock. The lock is SQLite's, on an empty file: the
 * kernel releases it when the process dies, so a killed run leaves no stale lock.
 */
export async function runWithFileLock<Result>(
  lockPath: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const lock = new Sqlite(lockPath, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw isBusyError(error) ? new Error(`Another run holds the lock ${lockPath}`) : error;
  }
  try {
    return await task();
  } finally {
    lock.close();
  }
}
