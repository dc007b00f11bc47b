import { mkdirSync } from 'node:fs';
import { mkdir, open, rm, rmdir, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { flushToDisk, TEMPORARY_FILE_SUFFIX, writeFileDurably } from './durableFiles.ts';
import { KeyedMutex } from './KeyedMutex.ts';
import { STREAM_BUFFER_BYTES, type ByteRange, type MediaStore } from './MediaStore.ts';
import { hasSystemErrorCode } from './systemErrors.ts';

/** Stores each file at `rootDirectory/key`. */
export class DiskMediaStore implements MediaStore {
  private readonly rootDirectory: string;
  /** Keeps a deletion from removing a directory that a write has created but not yet used. */
  private readonly directoryMutex = new KeyedMutex();

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
    mkdirSync(this.rootDirectory, { recursive: true, mode: 0o700 });
  }

  async writeFile(key: string, content: AsyncIterable<Uint8Array>): Promise<void> {
    const filePath = this.resolvePath(key);
    const directory = path.dirname(filePath);
    await this.directoryMutex.runExclusive(directory, async () => {
      await mkdir(directory, { recursive: true });
      await writeFile(filePath + TEMPORARY_FILE_SUFFIX, '');
    });
    await writeFileDurably(filePath, content);
    await this.flushParentDirectories(directory);
  }

  async openReadStream(key: string, range?: ByteRange): Promise<Readable> {
    const filePath = this.resolvePath(key);
    // Without `end`, each read allocates a full-size buffer, which costs more than a small file does.
    const end = range?.end ?? Math.max((await stat(filePath)).size - 1, 0);
    const file = await open(filePath);
    return file.createReadStream({
      start: range?.start ?? 0,
      end,
      highWaterMark: STREAM_BUFFER_BYTES,
    });
  }

  async deleteFile(key: string): Promise<void> {
    const filePath = this.resolvePath(key);
    await rm(filePath, { force: true });
    // A crash during writeFile leaves this one behind.
    await rm(filePath + TEMPORARY_FILE_SUFFIX, { force: true });
    const directory = path.dirname(filePath);
    await this.directoryMutex.runExclusive(directory, () => removeDirectoryIfEmpty(directory));
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(this.rootDirectory);
    return bavail * bsize;
  }

  private resolvePath(key: string): string {
    const filePath = path.resolve(this.rootDirectory, key);
    if (!path.dirname(filePath).startsWith(this.rootDirectory + path.sep)) {
      throw new Error(`key must name a file in a subdirectory of rootDirectory, got "${key}"`);
    }
    return filePath;
  }

  /** A new directory entry is durable only after an fsync of the directory that holds it. */
  private async flushParentDirectories(subdirectory: string): Promise<void> {
    let directory = subdirectory;
    do {
      directory = path.dirname(directory);
      await flushToDisk(directory);
    } while (directory !== this.rootDirectory);
  }
}

async function removeDirectoryIfEmpty(directory: string): Promise<void> {
  try {
    await rmdir(directory);
  } catch (error) {
    if (!hasSystemErrorCode(error, 'ENOTEMPTY', 'ENOENT')) throw error;
  }
}
