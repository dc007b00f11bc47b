import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { deleteAllRetentionLeases } from '../attachments/retentionLeaseRepository.ts';
import type { Database } from '../database/schema.ts';
import { DiskMediaStore } from '../media/DiskMediaStore.ts';
import { renameDurably } from '../media/durableFiles.ts';
import { readVerifiedFile } from '../media/readVerifiedFile.ts';
import { listEntries } from './directoryListing.ts';
import { runWithDatabase } from './runWithDatabase.ts';
import { listIntegrityFaults, writeSnapshot } from './storageRepository.ts';

const DIRECTORY_NAME = 'snapshots';
const STAGING_FILE_NAME = 'staging.sqlite';
const FILE_NAME_PATTERN = /^(?:staging|[\da-f]{64})\.sqlite(?:-journal)?$/;

function getFileName(sha256: string): string {
  return `${sha256}.sqlite`;
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** The database snapshots of a backup, named by SHA-256. */
export class SnapshotStore {
  private readonly directory: string;

  constructor(private readonly backupDirectory: string) {
    this.directory = join(backupDirectory, DIRECTORY_NAME);
  }

  getPath(sha256: string): string {
    return join(this.directory, getFileName(sha256));
  }

  readSnapshot(sha256: string): AsyncIterable<Buffer> {
    const key = `${DIRECTORY_NAME}/${getFileName(sha256)}`;
    return readVerifiedFile(new DiskMediaStore(this.backupDirectory), { key, sha256 });
  }

  /** Returns the SHA-256. Requires `pruneSnapshots` first, if an earlier run was interrupted. */
  async createSnapshot(database: Database): Promise<string> {
    const stagingPath = join(this.directory, STAGING_FILE_NAME);
    await mkdir(this.directory, { recursive: true, mode: 0o700 });
    await writeSnapshot(database, stagingPath).catch((cause: Error) => {
      // SQLite's message, such as "database or disk is full", names neither file.
      throw new Error(`Writing ${stagingPath} failed: ${cause.message}`, { cause });
    });
    await runWithDatabase(stagingPath, async (snapshot) => {
      await deleteAllRetentionLeases(snapshot);
      const [fault] = await listIntegrityFaults(snapshot);
      if (fault) throw new Error(`The database failed its integrity check: ${fault}`);
    });
    const sha256 = await hashFile(stagingPath);
    await renameDurably(stagingPath, this.getPath(sha256));
    return sha256;
  }

  async pruneSnapshots(currentSha256: string | undefined): Promise<void> {
    for (const { name } of await listEntries(this.directory)) {
      const isCurrent = currentSha256 !== undefined && name === getFileName(currentSha256);
      if (FILE_NAME_PATTERN.test(name) && !isCurrent) await rm(join(this.directory, name));
    }
  }
}
