import { listAttachments } from '../attachments/attachmentRepository.ts';
import type { AttachmentRow } from '../attachments/attachmentTables.ts';
import { getOriginalFile, getThumbnailFile } from '../attachments/storedFiles.ts';
import { findMembership, isActionAllowed, type MemberKey } from '../capsules/capsuleAccess.ts';
import { findCapsuleSummary } from '../capsules/libraryRepository.ts';
import { mapCapsule } from '../capsules/mapCapsule.ts';
import { findCapsuleNote } from '../capsules/noteRepository.ts';
import type { Database } from '../database/schema.ts';
import { getDownloadFileName, getFileExtension } from '../media/fileNames.ts';
import type { StoredFile } from '../media/MediaStore.ts';
import { listVisibleReplies } from '../replies/replyRepository.ts';
import {
  EXPORT_FORMAT_VERSION,
  type ExportedAttachment,
  type ExportedCapsule,
} from './exportFormat.ts';
import { NameAllocator } from './NameAllocator.ts';

export interface CapsuleExport {
  capsule: Omit<ExportedCapsule, 'missingPaths'>;
  /** The keys are paths relative to the capsule's directory. */
  filesByPath: Map<string, StoredFile>;
}

function allocateMediaPath(row: AttachmentRow, fileNames: NameAllocator): string {
  const extension = getFileExtension(row);
  const fileName = getDownloadFileName(row);
  const baseName = fileName.slice(0, fileName.length - extension.length);
  return `media/${fileNames.allocateName(baseName, extension)}`;
}

function mapAttachments(rows: AttachmentRow[]): {
  attachments: ExportedAttachment[];
  filesByPath: CapsuleExport['filesByPath'];
} {
  const fileNames = new NameAllocator();
  const filesByPath = new Map<string, StoredFile>();

  // The casts pair `kind` with `meta`, which was validated against that kind when it was written.
  const attachments = rows.map((row, index) => {
    const { id, kind, fileName, mimeType, sizeBytes, sha256, durationSec } = row;
    const meta: unknown = JSON.parse(row.meta);
    const original = getOriginalFile(row);
    if (!original) return { id, kind, meta } as ExportedAttachment;

    const path = allocateMediaPath(row, fileNames);
    filesByPath.set(path, original);
    const thumbnail = getThumbnailFile(row);
    const thumbnailPath = thumbnail && `thumbnails/${index + 1}.jpg`;
    if (thumbnailPath) filesByPath.set(thumbnailPath, thumbnail);

    const fileFields = { fileName, mimeType, sizeBytes, sha256, durationSec, path, thumbnailPath };
    return { id, kind, ...fileFields, meta } as ExportedAttachment;
  });
  return { attachments, filesByPath };
}

/** Returns null when the user may no longer export the capsule. */
export async function loadCapsuleExport(
  database: Database,
  key: MemberKey,
): Promise<CapsuleExport | null> {
  const membership = await findMembership(database, key);
  if (!membership || !isActionAllowed(membership, 'export')) return null;

  const note = await findCapsuleNote(database, key.capsuleId);
  const { attachments, filesByPath } = mapAttachments(
    await listAttachments(database, key.capsuleId),
  );
  const replies = await listVisibleReplies(database, key);
  // Read last: a capsule that was erased during the reads above is left out, not exported in part.
  const row = await findCapsuleSummary(database, key);
  const summary = row && mapCapsule(row, null);
  if (!summary?.sealedAt || !summary.unlockAt) return null;

  const { id, title, color, sealedAt, unlockAt, isPrivate, saved } = summary;
  const { creator, recipients, opens } = summary;
  const capsule = {
    formatVersion: EXPORT_FORMAT_VERSION,
    id,
    title,
    color,
    note,
    sealedAt,
    unlockAt,
    isPrivate,
    saved,
    creator,
    recipients,
    opens,
    attachments,
    replies,
  };
  return { capsule, filesByPath };
}
