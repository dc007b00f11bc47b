import { randomUUID } from 'node:crypto';

import {
  findMediaLimitError,
  MAX_ATTACHMENT_COUNT,
  MediaKind,
  type AttachmentRequest,
  type MediaAttachmentRequest,
  type MetaAttachment,
} from '@capsule/contract';

import { authorizeAction } from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { resolveDeclaredMimeType } from '../media/fileNames.ts';
import { assertFreeSpace, FINALIZATION_COPY_COUNT } from './assertFreeSpace.ts';
import type { AttachmentKey } from './attachmentAccess.ts';
import {
  deleteAttachmentRow,
  findAttachment,
  insertAttachment,
  listAttachments,
  sumStoredBytes,
  updateAttachment,
} from './attachmentRepository.ts';
import type { AttachmentRow, NewAttachmentRow } from './attachmentTables.ts';

type ContentColumns = Omit<NewAttachmentRow, 'id' | 'capsuleId' | 'position' | 'createdAt'>;

function isMediaRequest(request: AttachmentRequest): request is MediaAttachmentRequest {
  return MediaKind.allows(request.kind);
}

function assertDeclaredLimits(request: MediaAttachmentRequest): void {
  const code = findMediaLimitError(request);
  if (code === null) return;
  const { kind, sizeBytes, durationSec = null } = request;
  const values = `sizeBytes ${sizeBytes} and durationSec ${durationSec}`;
  throw new ApiError(code, `${values} are outside the limits of kind ${kind}`);
}

function createUploadColumns(request: MediaAttachmentRequest, nowMs: number): ContentColumns {
  const fileName = request.fileName || null;
  return {
    kind: request.kind,
    uploadState: 'pending',
    failureReason: null,
    uploadId: randomUUID(),
    uploadSizeBytes: request.sizeBytes,
    uploadActiveAt: nowMs,
    fileName,
    mimeType: resolveDeclaredMimeType(fileName, request.mimeType ?? ''),
    sizeBytes: request.sizeBytes,
    durationSec: request.durationSec ?? null,
    meta: JSON.stringify({ waveform: request.meta?.waveform }),
  };
}

function createMetaColumns({ kind, meta }: MetaAttachment): ContentColumns {
  return { kind, uploadState: 'uploaded', meta: JSON.stringify(meta) };
}

/** Adds the attachment, or replaces the one with the same id at its position. */
async function replaceAttachment(
  transaction: Database,
  { capsuleId, attachmentId }: AttachmentKey,
  columns: ContentColumns,
  createdAt: number,
): Promise<AttachmentRow> {
  const rows = await listAttachments(transaction, capsuleId);
  const otherRows = rows.filter(({ id }) => id !== attachmentId);
  if (otherRows.length >= MAX_ATTACHMENT_COUNT) {
    const message = `A capsule has at most ${MAX_ATTACHMENT_COUNT} attachments`;
    throw new ApiError('attachment_limit_reached', message);
  }
  if (!MediaKind.allows(columns.kind) && otherRows.some(({ kind }) => kind === columns.kind)) {
    const message = `A capsule has at most one attachment of kind ${columns.kind}`;
    throw new ApiError('attachment_kind_duplicate', message);
  }

  const nextPosition = (rows.at(-1)?.position ?? -1) + 1;
  const position = rows.find(({ id }) => id === attachmentId)?.position ?? nextPosition;
  await deleteAttachmentRow(transaction, capsuleId, attachmentId);
  const row = { ...columns, id: attachmentId, capsuleId, position, createdAt };
  return insertAttachment(transaction, row);
}

/** Authorizes the write, and returns the attachment that it would replace. */
async function authorizeWrite(
  database: Database,
  key: AttachmentKey,
): Promise<AttachmentRow | undefined> {
  await authorizeAction(database, key, 'editDraft');
  const existing = await findAttachment(database, key.attachmentId);
  if (existing && existing.capsuleId !== key.capsuleId) {
    throw new ApiError('invalid_input', `attachmentId ${key.attachmentId} is already in use`);
  }
  return existing;
}

function isSameFile(row: AttachmentRow, request: MediaAttachmentRequest): boolean {
  return row.kind === request.kind && row.uploadSizeBytes === request.sizeBytes;
}

/** Returns `row` when it already holds the upload that `request` asks for. */
function findReusableUpload(
  row: AttachmentRow | undefined,
  request: MediaAttachmentRequest,
): AttachmentRow | undefined {
  return row && isSameFile(row, request) && row.uploadState !== 'failed' ? row : undefined;
}

type SaveDependencies = Pick<Dependencies, 'database' | 'clock' | 'mediaStore' | 'settings'>;

async function saveMediaAttachment(
  { database, clock, mediaStore, settings }: SaveDependencies,
  key: AttachmentKey,
  request: MediaAttachmentRequest,
): Promise<AttachmentRow> {
  const repeated = findReusableUpload(await authorizeWrite(database, key), request);
  if (repeated) return repeated;
  assertDeclaredLimits(request);
  await assertFreeSpace(mediaStore, (1 + FINALIZATION_COPY_COUNT) * request.sizeBytes);

  // The checks above ran outside a transaction, which must not wait for the file system.
  return database.transaction().execute(async (transaction) => {
    const existing = await authorizeWrite(transaction, key);
    const concurrent = findReusableUpload(existing, request);
    if (concurrent) return concurrent;

    const nowMs = clock.getTimeMs();
    const columns = createUploadColumns(request, nowMs);
    // Restarting a failed upload in place keeps its poster.
    const row =
      existing && isSameFile(existing, request)
        ? await updateAttachment(transaction, existing.id, columns)
        : await replaceAttachment(transaction, key, columns, nowMs);
    if ((await sumStoredBytes(transaction, key.userId)) > settings.storageQuotaBytes) {
      const message = `A user stores at most ${settings.storageQuotaBytes} bytes`;
      throw new ApiError('quota_exceeded', message);
    }
    return row;
  });
}

/** Repeating a request returns the same upload, or a new one if that upload failed. */
export function saveAttachment(
  dependencies: SaveDependencies,
  key: AttachmentKey,
  request: AttachmentRequest,
): Promise<AttachmentRow> {
  if (isMediaRequest(request)) return saveMediaAttachment(dependencies, key, request);
  const { database, clock } = dependencies;
  return database.transaction().execute(async (transaction) => {
    await authorizeWrite(transaction, key);
    return replaceAttachment(transaction, key, createMetaColumns(request), clock.getTimeMs());
  });
}

/** Succeeds when the draft has no such attachment. */
export function deleteAttachment(database: Database, key: AttachmentKey): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await authorizeAction(transaction, key, 'editDraft');
    await deleteAttachmentRow(transaction, key.capsuleId, key.attachmentId);
  });
}
