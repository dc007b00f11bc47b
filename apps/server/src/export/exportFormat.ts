import type {
  CapsuleColor,
  CapsuleOpen,
  MediaKind,
  MediaMeta,
  MetaAttachment,
  Reply,
  User,
} from '@capsule/contract';

// The JSON files of an archive. Each path is relative to the file that holds it.

/** Increase it when a field is removed or changes its meaning. */
export const EXPORT_FORMAT_VERSION = 1;

export const PAGE_FILE_NAME = 'index.html';
export const CAPSULE_JSON_FILE_NAME = 'capsule.json';
export const EXPORT_JSON_FILE_NAME = 'export.json';

export interface ExportedMedia {
  id: string;
  kind: MediaKind;
  /** As the creator attached it. The name in `path` can differ. */
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number;
  sha256: string;
  durationSec: number | null;
  meta: MediaMeta;
  path: string;
  thumbnailPath: string | null;
}

export type ExportedAttachment = ExportedMedia | ({ id: string } & MetaAttachment);

/** The content of `capsule.json`. */
export interface ExportedCapsule {
  formatVersion: number;
  id: string;
  title: string;
  color: CapsuleColor;
  note: string;
  sealedAt: string;
  unlockAt: string;
  isPrivate: boolean;
  saved: boolean;
  creator: User | null;
  recipients: User[];
  opens: CapsuleOpen[];
  attachments: ExportedAttachment[];
  replies: Reply[];
  /** The attachment paths whose files are damaged on the server, and absent from the archive. */
  missingPaths: string[];
}

/** The content of `export.json`. */
export interface ExportSummary {
  formatVersion: number;
  exportedAt: string;
  userId: string;
  capsules: { id: string; title: string; path: string }[];
  /** The `missingPaths` of all capsules. Empty when the archive is complete. */
  missingPaths: string[];
}
