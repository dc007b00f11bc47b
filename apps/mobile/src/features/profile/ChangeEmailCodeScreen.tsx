import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToast } from '../../components/ToastProvider';
import { CodeScreen } from '../auth/CodeScreen';
import { useChangeEmail } from '../session/sessionQueries';
import { useRequestEmailChangeCode } from './accountQueries';

export function ChangeEmailCodeScreen({ email }: { email?: string }): ReactElement {
  const requestCode = useRequestEmailChangeCode();
  const changeEmail = useChangeEmail();
  const { showToast } = useToast();

  function handleChanged(): void {
    showToast('Email changed');
    router.dismissAll();
  }

  if (!email) return <Redirect href="/account/email" />;
  return (
    <CodeScreen
      email={email}
      requestCode={requestCode}
      verifyCode={changeEmail}
      onVerified={handleChanged}
    />
  );
}
