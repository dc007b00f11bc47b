import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../api/ApiClient';
import {
  ApiError,
  hasErrorCode,
  isRetryableError,
  reportUnexpectedError,
} from '../../api/ApiError';
import type { Unsubscribe } from '../../services/results';
import type { Services } from '../../services/Services';
import { isMediaAttachment } from '../drafts/DraftAttachment';
import { selectListedDrafts } from '../drafts/DraftsState';
import type { DraftStore } from '../drafts/DraftStore';
import type { DraftSyncQueue } from '../drafts/DraftSyncQueue';
import { uploadAttachment, type Upload } from './uploadAttachment';
import { getUploadFailure, UploadError } from './uploadFailures';
import { waitForDelay } from './waitForDelay';

/** The delays before the second and third attempts. */
export const RETRY_DELAYS_MS = [3000, 15_000];

interface UploadQueueDependencies extends Pick<Services, 'files' | 'errorReporter'> {
  store: DraftStore;
  syncQueue: DraftSyncQueue;
  client: ApiClient;
}

function shouldRetryUpload(error: unknown): boolean {
  // These mean that another device changed the draft. The next attempt synchronizes it first.
  if (hasErrorCode(error, 'not_found', 'wrong_status', 'draft_changed')) return true;
  return isRetryableError(error);
}

function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
}

/**
 * Uploads the pending attachments of the stored drafts, one at a time, starting with the draft
 * that was edited last. Whenever that choice changes (a removal, a lost connection, an edit to
 * another draft), the active upload is aborted. It resumes from its offset when it is chosen again.
 */
export class UploadQueue {
  /** By attachment id, the bytes that the server holds. Never persisted. */
  readonly uploadedBytes = createStore<Record<string, number>>(() => ({}));
  private activeUpload: { attachmentId: string; abortController: AbortController } | undefined;

  constructor(private readonly dependencies: UploadQueueDependencies) {}

  start(): Unsubscribe {
    const subscriptions = [
      this.dependencies.store.state.subscribe(() => this.updateActiveUpload()),
      onlineManager.subscribe(() => this.updateActiveUpload()),
    ];
    this.updateActiveUpload();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.abortActiveUpload();
    };
  }

  retryUpload(draftId: string, attachmentId: string): void {
    const changes = { uploadState: 'pending', failureReason: null } as const;
    this.dependencies.store.updateAttachment(draftId, attachmentId, changes);
  }

  private findNextUpload(): Upload | undefined {
    if (!onlineManager.isOnline()) return undefined;
    return selectListedDrafts(this.dependencies.store.state.getState())
      .flatMap(({ id, attachments }) =>
        attachments.filter(isMediaAttachment).map((attachment) => ({ draftId: id, attachment })),
      )
      .find(({ attachment }) => attachment.uploadState === 'pending');
  }

  private updateActiveUpload(): void {
    const upload = this.findNextUpload();
    if (upload?.attachment.id === this.activeUpload?.attachmentId) return;
    this.abortActiveUpload();
    if (!upload) return;
    const abortController = new AbortController();
    this.activeUpload = { attachmentId: upload.attachment.id, abortController };
    void this.runUpload(upload, abortController.signal);
  }

  private abortActiveUpload(): void {
    this.activeUpload?.abortController.abort();
    this.activeUpload = undefined;
  }

  private async runUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { store, errorReporter } = this.dependencies;
    const { draftId, attachment } = upload;
    try {
      await this.uploadWithRetries(upload, signal);
      store.updateAttachment(draftId, attachment.id, { uploadState: 'uploaded' });
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof UploadError)) reportUnexpectedError(errorReporter, error);
      const failureReason = getUploadFailure(error);
      store.updateAttachment(draftId, attachment.id, { uploadState: 'failed', failureReason });
    }
  }

  private async uploadWithRetries(upload: Upload, signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    let highestOffset = 0;
    const onProgress = (offset: number): void => {
      if (offset > highestOffset) failureCount = 0;
      highestOffset = Math.max(highestOffset, offset);
      this.uploadedBytes.setState({ [upload.attachment.id]: offset });
    };

    for (;;) {
      try {
        return await uploadAttachment({ ...this.dependencies, signal, onProgress }, upload);
      } catch (error) {
        const retryDelayMs = RETRY_DELAYS_MS[failureCount];
        if (signal.aborted || retryDelayMs === undefined || !shouldRetryUpload(error)) throw error;
        failureCount += 1;
        await waitForDelay(Math.max(retryDelayMs, getRetryAfterMs(error)), signal);
      }
    }
  }
}
