import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import type { MediaStore, StoredFile } from './MediaStore.ts';
import { hasSystemErrorCode } from './systemErrors.ts';

export type FileDamage = 'missing' | 'unreadable' | 'corrupt';

export class DamagedFileError extends Error {
  override readonly name = 'DamagedFileError';

  constructor(
    readonly damage: FileDamage,
    key: string,
    options?: ErrorOptions,
  ) {
    super(`File ${key} is ${damage}`, options);
  }
}

/**
 * Opens the file at the first read. A wrong SHA-256 throws after the last chunk, so the consumer
 * must not commit its output before the iteration ends. Every failure is a `DamagedFileError`.
 */
export async function* readVerifiedFile(
  mediaStore: MediaStore,
  { key, sha256 }: Pick<StoredFile, 'key' | 'sha256'>,
): AsyncGenerator<Buffer> {
  const hash = createHash('sha256');
  try {
    const chunks: AsyncIterable<Buffer> = await mediaStore.openReadStream(key);
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  } catch (cause) {
    const damage = hasSystemErrorCode(cause, 'ENOENT') ? 'missing' : 'unreadable';
    throw new DamagedFileError(damage, key, { cause });
  }
  if (hash.digest('hex') !== sha256) throw new DamagedFileError('corrupt', key);
}

/** Returns how the source of `transfer` is damaged, or null. An error of its target is thrown. */
export async function catchFileDamage(transfer: Promise<void>): Promise<FileDamage | null> {
  try {
    await transfer;
    return null;
  } catch (error) {
    if (error instanceof DamagedFileError) return error.damage;
    throw error;
  }
}

/** Reads the result of `readVerifiedFile` to its end. */
export function findFileDamage(chunks: AsyncIterable<Buffer>): Promise<FileDamage | null> {
  return catchFileDamage(finished(Readable.from(chunks).resume()));
}
