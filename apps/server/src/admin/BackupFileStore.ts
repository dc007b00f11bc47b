import { statSync } from 'node:fs';
import { join } from 'node:path';

import { DiskMediaStore } from '../media/DiskMediaStore.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import { readVerifiedFile } from '../media/readVerifiedFile.ts';
import { generateFileKeys } from './directoryListing.ts';

/** Matches a copy, and the temporary file of one that was interrupted. */
const KEY_PATTERN = /^[\da-f]{2}\/([\da-f]{64})(?:\.tmp)?$/;

function getKey({ sha256 }: StoredFile): string {
  return `${sha256.slice(0, 2)}/${sha256}`;
}

/**
 * The media of a backup, named by SHA-256. The server can reuse a storage key for new content;
 * here new content never overwrites a file that the previous snapshot needs.
 */
export class BackupFileStore {
  private readonly directory: string;
  private readonly store: DiskMediaStore;

  constructor(backupDirectory: string) {
    this.directory = join(backupDirectory, 'files');
    this.store = new DiskMediaStore(this.directory);
  }

  /** Compares the size only. `writeFile` verified the content. */
  hasFile(file: StoredFile): boolean {
    const stats = statSync(join(this.directory, getKey(file)), { throwIfNoEntry: false });
    return stats?.size === file.sizeBytes;
  }

  readFile(file: StoredFile): AsyncIterable<Buffer> {
    return readVerifiedFile(this.store, { key: getKey(file), sha256: file.sha256 });
  }

  /** Stores nothing when `verifiedChunks` throws. */
  writeFile(file: StoredFile, verifiedChunks: AsyncIterable<Buffer>): Promise<void> {
    return this.store.writeFile(getKey(file), verifiedChunks);
  }

  /** Returns the number of deleted files. Ignores paths that do not match `KEY_PATTERN`. */
  async pruneFiles(referencedHashes: Set<string>): Promise<number> {
    let prunedCount = 0;
    for await (const key of generateFileKeys(this.directory)) {
      const sha256 = KEY_PATTERN.exec(key)?.[1];
      if (sha256 === undefined || referencedHashes.has(sha256)) continue;
      await this.store.deleteFile(key);
      prunedCount += 1;
    }
    return prunedCount;
  }
}
