import { statSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getDataPaths } from '../dataPaths.ts';
import { flushToDisk } from '../media/durableFiles.ts';
import { isDirectoryEmpty } from './directoryListing.ts';
import { runWithFileLock } from './runWithFileLock.ts';

const LOCK_FILE_NAME = 'restore.lock';

/**
 * The content of the database file until the last step of a restore. SQLite rejects it, so no
 * server starts on the directory. Unlike renaming a directory, this works on a mount point.
 */
const RESTORE_MARKER = 'This restore is incomplete. Run restore-backup again.\n';

async function hasRestoreMarker(databasePath: string): Promise<boolean> {
  const stats = statSync(databasePath, { throwIfNoEntry: false });
  if (stats?.size !== RESTORE_MARKER.length) return false;
  return (await readFile(databasePath, 'utf8')) === RESTORE_MARKER;
}

/** Accepts a directory that is absent, empty, or left by an interrupted restore. */
export async function assertHasNoData(dataDirectory: string): Promise<void> {
  if (await isDirectoryEmpty(dataDirectory, [LOCK_FILE_NAME])) return;
  if (await hasRestoreMarker(getDataPaths(dataDirectory).databasePath)) return;
  throw new Error(`DATA_DIRECTORY ${dataDirectory} is not empty. A restore never overwrites data.`);
}

/** The last step of `writeData` must atomically replace the database file. */
export async function runRestore(
  dataDirectory: string,
  writeData: () => Promise<void>,
): Promise<void> {
  const { databasePath, mediaDirectory } = getDataPaths(dataDirectory);
  const lockPath = join(dataDirectory, LOCK_FILE_NAME);
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  await flushToDisk(dirname(dataDirectory));

  await runWithFileLock(lockPath, async () => {
    await assertHasNoData(dataDirectory);
    if (await hasRestoreMarker(databasePath)) {
      // The interrupted restore may have been of another backup.
      await rm(mediaDirectory, { recursive: true, force: true });
    } else {
      // `wx` fails if a server has just created a database here.
      await writeFile(databasePath, RESTORE_MARKER, { flag: 'wx', flush: true });
      await flushToDisk(dataDirectory);
    }
    await writeData();
  });
  await rm(lockPath);
}
