import type { FileStore } from '../../../../services/files';
import type { DraftMediaAttachment } from '../../../drafts/DraftAttachment';
import type { MediaItem } from '../../media/mediaSource';

/** Uses the local files, or the server's links for an attachment added on another device. */
export function toMediaItem(files: FileStore, attachment: DraftMediaAttachment): MediaItem {
  const { kind, path, posterPath, links } = attachment;
  const thumbnailPath = kind === 'photo' ? path : posterPath;
  return {
    ...attachment,
    url: path === null ? (links?.url ?? null) : files.getUri(path),
    thumbnailUrl:
      thumbnailPath === null ? (links?.thumbnailUrl ?? null) : files.getUri(thumbnailPath),
    renewUrls: null,
  };
}
