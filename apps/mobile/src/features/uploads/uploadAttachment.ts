import {
  AttachmentResponse,
  MAX_POSTER_SIZE_BYTES,
  type AttachmentUploadResponse,
} from '@capsule/contract';

import { ApiError, hasErrorCode } from '../../api/ApiError';
import { getAttachmentEndpoint, type DraftMediaAttachment } from '../drafts/DraftAttachment';
import type { DraftSyncQueue } from '../drafts/DraftSyncQueue';
import { syncDraft } from '../drafts/syncDraft';
import { sendFile, type TransferContext } from './sendFile';
import { UploadError } from './uploadFailures';
import { waitForDelay } from './waitForDelay';

const POLL_INTERVAL_STEP_MS = 200;
const MAX_POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 60;

export interface Upload {
  draftId: string;
  attachment: DraftMediaAttachment;
}

interface UploadContext extends TransferContext {
  syncQueue: DraftSyncQueue;
}

/**
 * One attempt, which resolves when the server has verified and stored the file. Every step can be
 * repeated, so an attempt continues wherever the previous one ended.
 */
export async function uploadAttachment(context: UploadContext, upload: Upload): Promise<void> {
  const { path, posterPath, sizeBytes } = upload.attachment;
  if (path === null) throw new UploadError('file_on_other_device');
  const endpoint = getAttachmentEndpoint(upload.draftId, upload.attachment.id);

  const { uploadUrl } = await registerAttachment(context, upload);
  if (uploadUrl !== null) await sendFile(context, { path, sizeBytes, uploadUrl });
  context.onProgress(sizeBytes);
  await waitForFinalization(context, endpoint);
  if (posterPath !== null) await sendPoster(context, endpoint, posterPath);
}

/** Runs in the sync queue, so the `PUT` follows the draft's creation and precedes any `DELETE`. */
function registerAttachment(
  { syncQueue, signal }: UploadContext,
  { draftId, attachment }: Upload,
): Promise<AttachmentUploadResponse> {
  return syncQueue.enqueueTask(async (syncContext) => {
    if (!signal.aborted) await syncDraft(syncContext, draftId);
    if (signal.aborted) throw new Error(`Upload of attachment ${attachment.id} was aborted`);
    const response = await syncContext.api.putAttachment(draftId, attachment);
    syncContext.store.updateAttachment(draftId, attachment.id, { isOnServer: true });
    return response;
  });
}

async function waitForFinalization(
  { client, signal }: TransferContext,
  endpoint: string,
): Promise<void> {
  for (let pollCount = 1; pollCount <= MAX_POLL_COUNT; pollCount += 1) {
    const { attachment } = await client.requestJson('GET', endpoint, AttachmentResponse, {
      signal,
    });
    if (attachment.uploadState === 'uploaded') return;
    if (attachment.uploadState === 'failed') {
      throw new UploadError(attachment.failureReason ?? 'transfer_failed');
    }
    await waitForDelay(Math.min(pollCount * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS), signal);
  }
  throw new ApiError(
    'unexpected_response',
    `Attachment is still pending after ${MAX_POLL_COUNT} polls`,
  );
}

/** A poster is optional, so one that is missing or refused does not fail its video. */
async function sendPoster(
  { client, files, signal }: TransferContext,
  endpoint: string,
  posterPath: string,
): Promise<void> {
  if (!(await files.hasFile(posterPath))) return;
  const bytes = await files.readBytes(posterPath, 0, MAX_POSTER_SIZE_BYTES);
  try {
    const headers = { 'Content-Type': 'image/jpeg' };
    await client.request('PUT', `${endpoint}/poster`, { bytes, headers, signal });
  } catch (error) {
    if (!hasErrorCode(error, 'file_damaged', 'file_empty', 'invalid_input')) throw error;
  }
}
