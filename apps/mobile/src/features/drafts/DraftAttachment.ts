import {
  MediaKind,
  MediaMeta,
  MetaAttachment,
  UploadFailureReason,
  UploadState,
} from '@capsule/contract';
import { type } from 'arktype';

/** The server's reasons, the refusals that the user can resolve, and the phone's own reasons. */
export const UploadFailure = UploadFailureReason.or(
  type.enumerated(
    'attachment_limit_reached',
    'draft_limit_reached',
    'quota_exceeded',
    'storage_full',
    'transfer_failed',
    'file_missing',
    'file_on_other_device',
  ),
);
export type UploadFailure = typeof UploadFailure.infer;

const AttachmentFields = type({
  id: 'string',
  /** True once the server has acknowledged the attachment's `PUT`. */
  isOnServer: 'boolean',
});

const DraftMediaAttachment = AttachmentFields.and({
  kind: MediaKind,
  fileName: 'string | null',
  mimeType: 'string | null',
  sizeBytes: 'number',
  durationSec: 'number | null',
  meta: MediaMeta,
  /** A `FileStore` path. Null for an attachment that was added on another device. */
  path: 'string | null',
  posterPath: 'string | null',
  /** Signed links, kept only when `path` is null. */
  links: type({ url: 'string', thumbnailUrl: 'string | null', issuedAtMs: 'number' }).or('null'),
  uploadState: UploadState,
  failureReason: UploadFailure.or('null'),
});
export type DraftMediaAttachment = typeof DraftMediaAttachment.infer;

const DraftMetaAttachment = AttachmentFields.and(MetaAttachment);
export type DraftMetaAttachment = typeof DraftMetaAttachment.infer;

export const DraftAttachment = DraftMediaAttachment.or(DraftMetaAttachment);
export type DraftAttachment = typeof DraftAttachment.infer;

export function isMediaAttachment(attachment: DraftAttachment): attachment is DraftMediaAttachment {
  return 'path' in attachment;
}

/** True when this device holds something of the attachment that the server lacks. */
export function isAttachmentUnsent(attachment: DraftAttachment): boolean {
  if (!isMediaAttachment(attachment)) return !attachment.isOnServer;
  return attachment.path !== null && attachment.uploadState !== 'uploaded';
}

export function listFilePaths(attachments: DraftAttachment[]): string[] {
  return attachments
    .filter(isMediaAttachment)
    .flatMap(({ path, posterPath }) => [path, posterPath])
    .filter((path) => path !== null);
}

export function getAttachmentEndpoint(draftId: string, attachmentId: string): string {
  return `/capsules/${draftId}/attachments/${attachmentId}`;
}
