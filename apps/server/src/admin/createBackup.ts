import { formatTimestamp } from '../Clock.ts';
import type { Database } from '../database/schema.ts';
import { getDataPaths } from '../dataPaths.ts';
import { DiskMediaStore } from '../media/DiskMediaStore.ts';
import { flushToDisk } from '../media/durableFiles.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import { catchFileDamage, findFileDamage, readVerifiedFile } from '../media/readVerifiedFile.ts';
import type { AdminContext } from './AdminContext.ts';
import { BackupFileStore } from './BackupFileStore.ts';
import { writeManifest, type BackupManifest } from './backupManifest.ts';
import { runWithBackupDirectory } from './backupTarget.ts';
import { generateStoredFiles } from './generateStoredFiles.ts';
import { RetentionLease } from './RetentionLease.ts';
import { runWithDatabase } from './runWithDatabase.ts';
import { SnapshotStore } from './SnapshotStore.ts';

export interface BackupOptions {
  backupDirectory: string;
  /** Also reads the copies that earlier runs made, and reports and replaces the damaged ones. */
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

async function copyNewFiles(
  { dataDirectory, backupDirectory, verifyCopies, reporter }: BackupContext,
  snapshot: Database,
  lease: RetentionLease,
): Promise<CopyResult> {
  const mediaStore = new DiskMediaStore(getDataPaths(dataDirectory).mediaDirectory);
  const backupFiles = new BackupFileStore(backupDirectory);
  const result = { copiedCount: 0, skippedCount: 0, referencedHashes: new Set<string>() };

  async function hasValidCopy(file: StoredFile): Promise<boolean> {
    if (!backupFiles.hasFile(file)) return false;
    if (!verifyCopies) return true;
    const damage = await findFileDamage(backupFiles.readFile(file));
    if (damage) reporter.reportFault(`Copying again, ${damage} in the backup: ${file.key}`);
    return damage === null;
  }

  for await (const file of generateStoredFiles(snapshot, reporter, 'Copying files')) {
    await lease.renewIfDue();
    result.referencedHashes.add(file.sha256);
    if (await hasValidCopy(file)) continue;
    const copy = backupFiles.writeFile(file, readVerifiedFile(mediaStore, file));
    const damage = await catchFileDamage(copy);
    if (damage) reporter.reportFault(`Not backed up, ${damage} on the server: ${file.key}`);
    result[damage ? 'skippedCount' : 'copiedCount'] += 1;
  }
  await lease.renewIfDue();
  return result;
}

/** Until the manifest is replaced, this only adds files, so the previous backup stays restorable. */
async function updateBackup(
  context: BackupContext,
  database: Database,
  { databaseCreatedAt, snapshot: previousSnapshot }: BackupManifest,
): Promise<BackupResult> {
  const { backupDirectory, clock, reporter } = context;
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

export function createBackup(
  adminContext: AdminContext,
  options: BackupOptions,
): Promise<BackupResult> {
  const context = { ...adminContext, ...options };
  return runWithDatabase(getDataPaths(context.dataDirectory).databasePath, (database) =>
    runWithBackupDirectory(context, database, (manifest) =>
      updateBackup(context, database, manifest),
    ),
  );
}
