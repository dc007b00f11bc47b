import type { User } from '@capsule/contract';
import type { ReactElement } from 'react';

import { describeError } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { UserRow } from '../../components/UserRow';
import { getFirstName } from '../../formatting/names';
import { useUnblockUser } from './moderationQueries';

export function BlockedUserRow({ user }: { user: User }): ReactElement {
  const unblockUser = useUnblockUser();
  const { showToast } = useToast();

  // The promise is used because success unmounts this row, which drops the callbacks of `mutate`.
  function handleUnblock(): void {
    unblockUser.mutateAsync(user).then(
      () => showToast(`${getFirstName(user.displayName)} is unblocked`),
      (error: unknown) => showToast(describeError(error), { tone: 'error' }),
    );
  }

  return (
    <UserRow
      user={user}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${user.displayName}`}
          variant="secondary"
          size="small"
          isLoading={unblockUser.isPending}
          onPress={handleUnblock}
        />
      }
    />
  );
}
