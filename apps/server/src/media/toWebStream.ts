import type { Readable } from 'node:stream';

/**
 * Reads `source` only on demand. On Node 20, Readable.toWeb copies every chunk and applies almost
 * no backpressure, and ReadableStream.from leaves `source` open if cancelled before the first read.
 */
export function toWebStream(source: Readable): ReadableStream<Uint8Array> {
  const chunks: AsyncIterator<Uint8Array> = source[Symbol.asyncIterator]();
  return new ReadableStream(
    {
      async pull(controller) {
        const chunk = await chunks.next();
        if (chunk.done) controller.close();
        else controller.enqueue(chunk.value);
      },
      cancel() {
        source.destroy();
      },
    },
    { highWaterMark: 0 },
  );
}
