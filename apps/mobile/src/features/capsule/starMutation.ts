import type { Capsule } from '@capsule/contract';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { type } from 'arktype';

import type { ApiClient } from '../../api/ApiClient';
import { isRetryableError } from '../../api/ApiError';
import { capsuleKeys, storeCapsule } from '../../api/capsuleCache';
import { describeError } from '../../api/errorMessages';
import { useToast } from '../../components/ToastProvider';

export const STAR_MUTATION_KEY = ['star'];

export const StarVariables = type({ capsuleId: 'string', saved: 'boolean' });
export type StarVariables = typeof StarVariables.infer;

/** A persisted mutation has no function, so call this before the cache is restored. */
export function configureStarMutation(queryClient: QueryClient, api: ApiClient): void {
  queryClient.setMutationDefaults(STAR_MUTATION_KEY, {
    mutationFn: async ({ capsuleId, saved }: StarVariables) => {
      await api.request('PUT', `/members/${capsuleId}/saved`, { json: { saved } });
    },
    networkMode: 'online',
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'star' },
    retry: (_failureCount, error) => isRetryableError(error),
    onSettled: (_data, _error, { capsuleId }) => {
      void queryClient.invalidateQueries({ queryKey: capsuleKeys.detail(capsuleId) });
      // An earlier refetch would revert the optimistic rows of the mutations still queued.
      if (queryClient.isMutating({ mutationKey: STAR_MUTATION_KEY }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: capsuleKeys.lists });
    },
  });
}

/** Optimistic, and queued while offline. */
export function useStar(capsule: Capsule): { isSaved: boolean; toggleSaved: () => void } {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { mutate } = useMutation<void, Error, StarVariables>({ mutationKey: STAR_MUTATION_KEY });
  // A queued change takes precedence over a response that the server sent before receiving it.
  const queuedChange = useMutationState({
    filters: { mutationKey: STAR_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as StarVariables,
  })
    .filter(({ capsuleId }) => capsuleId === capsule.id)
    .at(-1);
  const isSaved = queuedChange?.saved ?? capsule.saved;

  function toggleSaved(): void {
    storeCapsule(queryClient, { ...capsule, saved: !isSaved });
    mutate(
      { capsuleId: capsule.id, saved: !isSaved },
      { onError: (error) => showToast(describeError(error), { tone: 'error' }) },
    );
  }

  return { isSaved, toggleSaved };
}
