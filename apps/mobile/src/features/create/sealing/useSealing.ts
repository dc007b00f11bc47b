import { useEffect, useRef, useState } from 'react';

import { hasErrorCode, reportUnexpectedError } from '../../../api/ApiError';
import { useServices } from '../../../services/ServicesContext';
import { useDraftServices } from '../../drafts/DraftServicesContext';
import { sealDraft, type SealResult } from '../../drafts/sealDraft';

export type SealState =
  | { status: 'idle' | 'uploading' | 'requesting' | 'time_expired' }
  | Exclude<SealResult, { status: 'stopped' }>;

interface Sealing {
  sealState: SealState;
  startSeal: () => void;
  stopSeal: () => void;
}

function getSealState(result: SealResult): SealState {
  if (result.status === 'stopped') return { status: 'idle' };
  const isTimeRefused =
    result.status === 'failed' && hasErrorCode(result.error, 'unlock_too_soon', 'unlock_too_far');
  return isTimeRefused ? { status: 'time_expired' } : result;
}

/** Unmounting stops a seal that is still waiting for uploads. The uploads themselves continue. */
export function useSealing(draftId: string): Sealing {
  const draftServices = useDraftServices();
  const { errorReporter } = useServices();
  const [sealState, setSealState] = useState<SealState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runSeal(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setSealState({ status: 'uploading' });
    const result = await sealDraft(draftServices, draftId, {
      signal,
      onRequest: () => setSealState({ status: 'requesting' }),
    });
    if (result.status === 'failed') reportUnexpectedError(errorReporter, result.error);
    if (!signal.aborted) setSealState(getSealState(result));
  }

  function stopSeal(): void {
    abortControllerRef.current?.abort();
    setSealState({ status: 'idle' });
  }

  return { sealState, startSeal: () => void runSeal(), stopSeal };
}
