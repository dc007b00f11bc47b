import type { Kysely } from 'kysely';

import { executeStatements } from '../executeStatements.ts';

export function up(database: Kysely<unknown>): Promise<void> {
  return executeStatements(database, [
    `CREATE TABLE pushTokens (
      sessionId TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      token TEXT NOT NULL UNIQUE,
      platform TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
      apnsEnvironment TEXT CHECK (apnsEnvironment IN ('sandbox', 'production'))
    ) STRICT`,

    // No index or foreign key: the insert is part of every unlock transaction.
    `CREATE TABLE notificationEvents (
      id INTEGER PRIMARY KEY,
      capsuleId TEXT NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('sent', 'ready')),
      createdAt INTEGER NOT NULL
    ) STRICT`,

    // AUTOINCREMENT: a row can be deleted while it is being sent, and its id must not be reused.
    // sessionId has no foreign key: after a sign-out the row must still fall back to email.
    `CREATE TABLE notificationDeliveries (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      capsuleId TEXT NOT NULL,
      userId TEXT NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('sent', 'ready')),
      channel TEXT NOT NULL CHECK (channel IN ('ios', 'android', 'email')),
      sessionId TEXT NOT NULL DEFAULT '',
      attemptCount INTEGER NOT NULL DEFAULT 0,
      dueAt INTEGER NOT NULL,
      UNIQUE (capsuleId, userId, type, sessionId),
      FOREIGN KEY (capsuleId, userId) REFERENCES capsuleMembers ON DELETE CASCADE,
      CHECK ((channel = 'email') = (sessionId = ''))
    ) STRICT`,
    `CREATE INDEX notificationDeliveriesByDueTime ON notificationDeliveries (channel, dueAt)`,
  ]);
}
