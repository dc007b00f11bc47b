import * as Sentry from '@sentry/node';
import type { ErrorReporter } from './ErrorReporter.ts';
import { sanitizeError } from './sanitizeError.ts';

const FLUSH_TIMEOUT_MS = 2000;

/** Reports sanitized errors with the user id. Sends nothing when `dsn` is undefined. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  Sentry.init({
    dsn,
    enabled: dsn !== undefined,
    // The default integrations attach request bodies, URLs and console output, and capture
    // uncaught exceptions without sanitizing them. registerFatalErrorHandler reports those.
    defaultIntegrations: false,
    integrations: [Sentry.linkedErrorsIntegration()],
    maxBreadcrumbs: 0,
    dataCollection: {
      httpBodies: [],
      httpHeaders: false,
      cookies: false,
      urlQueryParams: false,
      userInfo: false,
    },
  });

  return {
    reportError(error, { userId }) {
      Sentry.captureException(sanitizeError(error), { user: { id: userId } });
    },
    async flush() {
      await Sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
