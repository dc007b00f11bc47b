import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '../../features/auth/SignInCodeScreen';

export default function SignInCodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <SignInCodeScreen email={email} />;
}
