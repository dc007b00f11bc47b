import type { Capsule } from '@capsule/contract';

import { ApiError, hasErrorCode, isPermanentError } from '../../api/ApiError';
import { canRetryUpload } from '../uploads/uploadFailures';
import type { DraftServices } from './createDraftServices';
import type { Draft } from './Draft';
import { isMediaAttachment, type DraftMediaAttachment } from './DraftAttachment';
import { isSameContent } from './DraftContent';
import { completeSeal } from './pullDraft';
import type { SyncContext } from './SyncContext';
import { syncDraft } from './syncDraft';
import { waitForState } from './waitForState';

export type SealResult =
  | { status: 'sealed'; capsule: Capsule }
  /** `signal` was aborted, or another device sealed or deleted the draft. */
  | { status: 'stopped' }
  | { status: 'upload_failed'; attachment: DraftMediaAttachment }
  /** Another device changed the draft, so it is no longer what the user reviewed. */
  | { status: 'changed' }
  /** The seal request got no answer, so the capsule may or may not be sealed. */
  | { status: 'unconfirmed' }
  | { status: 'failed'; error: unknown };

interface SealOptions {
  /** Stops the seal at any point before `onRequest`. */
  signal: AbortSignal;
  /** Called just before the seal request, which cannot be taken back. */
  onRequest: () => void;
}

function listMedia(draft: Draft | undefined): DraftMediaAttachment[] {
  return draft?.attachments.filter(isMediaAttachment) ?? [];
}

/** Waits for the draft's uploads and seals it. Never rejects. */
export async function sealDraft(
  services: DraftServices,
  draftId: string,
  options: SealOptions,
): Promise<SealResult> {
  const { store, editor, uploadQueue, syncQueue } = services;
  await waitForState(store.files.importCounts, (counts) => !counts[draftId], options.signal);
  const reviewedDraft = store.findDraft(draftId);
  if (!reviewedDraft) return getOutcomeResult(services, draftId);

  editor.touchDraft(draftId);
  for (const { id } of listMedia(reviewedDraft).filter(canRetryUpload)) {
    uploadQueue.retryUpload(draftId, id);
  }
  await waitForState(
    store.state,
    () => haveUploadsSettled(store.findDraft(draftId)),
    options.signal,
  );
  if (options.signal.aborted) return { status: 'stopped' };

  const result = await syncQueue
    .enqueueTask((context) => sealReviewedDraft(context, reviewedDraft, options))
    .catch(getFailureResult);
  if (result.status === 'unconfirmed') syncQueue.scheduleSync(draftId);
  return result;
}

/** True when no upload is pending, or one of this device's files has failed. */
function haveUploadsSettled(draft: Draft | undefined): boolean {
  const uploadStates = listMedia(draft)
    .filter(({ path }) => path !== null)
    .map(({ uploadState }) => uploadState);
  return uploadStates.includes('failed') || !uploadStates.includes('pending');
}

function getFailureResult(error: unknown): SealResult {
  return hasErrorCode(error, 'draft_changed') ? { status: 'changed' } : { status: 'failed', error };
}

function getOutcomeResult({ store }: Pick<SyncContext, 'store'>, draftId: string): SealResult {
  const outcome = store.state.getState().outcomes[draftId];
  if (outcome?.type !== 'sealed') return { status: 'stopped' };
  return { status: 'sealed', capsule: outcome.capsule };
}

function joinAttachmentIds({ attachments }: Draft): string {
  return attachments.map(({ id }) => id).join();
}

/** Returns null when the synchronized draft can be sealed as the user reviewed it. */
function findSealFailure(draft: Draft, reviewedDraft: Draft): SealResult | null {
  const attachment = listMedia(draft).find(({ uploadState }) => uploadState === 'failed');
  if (attachment) return { status: 'upload_failed', attachment };
  // The server drops deleted accounts from a draft. Sealing without them needs the user's review.
  if (draft.content.recipients.length < reviewedDraft.content.recipients.length) {
    const error = new ApiError('recipient_invalid', `Draft ${draft.id} lost a recipient`);
    return { status: 'failed', error };
  }
  const isUnchanged =
    isSameContent(draft.content, reviewedDraft.content) &&
    joinAttachmentIds(draft) === joinAttachmentIds(reviewedDraft);
  return isUnchanged ? null : { status: 'changed' };
}

/**
 * Synchronizing first leaves the draft without unsent edits. If the seal's response is then lost,
 * any later sync finds the capsule sealed and deletes the draft, with no further state to persist.
 */
async function sealReviewedDraft(
  context: SyncContext,
  reviewedDraft: Draft,
  { signal, onRequest }: SealOptions,
): Promise<SealResult> {
  const draftId = reviewedDraft.id;
  await syncDraft(context, draftId);
  const draft = context.store.findDraft(draftId);
  if (!draft) return getOutcomeResult(context, draftId);
  if (signal.aborted) return { status: 'stopped' };
  const failure = findSealFailure(draft, reviewedDraft);
  if (failure) return failure;

  onRequest();
  try {
    await completeSeal(context, await context.api.sealDraft(draft));
    return getOutcomeResult(context, draftId);
  } catch (error) {
    return checkFailedSeal(context, draftId, error);
  }
}

/** Reads the status, because a request that failed here may have succeeded on the server. */
async function checkFailedSeal(
  context: SyncContext,
  draftId: string,
  error: unknown,
): Promise<SealResult> {
  try {
    await syncDraft(context, draftId);
  } catch {
    return isPermanentError(error) ? getFailureResult(error) : { status: 'unconfirmed' };
  }
  return context.store.findDraft(draftId)
    ? getFailureResult(error)
    : getOutcomeResult(context, draftId);
}
