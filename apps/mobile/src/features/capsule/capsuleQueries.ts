import { CapsuleResponse, OpenTogetherResponse, type Capsule } from '@capsule/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ApiClient } from '../../api/ApiClient';
import { useApi } from '../../api/ApiContext';
import { hasErrorCode } from '../../api/ApiError';
import {
  capsuleKeys,
  listCachedCapsules,
  removeCapsule,
  storeCapsule,
  storeChangedCapsule,
} from '../../api/capsuleCache';

const UNLOCK_POLL_INTERVAL_MS = 1500;

interface CapsuleState {
  /** Undefined until the cache, a list row or the server supplies it. */
  capsule: Capsule | undefined;
  isNotFound: boolean;
  query: UseQueryResult<Capsule>;
}

export function getCapsuleQueryOptions(
  api: ApiClient,
  capsuleId: string,
): UseQueryOptions<Capsule> {
  return {
    queryKey: capsuleKeys.detail(capsuleId),
    queryFn: async ({ client, signal }) => {
      const path = `/capsules/${encodeURIComponent(capsuleId)}`;
      const { capsule } = await api.requestJson('GET', path, CapsuleResponse, { signal });
      if (!signal.aborted) storeCapsule(client, capsule);
      return capsule;
    },
    staleTime: 0,
  };
}

function selectNewerCapsule(detail?: Capsule, listRow?: Capsule): Capsule | undefined {
  if (!detail || !listRow) return detail ?? listRow;
  return Date.parse(listRow.updatedAt) > Date.parse(detail.updatedAt) ? listRow : detail;
}

/** A capsule that the server no longer shows to this user is erased from the cache. */
export function useCapsule(capsuleId: string): CapsuleState {
  const api = useApi();
  const queryClient = useQueryClient();
  // Lets the screen render before its own request returns.
  const [listRow] = useState(() =>
    listCachedCapsules(queryClient).find(({ id }) => id === capsuleId),
  );
  // State, because erasing the query also erases its error.
  const [isNotFound, setIsNotFound] = useState(false);
  const query = useQuery({ ...getCapsuleQueryOptions(api, capsuleId), enabled: !isNotFound });
  if (!isNotFound && hasErrorCode(query.error, 'not_found', 'invalid_input')) setIsNotFound(true);

  useEffect(() => {
    if (isNotFound) removeCapsule(queryClient, capsuleId);
  }, [isNotFound, queryClient, capsuleId]);

  return { capsule: selectNewerCapsule(query.data, listRow), isNotFound, query };
}

/** Polls for the new status, so that unlocking does not depend on the event stream. */
export function useUnlockPolling(capsuleId: string): UseQueryResult<Capsule> {
  const api = useApi();
  return useQuery({
    ...getCapsuleQueryOptions(api, capsuleId),
    refetchInterval: UNLOCK_POLL_INTERVAL_MS,
  });
}

function useCapsuleAction(
  capsuleId: string,
  action: 'cancel' | 'open',
): UseMutationResult<Capsule, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = capsuleKeys.detail(capsuleId);
  return useMutation({
    mutationFn: async () =>
      (await api.requestJson('POST', `/capsules/${capsuleId}/${action}`, CapsuleResponse)).capsule,
    // A request in flight could return the previous state, so it is replaced. A failure may be a
    // lost response or a changed status, which the same refetch reveals.
    onSettled: (capsule) => {
      if (capsule) storeChangedCapsule(queryClient, capsule);
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** Online only. */
export function useCancelCapsule(capsuleId: string): UseMutationResult<Capsule, Error, void> {
  return useCapsuleAction(capsuleId, 'cancel');
}

/** Online only. */
export function useOpenCapsule(capsuleId: string): UseMutationResult<Capsule, Error, void> {
  return useCapsuleAction(capsuleId, 'open');
}

/** Online only. Starts the shared countdown, or joins the one that is running. */
export function useStartCountdown(
  capsuleId: string,
): UseMutationResult<{ endsAt: string }, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.requestJson('POST', `/capsules/${capsuleId}/open-together`, OpenTogetherResponse),
  });
}
