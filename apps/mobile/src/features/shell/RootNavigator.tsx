import { Stack } from 'expo-router';
import { use, type ReactElement } from 'react';

import { getProfileUser } from '../session/getProfileUser';
import { AccountContext } from '../session/SessionContext';

/** Exactly one guard holds at a time. A change of guard unmounts the other screens. */
export function RootNavigator(): ReactElement {
  const account = use(AccountContext);
  const hasProfile = account !== null && getProfileUser(account) !== null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={account !== null && !hasProfile}>
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
