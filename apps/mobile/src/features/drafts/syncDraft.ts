import type { Capsule } from '@capsule/contract';

import { hasErrorCode } from '../../api/ApiError';
import type { ServerClock } from '../../api/ServerClock';
import {
  buildDraft,
  copyDraft,
  hasUnsentEdits,
  isDraftTransient,
  mayExistOnServer,
  type Draft,
  type RecoveryReason,
} from './Draft';
import type { DraftApi, RemoteDraft } from './DraftApi';
import { isMediaAttachment } from './DraftAttachment';
import { isNoteTooLong, isSameContent, isTitleTooLong, type DraftContent } from './DraftContent';
import type { DraftOutcome } from './DraftsState';
import type { DraftStore } from './DraftStore';
import { mergeAttachments } from './mergeAttachments';
import { hasTextConflict, mergeContent } from './mergeContent';

/** Bounds the merges of one sync while another device keeps saving. */
const MAX_MERGE_COUNT = 3;

export interface SyncContext {
  store: DraftStore;
  api: DraftApi;
  clock: ServerClock;
  createId: () => string;
  onSealed: (capsule: Capsule) => void;
}

/**
 * Reads the server's copy, merges it, and sends what the server lacks, media bytes excepted.
 * Reading first is what makes a lost response, of a seal included, safe across restarts.
 * The user may edit or delete the draft during any request, so each step reads it anew.
 */
export async function syncDraft(context: SyncContext, draftId: string): Promise<void> {
  const { store, api } = context;
  const draft = store.state.getState().drafts[draftId];
  if (!draft) return;
  if (draft.isDeleted) {
    if (mayExistOnServer(draft)) await api.deleteDraft(draftId);
    return store.removeTombstone(draftId);
  }
  if (isDraftTransient(draft)) return;
  if (mayExistOnServer(draft)) await pullDraft(context, draftId);
  await pushContentWithRetries(context, draftId);
  await pushAttachmentChanges(context, draftId);
}

/** Adds a draft that exists only on the server. */
export async function importDraft(context: SyncContext, draftId: string): Promise<void> {
  const { store, api, clock } = context;
  const remote = await api.getRemoteState(draftId);
  if (remote.status !== 'draft' || store.hasRecord(draftId)) return;
  const { content, updatedAt } = remote;
  const draft = { ...buildDraft(draftId, content, updatedAt), synced: { content, updatedAt } };
  store.saveDraft({ ...draft, ...mergeAttachments(draft, remote.attachments, clock.getTimeMs()) });
}

/** Deletes this device's copy of a draft whose seal the server has confirmed. */
export async function completeSeal(context: SyncContext, capsule: Capsule): Promise<void> {
  context.onSealed(capsule);
  await removeLocalDraft(context, capsule.id, { type: 'sealed', capsule }, 'original_sealed');
  await context.store.files.clearDownloads();
}

async function pullDraft(context: SyncContext, draftId: string): Promise<void> {
  const remote = await context.api.getRemoteState(draftId);
  if (remote.status === 'sealed') return completeSeal(context, remote.capsule);
  const draft = context.store.findDraft(draftId);
  if (!draft) return;
  if (remote.status === 'draft') return mergeRemoteDraft(context, draft, remote);
  // Without `synced`, the first save never arrived and the draft was not deleted.
  if (draft.synced === null) return;
  await removeLocalDraft(context, draftId, { type: 'deleted_remotely' }, 'original_deleted');
}

/** Ends a draft that the server no longer accepts writes for. Unsent edits become a new draft. */
async function removeLocalDraft(
  { store, createId }: SyncContext,
  draftId: string,
  outcome: DraftOutcome,
  recoveryReason: RecoveryReason,
): Promise<void> {
  const draft = store.findDraft(draftId);
  if (draft && (hasUnsentEdits(draft) || store.files.isImporting(draftId))) {
    return store.replaceDraft(draftId, { ...copyDraft(draft, createId), recoveryReason });
  }
  await store.discardDraft(draftId, outcome);
  await store.removeTombstone(draftId);
}

/** The last version that this device knows the server to have held. */
function getMergeBase(draft: Draft, remoteContent: DraftContent): DraftContent {
  const { synced, unacknowledgedContent } = draft;
  const isOwnWrite = unacknowledgedContent && isSameContent(unacknowledgedContent, remoteContent);
  if (isOwnWrite) return unacknowledgedContent;
  return synced?.content ?? unacknowledgedContent ?? draft.content;
}

function mergeRemoteDraft(context: SyncContext, draft: Draft, remote: RemoteDraft): void {
  const { store, clock, createId } = context;
  const { content, updatedAt } = remote;
  const versions = { base: getMergeBase(draft, content), local: draft.content, remote: content };
  if (hasTextConflict(versions)) {
    store.saveDraft({
      ...buildDraft(createId(), content, updatedAt),
      recoveryReason: 'edit_conflict',
    });
  }
  store.updateDraft(draft.id, () => ({
    ...mergeAttachments(draft, remote.attachments, clock.getTimeMs()),
    content: mergeContent(versions),
    updatedAt: isSameContent(versions.base, content) ? draft.updatedAt : updatedAt,
    synced: { content, updatedAt },
    unacknowledgedContent: null,
  }));
}

/** Text over its limit stays on this device, and the server keeps the last text that fitted. */
function getSendableContent({ content, synced }: Draft): DraftContent {
  return {
    ...content,
    title: isTitleTooLong(content.title) ? (synced?.content.title ?? '') : content.title,
    note: isNoteTooLong(content.note) ? (synced?.content.note ?? '') : content.note,
  };
}

/** Merges again when another device saves between this device's read and its write. */
async function pushContentWithRetries(context: SyncContext, draftId: string): Promise<void> {
  for (let mergeCount = 1; ; mergeCount += 1) {
    try {
      return await pushContent(context, draftId);
    } catch (error) {
      if (!hasErrorCode(error, 'draft_changed') || mergeCount === MAX_MERGE_COUNT) throw error;
      await pullDraft(context, draftId);
    }
  }
}

async function pushContent({ store, api }: SyncContext, draftId: string): Promise<void> {
  const draft = store.findDraft(draftId);
  if (!draft) return;
  const content = getSendableContent(draft);
  if (draft.synced && isSameContent(content, draft.synced.content)) return;

  store.updateDraft(draftId, () => ({ unacknowledgedContent: content }));
  const { recipients, updatedAt } = await api.saveDraft({ ...draft, content });
  const savedContent = { ...content, recipients };
  store.updateDraft(draftId, (current) => ({
    content: mergeContent({ base: content, local: current.content, remote: savedContent }),
    synced: { content: savedContent, updatedAt },
    unacknowledgedContent: null,
  }));
}

/** Removals go first, since they make room under the server's limits. */
async function pushAttachmentChanges({ store, api }: SyncContext, draftId: string): Promise<void> {
  const draft = store.findDraft(draftId);
  if (!draft) return;
  for (const attachmentId of draft.removedAttachmentIds) {
    await api.deleteAttachment(draftId, attachmentId);
    store.updateDraft(draftId, ({ removedAttachmentIds }) => ({
      removedAttachmentIds: removedAttachmentIds.filter((id) => id !== attachmentId),
    }));
  }
  for (const attachment of draft.attachments) {
    if (attachment.isOnServer || isMediaAttachment(attachment)) continue;
    await api.putAttachment(draftId, attachment);
    store.updateAttachment(draftId, attachment.id, { isOnServer: true });
  }
}
