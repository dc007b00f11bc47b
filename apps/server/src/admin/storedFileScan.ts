import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { getStoredFiles } from '../attachments/storedFiles.ts';
import type { Database } from '../database/schema.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import { DamagedFileError, type FileDamage } from '../media/readVerifiedFile.ts';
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

/** Returns how the source of `transfer` is damaged, or null. An error of its target is thrown. */
export async function catchFileDamage(transfer: Promise<void>): Promise<FileDamage | null> {
  try {
    await transfer;
    return null;
  } catch (error) {
    if (error instanceof DamagedFileError) return error.damage;
    throw error;
  }
}

/** Reads the result of `readVerifiedFile` to its end. */
export function findFileDamage(chunks: AsyncIterable<Buffer>): Promise<FileDamage | null> {
  return catchFileDamage(finished(Readable.from(chunks).resume()));
}
