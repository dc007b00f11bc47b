import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { Dependencies } from '../dependencies.ts';
import { KeyedMutex } from '../media/KeyedMutex.ts';
import { STREAM_BUFFER_BYTES } from '../media/MediaStore.ts';
import type { ProcessedFile } from '../media/processing/ProcessedFile.ts';
import { findAttachment } from './attachmentRepository.ts';
import type { AttachmentRow } from './attachmentTables.ts';
import {
  hasFileDeletion,
  insertFileDeletion,
  type FileDeletion,
} from './fileDeletionRepository.ts';
import { hasRetentionLease } from './retentionLeaseRepository.ts';
import { createThumbnailKey, getStorageKey, type AttachmentIds } from './storageKeys.ts';

type OriginalColumns = Pick<AttachmentRow, 'storageKey' | 'sizeBytes' | 'sha256'>;
type ThumbnailColumns = Pick<
  AttachmentRow,
  'thumbnailKey' | 'thumbnailSizeBytes' | 'thumbnailSha256'
>;

/**
 * Keeps the `MediaStore` consistent with the `attachments` table, across crashes.
 *
 * A file's deletion is queued before the file is written, and a queued deletion spares a file that
 * its attachment references. So a file whose row is never committed is removed. Writers hold the
 * attachment's lock until that commit, which keeps the deletion from running in between.
 */
export class AttachmentFileStore {
  private readonly mutex = new KeyedMutex();

  constructor(
    private readonly dependencies: Pick<Dependencies, 'database' | 'clock' | 'mediaStore'>,
  ) {}

  runWithLock<Result>(attachmentId: string, task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(attachmentId, task);
  }

  /** Requires the lock. Returns the columns to commit. */
  async writeOriginal(
    attachment: AttachmentIds,
    content: ProcessedFile['content'],
  ): Promise<OriginalColumns> {
    const storageKey = getStorageKey(attachment);
    return { storageKey, ...(await this.writeFile(attachment.id, storageKey, content)) };
  }

  /** Requires the lock. Returns the columns to commit. */
  async writeThumbnail(attachment: AttachmentIds, content: Buffer): Promise<ThumbnailColumns> {
    const thumbnailKey = createThumbnailKey(attachment);
    const { sizeBytes, sha256 } = await this.writeFile(attachment.id, thumbnailKey, content);
    return { thumbnailKey, thumbnailSizeBytes: sizeBytes, thumbnailSha256: sha256 };
  }

  /** Whether a running backup may still need the file of a removed attachment with the same id. */
  async isOriginalRetained(attachment: AttachmentIds): Promise<boolean> {
    const { database, clock } = this.dependencies;
    return (
      (await hasFileDeletion(database, getStorageKey(attachment))) &&
      hasRetentionLease(database, clock.getTimeMs())
    );
  }

  /** Returns false when a retention lease postpones the deletion. */
  deleteUnreferencedFile({ attachmentId, storageKey }: FileDeletion): Promise<boolean> {
    const { database, clock, mediaStore } = this.dependencies;
    return this.runWithLock(attachmentId, async () => {
      const attachment = await findAttachment(database, attachmentId);
      if ([attachment?.storageKey, attachment?.thumbnailKey].includes(storageKey)) return true;
      // Checked last: a backup that starts after this point has no row that references the file.
      if (await hasRetentionLease(database, clock.getTimeMs())) return false;
      await mediaStore.deleteFile(storageKey);
      return true;
    });
  }

  private async writeFile(
    attachmentId: string,
    key: string,
    content: ProcessedFile['content'],
  ): Promise<{ sizeBytes: number; sha256: string }> {
    const { database, mediaStore } = this.dependencies;
    const hash = createHash('sha256');
    let sizeBytes = 0;

    async function* readAndMeasureChunks(): AsyncGenerator<Buffer> {
      const chunks: Buffer[] | AsyncIterable<Buffer> = Buffer.isBuffer(content)
        ? [content]
        : createReadStream(content.path, { highWaterMark: STREAM_BUFFER_BYTES });
      for await (const chunk of chunks) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        yield chunk;
      }
    }

    await insertFileDeletion(database, attachmentId, key);
    await mediaStore.writeFile(key, readAndMeasureChunks());
    return { sizeBytes, sha256: hash.digest('hex') };
  }
}
