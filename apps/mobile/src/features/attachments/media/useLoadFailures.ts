import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export interface LoadFailures {
  hasFailed: (attachmentId: string) => boolean;
  addFailure: (attachmentId: string) => void;
  clearFailures: () => void;
}

/** Tracks the images that failed to load, and resets when the connection returns. */
export function useLoadFailures(): LoadFailures {
  const [failedIds, setFailedIds] = useState<string[]>([]);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) setFailedIds([]);
      }),
    [],
  );

  return {
    hasFailed: (attachmentId) => failedIds.includes(attachmentId),
    addFailure: (attachmentId) => setFailedIds((ids) => [...ids, attachmentId]),
    clearFailures: () => setFailedIds([]),
  };
}
