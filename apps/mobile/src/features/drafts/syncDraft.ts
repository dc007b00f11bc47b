import { hasErrorCode } from '../../api/ApiError';
import { isDraftTransient, mayExistOnServer, type Draft } from './Draft';
import { isMediaAttachment } from './DraftAttachment';
import { isNoteTooLong, isSameContent, isTitleTooLong, type DraftContent } from './DraftContent';
import { mergeContent } from './mergeContent';
import { pullDraft } from './pullDraft';
import type { SyncContext } from './SyncContext';

/** Bounds the saves of one sync while another device keeps saving. */
const MAX_SAVE_ATTEMPT_COUNT = 3;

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
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await pushContent(context, draftId);
    } catch (error) {
      if (!hasErrorCode(error, 'draft_changed') || attemptCount === MAX_SAVE_ATTEMPT_COUNT)
        throw error;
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

/** Removals go first, since they free capacity under the server's limits. */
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
