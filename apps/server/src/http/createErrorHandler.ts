import { ERROR_STATUS_BY_CODE } from '@capsule/contract';
import type { ErrorHandler } from 'hono';

import { SECOND_MS } from '../Clock.ts';
import { DatabaseTimeoutError, isDiskFullError } from '../database/databaseErrors.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './ApiError.ts';
import type { Session, SessionEnvironment } from './environment.ts';

function translateFault(error: Error): ApiError {
  if (error instanceof DatabaseTimeoutError) return new ApiError('database_timeout', error.message);
  if (isDiskFullError(error)) return new ApiError('storage_full', 'The server has no free space');
  return new ApiError('internal_error', 'Unexpected server error');
}

export function createErrorHandler({
  logger,
  errorReporter,
}: Pick<Dependencies, 'logger' | 'errorReporter'>): ErrorHandler<SessionEnvironment> {
  return (error, context) => {
    const isRefusal = error instanceof ApiError;
    if (!isRefusal) {
      const userId = (context.get('session') as Session | undefined)?.user.id;
      // The route pattern, not the URL: a URL can hold a signed token or a search query.
      const { method, routePath } = context.req;
      logger.error({ err: error, method, routePath, userId }, 'Request failed');
      errorReporter.reportError(error, { userId });
    }

    const { code, message, retryAfterMs } = isRefusal ? error : translateFault(error);
    if (retryAfterMs !== null) {
      context.header('Retry-After', String(Math.ceil(retryAfterMs / SECOND_MS)));
    }
    return context.json({ error: { code, message } }, ERROR_STATUS_BY_CODE[code]);
  };
}
