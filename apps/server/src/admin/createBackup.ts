import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { formatTimestamp } from '../Clock.ts';
import type { Database } from '../database/schema.ts';
import { getDataPaths } from '../dataPaths.ts';
import { DiskMediaStore } from '../media/DiskMediaStore.ts';
import { flushToDisk, TEMPORARY_FILE_SUFFIX } from '../media/durableFiles.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import { catchFileDamage, findFileDamage, readVerifiedFile } from '../media/readVerifiedFile.ts';
import type { AdminContext } from './AdminContext.ts';
import { BackupFileStore } from './BackupFileStore.ts';
import {
  MANIFEST_FILE_NAME,
  readManifest,
  writeManifest,
  type BackupManifest,
} from './backupManifest.ts';
import { isDirectoryEmpty } from './directoryListing.ts';
import { generateStoredFiles } from './generateStoredFiles.ts';
import { RetentionLease } from './RetentionLease.ts';
import { runWithDatabase } from './runWithDatabase.ts';
import { runWithFileLock } from './runWithFileLock.ts';
import { SnapshotStore } from './SnapshotStore.ts';
import { getDatabaseCreatedAt } from './storageRepository.ts';

const LOCK_FILE_NAME = 'capsule-backup.lock';

export interface BackupOptions {
  backupDirectory: string;
  /** Also reads the copies that earlier runs made, and replaces the damaged ones. */
  verifyCopies?: boolean;
}

type BackupContext = AdminContext & BackupOptions;

interface CopyResult {
  copiedCount: number;
  /** Files that are damaged on the server and have no copy in the backup. */
  skippedCount: number;
  referencedHashes: Set<string>;
}

export type BackupResult = Omit<CopyResult, 'referencedHashes'> & { prunedCount: number };

async function assertIsBackupOrEmpty(directory: string): Promise<void> {
  const firstRunFileNames = [LOCK_FILE_NAME, MANIFEST_FILE_NAME + TEMPORARY_FILE_SUFFIX];
  if (await isDirectoryEmpty(directory, firstRunFileNames)) return;
  if (await readManifest(directory)) return;
  throw new Error(`${directory} is not empty and is not a backup: it has no ${MANIFEST_FILE_NAME}`);
}

/** A server that started on an empty disk must not replace the backup of the data that it lost. */
async function readOrCreateManifest(
  database: Database,
  directory: string,
): Promise<BackupManifest> {
  const databaseCreatedAt = await getDatabaseCreatedAt(database);
  const manifest = await readManifest(directory);
  if (manifest?.snapshot) {
    if (manifest.databaseCreatedAt === databaseCreatedAt) return manifest;
    throw new Error(
      `${directory} is the backup of another database, created at ${manifest.databaseCreatedAt}; this one was created at ${databaseCreatedAt}. Use a new directory.`,
    );
  }
  const emptyManifest = { databaseCreatedAt, snapshot: null };
  await writeManifest(directory, emptyManifest);
  await flushToDisk(dirname(directory));
  return emptyManifest;
}

async function copyNewFiles(
  { dataDirectory, backupDirectory, verifyCopies, reporter }: BackupContext,
  snapshot: Database,
  lease: RetentionLease,
): Promise<CopyResult> {
  const mediaStore = new DiskMediaStore(getDataPaths(dataDirectory).mediaDirectory);
  const backupFiles = new BackupFileStore(backupDirectory);
  const result = { copiedCount: 0, skippedCount: 0, referencedHashes: new Set<string>() };

  async function hasGoodCopy(file: StoredFile): Promise<boolean> {
    if (!backupFiles.hasFile(file)) return false;
    return !verifyCopies || (await findFileDamage(backupFiles.readFile(file))) === null;
  }

  for await (const file of generateStoredFiles(snapshot, reporter, 'Copying files')) {
    await lease.renewIfDue();
    result.referencedHashes.add(file.sha256);
    if (await hasGoodCopy(file)) continue;
    const copy = backupFiles.writeFile(file, readVerifiedFile(mediaStore, file));
    const damage = await catchFileDamage(copy);
    if (damage) reporter.reportFault(`Not backed up, ${damage} on the server: ${file.key}`);
    result[damage ? 'skippedCount' : 'copiedCount'] += 1;
  }
  await lease.renewIfDue();
  return result;
}

/** Until the manifest is replaced, this only adds files, so the previous backup stays whole. */
async function updateBackup(context: BackupContext, database: Database): Promise<BackupResult> {
  const { backupDirectory, clock, reporter } = context;
  const { databaseCreatedAt, snapshot: previousSnapshot } = await readOrCreateManifest(
    database,
    backupDirectory,
  );
  const snapshots = new SnapshotStore(backupDirectory);
  await snapshots.pruneSnapshots(previousSnapshot?.sha256);

  const lease = new RetentionLease(database, clock);
  await lease.acquire();
  try {
    reporter.reportProgress('Taking a snapshot of the database');
    const createdAt = formatTimestamp(clock.getTimeMs());
    const sha256 = await snapshots.createSnapshot(database);
    const { referencedHashes, ...counts } = await runWithDatabase(
      snapshots.getPath(sha256),
      (snapshot) => copyNewFiles(context, snapshot, lease),
    );
    // Makes the entries of the two subdirectories durable before the manifest depends on them.
    await flushToDisk(backupDirectory);
    await writeManifest(backupDirectory, { databaseCreatedAt, snapshot: { createdAt, sha256 } });

    reporter.reportProgress('Pruning erased files');
    await snapshots.pruneSnapshots(sha256);
    const prunedCount = await new BackupFileStore(backupDirectory).pruneFiles(referencedHashes);
    return { ...counts, prunedCount };
  } finally {
    await lease.release();
  }
}

export function createBackup(context: AdminContext, options: BackupOptions): Promise<BackupResult> {
  const { backupDirectory } = options;
  return runWithDatabase(getDataPaths(context.dataDirectory).databasePath, async (database) => {
    await assertIsBackupOrEmpty(backupDirectory);
    await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
    return runWithFileLock(join(backupDirectory, LOCK_FILE_NAME), () =>
      updateBackup({ ...context, ...options }, database),
    );
  });
}
