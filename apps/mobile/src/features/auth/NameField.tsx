import {
  countCodePoints,
  DisplayName,
  MAX_DISPLAY_NAME_LENGTH,
  normalizeLine,
} from '@capsule/contract';
import { type } from 'arktype';
import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../../components/TextField';

export function isValidName(text: string): boolean {
  return !(DisplayName(text) instanceof type.errors);
}

function findNameError(text: string, isSubmitted: boolean): string | null {
  if (countCodePoints(normalizeLine(text)) > MAX_DISPLAY_NAME_LENGTH) {
    return `Keep your name to ${MAX_DISPLAY_NAME_LENGTH} characters.`;
  }
  return isSubmitted && !isValidName(text) ? 'Enter your name.' : null;
}

interface NameFieldProps extends Omit<ComponentProps<typeof TextField>, 'label' | 'error'> {
  value: string;
  /** A missing name is an error only after the form was submitted. */
  isSubmitted: boolean;
}

export function NameField({ isSubmitted, ...fieldProps }: NameFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      label="Name"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      error={findNameError(fieldProps.value, isSubmitted)}
    />
  );
}
