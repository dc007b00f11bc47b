import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { hasUnsentEdits, type Draft } from './Draft';
import { useDraftServices } from './DraftServicesContext';
import { selectDraft, type DraftsState } from './DraftsState';
import { createSummarySelector, type DraftSummary } from './summarizeDraft';

/** Re-renders only when the selected value changes. `selectValue` must not build a new object. */
export function useDraftsState<Value>(selectValue: (state: DraftsState) => Value): Value {
  return useStore(useDraftServices().store.state, selectValue);
}

/** Like `useDraftsState`, for one draft. Returns undefined when the draft does not exist. */
export function useDraftValue<Value>(
  draftId: string,
  selectValue: (draft: Draft) => Value,
): Value | undefined {
  return useDraftsState((state) => {
    const draft = selectDraft(state, draftId);
    return draft && selectValue(draft);
  });
}

/** Latest edit first. */
export function useDraftSummaries(): DraftSummary[] {
  const [selectSummaries] = useState(createSummarySelector);
  return useDraftsState(selectSummaries);
}

/** Counts the drafts with text or attachments that exist only on this device. */
export function useUnsentDraftCount(): number {
  return useDraftsState(({ drafts }) => Object.values(drafts).filter(hasUnsentEdits).length);
}

/** The returned function never rejects. */
export function useRefreshDrafts(): () => Promise<void> {
  const { syncQueue } = useDraftServices();
  return useCallback(() => syncQueue.syncAllDrafts(), [syncQueue]);
}

/** For a deleted account: erases the user's drafts and their files from this device. */
export function useEraseDrafts(): () => Promise<void> {
  const { store } = useDraftServices();
  return useCallback(() => store.eraseAllDrafts(), [store]);
}
