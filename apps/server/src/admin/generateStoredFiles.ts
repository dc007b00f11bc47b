import { getStoredFiles } from '../attachments/storedFiles.ts';
import type { Database } from '../database/schema.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import type { Reporter } from './AdminContext.ts';
import { countStoredFiles, listAttachmentsAfter } from './storageRepository.ts';

const PAGE_SIZE = 500;

/** Yields every file that the database references, and reports the progress as `stage`. */
export async function* generateStoredFiles(
  database: Database,
  reporter: Reporter,
  stage: string,
): AsyncGenerator<StoredFile> {
  const totalCount = await countStoredFiles(database);
  let completedCount = 0;
  let afterId: string | undefined = '';
  reporter.reportProgress(stage, { completedCount, totalCount });
  while (afterId !== undefined) {
    const attachments = await listAttachmentsAfter(database, afterId, PAGE_SIZE);
    for (const file of attachments.flatMap(getStoredFiles)) {
      yield file;
      completedCount += 1;
      reporter.reportProgress(stage, { completedCount, totalCount });
    }
    afterId = attachments.at(-1)?.id;
  }
}
