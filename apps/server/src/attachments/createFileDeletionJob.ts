import { MINUTE_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import type { AttachmentFileStore } from './AttachmentFileStore.ts';
import {
  deleteFileDeletions,
  listFileDeletions,
  type FileDeletion,
} from './fileDeletionRepository.ts';

const BATCH_SIZE = 100;

type DeletionJobDependencies = Pick<Dependencies, 'database' | 'logger' | 'errorReporter'> & {
  fileStore: AttachmentFileStore;
};

/** A deletion that fails or is postponed stays in the queue, and does not block the others. */
async function deleteBatch(
  { database, logger, errorReporter, fileStore }: DeletionJobDependencies,
  deletions: FileDeletion[],
): Promise<void> {
  const completedIds: number[] = [];
  for (const deletion of deletions) {
    try {
      if (await fileStore.deleteUnreferencedFile(deletion)) completedIds.push(deletion.id);
    } catch (error) {
      logger.error({ err: error, storageKey: deletion.storageKey }, 'File deletion failed');
      errorReporter.reportError(error, {});
    }
  }
  await deleteFileDeletions(database, completedIds);
}

export function createFileDeletionJob(dependencies: DeletionJobDependencies): Job {
  return {
    name: 'deleteUnreferencedFiles',
    intervalMs: MINUTE_MS,
    async run(signal) {
      let afterId = 0;
      while (!signal.aborted) {
        const deletions = await listFileDeletions(dependencies.database, afterId, BATCH_SIZE);
        const lastDeletion = deletions.at(-1);
        if (!lastDeletion) return;
        await deleteBatch(dependencies, deletions);
        afterId = lastDeletion.id;
      }
    },
  };
}
