import type { DraftRequest } from '@capsule/contract';

import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { getStoredDraft, type StoredDraft } from './storedDraftRepository.ts';

export function parseOptionalTimestamp(timestamp: string | null): number | null {
  return timestamp === null ? null : Date.parse(timestamp);
}

function hasSameContent(stored: StoredDraft, request: DraftRequest): boolean {
  return (
    stored.title === request.title &&
    stored.note === request.note &&
    stored.color === (request.color ?? stored.color) &&
    stored.unlockAt === parseOptionalTimestamp(request.unlockAt) &&
    stored.recipientIds.join() === request.recipientIds.join()
  );
}

/**
 * Refuses a write that would replace a version that its client has not seen. A request that equals
 * the stored draft replaces nothing, so it can be repeated after a lost response.
 *
 * @param updatedAt The stored draft's update time, or null when the draft does not exist.
 */
export async function assertDraftPrecondition(
  transaction: Database,
  request: DraftRequest,
  updatedAt: number | null,
): Promise<void> {
  const { id, baseUpdatedAt } = request;
  if (baseUpdatedAt === undefined || parseOptionalTimestamp(baseUpdatedAt) === updatedAt) return;
  if (updatedAt !== null && hasSameContent(await getStoredDraft(transaction, id), request)) return;
  const message = `baseUpdatedAt must equal the draft’s updatedAt, got ${baseUpdatedAt}`;
  throw new ApiError('draft_changed', message);
}
