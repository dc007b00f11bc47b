import { BlocksResponse, type Capsule, type ReportRequest, type User } from '@capsule/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { capsuleKeys, listCachedCapsules, removeCapsule } from '../../api/capsuleCache';
import { addToUserList, removeFromUserList, sortUsersByName } from '../contacts/userListCache';

export const BLOCKS_QUERY_KEY = ['blocks'] as const;

export function useBlockedUsers(): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.requestJson('GET', '/blocks', BlocksResponse, { signal })).users,
    select: sortUsersByName,
  });
}

function removeCapsulesByCreator(queryClient: QueryClient, creatorId: string): void {
  listCachedCapsules(queryClient)
    .filter(({ creator }) => creator?.id === creatorId)
    .forEach(({ id }) => removeCapsule(queryClient, id));
}

export function useBlockUser(): UseMutationResult<unknown, Error, User> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: User) => api.request('PUT', `/blocks/${user.id}`),
    onSuccess: (_response, user) => {
      addToUserList(queryClient, BLOCKS_QUERY_KEY, user);
      removeCapsulesByCreator(queryClient, user.id);
      void queryClient.invalidateQueries({ queryKey: capsuleKeys.lists });
    },
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, User> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: User) => api.request('DELETE', `/blocks/${user.id}`),
    onSuccess: (_response, user) => {
      removeFromUserList(queryClient, BLOCKS_QUERY_KEY, user);
      void queryClient.invalidateQueries({ queryKey: capsuleKeys.lists });
    },
  });
}

export function useLeaveCapsule(): UseMutationResult<unknown, Error, Capsule> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (capsule: Capsule) => api.request('POST', `/capsules/${capsule.id}/leave`),
    onSuccess: (_response, capsule) => removeCapsule(queryClient, capsule.id),
  });
}

export function useSendReport(): UseMutationResult<unknown, Error, ReportRequest> {
  const api = useApi();
  return useMutation({
    mutationFn: (report: ReportRequest) => api.request('POST', '/reports', { json: report }),
  });
}
