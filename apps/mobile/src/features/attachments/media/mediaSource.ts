import type { Attachment, MediaAttachment } from '@capsule/contract';
import type { ImageSource } from 'expo-image';

/** Resolves to the capsule's attachments with fresh signed URLs. Rejects when offline. */
export type RenewAttachments = () => Promise<Attachment[]>;

export type MediaUrls = Pick<MediaAttachment, 'url' | 'thumbnailUrl'>;

/** A photo, video, recording or file, from a draft or from an opened capsule. */
export interface MediaItem extends Omit<MediaAttachment, 'uploadState' | 'failureReason'> {
  /** Null in a draft, whose URLs name local files or are renewed by its synchronization. */
  renewUrls: (() => Promise<MediaUrls>) | null;
}

export function isVisualMedia({ kind }: { kind: string }): boolean {
  return kind === 'photo' || kind === 'video';
}

function isMediaAttachment(attachment: Attachment): attachment is MediaAttachment {
  return isVisualMedia(attachment) || attachment.kind === 'audio' || attachment.kind === 'file';
}

export function listVisualAttachments(attachments: Attachment[]): MediaAttachment[] {
  return attachments.filter(isMediaAttachment).filter(isVisualMedia);
}

export function listMediaItems(
  attachments: Attachment[],
  renewAttachments: RenewAttachments,
): MediaItem[] {
  return attachments.filter(isMediaAttachment).map((attachment) => ({
    ...attachment,
    renewUrls: async () => {
      const renewedAttachment = (await renewAttachments()).find(({ id }) => id === attachment.id);
      if (!renewedAttachment) throw new Error(`Attachment ${attachment.id} no longer exists`);
      return renewedAttachment;
    },
  }));
}

/** A signed URL changes with each renewal, so the disk cache is keyed by `attachmentId`. */
export function getThumbnailSource(attachmentId: string, thumbnailUrl: string): ImageSource {
  return { uri: thumbnailUrl, cacheKey: `${attachmentId}:thumbnail` };
}

export function getFullSizeSource(attachmentId: string, url: string): ImageSource {
  return { uri: url, cacheKey: attachmentId };
}

export function getVisualNoun({ kind }: MediaItem): string {
  return kind === 'video' ? 'Video' : 'Photo';
}

/** Returns a label such as "Photo 2 of 5". */
export function describeVisualMedia(item: MediaItem, index: number, itemCount: number): string {
  return `${getVisualNoun(item)} ${index + 1} of ${itemCount}`;
}
