import type { Kysely } from 'kysely';

import { executeStatements } from '../executeStatements.ts';

const statements = [
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    capsuleId TEXT NOT NULL REFERENCES capsules (id) ON DELETE CASCADE,
    kind TEXT NOT NULL
      CHECK (kind IN ('photo', 'video', 'audio', 'file', 'location', 'music', 'weather')),
    position INTEGER NOT NULL,
    uploadState TEXT NOT NULL CHECK (uploadState IN ('pending', 'uploaded', 'failed')),
    failureReason TEXT,
    uploadId TEXT,
    uploadSizeBytes INTEGER,
    uploadActiveAt INTEGER,
    fileName TEXT,
    mimeType TEXT,
    durationSec REAL,
    meta TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(meta)),
    storageKey TEXT,
    sizeBytes INTEGER,
    sha256 TEXT,
    thumbnailKey TEXT,
    thumbnailSizeBytes INTEGER,
    thumbnailSha256 TEXT,
    createdAt INTEGER NOT NULL,
    CHECK ((uploadState = 'failed') = (failureReason IS NOT NULL)),
    CHECK ((uploadState = 'pending') = (uploadId IS NOT NULL)),
    CHECK (uploadId IS NULL OR (uploadSizeBytes IS NOT NULL AND uploadActiveAt IS NOT NULL)),
    CHECK (
      (storageKey IS NOT NULL) =
      (uploadState = 'uploaded' AND kind IN ('photo', 'video', 'audio', 'file'))
    ),
    CHECK (storageKey IS NULL OR (sizeBytes IS NOT NULL AND sha256 IS NOT NULL)),
    CHECK (
      thumbnailKey IS NULL OR (thumbnailSizeBytes IS NOT NULL AND thumbnailSha256 IS NOT NULL)
    )
  ) STRICT`,
  `CREATE INDEX attachmentsByCapsule ON attachments (capsuleId, position)`,
  `CREATE UNIQUE INDEX attachmentsByUpload ON attachments (uploadId)
    WHERE uploadId IS NOT NULL`,
  `CREATE UNIQUE INDEX attachmentsByMetaKind ON attachments (capsuleId, kind)
    WHERE kind IN ('location', 'music', 'weather')`,

  `CREATE TABLE fileDeletions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    attachmentId TEXT NOT NULL,
    storageKey TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX fileDeletionsByKey ON fileDeletions (storageKey)`,

  // SQLite fires this trigger for cascading deletes too, so no caller can orphan a file.
  `CREATE TRIGGER queueFilesOfDeletedAttachment AFTER DELETE ON attachments BEGIN
    INSERT INTO fileDeletions (attachmentId, storageKey)
      SELECT OLD.id, OLD.storageKey WHERE OLD.storageKey IS NOT NULL;
    INSERT INTO fileDeletions (attachmentId, storageKey)
      SELECT OLD.id, OLD.thumbnailKey WHERE OLD.thumbnailKey IS NOT NULL;
  END`,
  `CREATE TRIGGER queueReplacedThumbnail AFTER UPDATE OF thumbnailKey ON attachments
    WHEN OLD.thumbnailKey IS NOT NULL AND OLD.thumbnailKey IS NOT NEW.thumbnailKey BEGIN
    INSERT INTO fileDeletions (attachmentId, storageKey) VALUES (OLD.id, OLD.thumbnailKey);
  END`,

  `CREATE TABLE fileRetentionLeases (
    id TEXT PRIMARY KEY,
    expiresAt INTEGER NOT NULL
  ) STRICT`,
];

export function up(database: Kysely<unknown>): Promise<void> {
  return executeStatements(database, statements);
}
