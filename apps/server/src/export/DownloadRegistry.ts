import { Readable } from 'node:stream';

import { MINUTE_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';

export const MAX_CONCURRENT_EXPORT_COUNT = 3;
export const EXPORT_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

interface Download {
  userId: string;
  lastReadAt: number;
}

/** The export downloads in progress in this process. */
export class DownloadRegistry {
  private readonly downloadsByStream = new Map<Readable, Download>();

  constructor(
    private readonly dependencies: Pick<Dependencies, 'clock' | 'logger' | 'errorReporter'>,
  ) {}

  assertCanStartDownload(userId: string): void {
    const downloads = [...this.downloadsByStream.values()];
    const downloadCount = downloads.filter((download) => download.userId === userId).length;
    if (downloadCount < MAX_CONCURRENT_EXPORT_COUNT) return;
    const message = `A user can download at most ${MAX_CONCURRENT_EXPORT_COUNT} exports at a time`;
    throw new ApiError('rate_limited', message, MINUTE_MS);
  }

  /** The download counts toward the user's limit until the returned stream closes. */
  startDownload(userId: string, chunks: AsyncIterable<Buffer>): Readable {
    this.assertCanStartDownload(userId);
    const download = { userId, lastReadAt: this.dependencies.clock.getTimeMs() };
    const stream = Readable.from(this.recordReads(download, chunks));
    this.downloadsByStream.set(stream, download);
    stream.once('close', () => this.downloadsByStream.delete(stream));
    return stream;
  }

  /** A client that lost its network never closes the connection, and would count forever. */
  abortIdleDownloads(): void {
    const minReadAt = this.dependencies.clock.getTimeMs() - EXPORT_IDLE_TIMEOUT_MS;
    for (const [stream, { lastReadAt }] of this.downloadsByStream) {
      if (lastReadAt <= minReadAt) stream.destroy();
    }
  }

  abortAllDownloads(): void {
    for (const stream of this.downloadsByStream.keys()) stream.destroy();
  }

  private async *recordReads(
    download: Download,
    chunks: AsyncIterable<Buffer>,
  ): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of chunks) {
        download.lastReadAt = this.dependencies.clock.getTimeMs();
        yield chunk;
      }
    } catch (error) {
      this.reportFailure(download.userId, error);
      // No cause: the HTTP adapter prints this error, and the original can hold user data.
      throw new Error('The export was aborted');
    }
  }

  /** The headers are already sent, so the error never reaches the HTTP error handler. */
  private reportFailure(userId: string, error: unknown): void {
    if (error instanceof ApiError) return;
    this.dependencies.logger.error({ err: error, userId }, 'Export failed');
    this.dependencies.errorReporter.reportError(error, { userId });
  }
}
