import { ContactsResponse, type User } from '@capsule/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { addToUserList, removeFromUserList, sortUsersByName } from './userListCache';

export const CONTACTS_QUERY_KEY = ['contacts'] as const;

export function useContacts(): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({
    queryKey: CONTACTS_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.requestJson('GET', '/contacts', ContactsResponse, { signal })).contacts,
    select: sortUsersByName,
  });
}

export function useAddContact(): UseMutationResult<unknown, Error, User> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: User) => api.request('PUT', `/contacts/${user.id}`),
    onSuccess: (_response, user) => addToUserList(queryClient, CONTACTS_QUERY_KEY, user),
  });
}

export function useRemoveContact(): UseMutationResult<unknown, Error, User> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: User) => api.request('DELETE', `/contacts/${user.id}`),
    onSuccess: (_response, user) => removeFromUserList(queryClient, CONTACTS_QUERY_KEY, user),
  });
}
