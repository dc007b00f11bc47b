import { type } from 'arktype';

import { LocationMeta, MediaMeta, MusicMeta, WeatherMeta } from './attachmentMeta.ts';
import {
  DURATION_TOLERANCE_SECONDS,
  MAX_DURATION_SECONDS,
  MAX_FILE_NAME_LENGTH,
  MAX_SIZE_BYTES,
} from './limits.ts';
import { defineText } from './primitives.ts';

/** The kinds that have a file. */
export const MediaKind = type("'photo' | 'video' | 'audio' | 'file'");
export type MediaKind = typeof MediaKind.infer;

export type AttachmentKind = MediaKind | 'location' | 'music' | 'weather';

/** The kinds that consist of `meta` alone. A capsule holds at most one of each. */
export const MetaAttachment = type({ kind: "'location'", meta: LocationMeta })
  .or({ kind: "'music'", meta: MusicMeta })
  .or({ kind: "'weather'", meta: WeatherMeta });
export type MetaAttachment = typeof MetaAttachment.infer;

export const UploadState = type("'pending' | 'uploaded' | 'failed'");
export type UploadState = typeof UploadState.infer;

/** Why the server refused a received file. */
export const UploadFailureReason = type.enumerated(
  'file_empty',
  'file_too_large',
  'duration_too_long',
  'file_damaged',
  'format_unsupported',
  'upload_expired',
);
export type UploadFailureReason = typeof UploadFailureReason.infer;

export const MediaAttachmentRequest = type({
  kind: MediaKind,
  'fileName?': defineText(0, MAX_FILE_NAME_LENGTH).or('null'),
  'mimeType?': 'string <= 255 | null',
  sizeBytes: 'number.integer >= 0',
  'durationSec?': 'number >= 0 | null',
  'meta?': MediaMeta.or('null'),
});
export type MediaAttachmentRequest = typeof MediaAttachmentRequest.infer;

/** Body of `PUT /capsules/:id/attachments/:attachmentId`. */
export const AttachmentRequest = MediaAttachmentRequest.or(MetaAttachment);
export type AttachmentRequest = typeof AttachmentRequest.infer;

const AttachmentFields = type({
  id: 'string',
  uploadState: UploadState,
  failureReason: UploadFailureReason.or('null'),
  fileName: 'string | null',
  mimeType: 'string | null',
  sizeBytes: 'number | null',
  durationSec: 'number | null',
  url: 'string | null',
  thumbnailUrl: 'string | null',
});

export const MediaAttachment = AttachmentFields.and({ kind: MediaKind, meta: MediaMeta });
export type MediaAttachment = typeof MediaAttachment.infer;

export const Attachment = MediaAttachment.or(AttachmentFields.and(MetaAttachment));
export type Attachment = typeof Attachment.infer;

/** Response to the `PUT`. `uploadUrl` is null when there is nothing left to upload. */
export const AttachmentUploadResponse = type({
  attachment: Attachment,
  uploadUrl: 'string | null',
});
export type AttachmentUploadResponse = typeof AttachmentUploadResponse.infer;

/** Response to `GET /capsules/:id/attachments/:attachmentId`, polled during finalization. */
export const AttachmentResponse = type({ attachment: Attachment });

export type MediaLimitError = 'file_empty' | 'file_too_large' | 'duration_too_long';

/** Applied to picked files on the phone, and to declared and measured values on the server. */
export function findMediaLimitError(media: {
  kind: MediaKind;
  sizeBytes: number;
  durationSec?: number | null;
}): MediaLimitError | null {
  const { kind, sizeBytes, durationSec } = media;
  if (sizeBytes === 0) return 'file_empty';
  if (sizeBytes > MAX_SIZE_BYTES[kind]) return 'file_too_large';
  if (kind !== 'video' && kind !== 'audio') return null;
  const maxDurationSec = MAX_DURATION_SECONDS[kind] + DURATION_TOLERANCE_SECONDS;
  return (durationSec ?? 0) > maxDurationSec ? 'duration_too_long' : null;
}
