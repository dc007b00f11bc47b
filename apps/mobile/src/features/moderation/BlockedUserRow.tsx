import type { User } from '@capsule/contract';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { UserRow } from '../../components/UserRow';
import { useUnblockAction } from './useUnblockAction';

export function BlockedUserRow({ user }: { user: User }): ReactElement {
  const { unblockUser, isUnblocking } = useUnblockAction();

  return (
    <UserRow
      user={user}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${user.displayName}`}
          variant="secondary"
          size="small"
          isLoading={isUnblocking}
          onPress={() => unblockUser(user)}
        />
      }
    />
  );
}
