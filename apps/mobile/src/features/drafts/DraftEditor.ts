import {
  CAPSULE_COLORS,
  MAX_ATTACHMENT_COUNT,
  type MetaAttachment,
  type User,
} from '@capsule/contract';

import type { ServerClock } from '../../api/ServerClock';
import { buildDraft, isDraftBlank, mayExistOnServer, type Draft } from './Draft';
import type { DraftAttachment } from './DraftAttachment';
import type { DraftContent } from './DraftContent';
import type { DraftStore } from './DraftStore';
import type { DraftSyncQueue } from './DraftSyncQueue';

interface DraftEditorDependencies {
  store: DraftStore;
  syncQueue: DraftSyncQueue;
  clock: ServerClock;
  createId: () => string;
}

/** The user's changes to drafts. Each is stored at once and queued for the server. */
export class DraftEditor {
  constructor(private readonly dependencies: DraftEditorDependencies) {}

  /** Returns the id of a blank draft, which is kept only once it has text or an attachment. */
  createDraft(recipients: User[]): string {
    const { store, createId } = this.dependencies;
    const color = CAPSULE_COLORS[Math.floor(Math.random() * CAPSULE_COLORS.length)] ?? 'coral';
    const content = { title: '', note: '', color, unlockAt: null, recipients };
    const draft = buildDraft(createId(), content, this.getTimestamp());
    store.saveDraft(draft);
    return draft.id;
  }

  editContent(draftId: string, changes: Partial<DraftContent>): void {
    this.editDraft(draftId, ({ content }) => ({ content: { ...content, ...changes } }));
  }

  /** Writes the draft to storage again, and moves it to the front of the upload queue. */
  touchDraft(draftId: string): void {
    this.editDraft(draftId, () => ({}));
  }

  /** Returns false when the draft is at the attachment limit or does not exist. */
  addAttachment(draftId: string, attachment: DraftAttachment): boolean {
    if (!this.canAddAttachment(draftId)) return false;
    this.editDraft(draftId, ({ attachments }) => ({ attachments: [...attachments, attachment] }));
    return true;
  }

  canAddAttachment(draftId: string): boolean {
    const draft = this.dependencies.store.findDraft(draftId);
    return draft !== undefined && draft.attachments.length < MAX_ATTACHMENT_COUNT;
  }

  /** Replaces the draft's attachment of the same kind, if it has one. */
  setMetaAttachment(draftId: string, values: MetaAttachment): 'attachment_limit_reached' | null {
    const { store, createId } = this.dependencies;
    const attachment = { ...values, id: createId(), isOnServer: false };
    const previous = store.findDraft(draftId)?.attachments.find(({ kind }) => kind === values.kind);
    if (!previous) {
      return this.addAttachment(draftId, attachment) ? null : 'attachment_limit_reached';
    }
    this.editDraft(draftId, ({ attachments, removedAttachmentIds }) => ({
      attachments: attachments.map((other) => (other === previous ? attachment : other)),
      removedAttachmentIds: [...removedAttachmentIds, previous.id],
    }));
    return null;
  }

  removeAttachment(draftId: string, attachmentId: string): void {
    this.editDraft(draftId, ({ attachments, removedAttachmentIds }) => ({
      attachments: attachments.filter(({ id }) => id !== attachmentId),
      removedAttachmentIds: [...removedAttachmentIds, attachmentId],
    }));
  }

  dismissRecoveryReason(draftId: string): void {
    this.dependencies.store.updateDraft(draftId, () => ({ recoveryReason: null }));
  }

  /** The draft disappears at once. The server's copy is deleted when there is a connection. */
  async deleteDraft(draftId: string): Promise<void> {
    const { store, syncQueue } = this.dependencies;
    await store.discardDraft(draftId, { type: 'deleted_locally' });
    await syncQueue.syncDraft(draftId);
  }

  /** Ends an editing session: deletes a draft that the user emptied, and sends any other. */
  async closeDraft(draftId: string): Promise<void> {
    const { store, syncQueue } = this.dependencies;
    // Synchronizing first shows whether another device has added to a draft that is blank here.
    await syncQueue.syncDraft(draftId);
    const draft = store.findDraft(draftId);
    if (!draft || store.files.isImporting(draftId)) return;
    if (isDraftBlank(draft) && mayExistOnServer(draft)) await this.deleteDraft(draftId);
  }

  private editDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): void {
    const { store, syncQueue } = this.dependencies;
    store.updateDraft(draftId, (draft) => ({
      ...getChanges(draft),
      updatedAt: this.getTimestamp(),
    }));
    syncQueue.scheduleSync(draftId);
  }

  private getTimestamp(): string {
    return new Date(this.dependencies.clock.getTimeMs()).toISOString();
  }
}
