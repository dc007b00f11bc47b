import { formatByteSize } from '../../../formatting/units';
import type { MediaItem } from './mediaSource';

const EXTENSION_BY_MIME_TYPE: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
};

export function getFileName({ fileName }: Pick<MediaItem, 'fileName'>): string {
  return fileName ?? 'Untitled file';
}

/** Returns the lowercase extension, or null when `fileName` has no plausible one. */
function getFileExtension(fileName: string | null): string | null {
  return fileName?.match(/.\.([a-z0-9]{1,7})$/i)?.[1]?.toLowerCase() ?? null;
}

/** Returns a summary such as "PDF · 184 KB". */
export function describeFile({ fileName, sizeBytes }: MediaItem): string {
  const typeName = getFileExtension(fileName)?.toUpperCase() ?? 'File';
  return sizeBytes === null ? typeName : `${typeName} · ${formatByteSize(sizeBytes)}`;
}

/** A photo or video is named after its MIME type, since conversion can change its format. */
export function getDownloadName(item: MediaItem): string {
  if (item.kind === 'file' || item.mimeType === null) return getFileName(item);
  const extension = EXTENSION_BY_MIME_TYPE[item.mimeType] ?? item.mimeType.split('/')[1];
  return `${item.kind}-${item.id.slice(0, 8)}.${extension}`;
}
