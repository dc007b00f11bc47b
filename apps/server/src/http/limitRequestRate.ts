import type { Context, Env, MiddlewareHandler } from 'hono';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS, type Clock } from '../Clock.ts';
import { ApiError } from './ApiError.ts';

const MAX_TRACKED_KEY_COUNT = 100_000;

/** Counts the requests of each key in memory, in windows of one minute. */
export function limitRequestRate<Environment extends Env>(
  clock: Clock,
  maxRequestsPerMinute: number,
  getKey: (context: Context<Environment>) => string,
): MiddlewareHandler<Environment> {
  const windows = new LRUCache<string, { endsAtMs: number; requestCount: number }>({
    maxSize: MAX_TRACKED_KEY_COUNT,
    sizeCalculation: () => 1,
  });

  return (context, next) => {
    const key = getKey(context);
    const nowMs = clock.getTimeMs();
    let window = windows.get(key);
    if (!window || window.endsAtMs <= nowMs) {
      window = { endsAtMs: nowMs + MINUTE_MS, requestCount: 0 };
      windows.set(key, window);
    }
    window.requestCount += 1;
    if (window.requestCount > maxRequestsPerMinute) {
      const message = `More than ${maxRequestsPerMinute} requests in one minute`;
      throw new ApiError('rate_limited', message, window.endsAtMs - nowMs);
    }
    return next();
  };
}
