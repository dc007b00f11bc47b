import { Readable } from 'node:stream';

import type { ByteRange, MediaStore } from '../../src/media/MediaStore.ts';

export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, Buffer>();
  /** The result of `getFreeBytes`. It does not limit writes. */
  freeBytes = Number.MAX_SAFE_INTEGER;
  /** While true, `writeFile` rejects with ENOSPC. */
  isFull = false;
  private beforeNextWrite: ((key: string) => Promise<void>) | null = null;

  /** Holds the next `writeFile` until `resume` is called. `started` resolves to its key. */
  pauseNextWrite() {
    let resume = () => {};
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    const started = new Promise<string>((resolve) => {
      this.beforeNextWrite = (key) => {
        this.beforeNextWrite = null;
        resolve(key);
        return resumed;
      };
    });
    return { started, resume };
  }

  async writeFile(key: string, content: AsyncIterable<Uint8Array>) {
    const chunks: Uint8Array[] = [];
    for await (const chunk of content) chunks.push(chunk);
    await this.beforeNextWrite?.(key);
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
