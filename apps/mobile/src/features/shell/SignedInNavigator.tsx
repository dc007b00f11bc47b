import { Stack } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { CurrentUserContext } from '../../api/ApiContext';
import { DraftsProvider } from '../drafts/DraftsProvider';
import { NotificationsBridge } from '../notifications/NotificationsBridge';
import { getProfileUser } from '../session/getProfileUser';
import { useAccount } from '../session/SessionContext';
import { useAccountRefresh } from '../session/sessionQueries';

export function SignedInNavigator(): ReactElement {
  const account = useAccount();
  const currentUser = useMemo(() => getProfileUser(account), [account]);
  useAccountRefresh();

  return (
    <CurrentUserContext value={currentUser}>
      <DraftsProvider key={account.id}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <NotificationsBridge />
      </DraftsProvider>
    </CurrentUserContext>
  );
}
