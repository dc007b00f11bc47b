import { mkdirSync } from 'node:fs';
import { mkdir, open, rename, rm, rmdir, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { STREAM_BUFFER_BYTES, type ByteRange, type MediaStore } from './MediaStore.ts';
import { hasSystemErrorCode } from './systemErrors.ts';

const TEMPORARY_FILE_SUFFIX = '.tmp';

/** Stores each file at `rootDirectory/key`. */
export class DiskMediaStore implements MediaStore {
  private readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
    mkdirSync(this.rootDirectory, { recursive: true, mode: 0o700 });
  }

  async writeFile(key: string, content: AsyncIterable<Uint8Array>): Promise<void> {
    const filePath = this.resolvePath(key);
    const temporaryPath = filePath + TEMPORARY_FILE_SUFFIX;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      // fsync before rename: `key` must never name a partial file.
      await writeFile(temporaryPath, content);
      await flushToDisk(temporaryPath);
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
    await this.flushParentDirectories(filePath);
  }

  async openReadStream(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.resolvePath(key));
    return file.createReadStream({ ...range, highWaterMark: STREAM_BUFFER_BYTES });
  }

  async deleteFile(key: string): Promise<void> {
    const filePath = this.resolvePath(key);
    await rm(filePath, { force: true });
    // A crash during writeFile leaves this one behind.
    await rm(filePath + TEMPORARY_FILE_SUFFIX, { force: true });
    await removeDirectoryIfEmpty(path.dirname(filePath));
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
  private async flushParentDirectories(filePath: string): Promise<void> {
    let directory = filePath;
    do {
      directory = path.dirname(directory);
      await flushToDisk(directory);
    } while (directory !== this.rootDirectory);
  }
}

async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function removeDirectoryIfEmpty(directory: string): Promise<void> {
  try {
    await rmdir(directory);
  } catch (error) {
    if (!hasSystemErrorCode(error, 'ENOTEMPTY', 'ENOENT')) throw error;
  }
}
