import { normalizeLine } from '@capsule/contract';
import { type } from 'arktype';

import { DraftAttachment, isAttachmentUnsent, isMediaAttachment } from './DraftAttachment';
import { DraftContent, isSameContent } from './DraftContent';

const DRAFT_FORMAT_VERSION = 1;

/** Why the app created a draft by itself, to preserve edits that had nowhere else to go. */
const RecoveryReason = type("'original_sealed' | 'original_deleted' | 'edit_conflict'");
export type RecoveryReason = typeof RecoveryReason.infer;

export const Draft = type({
  formatVersion: type.unit(DRAFT_FORMAT_VERSION),
  id: 'string',
  content: DraftContent,
  attachments: DraftAttachment.array(),
  /** Time of the last edit. */
  updatedAt: 'string',
  recoveryReason: RecoveryReason.or('null'),
  /** The server's copy as last seen, the base of a three-way merge. Null until one exists. */
  synced: type({ content: DraftContent, updatedAt: 'string' }).or('null'),
  /** Content that was sent without a response, so the server may or may not hold it. */
  unacknowledgedContent: DraftContent.or('null'),
  /** Attachments whose `DELETE` is queued. */
  removedAttachmentIds: 'string[]',
  /** Marks a tombstone, which remains until the server's copy and the files are deleted. */
  isDeleted: 'boolean',
});
export type Draft = typeof Draft.infer;

export function buildDraft(id: string, content: DraftContent, updatedAt: string): Draft {
  return {
    formatVersion: DRAFT_FORMAT_VERSION,
    id,
    content,
    attachments: [],
    updatedAt,
    recoveryReason: null,
    synced: null,
    unacknowledgedContent: null,
    removedAttachmentIds: [],
    isDeleted: false,
  };
}

/** Returns a draft that the server has never seen, with the attachments that this device holds. */
export function copyDraft(draft: Draft, createId: () => string): Draft {
  const attachments = draft.attachments.flatMap((attachment): DraftAttachment[] => {
    const identity = { id: createId(), isOnServer: false };
    if (!isMediaAttachment(attachment)) return [{ ...attachment, ...identity }];
    if (attachment.path === null) return [];
    return [{ ...attachment, ...identity, uploadState: 'pending', failureReason: null }];
  });
  return { ...buildDraft(createId(), draft.content, draft.updatedAt), attachments };
}

export function isDraftBlank({ content, attachments }: Draft): boolean {
  return (
    normalizeLine(content.title) === '' && content.note.trim() === '' && attachments.length === 0
  );
}

export function mayExistOnServer(draft: Draft): boolean {
  return draft.synced !== null || draft.unacknowledgedContent !== null;
}

/** A transient draft exists only in memory: it is not stored, listed or sent. */
export function isDraftTransient(draft: Draft): boolean {
  return isDraftBlank(draft) && !mayExistOnServer(draft);
}

/** True when losing this device's copy would lose something that the user wrote or attached. */
export function hasUnsentEdits(draft: Draft): boolean {
  if (draft.isDeleted || isDraftBlank(draft)) return false;
  return (
    draft.synced === null ||
    !isSameContent(draft.content, draft.synced.content) ||
    draft.attachments.some(isAttachmentUnsent)
  );
}

export function hasQueuedWrites(draft: Draft): boolean {
  return draft.isDeleted || draft.removedAttachmentIds.length > 0 || hasUnsentEdits(draft);
}
