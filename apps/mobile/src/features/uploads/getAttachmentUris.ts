import type { FileStore } from '../../services/files';
import type { DraftMediaAttachment } from '../drafts/DraftAttachment';

export interface AttachmentUris {
  uri: string | null;
  thumbnailUri: string | null;
}

/** Returns the local files, or the server's links for an attachment added on another device. */
export function getAttachmentUris(
  files: FileStore,
  attachment: DraftMediaAttachment,
): AttachmentUris {
  const { kind, path, posterPath, links } = attachment;
  if (path === null) return { uri: links?.url ?? null, thumbnailUri: links?.thumbnailUrl ?? null };
  const thumbnailPath = kind === 'photo' ? path : posterPath;
  return {
    uri: files.getUri(path),
    thumbnailUri: thumbnailPath === null ? null : files.getUri(thumbnailPath),
  };
}
