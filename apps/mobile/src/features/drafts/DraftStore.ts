import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import { isDraftTransient, type Draft } from './Draft';
import { listFilePaths, type DraftAttachment } from './DraftAttachment';
import { DraftFiles } from './DraftFiles';
import {
  selectCurrentDraftId,
  selectDraft,
  type DraftOutcome,
  type DraftsState,
} from './DraftsState';
import { DraftStorage } from './DraftStorage';

type DraftStoreServices = Pick<Services, 'storage' | 'files' | 'errorReporter'>;

/** One user's drafts and their files. Every change is written to storage synchronously. */
export class DraftStore {
  readonly state: StoreApi<DraftsState>;
  readonly files: DraftFiles;
  private readonly storage: DraftStorage;

  constructor(
    private readonly services: DraftStoreServices,
    userId: string,
  ) {
    this.files = new DraftFiles(services, userId);
    this.storage = new DraftStorage(services.storage, userId);
    this.state = createStore<DraftsState>(() => ({
      drafts: Object.fromEntries(this.storage.readDrafts().map((draft) => [draft.id, draft])),
      outcomes: {},
      unsavedDraftIds: [],
    }));
  }

  findDraft(draftId: string): Draft | undefined {
    return selectDraft(this.state.getState(), draftId);
  }

  resolveDraftId(draftId: string): string {
    return selectCurrentDraftId(this.state.getState(), draftId);
  }

  /** True also for a tombstone or an unreadable record, which an import must not overwrite. */
  hasRecord(draftId: string): boolean {
    return draftId in this.state.getState().drafts || this.storage.hasRecord(draftId);
  }

  saveDraft(draft: Draft): void {
    const isSaved = this.persistDraft(draft);
    this.state.setState(({ drafts, unsavedDraftIds }) => {
      const otherIds = unsavedDraftIds.filter((id) => id !== draft.id);
      return {
        drafts: { ...drafts, [draft.id]: draft },
        unsavedDraftIds: isSaved ? otherIds : [...otherIds, draft.id],
      };
    });
  }

  /** Does nothing when the draft does not exist. Unchanged parts keep their identity. */
  updateDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): void {
    const draft = this.findDraft(draftId);
    if (!draft) return;
    const updatedDraft = replaceEqualDeep(draft, { ...draft, ...getChanges(draft) });
    if (updatedDraft === draft) return;
    this.saveDraft(updatedDraft);
    const keptPaths = listFilePaths(updatedDraft.attachments);
    const droppedPaths = listFilePaths(draft.attachments).filter(
      (path) => !keptPaths.includes(path),
    );
    void this.files.deletePaths(droppedPaths);
  }

  updateAttachment(draftId: string, attachmentId: string, changes: Partial<DraftAttachment>): void {
    this.updateDraft(draftId, ({ attachments }) => ({
      attachments: attachments.map((attachment) =>
        attachment.id === attachmentId ? Object.assign({ ...attachment }, changes) : attachment,
      ),
    }));
  }

  /** Erases the text and files, and leaves a tombstone so that a restart can finish the deletion. */
  async discardDraft(draftId: string, outcome: DraftOutcome): Promise<void> {
    const draft = this.findDraft(draftId);
    if (!draft) return;
    this.setOutcome(draftId, outcome);
    const content = { ...draft.content, title: '', note: '' };
    this.saveDraft({
      ...draft,
      content,
      synced: draft.synced && { ...draft.synced, content },
      unacknowledgedContent: draft.unacknowledgedContent && content,
      isDeleted: true,
    });
    await this.files.deletePaths(listFilePaths(draft.attachments));
  }

  async removeTombstone(draftId: string): Promise<void> {
    const tombstone = this.state.getState().drafts[draftId];
    await this.files.deletePaths(listFilePaths(tombstone?.attachments ?? []));
    this.removeRecord(draftId);
  }

  /** `replacement` takes over the files. It is written first, so a crash loses neither draft. */
  replaceDraft(draftId: string, replacement: Draft): void {
    this.saveDraft(replacement);
    this.setOutcome(draftId, { type: 'recovered', draftId: replacement.id });
    this.removeRecord(draftId);
  }

  /** Erases every record, unreadable ones included, and every file. */
  async eraseAllDrafts(): Promise<void> {
    this.storage.removeAllDrafts();
    this.state.setState({ drafts: {} });
    await this.files.deletePaths([this.files.directory]);
  }

  /** Deletes the files that remain when the app is terminated during an import or a removal. */
  async deleteUnreferencedFiles(): Promise<void> {
    const getDrafts = (): DraftsState['drafts'] => this.state.getState().drafts;
    // An unreadable record may reference any file.
    if (this.storage.listDraftIds().some((draftId) => !(draftId in getDrafts()))) return;
    await this.files.deleteUnreferencedFiles((path) =>
      Object.values(getDrafts()).some(({ attachments }) =>
        listFilePaths(attachments).includes(path),
      ),
    );
  }

  private setOutcome(draftId: string, outcome: DraftOutcome): void {
    this.state.setState(({ outcomes }) => ({ outcomes: { ...outcomes, [draftId]: outcome } }));
  }

  private removeRecord(draftId: string): void {
    this.storage.removeDraft(draftId);
    this.state.setState(({ drafts }) => ({
      drafts: Object.fromEntries(Object.entries(drafts).filter(([id]) => id !== draftId)),
    }));
  }

  /** Returns false when the write failed. */
  private persistDraft(draft: Draft): boolean {
    try {
      if (isDraftTransient(draft)) this.storage.removeDraft(draft.id);
      else this.storage.writeDraft(draft);
      return true;
    } catch (error) {
      this.services.errorReporter.reportError(error);
      return false;
    }
  }
}
