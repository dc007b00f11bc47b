import type { Capsule } from '@capsule/contract';

import { isDraftTransient, type Draft } from './Draft';

/** What became of a draft that no longer exists. An editor that is still open acts on it. */
export type DraftOutcome =
  | { type: 'sealed'; capsule: Capsule }
  | { type: 'recovered'; draftId: string }
  | { type: 'deleted_locally' }
  | { type: 'deleted_remotely' };

export interface DraftsState {
  /** Includes tombstones and transient drafts. */
  drafts: Record<string, Draft>;
  outcomes: Record<string, DraftOutcome>;
  /** Drafts whose latest change is only in memory, because the write to storage failed. */
  unsavedDraftIds: string[];
}

/** Returns undefined for a tombstone. */
export function selectDraft(state: DraftsState, draftId: string): Draft | undefined {
  const draft = state.drafts[draftId];
  return draft?.isDeleted ? undefined : draft;
}

/** Returns the id of the draft that took over from `draftId`, or `draftId` itself. */
export function selectCurrentDraftId(state: DraftsState, draftId: string): string {
  const outcome = state.outcomes[draftId];
  return outcome?.type === 'recovered' ? selectCurrentDraftId(state, outcome.draftId) : draftId;
}

/** Returns the drafts that the user sees, latest edit first. */
export function selectListedDrafts({ drafts }: DraftsState): Draft[] {
  return Object.values(drafts)
    .filter((draft) => !draft.isDeleted && !isDraftTransient(draft))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}
