import type { Kysely } from 'kysely';

import { executeStatements } from '../executeStatements.ts';

export function up(database: Kysely<unknown>): Promise<void> {
  return executeStatements(database, [
    `CREATE TABLE users (
      id TEXT PRIMARY KEY,
      email TEXT NOT NULL UNIQUE,
      handle TEXT UNIQUE,
      displayName TEXT,
      searchText TEXT NOT NULL DEFAULT '',
      createdAt INTEGER NOT NULL,
      suspendedAt INTEGER,
      CHECK (handle IS NULL OR displayName IS NOT NULL)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE retiredHandles (handle TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,

    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      createdAt INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX sessionsByUser ON sessions (userId)`,

    `CREATE TABLE verificationCodes (
      email TEXT NOT NULL,
      purpose TEXT NOT NULL CHECK (purpose IN ('sign_in', 'email_change', 'account_deletion')),
      codeHash TEXT NOT NULL,
      expiresAt INTEGER NOT NULL,
      wrongAttemptCount INTEGER NOT NULL,
      PRIMARY KEY (email, purpose)
    ) STRICT, WITHOUT ROWID`,

    `CREATE TABLE rateLimitEvents (
      id INTEGER PRIMARY KEY,
      key TEXT NOT NULL,
      expiresAt INTEGER NOT NULL
    ) STRICT`,
    `CREATE INDEX rateLimitEventsByKey ON rateLimitEvents (key, expiresAt)`,

    `CREATE TABLE contacts (
      ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      contactUserId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      addedAt INTEGER NOT NULL,
      PRIMARY KEY (ownerId, contactUserId),
      CHECK (ownerId <> contactUserId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX contactsByContactUser ON contacts (contactUserId)`,

    `CREATE TABLE blocks (
      blockerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      blockedId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      createdAt INTEGER NOT NULL,
      PRIMARY KEY (blockerId, blockedId),
      CHECK (blockerId <> blockedId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX blocksByBlocked ON blocks (blockedId)`,
  ]);
}
