import type { Updateable } from 'kysely';

import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database } from '../database/schema.ts';
import type { AttachmentRow, AttachmentTable, NewAttachmentRow } from './attachmentTables.ts';

const selectAttachment = precompileQuery((database, bind: BindParameter<{ id: string }>) =>
  database.selectFrom('attachments').selectAll().where('id', '=', bind('id')),
);

export async function findAttachment(
  database: Database,
  id: string,
): Promise<AttachmentRow | undefined> {
  const [attachment] = await selectAttachment(database, { id });
  return attachment;
}

const selectAttachments = precompileQuery((database, bind: BindParameter<{ capsuleId: string }>) =>
  database
    .selectFrom('attachments')
    .selectAll()
    .where('capsuleId', '=', bind('capsuleId'))
    .orderBy('position'),
);

export function listAttachments(database: Database, capsuleId: string): Promise<AttachmentRow[]> {
  return selectAttachments(database, { capsuleId });
}

export function insertAttachment(
  database: Database,
  row: NewAttachmentRow,
): Promise<AttachmentRow> {
  return database.insertInto('attachments').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateAttachment(
  database: Database,
  id: string,
  changes: Updateable<AttachmentTable>,
): Promise<AttachmentRow> {
  return database
    .updateTable('attachments')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A trigger queues the deletion of its stored files. */
export async function deleteAttachmentRow(
  database: Database,
  capsuleId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('attachments')
    .where('capsuleId', '=', capsuleId)
    .where('id', '=', id)
    .execute();
}

/** Counts pending uploads at their declared size, so that concurrent uploads share the quota. */
export async function sumStoredBytes(database: Database, creatorId: string): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('capsules')
    .innerJoin('attachments', 'attachments.capsuleId', 'capsules.id')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('totalBytes'))
    .where('creatorId', '=', creatorId)
    .where('uploadState', '!=', 'failed')
    .executeTakeFirstOrThrow();
  return totalBytes ?? 0;
}
