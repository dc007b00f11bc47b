import type { Kysely } from 'kysely';

import { executeStatements } from '../executeStatements.ts';

export function up(database: Kysely<unknown>): Promise<void> {
  return executeStatements(database, [
    `CREATE TABLE replies (
      sequenceNumber INTEGER PRIMARY KEY,
      capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
      id TEXT NOT NULL,
      authorId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      createdAt INTEGER NOT NULL,
      text TEXT NOT NULL,
      UNIQUE (capsuleId, id)
    ) STRICT`,
    `CREATE INDEX repliesByAuthor ON replies (authorId, capsuleId)`,

    // capsuleId has no foreign key: a report outlives the capsule and the reporter's membership.
    `CREATE TABLE reports (
      id TEXT NOT NULL,
      reporterId TEXT REFERENCES users ON DELETE SET NULL,
      reportedUserId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      capsuleId TEXT,
      reason TEXT NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'other')),
      createdAt INTEGER NOT NULL,
      details TEXT NOT NULL,
      UNIQUE (reporterId, id)
    ) STRICT`,
    `CREATE INDEX reportsByReportedUser ON reports (reportedUserId)`,
  ]);
}
