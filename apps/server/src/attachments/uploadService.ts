import { findMembership, isActionAllowed } from '../capsules/capsuleAccess.ts';
import { MINUTE_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { assertFreeSpace } from './assertFreeSpace.ts';
import { findPendingUpload, markUploadActive, type PendingUpload } from './uploadRepository.ts';

/** Recording every chunk would cost one durable commit each. */
const ACTIVITY_RESOLUTION_MS = MINUTE_MS;

export async function authorizeUpload(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
  uploadId: string,
): Promise<PendingUpload> {
  const upload = await findPendingUpload(database, uploadId);
  const membership =
    upload && (await findMembership(database, { capsuleId: upload.capsuleId, userId }));
  if (!upload || !membership || !isActionAllowed(membership, 'editDraft')) {
    throw new ApiError('not_found', `Upload ${uploadId} has ended or is not yours`);
  }
  return upload;
}

/** Checks the free space for the next chunk, and postpones the upload's expiry. */
export async function admitChunk(
  { database, clock, mediaStore }: Pick<Dependencies, 'database' | 'clock' | 'mediaStore'>,
  upload: PendingUpload,
  chunkSizeBytes: number,
): Promise<void> {
  await assertFreeSpace(mediaStore, Math.min(chunkSizeBytes, upload.uploadSizeBytes));
  const nowMs = clock.getTimeMs();
  if (nowMs - upload.uploadActiveAt >= ACTIVITY_RESOLUTION_MS) {
    await markUploadActive(database, upload.uploadId, nowMs);
  }
}
