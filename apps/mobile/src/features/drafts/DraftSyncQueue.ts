import type { Capsule } from '@capsule/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '../../api/ApiClient';
import { reportUnexpectedError } from '../../api/ApiError';
import type { Unsubscribe } from '../../services/results';
import type { ErrorReporter } from '../../services/system';
import { hasQueuedWrites, type Draft } from './Draft';
import { DraftApi } from './DraftApi';
import { isMediaAttachment } from './DraftAttachment';
import { importDraft } from './pullDraft';
import type { SyncContext } from './SyncContext';
import { syncDraft } from './syncDraft';

const SYNC_DEBOUNCE_MS = 1500;
const SYNC_RETRY_DELAY_MS = 30_000;

interface SyncQueueDependencies extends Omit<SyncContext, 'api'> {
  client: ApiClient;
  errorReporter: ErrorReporter;
}

function isOutOfSync(draft: Draft, serverRow: Capsule | undefined): boolean {
  if (hasQueuedWrites(draft) || draft.synced?.updatedAt !== serverRow?.updatedAt) return true;
  // The row does not show when another device finishes an upload.
  const awaitsOtherDevice = draft.attachments
    .filter(isMediaAttachment)
    .some(({ failureReason }) => failureReason === 'file_on_other_device');
  return awaitsOtherDevice || (serverRow?.attachmentCount ?? 0) !== draft.attachments.length;
}

/** Decides when drafts are synchronized, and runs one task at a time so writes stay in order. */
export class DraftSyncQueue {
  private readonly editedDraftIds = new Set<string>();
  private abortController = new AbortController();
  private lastTask: Promise<unknown> = Promise.resolve();
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: SyncQueueDependencies) {}

  /** Synchronizes now, on reconnection and on return to the foreground, until stopped. */
  start(): Unsubscribe {
    this.abortController = new AbortController();
    const subscriptions = [
      onlineManager.subscribe(() => void this.syncAllDrafts()),
      focusManager.subscribe((isFocused) => {
        void (isFocused ? this.syncAllDrafts() : this.syncEditedDrafts());
      }),
    ];
    void this.syncAllDrafts();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.abortController.abort();
      clearTimeout(this.debounceTimer);
      clearTimeout(this.retryTimer);
    };
  }

  /** Runs `task` after every task that was enqueued before it. */
  enqueueTask<Result>(task: (context: SyncContext) => Promise<Result>): Promise<Result> {
    const api = new DraftApi(this.dependencies.client, this.abortController.signal);
    const result = this.lastTask.then(() => task({ ...this.dependencies, api }));
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  /** Synchronizes the draft once edits have paused. */
  scheduleSync(draftId: string): void {
    this.editedDraftIds.add(draftId);
    clearTimeout(this.debounceTimer);
    if (this.abortController.signal.aborted) return;
    this.debounceTimer = setTimeout(() => void this.syncEditedDrafts(), SYNC_DEBOUNCE_MS);
  }

  /** Never rejects. */
  syncDraft(draftId: string): Promise<void> {
    return this.runInBackground((context) => syncDraft(context, draftId));
  }

  /** Sends queued writes and applies the changes of other devices. Never rejects. */
  async syncAllDrafts(): Promise<void> {
    const { store } = this.dependencies;
    const serverRows = await this.runInBackground(({ api }) => api.listDrafts());
    if (!serverRows) return;
    for (const draft of Object.values(store.state.getState().drafts)) {
      const serverRow = serverRows.find(({ id }) => id === draft.id);
      if (isOutOfSync(draft, serverRow)) await this.syncDraft(draft.id);
    }
    for (const { id } of serverRows) {
      if (!store.hasRecord(id)) await this.runInBackground((context) => importDraft(context, id));
    }
  }

  private async syncEditedDrafts(): Promise<void> {
    const draftIds = [...this.editedDraftIds];
    this.editedDraftIds.clear();
    for (const draftId of draftIds) await this.syncDraft(draftId);
  }

  /** Resolves to undefined when the task was skipped or failed. The drafts stay on the device. */
  private async runInBackground<Result>(
    task: (context: SyncContext) => Promise<Result>,
  ): Promise<Result | undefined> {
    const { signal } = this.abortController;
    if (signal.aborted || !onlineManager.isOnline()) return undefined;
    try {
      return await this.enqueueTask(task);
    } catch (error) {
      reportUnexpectedError(this.dependencies.errorReporter, error);
      if (!signal.aborted) this.scheduleRetry();
      return undefined;
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.syncAllDrafts(), SYNC_RETRY_DELAY_MS);
  }
}
