import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';

/** A sliding window that is stored in the database, so that a restart does not reset it. */
export interface RateLimit {
  name: string;
  maxEventCount: number;
  windowMs: number;
}

export async function assertBelowRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  nowMs: number,
): Promise<void> {
  const blockingEvent = await database
    .selectFrom('rateLimitEvents')
    .select('expiresAt')
    .where('key', '=', `${limit.name}:${subject}`)
    .where('expiresAt', '>', nowMs)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(limit.maxEventCount - 1)
    .executeTakeFirst();
  if (blockingEvent) {
    const message = `${limit.name} reached ${limit.maxEventCount} in ${limit.windowMs} ms`;
    throw new ApiError('rate_limited', message, blockingEvent.expiresAt - nowMs);
  }
}

/** Returns the id of the event. */
export async function recordRateLimitEvent(
  database: Database,
  limit: RateLimit,
  subject: string,
  nowMs: number,
): Promise<number> {
  const { id } = await database
    .insertInto('rateLimitEvents')
    .values({ key: `${limit.name}:${subject}`, expiresAt: nowMs + limit.windowMs })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteRateLimitEvent(database: Database, eventId: number): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('id', '=', eventId).execute();
}

export async function deleteExpiredRateLimitEvents(
  database: Database,
  nowMs: number,
): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('expiresAt', '<=', nowMs).execute();
}
