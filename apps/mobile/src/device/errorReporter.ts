import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '../services/system';
import { scrubEvent } from './scrubEvent';

const CONSOLE_REPORTER: ErrorReporter = {
  reportError: (error) => console.warn(error),
  setUserId: () => undefined,
};

/** Without a `dsn`, Sentry is never initialized and errors go to the console. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) return CONSOLE_REPORTER;

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Reaches the native SDKs too, whose breadcrumbs hold signed URLs and whose crash reports
    // bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
  return {
    reportError: (error) => void Sentry.captureException(error),
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
  };
}
