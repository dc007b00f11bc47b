import { randomUUID } from 'node:crypto';

import type { AttachmentRow } from './attachmentTables.ts';

export type AttachmentIds = Pick<AttachmentRow, 'id' | 'capsuleId'>;

export function getStorageKey({ id, capsuleId }: AttachmentIds): string {
  return `capsules/${capsuleId}/${id}`;
}

/** Unique to each call, so that a new poster never overwrites a file that a row references. */
export function createThumbnailKey(attachment: AttachmentIds): string {
  return `${getStorageKey(attachment)}.thumbnail-${randomUUID()}`;
}

/** Accepts the key of an original or of a thumbnail. */
export function parseAttachmentId(storageKey: string): string | undefined {
  return /^capsules\/[^/]+\/([^/.]+)/.exec(storageKey)?.[1];
}
