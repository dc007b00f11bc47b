import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** A string is compressed. Bytes are stored as they are, since media is already compressed. */
  content: string | AsyncIterable<Buffer>;
  modifiedAt: Date;
}

/** Takes the next entry only once the previous one has been read, which bounds the memory. */
async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  // yazl keeps what each entry was given until the end. One shared function keeps no stream alive.
  let source: Readable;
  const provideSource = (callback: (error: null, stream: Readable) => void): void =>
    callback(null, source);

  for await (const { path, content, modifiedAt } of entries) {
    source = addAbortSignal(signal, Readable.from(content));
    const options = { mtime: modifiedAt, compress: typeof content === 'string' };
    zipFile.addReadStreamLazy(path, options, provideSource);
    await finished(source);
  }
  zipFile.end();
}

/**
 * When an entry fails, this throws before the central directory is written, so the output is not
 * a valid ZIP. Ending the iteration closes the entry in progress.
 */
export async function* generateZipChunks(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Buffer> {
  const zipFile = new ZipFile();
  // A PassThrough, which yazl's types declare without `destroy`.
  const output = zipFile.outputStream as Readable;
  const abortController = new AbortController();
  const failOutput = (error: Error): void => void output.destroy(error);

  zipFile.on('error', failOutput);
  addEntries(zipFile, entries, abortController.signal).catch(failOutput);
  try {
    yield* output;
  } finally {
    abortController.abort();
  }
}
