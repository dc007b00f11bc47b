import type { KeyValueStorage } from '../../services/storage';
import { PersistedValue } from '../../storage/PersistedValue';
import { Draft } from './Draft';

/** One user's drafts in key-value storage, one key for each draft. */
export class DraftStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `drafts/${userId}/`;
  }

  /** Skips records that are damaged or have another format version, and leaves them in place. */
  readDrafts(): Draft[] {
    return this.listDraftIds()
      .map((draftId) => this.getRecord(draftId).read())
      .filter((draft) => draft !== null);
  }

  /** True for a record that `readDrafts` skips too. */
  hasRecord(draftId: string): boolean {
    return this.storage.getString(this.keyPrefix + draftId) !== undefined;
  }

  writeDraft(draft: Draft): void {
    this.getRecord(draft.id).write(draft);
  }

  removeDraft(draftId: string): void {
    this.getRecord(draftId).remove();
  }

  removeAllDrafts(): void {
    this.listDraftIds().forEach((draftId) => this.removeDraft(draftId));
  }

  listDraftIds(): string[] {
    return this.storage
      .listKeys()
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  private getRecord(draftId: string): PersistedValue<Draft> {
    return new PersistedValue(this.storage, this.keyPrefix + draftId, Draft);
  }
}
