import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from '@capsule/contract';
import type { TextInputProps } from 'react-native';

export const HANDLE_FORMAT_MESSAGE = `A handle is ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} characters: a–z, 0–9 and underscores.`;

export const HANDLE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;
