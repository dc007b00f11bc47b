import { CapsuleContent, SIGNED_URL_TTL_SECONDS } from '@capsule/contract';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiClient } from '../../api/ApiClient';
import { useApi } from '../../api/ApiContext';
import { capsuleKeys } from '../../api/capsuleCache';
import type { RenewAttachments } from '../attachments/media/mediaSource';

/** Unlocked content never changes. Only its signed URLs expire. */
const CONTENT_STALE_TIME_MS = (SIGNED_URL_TTL_SECONDS * 1000) / 2;

function getContentQueryOptions(
  api: ApiClient,
  capsuleId: string,
): UseQueryOptions<CapsuleContent> {
  return {
    queryKey: capsuleKeys.content(capsuleId),
    queryFn: () => api.requestJson('GET', `/capsules/${capsuleId}/content`, CapsuleContent),
    staleTime: CONTENT_STALE_TIME_MS,
  };
}

/** Call it only for a capsule that the server has reported as unlocked. */
export function useCapsuleContent(capsuleId: string): UseQueryResult<CapsuleContent> {
  return useQuery(getContentQueryOptions(useApi(), capsuleId));
}

export function useRenewAttachments(capsuleId: string): RenewAttachments {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const options = getContentQueryOptions(api, capsuleId);
    // fetchQuery would join a refetch that is paused offline, and wait instead of rejecting.
    await queryClient.cancelQueries({ queryKey: options.queryKey, fetchStatus: 'paused' });
    const { attachments } = await queryClient.fetchQuery({
      ...options,
      staleTime: 0,
      networkMode: 'always',
      retry: false,
    });
    return attachments;
  }, [api, queryClient, capsuleId]);
}
