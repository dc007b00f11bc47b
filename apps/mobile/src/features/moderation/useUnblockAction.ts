import type { User } from '@capsule/contract';

import { describeError } from '../../api/errorMessages';
import { useToast } from '../../components/ToastProvider';
import { getFirstName } from '../../formatting/names';
import { useUnblockUser } from './moderationQueries';

interface UnblockAction {
  unblockUser: (user: User) => void;
  isUnblocking: boolean;
}

/** Unblocks without a confirmation and reports the outcome in a toast. */
export function useUnblockAction(): UnblockAction {
  const { mutateAsync, isPending } = useUnblockUser();
  const { showToast } = useToast();

  // Success can unmount the caller, which would drop the callbacks of `mutate`.
  function unblockUser(user: User): void {
    mutateAsync(user).then(
      () => showToast(`${getFirstName(user.displayName)} is unblocked`),
      (error: unknown) => showToast(describeError(error), { tone: 'error' }),
    );
  }

  return { unblockUser, isUnblocking: isPending };
}
