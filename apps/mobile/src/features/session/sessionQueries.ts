import {
  AccountResponse,
  SignInResponse,
  type Account,
  type ProfileUpdate,
} from '@capsule/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/ApiContext';
import { ApiError } from '../../api/ApiError';
import { useSessionStore } from './SessionContext';

const ACCOUNT_QUERY_KEY = ['account'] as const;

export interface EmailCode {
  email: string;
  code: string;
}

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.request('POST', '/auth/request-code', { json: { email } }),
  });
}

export function useSignIn(): UseMutationResult<void, Error, EmailCode> {
  const api = useApi();
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: async (json: EmailCode) => {
      await sessionStore.revokePendingToken();
      const response = await api.requestJson('POST', '/auth/verify-code', SignInResponse, { json });
      await sessionStore.signIn(response);
    },
  });
}

/** Ends the previous server session, and with it the push token, as soon as it is reachable. */
export function usePendingRevocation(): void {
  const sessionStore = useSessionStore();
  const { mutate } = useMutation({
    mutationFn: () => sessionStore.revokePendingToken(),
    networkMode: 'online',
    retry: (_failureCount, error) => error instanceof ApiError,
  });
  useEffect(() => mutate(), [mutate]);
}

/** Picks up account changes made on another device, and detects a revoked session. */
export function useAccountRefresh(): void {
  const api = useApi();
  const sessionStore = useSessionStore();
  useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { user } = await api.requestJson('GET', '/me', AccountResponse, { signal });
      if (!signal.aborted) sessionStore.updateAccount(user);
      return user;
    },
  });
}

function useAccountMutation<Body>(
  method: 'PATCH' | 'PUT',
  path: string,
): UseMutationResult<Account, Error, Body> {
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: async (json: Body) =>
      (await api.requestJson(method, path, AccountResponse, { json })).user,
    onSuccess: async (account) => {
      // A refresh in flight would overwrite the change with the earlier account.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      sessionStore.updateAccount(account);
    },
  });
}

export function useUpdateProfile(): UseMutationResult<Account, Error, ProfileUpdate> {
  return useAccountMutation('PATCH', '/me');
}

export function useChangeEmail(): UseMutationResult<Account, Error, EmailCode> {
  return useAccountMutation('PUT', '/me/email');
}
