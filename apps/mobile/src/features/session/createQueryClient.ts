import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, reportUnexpectedError } from '../../api/ApiError';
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
  const onError = (error: Error): void => reportUnexpectedError(errorReporter, error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: shouldRetryQuery },
      // An online-only action fails at once when offline, instead of pausing.
      mutations: { networkMode: 'always' },
    },
  });
}
