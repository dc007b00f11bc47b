import type { StoredFile } from '../media/MediaStore.ts';
import type { AttachmentRow } from './attachmentTables.ts';

export function getOriginalFile(attachment: AttachmentRow): StoredFile | null {
  const { storageKey: key, sizeBytes, sha256 } = attachment;
  return key === null || sizeBytes === null || sha256 === null ? null : { key, sizeBytes, sha256 };
}

export function getThumbnailFile(attachment: AttachmentRow): StoredFile | null {
  const { thumbnailKey: key, thumbnailSizeBytes: sizeBytes, thumbnailSha256: sha256 } = attachment;
  return key === null || sizeBytes === null || sha256 === null ? null : { key, sizeBytes, sha256 };
}

export function getStoredFiles(attachment: AttachmentRow): StoredFile[] {
  return [getOriginalFile(attachment), getThumbnailFile(attachment)].filter(
    (file) => file !== null,
  );
}
