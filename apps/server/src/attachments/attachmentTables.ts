import type { AttachmentKind, UploadFailureReason, UploadState } from '@capsule/contract';
import type { Generated, Insertable, Selectable } from 'kysely';

export interface AttachmentTable {
  id: string;
  capsuleId: string;
  kind: AttachmentKind;
  position: number;
  uploadState: UploadState;
  failureReason: UploadFailureReason | null;
  /** Names the tus upload. Set only while `uploadState` is `pending`, and never reused. */
  uploadId: string | null;
  /** The size that the client declared. Processing can make `sizeBytes` differ from it. */
  uploadSizeBytes: number | null;
  uploadActiveAt: number | null;
  fileName: string | null;
  mimeType: string | null;
  durationSec: number | null;
  /** JSON, in the shape that the contract defines for `kind`. */
  meta: string;
  /** Set only once the file is durable in the `MediaStore`. */
  storageKey: string | null;
  /** The declared size until `storageKey` is set, then the size of the stored file. */
  sizeBytes: number | null;
  /** Lowercase hexadecimal. */
  sha256: string | null;
  /** A JPEG: the thumbnail of a photo, or the poster of a video. */
  thumbnailKey: string | null;
  thumbnailSizeBytes: number | null;
  thumbnailSha256: string | null;
  createdAt: number;
}

export type AttachmentRow = Selectable<AttachmentTable>;
export type NewAttachmentRow = Insertable<AttachmentTable>;

/** A file to delete, unless the attachment references `storageKey` when the job runs. */
export interface FileDeletionTable {
  id: Generated<number>;
  attachmentId: string;
  storageKey: string;
}

/** While any lease is unexpired, no stored file is deleted or replaced. A backup holds one. */
export interface FileRetentionLeaseTable {
  id: string;
  expiresAt: number;
}

export interface AttachmentTables {
  attachments: AttachmentTable;
  fileDeletions: FileDeletionTable;
  fileRetentionLeases: FileRetentionLeaseTable;
}
