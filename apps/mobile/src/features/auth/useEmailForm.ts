import { Email } from '@capsule/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { type } from 'arktype';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { isRetryableError } from '../../api/ApiError';
import { describeError } from '../../api/errorMessages';

const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  returnKeyType: 'send',
} as const satisfies TextInputProps;

interface EmailFormOptions {
  requestCode: UseMutationResult<unknown, Error, string>;
  onCodeSent: (email: string) => void;
  /** The account's address, which is refused as a new one. */
  currentEmail?: string;
}

interface EmailForm {
  fieldProps: TextInputProps & { error: string | null };
  buttonProps: { label: string; isLoading: boolean; onPress: () => void };
}

/** Validates an email address and requests a code for it. */
export function useEmailForm({
  requestCode,
  onCodeSent,
  currentEmail,
}: EmailFormOptions): EmailForm {
  const [text, setText] = useState('');
  const [validationMessage, setValidationMessage] = useState<string | null>(null);
  const { error, isPending } = requestCode;

  function changeText(nextText: string): void {
    setText(nextText);
    setValidationMessage(null);
    if (error) requestCode.reset();
  }

  function submitEmail(): void {
    if (isPending) return;
    const email = Email(text);
    if (email instanceof type.errors) {
      setValidationMessage('Enter an email address like name@example.com.');
    } else if (email === currentEmail) {
      setValidationMessage('That’s already your email. Enter a different one.');
    } else {
      requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  }

  return {
    fieldProps: {
      ...EMAIL_INPUT_PROPS,
      value: text,
      onChangeText: changeText,
      onSubmitEditing: submitEmail,
      error: validationMessage ?? (error && describeError(error)),
    },
    buttonProps: {
      label: isRetryableError(error) ? 'Try again' : 'Send me a code',
      isLoading: isPending,
      onPress: submitEmail,
    },
  };
}
