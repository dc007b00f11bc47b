import type { User } from '@capsule/contract';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { useDraftServices } from './DraftServicesContext';

/** Returns a function that opens Create with `recipients` already chosen. */
export function useStartDraft(): (recipients: User[]) => void {
  const { editor } = useDraftServices();
  return useCallback(
    (recipients) => {
      router.push({ pathname: '/create', params: { draftId: editor.createDraft(recipients) } });
    },
    [editor],
  );
}
