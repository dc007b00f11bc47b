import type { MediaMeta } from '@capsule/contract';
import pLimit from 'p-limit';

import type { Dependencies } from '../dependencies.ts';
import { MediaRejectedError } from '../media/processing/MediaRejectedError.ts';
import type { ProcessedFile } from '../media/processing/ProcessedFile.ts';
import { processUpload } from '../media/processing/processUpload.ts';
import { assertFreeSpace, FINALIZATION_COPY_COUNT } from './assertFreeSpace.ts';
import type { AttachmentFileStore } from './AttachmentFileStore.ts';
import type { UploadDirectory } from './UploadDirectory.ts';
import {
  findPendingUpload,
  markUploaded,
  markUploadFailed,
  type PendingUpload,
} from './uploadRepository.ts';

/** Half of libuv's default thread pool, which file transfers and token checks also use. */
const MAX_CONCURRENT_FINALIZATION_COUNT = 2;

type FinalizerDependencies = Pick<
  Dependencies,
  'database' | 'mediaStore' | 'logger' | 'errorReporter'
> & { fileStore: AttachmentFileStore; uploadDirectory: UploadDirectory };

/**
 * Turns a fully received upload into an `uploaded` or a `failed` attachment. The received file is
 * kept until that commits, so an interrupted finalization can be repeated.
 */
export class UploadFinalizer {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_FINALIZATION_COUNT);
  private readonly tasksByUploadId = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(private readonly dependencies: FinalizerDependencies) {}

  /** Never rejects: an infrastructure error is reported and leaves the upload pending. */
  finalizeUpload(uploadId: string): Promise<void> {
    const task =
      this.tasksByUploadId.get(uploadId) ??
      this.limitConcurrency(() => this.runFinalization(uploadId))
        .catch((error: unknown) => this.reportFault(uploadId, error))
        .finally(() => this.tasksByUploadId.delete(uploadId));
    this.tasksByUploadId.set(uploadId, task);
    return task;
  }

  /** Waits for the running finalizations. Queued ones resume after the next start. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.tasksByUploadId.values());
  }

  private async runFinalization(uploadId: string): Promise<void> {
    const { database, mediaStore, fileStore, uploadDirectory } = this.dependencies;
    const upload = this.isClosed ? undefined : await findPendingUpload(database, uploadId);
    if (!upload || (await fileStore.isOriginalRetained(upload))) return;
    await assertFreeSpace(mediaStore, FINALIZATION_COPY_COUNT * upload.uploadSizeBytes);

    try {
      const file = await processUpload(
        upload.kind,
        uploadDirectory.getUploadPath(uploadId),
        uploadDirectory.getTemporaryPath(uploadId),
      );
      await fileStore.runWithLock(upload.id, () => this.storeFile(upload, file));
    } catch (error) {
      if (error instanceof MediaRejectedError) {
        await markUploadFailed(database, uploadId, error.reason);
      } else if (await findPendingUpload(database, uploadId)) {
        // Otherwise the attachment was removed during processing, and its file with it.
        throw error;
      }
    } finally {
      await uploadDirectory.deleteTemporaryFile(uploadId);
    }
    await uploadDirectory.deleteUpload(uploadId);
  }

  private async storeFile(upload: PendingUpload, file: ProcessedFile): Promise<void> {
    const { database, fileStore } = this.dependencies;
    // The attachment may have been removed during processing, and a re-added one may own its key.
    if (!(await findPendingUpload(database, upload.uploadId))) return;

    await markUploaded(database, upload.uploadId, {
      ...(await fileStore.writeOriginal(upload, file.content)),
      ...(file.thumbnail && (await fileStore.writeThumbnail(upload, file.thumbnail))),
      mimeType: file.mimeType,
      durationSec: file.durationSec ?? null,
      meta: JSON.stringify({ ...(JSON.parse(upload.meta) as MediaMeta), ...file.dimensions }),
    });
  }

  private reportFault(uploadId: string, error: unknown): void {
    this.dependencies.logger.error({ err: error, uploadId }, 'Upload finalization failed');
    this.dependencies.errorReporter.reportError(error, {});
  }
}
