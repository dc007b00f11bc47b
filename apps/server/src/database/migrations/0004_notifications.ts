import type { Kysely } from 'kysely';

import { executeStatements } from '../executeStatements.ts';

export function up(database: Kysely<unknown>): Promise<void> {
  return executeStatements(database, [
    `CREATE TABLE notificationEvents (
      id INTEGER PRIMARY KEY,
      capsuleId TEXT NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('sent', 'ready')),
      createdAt INTEGER NOT NULL
    ) STRICT`,
  ]);
}
