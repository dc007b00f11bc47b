/**
 * `capsuleMembers.sortKey` puts each user's capsules in library order in one index, so a page
 * costs the same however many capsules the user has. Unlocking does not change it.
 *
 * | status           | sortKey                                                  |
 * |------------------|----------------------------------------------------------|
 * | draft            | 0                                                        |
 * | sealed, unlocked | unlockAt                                                 |
 * | cancelled        | above every unlockAt, and larger for an earlier unlockAt |
 */
export const DRAFT_SORT_KEY = 0;
export const MIN_CANCELLED_SORT_KEY = 1e15;

export function getCancelledSortKey(unlockAt: number): number {
  return 2 * MIN_CANCELLED_SORT_KEY - unlockAt;
}
