import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_TTL_MINUTES } from '@capsule/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, isRetryableError } from '../../api/ApiError';
import { describeError } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FieldStatus } from '../../components/FieldStatus';
import { KeyboardScreenBody } from '../../components/KeyboardScreenBody';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { SPACING } from '../../theme/metrics';
import type { EmailCode } from '../session/sessionQueries';
import { FormHeading } from '../shell/FormHeading';
import { CodeInput } from './CodeInput';
import { ResendControl } from './ResendControl';

function isCodeUnusable(error: Error | null): boolean {
  return hasErrorCode(error, 'code_expired', 'too_many_attempts');
}

function isCodeRefused(error: Error | null): boolean {
  return isCodeUnusable(error) || hasErrorCode(error, 'code_incorrect');
}

interface CodeScreenProps {
  email: string;
  requestCode: UseMutationResult<unknown, Error, string>;
  verifyCode: UseMutationResult<unknown, Error, EmailCode>;
  onVerified?: () => void;
  /** With a label, a destructive button submits the code. Without one, the last digit does. */
  destructiveLabel?: string;
  children?: ReactNode;
}

/** Asks for the code that was just sent to `email`. */
export function CodeScreen({
  email,
  requestCode,
  verifyCode,
  onVerified,
  destructiveLabel,
  children,
}: CodeScreenProps): ReactElement {
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const isComplete = code.length === VERIFICATION_CODE_LENGTH;
  const error = requestCode.error ?? verifyCode.error;
  const canRetry = isRetryableError(verifyCode.error);
  const hasSubmitButton = destructiveLabel !== undefined || canRetry;

  function submitCode(submittedCode: string): void {
    verifyCode.mutate(
      { email, code: submittedCode },
      {
        onSuccess: onVerified,
        // After any other failure the digits stay, so that they can be sent again.
        onError: (failure) => isCodeRefused(failure) && setCode(''),
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyCode.reset();
    if (requestCode.isError) requestCode.reset();
    if (nextCode.length === VERIFICATION_CODE_LENGTH && !destructiveLabel) submitCode(nextCode);
  }

  function resendCode(onSent: () => void): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        onSent();
        setCode('');
        verifyCode.reset();
        showToast('New code sent');
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader onBack={() => router.back()} />
      <KeyboardScreenBody
        footer={
          hasSubmitButton && (
            <Button
              label={destructiveLabel ?? 'Try again'}
              variant={destructiveLabel ? 'danger' : 'primary'}
              disabled={!isComplete}
              isLoading={verifyCode.isPending}
              onPress={() => submitCode(code)}
            />
          )
        }
      >
        <FormHeading title="Check your email">
          We sent a code to <Text variant="bodyStrong">{email}</Text>.{'\n'}It works for{' '}
          {VERIFICATION_CODE_TTL_MINUTES} minutes.
        </FormHeading>
        <View style={styles.form}>
          <CodeInput
            code={code}
            onChangeCode={changeCode}
            isInvalid={isCodeRefused(verifyCode.error)}
          />
          {error && <ErrorText message={describeError(error)} align="center" />}
          {verifyCode.isPending && !hasSubmitButton ? (
            <View style={styles.progress}>
              <FieldStatus label="Checking the code" isLoading />
            </View>
          ) : null}
          <ResendControl
            isCodeUnusable={isCodeUnusable(verifyCode.error)}
            isSending={requestCode.isPending}
            onResend={resendCode}
          />
          {children}
        </View>
      </KeyboardScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  progress: { alignItems: 'center' },
});
