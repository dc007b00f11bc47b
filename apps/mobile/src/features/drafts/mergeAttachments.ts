import { SIGNED_URL_TTL_SECONDS, type Attachment, type MediaAttachment } from '@capsule/contract';

import type { Draft } from './Draft';
import {
  isAttachmentUnsent,
  isMediaAttachment,
  type DraftAttachment,
  type DraftMediaAttachment,
} from './DraftAttachment';

/** Links are kept for a third of their lifetime, since a new link restarts a player. */
const LINK_RENEWAL_AGE_MS = (SIGNED_URL_TTL_SECONDS * 1000) / 3;

function importMedia(remote: MediaAttachment, timeMs: number): DraftMediaAttachment {
  const { id, kind, fileName, mimeType, durationSec, meta, url, thumbnailUrl } = remote;
  const isUploaded = remote.uploadState === 'uploaded';
  return {
    id,
    kind,
    fileName,
    mimeType,
    durationSec,
    meta,
    sizeBytes: remote.sizeBytes ?? 0,
    isOnServer: true,
    path: null,
    posterPath: null,
    links: url === null ? null : { url, thumbnailUrl, issuedAtMs: timeMs },
    uploadState: isUploaded ? 'uploaded' : 'failed',
    failureReason: isUploaded ? null : 'file_on_other_device',
  };
}

function importAttachment(remote: Attachment, timeMs: number): DraftAttachment {
  const identity = { id: remote.id, isOnServer: true };
  switch (remote.kind) {
    case 'location':
      return { ...identity, kind: remote.kind, meta: remote.meta };
    case 'music':
      return { ...identity, kind: remote.kind, meta: remote.meta };
    case 'weather':
      return { ...identity, kind: remote.kind, meta: remote.meta };
    default:
      return importMedia(remote, timeMs);
  }
}

/** True when the local record is at least as useful as a fresh import. */
function isLocalRecordCurrent(local: DraftAttachment, timeMs: number): boolean {
  if (!isMediaAttachment(local) || local.path !== null) return true;
  return local.links !== null && timeMs - local.links.issuedAtMs < LINK_RENEWAL_AGE_MS;
}

/** Applies the additions and removals of other devices, and keeps this device's unsent ones. */
export function mergeAttachments(
  draft: Draft,
  remoteAttachments: Attachment[],
  timeMs: number,
): Pick<Draft, 'attachments' | 'removedAttachmentIds'> {
  const attachments = draft.attachments.flatMap((local): DraftAttachment[] => {
    const remote = remoteAttachments.find(({ id }) => id === local.id);
    if (!remote) return isAttachmentUnsent(local) ? [local] : [];
    return isLocalRecordCurrent(local, timeMs)
      ? [{ ...local, isOnServer: true }]
      : [importAttachment(remote, timeMs)];
  });
  const removedAttachmentIds = [...draft.removedAttachmentIds];

  for (const remote of remoteAttachments) {
    if (removedAttachmentIds.includes(remote.id)) continue;
    if (attachments.some(({ id }) => id === remote.id)) continue;
    const imported = importAttachment(remote, timeMs);
    // A capsule holds one attachment of each meta kind, and the local one wins.
    const isSuperseded =
      !isMediaAttachment(imported) && attachments.some(({ kind }) => kind === imported.kind);
    if (isSuperseded) removedAttachmentIds.push(imported.id);
    else attachments.push(imported);
  }
  return { attachments, removedAttachmentIds };
}
