import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';
import type { ErrorReporter } from '../../services/system';

const MAX_QUERY_RETRY_COUNT = 2;

/** A response with `Retry-After` would be refused again within the backoff delay. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_QUERY_RETRY_COUNT &&
    error instanceof ApiError &&
    error.isRetryable &&
    error.retryAfterSeconds === null
  );
}

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  // An ApiError is an expected outcome that screens display. Any other error is a defect.
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof ApiError)) errorReporter.reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: { retry: shouldRetryQuery },
      // An online-only action fails at once when offline, instead of pausing.
      mutations: { networkMode: 'always' },
    },
  });
}
