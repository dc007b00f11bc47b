import { DAY_MS, SECOND_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import type { UploadDirectory } from './UploadDirectory.ts';
import type { UploadFinalizer } from './UploadFinalizer.ts';
import { findPendingUpload, listPendingUploads, markUploadFailed } from './uploadRepository.ts';

const UPLOAD_IDLE_TIMEOUT_MS = 7 * DAY_MS;

type UploadJobDependencies = Pick<Dependencies, 'database' | 'clock'> & {
  uploadDirectory: UploadDirectory;
  finalizer: UploadFinalizer;
};

async function finalizeOrExpireUploads(
  { database, clock, uploadDirectory, finalizer }: UploadJobDependencies,
  signal: AbortSignal,
): Promise<void> {
  for (const { uploadId, uploadSizeBytes, uploadActiveAt } of await listPendingUploads(database)) {
    if (signal.aborted) return;
    if ((await uploadDirectory.getOffset(uploadId)) === uploadSizeBytes) {
      await finalizer.finalizeUpload(uploadId);
    } else if (clock.getTimeMs() - uploadActiveAt >= UPLOAD_IDLE_TIMEOUT_MS) {
      await markUploadFailed(database, uploadId, 'upload_expired');
      await uploadDirectory.deleteUpload(uploadId);
    }
  }
}

/** Reads the directory, not a queue: a PATCH in flight can create a file after its row is gone. */
async function deleteEndedUploads({
  database,
  uploadDirectory,
}: UploadJobDependencies): Promise<void> {
  for (const uploadId of await uploadDirectory.listUploadIds()) {
    if (!(await findPendingUpload(database, uploadId)))
      await uploadDirectory.deleteUpload(uploadId);
  }
}

/** Retries interrupted finalizations, expires idle uploads, and deletes the bytes of ended ones. */
export function createUploadJob(dependencies: UploadJobDependencies): Job {
  return {
    name: 'maintainUploads',
    intervalMs: 15 * SECOND_MS,
    async run(signal) {
      // First, because it frees the space that finalization may be waiting for.
      await deleteEndedUploads(dependencies);
      await finalizeOrExpireUploads(dependencies, signal);
    },
  };
}
