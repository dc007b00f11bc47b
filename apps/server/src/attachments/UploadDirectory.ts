import { constants, mkdirSync } from 'node:fs';
import { open, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { TEMPORARY_FILE_SUFFIX } from '../media/durableFiles.ts';
import { STREAM_BUFFER_BYTES } from '../media/MediaStore.ts';
import { hasSystemErrorCode } from '../media/systemErrors.ts';

/**
 * Holds the bytes of pending uploads. The size of a file is the upload's offset, and a missing
 * file is offset 0, so no other state can disagree with it after a crash or a restore.
 */
export class UploadDirectory {
  constructor(private readonly directory: string) {
    mkdirSync(directory, { recursive: true, mode: 0o700 });
  }

  getUploadPath(uploadId: string): string {
    return path.join(this.directory, uploadId);
  }

  /** A path that processing may write to. */
  getTemporaryPath(uploadId: string): string {
    return this.getUploadPath(uploadId) + TEMPORARY_FILE_SUFFIX;
  }

  async getOffset(uploadId: string): Promise<number> {
    try {
      return (await stat(this.getUploadPath(uploadId))).size;
    } catch (error) {
      if (hasSystemErrorCode(error, 'ENOENT')) return 0;
      throw error;
    }
  }

  /** Returns the new offset. */
  async writeChunk(uploadId: string, offset: number, chunk: Readable): Promise<number> {
    // Not O_APPEND: a late write of an aborted request must land where its retry writes.
    const file = await open(this.getUploadPath(uploadId), constants.O_WRONLY | constants.O_CREAT);
    const destination = file.createWriteStream({
      start: offset,
      highWaterMark: STREAM_BUFFER_BYTES,
    });
    await pipeline(chunk, destination);
    return offset + destination.bytesWritten;
  }

  async listUploadIds(): Promise<string[]> {
    const fileNames = await readdir(this.directory);
    return fileNames.map((fileName) => path.basename(fileName, TEMPORARY_FILE_SUFFIX));
  }

  async deleteTemporaryFile(uploadId: string): Promise<void> {
    await rm(this.getTemporaryPath(uploadId), { force: true });
  }

  async deleteUpload(uploadId: string): Promise<void> {
    await rm(this.getUploadPath(uploadId), { force: true });
    await this.deleteTemporaryFile(uploadId);
  }
}
