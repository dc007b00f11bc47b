import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useRequestSignInCode, useSignIn } from '../session/sessionQueries';
import { CodeScreen } from './CodeScreen';

export function SignInCodeScreen({ email }: { email?: string }): ReactElement {
  const requestCode = useRequestSignInCode();
  const signIn = useSignIn();

  if (!email) return <Redirect href="/sign-in" />;
  return <CodeScreen email={email} requestCode={requestCode} verifyCode={signIn} />;
}
