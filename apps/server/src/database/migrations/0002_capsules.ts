import type { Kysely } from 'kysely';

import { executeStatements } from '../executeStatements.ts';

export function up(database: Kysely<unknown>): Promise<void> {
  return executeStatements(database, [
    // The long columns come last, so that reading the others touches no overflow page.
    `CREATE TABLE capsules (
      id TEXT PRIMARY KEY,
      creatorId TEXT REFERENCES users ON DELETE SET NULL,
      status TEXT NOT NULL CHECK (status IN ('draft', 'sealed', 'unlocked', 'cancelled')),
      title TEXT NOT NULL,
      color TEXT NOT NULL,
      isPrivate INTEGER NOT NULL CHECK (isPrivate IN (0, 1)),
      unlockAt INTEGER,
      sealedAt INTEGER,
      cancelledAt INTEGER,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      sealDigest TEXT,
      titleSearchText TEXT NOT NULL DEFAULT '',
      note TEXT NOT NULL,
      noteSearchText TEXT NOT NULL DEFAULT '',
      CHECK ((status = 'draft') = (sealedAt IS NULL)),
      CHECK ((status = 'cancelled') = (cancelledAt IS NOT NULL)),
      CHECK (status = 'draft' OR (unlockAt IS NOT NULL AND title <> ''))
    ) STRICT`,
    `CREATE INDEX capsulesByStatus ON capsules (status, unlockAt)`,
    `CREATE INDEX capsulesByCreator ON capsules (creatorId, sealedAt)`,

    `CREATE TABLE capsuleMembers (
      capsuleId TEXT NOT NULL REFERENCES capsules ON DELETE CASCADE,
      userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      role TEXT NOT NULL CHECK (role IN ('creator', 'recipient')),
      position INTEGER NOT NULL,
      sortKey INTEGER NOT NULL DEFAULT 0,
      notifiedSent INTEGER NOT NULL DEFAULT 0 CHECK (notifiedSent IN (0, 1)),
      notifiedReady INTEGER NOT NULL DEFAULT 0 CHECK (notifiedReady IN (0, 1)),
      openedAt INTEGER,
      saved INTEGER NOT NULL DEFAULT 0 CHECK (saved IN (0, 1)),
      PRIMARY KEY (capsuleId, userId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX capsuleMembersByUser ON capsuleMembers (userId, sortKey, capsuleId)`,
    `CREATE INDEX savedCapsuleMembersByUser ON capsuleMembers (userId, saved, sortKey, capsuleId)
      WHERE saved = 1`,

    // A capsule that outlived its creator's account is erased when its last recipient is gone.
    `CREATE TRIGGER deleteCapsuleWithoutMembers AFTER DELETE ON capsuleMembers
      WHEN NOT EXISTS (SELECT 1 FROM capsuleMembers WHERE capsuleId = OLD.capsuleId)
      BEGIN DELETE FROM capsules WHERE id = OLD.capsuleId; END`,
  ]);
}
