import { MAX_DRAFT_COUNT, type DraftRequest } from '@capsule/contract';

import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import {
  assertActionAllowed,
  authorizeAction,
  createCapsuleNotFoundError,
  findMembership,
  type MemberKey,
} from './capsuleAccess.ts';
import { assertDraftPrecondition, parseOptionalTimestamp } from './draftPrecondition.ts';
import { countDrafts, deleteDraftRow, upsertDraft } from './draftRepository.ts';
import { findUpdateTime } from './storedDraftRepository.ts';

export function assertDistinctRecipients(creatorId: string, recipientIds: string[]): void {
  if (new Set([creatorId, ...recipientIds]).size !== recipientIds.length + 1) {
    const message = 'recipientIds must not contain a duplicate or the creator’s id';
    throw new ApiError('recipient_invalid', message);
  }
}

/**
 * A recipient whose account no longer exists is dropped, so that autosave and uploads continue.
 * The seal refuses such a recipient.
 */
export function saveDraft(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  creatorId: string,
  draft: DraftRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const membership = await findMembership(transaction, {
      capsuleId: draft.id,
      userId: creatorId,
    });
    if (membership) assertActionAllowed(membership, 'editDraft');
    assertDistinctRecipients(creatorId, draft.recipientIds);
    const previousUpdatedAt = membership ? await findUpdateTime(transaction, draft.id) : null;
    await assertDraftPrecondition(transaction, draft, previousUpdatedAt);

    const recipientCount = await upsertDraft(transaction, {
      ...draft,
      creatorId,
      unlockAt: parseOptionalTimestamp(draft.unlockAt),
      // updatedAt identifies a version, so it increases within one millisecond too.
      updatedAt: Math.max(clock.getTimeMs(), (previousUpdatedAt ?? 0) + 1),
    });
    if (recipientCount === null) throw createCapsuleNotFoundError(draft.id);
    if (!membership && (await countDrafts(transaction, creatorId)) > MAX_DRAFT_COUNT) {
      throw new ApiError('draft_limit_reached', `A user has at most ${MAX_DRAFT_COUNT} drafts`);
    }
  });
}

export function deleteDraft(database: Database, key: MemberKey): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await authorizeAction(transaction, key, 'editDraft');
    await deleteDraftRow(transaction, key.capsuleId);
  });
}
