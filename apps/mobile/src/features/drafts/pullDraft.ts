import type { Capsule } from '@capsule/contract';

import { buildDraft, copyDraft, hasUnsentEdits, type Draft, type RecoveryReason } from './Draft';
import type { RemoteDraft } from './DraftApi';
import { isSameContent, type DraftContent } from './DraftContent';
import type { DraftOutcome } from './DraftsState';
import { mergeAttachments } from './mergeAttachments';
import { hasTextConflict, mergeContent } from './mergeContent';
import type { SyncContext } from './SyncContext';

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

/** Applies the server's copy: merges it, or ends a draft that was sealed or deleted there. */
export async function pullDraft(context: SyncContext, draftId: string): Promise<void> {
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
