import { createHash } from 'node:crypto';

import {
  findUnlockTimeError,
  MAX_SHARED_SEAL_COUNT_PER_DAY,
  MAX_UNLOCK_DELAY_YEARS,
  MIN_UNLOCK_DELAY_MS,
  type SealRequest,
} from '@capsule/contract';

import { DAY_MS } from '../Clock.ts';
import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { enqueueNotifications } from '../notifications/enqueueNotifications.ts';
import { assertCanSend } from '../users/userService.ts';
import { authorizeAction, type MemberKey } from './capsuleAccess.ts';
import { assertDraftPrecondition } from './draftPrecondition.ts';
import { upsertDraft } from './draftRepository.ts';
import { assertDistinctRecipients } from './draftService.ts';
import {
  findNthSharedSealTime,
  findSealDigest,
  listUploadStates,
  markSealed,
} from './statusRepository.ts';
import { findUpdateTime } from './storedDraftRepository.ts';

function computeSealDigest(request: SealRequest): string {
  const { title, note, color, unlockAt, recipientIds, attachmentIds } = request;
  const fields = [title, note, color, Date.parse(unlockAt), recipientIds, attachmentIds];
  return createHash('sha256').update(JSON.stringify(fields)).digest('hex');
}

function assertValidUnlockTime(unlockAt: number, nowMs: number): void {
  const code = findUnlockTimeError(unlockAt, nowMs);
  if (code === null) return;
  const range = `${MIN_UNLOCK_DELAY_MS} ms to ${MAX_UNLOCK_DELAY_YEARS} years`;
  throw new ApiError(
    code,
    `unlockAt must be ${range} after server time, got ${unlockAt - nowMs} ms`,
  );
}

async function assertAttachmentsUploaded(
  transaction: Database,
  capsuleId: string,
  attachmentIds: string[],
): Promise<void> {
  const rows = await listUploadStates(transaction, capsuleId);
  const isMatch =
    rows.length === attachmentIds.length &&
    rows.every(({ id, uploadState }) => uploadState === 'uploaded' && attachmentIds.includes(id));
  if (!isMatch) {
    const message = 'attachmentIds must be exactly the draft’s attachments, all uploaded';
    throw new ApiError('attachments_mismatch', message);
  }
}

async function assertBelowDailyLimit(
  transaction: Database,
  creatorId: string,
  nowMs: number,
): Promise<void> {
  const maxCount = MAX_SHARED_SEAL_COUNT_PER_DAY;
  const sealedAt = await findNthSharedSealTime(transaction, creatorId, nowMs - DAY_MS, maxCount);
  if (sealedAt === null) return;
  const message = `A user seals at most ${maxCount} shared capsules in 24 hours`;
  throw new ApiError('seal_limit_reached', message, sealedAt + DAY_MS - nowMs);
}

async function sealDraft(
  transaction: Database,
  { capsuleId, userId: creatorId }: MemberKey,
  request: SealRequest,
  nowMs: number,
): Promise<void> {
  const { title, note, color, recipientIds, attachmentIds } = request;
  const unlockAt = Date.parse(request.unlockAt);
  const isShared = recipientIds.length > 0;

  const updatedAt = await findUpdateTime(transaction, capsuleId);
  await assertDraftPrecondition(transaction, { ...request, id: capsuleId }, updatedAt);
  assertValidUnlockTime(unlockAt, nowMs);
  assertDistinctRecipients(creatorId, recipientIds);
  await assertAttachmentsUploaded(transaction, capsuleId, attachmentIds);
  if (isShared) {
    await assertCanSend(transaction, creatorId);
    await assertBelowDailyLimit(transaction, creatorId, nowMs);
  }

  const draft = { id: capsuleId, creatorId, title, note, color, unlockAt, recipientIds };
  if ((await upsertDraft(transaction, { ...draft, updatedAt: nowMs })) !== recipientIds.length) {
    throw new ApiError('recipient_invalid', 'recipientIds contains an id that names no user');
  }
  const sealDigest = computeSealDigest(request);
  await markSealed(transaction, capsuleId, { sealedAt: nowMs, sealDigest, note, attachmentIds });
  if (isShared) await enqueueNotifications(transaction, [capsuleId], 'sent', nowMs);
}

/** Repeating the request that sealed the capsule succeeds and changes nothing. */
export function sealCapsule(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  key: MemberKey,
  request: SealRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { status } = await authorizeAction(transaction, key, 'seal');
    if (status === 'draft') return sealDraft(transaction, key, request, clock.getTimeMs());
    if ((await findSealDigest(transaction, key.capsuleId)) !== computeSealDigest(request)) {
      throw new ApiError('wrong_status', `seal is not allowed while status is ${status}`);
    }
  });
}
