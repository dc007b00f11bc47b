import type { Readable } from 'node:stream';

export const STREAM_BUFFER_BYTES = 1024 * 1024;

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A file in a `MediaStore`, as its database row describes it. */
export interface StoredFile {
  key: string;
  sizeBytes: number;
  sha256: string;
}

/** Durable storage for attachment files and their thumbnails. */
export interface MediaStore {
  /**
   * Creates or replaces the file atomically, and resolves once it is durable.
   * The caller must not write or delete the same `key` concurrently.
   */
  writeFile(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Rejects with code `ENOENT` when `key` has no file. */
  openReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when `key` has no file. */
  deleteFile(key: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
