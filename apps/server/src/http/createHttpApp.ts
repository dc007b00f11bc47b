import { SERVER_TIME_HEADER } from '@capsule/contract';
import { Hono } from 'hono';

import { requireHandle, requireSession } from '../auth/sessionMiddleware.ts';
import { formatTimestamp } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Feature } from '../Feature.ts';
import { ApiError } from './ApiError.ts';
import { createErrorHandler } from './createErrorHandler.ts';
import type { SessionEnvironment } from './environment.ts';
import { limitRequestRate } from './limitRequestRate.ts';

/** A middleware guards the routes that are mounted after it, so the order here matters. */
export function createHttpApp(
  dependencies: Dependencies,
  features: Feature[],
): Hono<SessionEnvironment> {
  const { clock, settings } = dependencies;
  const app = new Hono<SessionEnvironment>();
  const handleError = createErrorHandler(dependencies);

  function mountRoutes(group: 'publicRoutes' | 'signUpRoutes' | 'routes'): void {
    for (const routes of features.flatMap((feature) => feature[group] ?? []))
      app.route('/', routes);
  }

  app.use((context, next) => {
    context.header(SERVER_TIME_HEADER, formatTimestamp(clock.getTimeMs()));
    // Keeps a draft's note out of the phone's HTTP cache, where it would outlive the seal.
    context.header('Cache-Control', 'no-store');
    return next();
  });
  mountRoutes('publicRoutes');

  app.use(requireSession(dependencies));
  app.use(
    limitRequestRate<SessionEnvironment>(
      clock,
      settings.maxRequestsPerMinute,
      (context) => context.get('session').user.id,
    ),
  );
  mountRoutes('signUpRoutes');

  app.use(requireHandle);
  mountRoutes('routes');

  app.onError(handleError);
  app.notFound((context) => handleError(new ApiError('not_found', 'No such route'), context));
  return app;
}
