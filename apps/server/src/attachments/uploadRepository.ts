import type { MediaKind, UploadFailureReason } from '@capsule/contract';
import type { NotNull, SelectQueryBuilder, Updateable } from 'kysely';

import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database, Schema } from '../database/schema.ts';
import type { AttachmentTable } from './attachmentTables.ts';

/** An attachment whose `uploadState` is `pending`. */
export interface PendingUpload {
  id: string;
  capsuleId: string;
  kind: MediaKind;
  uploadId: string;
  uploadSizeBytes: number;
  uploadActiveAt: number;
  meta: string;
}

function selectPendingUploads(
  database: Database,
): SelectQueryBuilder<Schema, 'attachments', PendingUpload> {
  return database
    .selectFrom('attachments')
    .select(['id', 'capsuleId', 'kind', 'uploadId', 'uploadSizeBytes', 'uploadActiveAt', 'meta'])
    .where('uploadId', 'is not', null)
    .$narrowType<{
      kind: MediaKind;
      uploadId: NotNull;
      uploadSizeBytes: NotNull;
      uploadActiveAt: NotNull;
    }>();
}

const selectPendingUpload = precompileQuery((database, bind: BindParameter<{ uploadId: string }>) =>
  selectPendingUploads(database).where('uploadId', '=', bind('uploadId')),
);

export async function findPendingUpload(
  database: Database,
  uploadId: string,
): Promise<PendingUpload | undefined> {
  const [upload] = await selectPendingUpload(database, { uploadId });
  return upload;
}

export function listPendingUploads(database: Database): Promise<PendingUpload[]> {
  return selectPendingUploads(database).execute();
}

/** Changes nothing when the upload has ended or its attachment was removed. */
async function updatePendingUpload(
  database: Database,
  uploadId: string,
  changes: Updateable<AttachmentTable>,
): Promise<void> {
  await database.updateTable('attachments').set(changes).where('uploadId', '=', uploadId).execute();
}

export function markUploadActive(
  database: Database,
  uploadId: string,
  uploadActiveAt: number,
): Promise<void> {
  return updatePendingUpload(database, uploadId, { uploadActiveAt });
}

export function markUploaded(
  database: Database,
  uploadId: string,
  fileColumns: Updateable<AttachmentTable>,
): Promise<void> {
  return updatePendingUpload(database, uploadId, {
    ...fileColumns,
    uploadState: 'uploaded',
    uploadId: null,
  });
}

export function markUploadFailed(
  database: Database,
  uploadId: string,
  failureReason: UploadFailureReason,
): Promise<void> {
  return updatePendingUpload(database, uploadId, {
    uploadState: 'failed',
    failureReason,
    uploadId: null,
  });
}
