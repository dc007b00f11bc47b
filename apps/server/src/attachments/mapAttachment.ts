import type { Attachment } from '@capsule/contract';

import { getFileExtension } from '../media/fileNames.ts';
import { THUMBNAIL_PATH_SEGMENT, type MediaUrlBuilder } from '../media/MediaLinkSigner.ts';
import type { AttachmentRow } from './attachmentTables.ts';

export function mapAttachment(row: AttachmentRow, buildUrl: MediaUrlBuilder): Attachment {
  // The cast pairs `kind` with `meta`, which was validated against that kind when it was written.
  return {
    id: row.id,
    kind: row.kind,
    uploadState: row.uploadState,
    failureReason: row.failureReason,
    fileName: row.fileName,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    durationSec: row.durationSec,
    meta: JSON.parse(row.meta) as Attachment['meta'],
    // AVPlayer chooses its demuxer by the extension in the URL.
    url: row.storageKey && buildUrl(row.id, `original${getFileExtension(row)}`),
    thumbnailUrl: row.thumbnailKey && buildUrl(row.id, THUMBNAIL_PATH_SEGMENT),
  } as Attachment;
}
