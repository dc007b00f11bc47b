import {
  BYTES_PER_MEGABYTE,
  MAX_DURATION_SECONDS,
  MAX_SIZE_BYTES,
  type MediaKind,
} from '@capsule/contract';
import { type } from 'arktype';

import { ApiError } from '../../api/ApiError';
import { MESSAGE_BY_ERROR_CODE } from '../../api/errorMessages';
import { UploadFailure, type DraftMediaAttachment } from '../drafts/DraftAttachment';
import type { RejectionReason } from './MediaImporter';

const NOUN_BY_KIND: Record<MediaKind, string> = {
  photo: 'photo',
  video: 'video',
  audio: 'recording',
  file: 'file',
};

/** Failures that a second upload of the same file cannot resolve. */
const PERMANENT_FAILURES: ReadonlySet<UploadFailure | null> = new Set([
  'file_empty',
  'file_too_large',
  'duration_too_long',
  'file_damaged',
  'format_unsupported',
  'file_missing',
  'file_on_other_device',
] as const);

/** An upload that ended for a reason that an automatic retry cannot resolve. */
export class UploadError extends Error {
  override readonly name = 'UploadError';

  constructor(readonly reason: UploadFailure) {
    super(`Upload failed with reason ${reason}`);
  }
}

export function getUploadFailure(error: unknown): UploadFailure {
  if (error instanceof UploadError) return error.reason;
  const reason = UploadFailure(error instanceof ApiError ? error.code : null);
  return reason instanceof type.errors ? 'transfer_failed' : reason;
}

export function canRetryUpload({ uploadState, failureReason }: DraftMediaAttachment): boolean {
  return uploadState === 'failed' && !PERMANENT_FAILURES.has(failureReason);
}

/** Returns the sentence that the user sees for a refused file or a failed upload. */
export function describeAttachmentFailure(
  reason: UploadFailure | RejectionReason,
  kind: MediaKind,
): string {
  const noun = NOUN_BY_KIND[kind];
  switch (reason) {
    case 'file_empty':
      return `That ${noun} is empty. Try another.`;
    case 'file_too_large':
      return `A ${noun} can be up to ${MAX_SIZE_BYTES[kind] / BYTES_PER_MEGABYTE} MB. Choose a smaller one.`;
    case 'duration_too_long':
      return `A ${noun} can be up to ${MAX_DURATION_SECONDS[kind === 'video' ? 'video' : 'audio'] / 60} minutes long. Trim it and add it again.`;
    case 'file_damaged':
      return `That ${noun} is damaged and wouldn’t open later. Try another.`;
    case 'format_unsupported':
      return `That ${noun} is in a format we can’t show. Add it as a file instead.`;
    case 'import_failed':
      return `Couldn’t save that ${noun}. Check that your phone has free space and try again.`;
    case 'file_missing':
      return `That ${noun} is no longer on this phone. Remove it and add it again.`;
    case 'file_on_other_device':
      return `That ${noun} hasn’t finished uploading from your other phone. Finish it there, or remove it.`;
    case 'upload_expired':
    case 'transfer_failed':
      return `That ${noun} didn’t upload. Check your connection and try again.`;
    default:
      return MESSAGE_BY_ERROR_CODE[reason];
  }
}

export function describeUploadFailure({ failureReason, kind }: DraftMediaAttachment): string {
  return describeAttachmentFailure(failureReason ?? 'transfer_failed', kind);
}
