import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChangeEmailCodeScreen } from '../../../features/profile/ChangeEmailCodeScreen';

export default function ChangeEmailCodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <ChangeEmailCodeScreen email={email} />;
}
