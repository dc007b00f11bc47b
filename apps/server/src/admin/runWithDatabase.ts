import { existsSync } from 'node:fs';

import { openExistingDatabase } from '../database/openDatabase.ts';
import type { Database } from '../database/schema.ts';

/** Never creates or migrates the database: a server of another release may be using it. */
export async function runWithDatabase<Result>(
  databasePath: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(databasePath)) throw new Error(`There is no database at ${databasePath}`);
  const database = await openExistingDatabase(databasePath);
  try {
    return await task(database);
  } finally {
    await database.destroy();
  }
}
