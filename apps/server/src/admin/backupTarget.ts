import { existsSync, realpathSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { basename, dirname, join, sep } from 'node:path';

import type { Database } from '../database/schema.ts';
import { flushToDisk, TEMPORARY_FILE_SUFFIX } from '../media/durableFiles.ts';
import {
  MANIFEST_FILE_NAME,
  readManifest,
  writeManifest,
  type BackupManifest,
  type Snapshot,
} from './backupManifest.ts';
import { isDirectoryEmpty } from './directoryListing.ts';
import { readRestoreRecord } from './restoreRecord.ts';
import { runWithFileLock } from './runWithFileLock.ts';
import { getDatabaseCreatedAt } from './storageRepository.ts';

const LOCK_FILE_NAME = 'capsule-backup.lock';

interface Directories {
  dataDirectory: string;
  backupDirectory: string;
}

/** Resolves the symbolic links of a path whose last segments may not exist yet. */
function resolveRealPath(path: string): string {
  if (existsSync(path)) return realpathSync(path);
  return join(resolveRealPath(dirname(path)), basename(path));
}

/** Deleting the data directory, as an operator may before a restore, would delete the backup. */
function assertIsOutsideDataDirectory({ dataDirectory, backupDirectory }: Directories): void {
  if ((resolveRealPath(backupDirectory) + sep).startsWith(resolveRealPath(dataDirectory) + sep)) {
    throw new Error(`${backupDirectory} must be outside DATA_DIRECTORY ${dataDirectory}`);
  }
}

async function assertIsBackupOrEmpty(directory: string): Promise<void> {
  const firstRunFileNames = [LOCK_FILE_NAME, MANIFEST_FILE_NAME + TEMPORARY_FILE_SUFFIX];
  if (await isDirectoryEmpty(directory, firstRunFileNames)) return;
  if (await readManifest(directory)) return;
  throw new Error(`${directory} is not empty and is not a backup: it has no ${MANIFEST_FILE_NAME}`);
}

/** A snapshot that is newer than the restored one can be the only copy of some capsules. */
async function assertIsNotNewerThanRestore(
  { dataDirectory, backupDirectory }: Directories,
  { createdAt }: Snapshot,
): Promise<void> {
  const restore = await readRestoreRecord(dataDirectory);
  if (restore && restore.snapshotCreatedAt < createdAt && createdAt < restore.restoredAt) {
    throw new Error(
      `${backupDirectory} holds a snapshot of ${createdAt}, but DATA_DIRECTORY was restored from an older one, of ${restore.snapshotCreatedAt}. Use a new directory.`,
    );
  }
}

/** Throws when replacing the snapshot would erase data that `database` never had. */
async function readOrCreateManifest(
  directories: Directories,
  database: Database,
): Promise<BackupManifest> {
  const { backupDirectory } = directories;
  const databaseCreatedAt = await getDatabaseCreatedAt(database);
  const manifest = await readManifest(backupDirectory);
  if (!manifest?.snapshot) {
    const emptyManifest = { databaseCreatedAt, snapshot: null };
    await writeManifest(backupDirectory, emptyManifest);
    await flushToDisk(dirname(backupDirectory));
    return emptyManifest;
  }
  if (manifest.databaseCreatedAt !== databaseCreatedAt) {
    throw new Error(
      `${backupDirectory} is the backup of another database, created at ${manifest.databaseCreatedAt}; this one was created at ${databaseCreatedAt}. Use a new directory.`,
    );
  }
  await assertIsNotNewerThanRestore(directories, manifest.snapshot);
  return manifest;
}

/** Validates, creates and locks `backupDirectory`, then runs `task` with its manifest. */
export async function runWithBackupDirectory<Result>(
  directories: Directories,
  database: Database,
  task: (manifest: BackupManifest) => Promise<Result>,
): Promise<Result> {
  const { backupDirectory } = directories;
  assertIsOutsideDataDirectory(directories);
  await assertIsBackupOrEmpty(backupDirectory);
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
  return runWithFileLock(join(backupDirectory, LOCK_FILE_NAME), async () =>
    task(await readOrCreateManifest(directories, database)),
  );
}
