import { formatTimestamp } from '../Clock.ts';
import type { Database } from '../database/schema.ts';
import { getDataPaths } from '../dataPaths.ts';
import { DiskMediaStore } from '../media/DiskMediaStore.ts';
import { writeFileDurably } from '../media/durableFiles.ts';
import { findFileDamage } from '../media/readVerifiedFile.ts';
import type { AdminContext } from './AdminContext.ts';
import { BackupFileStore } from './BackupFileStore.ts';
import { MANIFEST_FILE_NAME, readManifest, type Snapshot } from './backupManifest.ts';
import { generateStoredFiles } from './generateStoredFiles.ts';
import { writeRestoreRecord } from './restoreRecord.ts';
import { assertHasNoData, runRestore } from './restoreTarget.ts';
import { runWithDatabase } from './runWithDatabase.ts';
import { SnapshotStore } from './SnapshotStore.ts';

export interface RestoreOptions {
  backupDirectory: string;
  /** Restores everything else when media files are missing or damaged in the backup. */
  skipDamagedFiles?: boolean;
}

type RestoreContext = AdminContext & RestoreOptions;

async function getSnapshot(backupDirectory: string): Promise<Snapshot> {
  const manifest = await readManifest(backupDirectory);
  if (!manifest) {
    throw new Error(`${backupDirectory} is not a backup: it has no ${MANIFEST_FILE_NAME}`);
  }
  if (!manifest.snapshot) throw new Error(`No backup to ${backupDirectory} has completed yet`);
  return manifest.snapshot;
}

/** Throws when a file is damaged, unless `skipDamagedFiles` is set. */
async function findDamagedKeys(
  { backupDirectory, skipDamagedFiles, reporter }: RestoreContext,
  snapshot: Database,
): Promise<Set<string>> {
  const backupFiles = new BackupFileStore(backupDirectory);
  const damagedKeys = new Set<string>();
  for await (const file of generateStoredFiles(snapshot, reporter, 'Checking files')) {
    const damage = await findFileDamage(backupFiles.readFile(file));
    if (!damage) continue;
    reporter.reportFault(`Not restorable, ${damage} in the backup: ${file.key}`);
    damagedKeys.add(file.key);
  }
  if (damagedKeys.size > 0 && !skipDamagedFiles) {
    throw new Error(
      `Nothing was restored. Damaged files: ${damagedKeys.size}. Pass --skip-damaged-files to restore the rest.`,
    );
  }
  return damagedKeys;
}

async function copyFiles(
  { backupDirectory, dataDirectory, reporter }: RestoreContext,
  snapshot: Database,
  skippedKeys: Set<string>,
): Promise<void> {
  const backupFiles = new BackupFileStore(backupDirectory);
  const mediaStore = new DiskMediaStore(getDataPaths(dataDirectory).mediaDirectory);
  for await (const file of generateStoredFiles(snapshot, reporter, 'Restoring files')) {
    if (skippedKeys.has(file.key)) continue;
    await mediaStore.writeFile(file.key, backupFiles.readFile(file));
  }
}

/** Writes nothing until the whole backup has been checked. Returns the restored snapshot. */
export async function restoreBackup(
  adminContext: AdminContext,
  options: RestoreOptions,
): Promise<Snapshot> {
  const context = { ...adminContext, ...options };
  const { dataDirectory, backupDirectory, clock, reporter } = context;
  await assertHasNoData(dataDirectory);
  const { createdAt, sha256 } = await getSnapshot(backupDirectory);
  const snapshots = new SnapshotStore(backupDirectory);

  reporter.reportProgress('Checking the database snapshot');
  const damage = await findFileDamage(snapshots.readSnapshot(sha256));
  if (damage) throw new Error(`The database snapshot ${snapshots.getPath(sha256)} is ${damage}`);

  await runWithDatabase(snapshots.getPath(sha256), async (snapshot) => {
    const damagedKeys = await findDamagedKeys(context, snapshot);
    await runRestore(dataDirectory, async () => {
      await copyFiles(context, snapshot, damagedKeys);
      const restoredAt = formatTimestamp(clock.getTimeMs());
      await writeRestoreRecord(dataDirectory, { snapshotCreatedAt: createdAt, restoredAt });
      reporter.reportProgress('Restoring the database');
      await writeFileDurably(
        getDataPaths(dataDirectory).databasePath,
        snapshots.readSnapshot(sha256),
      );
    });
  });
  return { createdAt, sha256 };
}
