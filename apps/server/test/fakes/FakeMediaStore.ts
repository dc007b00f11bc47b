import { Readable } from 'node:stream';

import type { ByteRange, MediaStore } from '../../src/media/MediaStore.ts';

export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, Buffer>();
  /** The result of `getFreeBytes`. It does not limit writes. */
  freeBytes = Number.MAX_SAFE_INTEGER;
  /** While true, `writeFile` rejects with ENOSPC. */
  isFull = false;

  async writeFile(key: string, content: AsyncIterable<Uint8Array>) {
    const chunks: Uint8Array[] = [];
    for await (const chunk of content) chunks.push(chunk);
    if (this.isFull) throw createSystemError('ENOSPC', key);
    this.files.set(key, Buffer.concat(chunks));
  }

  async openReadStream(key: string, range?: ByteRange) {
    const content = this.files.get(key);
    if (!content) throw createSystemError('ENOENT', key);
    return Readable.from(range ? content.subarray(range.start, range.end + 1) : content);
  }

  async deleteFile(key: string) {
    this.files.delete(key);
  }

  async getFreeBytes() {
    return this.freeBytes;
  }
}

function createSystemError(code: string, key: string) {
  return Object.assign(new Error(`${code}: ${key}`), { code });
}
