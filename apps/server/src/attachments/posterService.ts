import pLimit from 'p-limit';

import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { MediaRejectedError } from '../media/processing/MediaRejectedError.ts';
import { processPoster } from '../media/processing/processPhoto.ts';
import { assertFreeSpace } from './assertFreeSpace.ts';
import { authorizeAttachmentAction, type AttachmentKey } from './attachmentAccess.ts';
import type { AttachmentFileStore } from './AttachmentFileStore.ts';
import { updateAttachment } from './attachmentRepository.ts';
import type { AttachmentRow } from './attachmentTables.ts';

/** Separate from the finalizer's limit, so that a request never waits behind a large video. */
const limitConcurrency = pLimit(1);

type PosterDependencies = Pick<Dependencies, 'database' | 'mediaStore'> & {
  fileStore: AttachmentFileStore;
};

async function authorizePoster(database: Database, key: AttachmentKey): Promise<AttachmentRow> {
  const { attachment } = await authorizeAttachmentAction(database, key, 'editDraft');
  if (attachment.kind !== 'video') {
    throw new ApiError('invalid_input', `A poster requires kind video, got ${attachment.kind}`);
  }
  return attachment;
}

async function createPosterThumbnail(poster: Buffer): Promise<Buffer> {
  try {
    return await limitConcurrency(() => processPoster(poster));
  } catch (error) {
    if (!(error instanceof MediaRejectedError)) throw error;
    throw new ApiError('file_damaged', error.message);
  }
}

/** Sets or replaces the thumbnail of a video, in any upload state. */
export async function savePoster(
  { database, mediaStore, fileStore }: PosterDependencies,
  key: AttachmentKey,
  poster: Buffer,
): Promise<void> {
  const attachment = await authorizePoster(database, key);
  await assertFreeSpace(mediaStore, poster.length);
  const thumbnail = await createPosterThumbnail(poster);

  await fileStore.runWithLock(attachment.id, async () => {
    const columns = await fileStore.writeThumbnail(attachment, thumbnail);
    await database.transaction().execute(async (transaction) => {
      // The capsule may have been sealed while the file was written.
      await authorizePoster(transaction, key);
      await updateAttachment(transaction, attachment.id, columns);
    });
  });
}
