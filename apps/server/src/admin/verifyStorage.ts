import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { findAttachment } from '../attachments/attachmentRepository.ts';
import { parseAttachmentId } from '../attachments/storageKeys.ts';
import { getStoredFiles } from '../attachments/storedFiles.ts';
import type { Database } from '../database/schema.ts';
import { getDataPaths } from '../dataPaths.ts';
import { DiskMediaStore } from '../media/DiskMediaStore.ts';
import { TEMPORARY_FILE_SUFFIX } from '../media/durableFiles.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import { findFileDamage, readVerifiedFile } from '../media/readVerifiedFile.ts';
import type { AdminContext, Reporter } from './AdminContext.ts';
import { generateFileKeys } from './directoryListing.ts';
import { generateStoredFiles } from './generateStoredFiles.ts';
import { runWithDatabase } from './runWithDatabase.ts';
import { isKeyTracked, listForeignKeyFaults, listIntegrityFaults } from './storageRepository.ts';

interface Storage {
  database: Database;
  mediaDirectory: string;
}

async function* generateDatabaseFaults(
  { database }: Storage,
  reporter: Reporter,
): AsyncGenerator<string> {
  reporter.reportProgress('Checking the database');
  for (const fault of await listIntegrityFaults(database)) yield `integrity: ${fault}`;
  for (const fault of await listForeignKeyFaults(database)) yield `foreign key: ${fault}`;
}

async function isFileReferenced(database: Database, { key, sha256 }: StoredFile): Promise<boolean> {
  const attachment = await findAttachment(database, parseAttachmentId(key) ?? '');
  const files = attachment ? getStoredFiles(attachment) : [];
  return files.some((file) => file.key === key && file.sha256 === sha256);
}

async function* generateFileFaults(
  { database, mediaDirectory }: Storage,
  reporter: Reporter,
): AsyncGenerator<string> {
  const mediaStore = new DiskMediaStore(mediaDirectory);
  for await (const file of generateStoredFiles(database, reporter, 'Checking files')) {
    const damage = await findFileDamage(readVerifiedFile(mediaStore, file));
    // A running server may have erased or replaced the attachment since its row was read.
    if (damage && (await isFileReferenced(database, file))) yield `${damage}: ${file.key}`;
  }
}

async function* generateOrphanFaults(
  { database, mediaDirectory }: Storage,
  reporter: Reporter,
): AsyncGenerator<string> {
  reporter.reportProgress('Looking for orphaned files');
  for await (const path of generateFileKeys(mediaDirectory)) {
    const isTemporary = path.endsWith(TEMPORARY_FILE_SUFFIX);
    const key = isTemporary ? path.slice(0, -TEMPORARY_FILE_SUFFIX.length) : path;
    if (await isKeyTracked(database, key)) continue;
    // Checked last: a running server deletes a file before the row that tracks it.
    if (existsSync(join(mediaDirectory, path))) yield `orphaned: ${path}`;
  }
}

/** Changes no data. Returns the number of faults. */
export function verifyStorage({ dataDirectory, reporter }: AdminContext): Promise<number> {
  const { databasePath, mediaDirectory } = getDataPaths(dataDirectory);
  return runWithDatabase(databasePath, async (database) => {
    let faultCount = 0;
    for (const generateFaults of [
      generateDatabaseFaults,
      generateFileFaults,
      generateOrphanFaults,
    ]) {
      for await (const fault of generateFaults({ database, mediaDirectory }, reporter)) {
        reporter.reportFault(fault);
        faultCount += 1;
      }
    }
    return faultCount;
  });
}
