import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePendingRevocation } from '../session/sessionQueries';

export function SignedOutNavigator(): ReactElement {
  usePendingRevocation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
