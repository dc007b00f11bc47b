import type { Selectable } from 'kysely';

import type { Database } from '../database/schema.ts';
import type { FileDeletionTable } from './attachmentTables.ts';

export type FileDeletion = Selectable<FileDeletionTable>;

export async function insertFileDeletion(
  database: Database,
  attachmentId: string,
  storageKey: string,
): Promise<void> {
  await database.insertInto('fileDeletions').values({ attachmentId, storageKey }).execute();
}

export function listFileDeletions(
  database: Database,
  afterId: number,
  maxRowCount: number,
): Promise<FileDeletion[]> {
  return database
    .selectFrom('fileDeletions')
    .selectAll()
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(maxRowCount)
    .execute();
}

export async function deleteFileDeletions(database: Database, ids: number[]): Promise<void> {
  await database.deleteFrom('fileDeletions').where('id', 'in', ids).execute();
}

export async function hasFileDeletion(database: Database, storageKey: string): Promise<boolean> {
  const deletion = await database
    .selectFrom('fileDeletions')
    .select('id')
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  return deletion !== undefined;
}
