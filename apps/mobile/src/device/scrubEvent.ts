import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

import { getErrorCode } from './errorCode';

const REDACTED_MESSAGE = '[message redacted]';
const ERROR_CODE_PATTERN = /^[A-Za-z_]{1,64}$/;

/** A stack starts with its message, and the SDK can parse later lines of that message as frames. */
function isParsedFromMessage(frame: StackFrame, message: string): boolean {
  const continuationLines = message.split('\n').slice(1).join('\n');
  if (continuationLines === '') return false;
  return frame.lineno === undefined || continuationLines.includes(frame.function ?? '');
}

function scrubException(exception: Exception, replacementMessage: string): Exception {
  const { type, mechanism, stacktrace, value = '' } = exception;
  const frames = stacktrace?.frames?.filter((frame) => !isParsedFromMessage(frame, value));
  return { type, mechanism, value: replacementMessage, stacktrace: frames && { frames } };
}

/**
 * Removes every field that can quote user text or a signed URL. A message is replaced whole,
 * because no pattern recognizes a note. The error's type, code and stack remain.
 */
export function scrubEvent(event: ErrorEvent, originalError: unknown): ErrorEvent {
  const code = getErrorCode(originalError);
  const message = code && ERROR_CODE_PATTERN.test(code) ? `code=${code}` : REDACTED_MESSAGE;
  return {
    ...event,
    exception: {
      values: event.exception?.values?.map((exception) => scrubException(exception, message)),
    },
    user: event.user && { id: event.user.id },
    message: undefined,
    extra: undefined,
    request: undefined,
    // With `maxBreadcrumbs: 0`, the SDK's `slice(-0)` would keep every native breadcrumb.
    breadcrumbs: undefined,
  };
}
