import { sql } from 'kysely';

import type { AttachmentRow } from '../attachments/attachmentTables.ts';
import { parseAttachmentId } from '../attachments/storageKeys.ts';
import type { Database } from '../database/schema.ts';

export function listAttachmentsAfter(
  database: Database,
  afterId: string,
  maxRowCount: number,
): Promise<AttachmentRow[]> {
  return database
    .selectFrom('attachments')
    .selectAll()
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(maxRowCount)
    .execute();
}

export async function countStoredFiles(database: Database): Promise<number> {
  const { fileCount } = await database
    .selectFrom('attachments')
    .select(sql<number>`count(storageKey) + count(thumbnailKey)`.as('fileCount'))
    .executeTakeFirstOrThrow();
  return fileCount;
}

/**
 * Whether an attachment references `key`, or the server is writing or deleting its file. One
 * statement, because the server moves a key between the two tables at any time.
 */
export async function isKeyTracked(database: Database, key: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM fileDeletions WHERE storageKey = ${key}
    UNION ALL
    SELECT 1 FROM attachments
    WHERE id = ${parseAttachmentId(key) ?? null} AND ${key} IN (storageKey, thumbnailKey)
  `.execute(database);
  return rows.length > 0;
}

/** The time of the first migration. It identifies a database, and a restore keeps it. */
export async function getDatabaseCreatedAt(database: Database): Promise<string> {
  const { timestamp } = await database
    .withTables<{ migrations: { name: string; timestamp: string } }>()
    .selectFrom('migrations')
    .select('timestamp')
    .orderBy('name')
    .executeTakeFirstOrThrow();
  return timestamp;
}

/** Writes a consistent copy in one read transaction, which does not block the server's writes. */
export async function writeSnapshot(database: Database, snapshotPath: string): Promise<void> {
  await sql`VACUUM INTO ${snapshotPath}`.execute(database);
}

export async function listIntegrityFaults(database: Database): Promise<string[]> {
  const { rows } = await sql<{ integrity_check: string }>`PRAGMA integrity_check`.execute(database);
  return rows.map((row) => row.integrity_check).filter((message) => message !== 'ok');
}

export async function listForeignKeyFaults(database: Database): Promise<string[]> {
  const query = sql<{ table: string; parent: string }>`PRAGMA foreign_key_check`;
  const { rows } = await query.execute(database);
  return rows.map(({ table, parent }) => `a row of ${table} references no row of ${parent}`);
}
