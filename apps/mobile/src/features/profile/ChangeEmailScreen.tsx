import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { KeyboardScreenBody } from '../../components/KeyboardScreenBody';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useEmailForm } from '../auth/useEmailForm';
import { useAccount } from '../session/SessionContext';
import { FormHeading } from '../shell/FormHeading';
import { useRequestEmailChangeCode } from './accountQueries';

export function ChangeEmailScreen(): ReactElement {
  const account = useAccount();
  const { fieldProps, buttonProps } = useEmailForm({
    requestCode: useRequestEmailChangeCode(),
    currentEmail: account.email,
    onCodeSent: (email) => router.push({ pathname: '/account/email-code', params: { email } }),
  });

  return (
    <Screen>
      <ScreenHeader onBack={() => router.back()} />
      <KeyboardScreenBody footer={<Button {...buttonProps} />}>
        <FormHeading title="Change your email">
          You sign in with <Text variant="bodyStrong">{account.email}</Text>. Pick one you’ll still
          have when your capsules open.
        </FormHeading>
        <TextField
          {...fieldProps}
          label="New email"
          icon={Mail}
          placeholder="name@example.com"
          hint="Changing it signs out your other devices."
          autoFocus
        />
      </KeyboardScreenBody>
    </Screen>
  );
}
