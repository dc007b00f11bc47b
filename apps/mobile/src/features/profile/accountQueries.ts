import type { AccountDeletion } from '@capsule/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { useEraseDrafts } from '../drafts/draftHooks';
import { useSessionStore } from '../session/SessionContext';
import type { EmailCode } from '../session/sessionQueries';

export type SharedCapsulesChoice = AccountDeletion['sharedCapsules'];

export function useRequestEmailChangeCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.request('POST', '/me/email/request-code', { json: { email } }),
  });
}

export function useSignOutOtherDevices(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.request('DELETE', '/me/other-sessions') });
}

/** The server sends the code to the account's own address, so the variable is ignored. */
export function useRequestDeletionCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation<unknown, Error, string>({
    mutationFn: () => api.request('POST', '/me/deletion/request-code'),
  });
}

export function useDeleteAccount(
  sharedCapsules: SharedCapsulesChoice,
): UseMutationResult<unknown, Error, EmailCode> {
  const api = useApi();
  const { errorReporter } = useServices();
  const sessionStore = useSessionStore();
  const eraseDrafts = useEraseDrafts();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: ({ code }: EmailCode) =>
      api.request('POST', '/me/deletion', { json: { code, sharedCapsules } }),
    onSuccess: async () => {
      // The account no longer exists, so a failure here must not prevent the sign-out.
      await eraseDrafts().catch((error: unknown) => errorReporter.reportError(error));
      sessionStore.signOut();
      showToast('Your account has been deleted');
    },
  });
}
