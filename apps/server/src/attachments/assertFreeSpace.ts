import { BYTES_PER_MEGABYTE } from '@capsule/contract';

import { ApiError } from '../http/ApiError.ts';
import type { MediaStore } from '../media/MediaStore.ts';

/** Kept free for the database, so that capsules still unlock when media has filled the disk. */
const RESERVED_BYTES = 256 * BYTES_PER_MEGABYTE;

/** Finalization holds two more copies of an upload at most: the remuxed and the stored file. */
export const FINALIZATION_COPY_COUNT = 2;

export async function assertFreeSpace(
  mediaStore: MediaStore,
  requiredBytes: number,
): Promise<void> {
  if ((await mediaStore.getFreeBytes()) - RESERVED_BYTES < requiredBytes) {
    throw new ApiError('storage_full', `The server has no free space for ${requiredBytes} bytes`);
  }
}
