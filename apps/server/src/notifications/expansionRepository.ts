import { sql } from 'kysely';

import { DAY_MS } from '../Clock.ts';
import type { Database } from '../database/schema.ts';

export const REMINDER_DELAY_MS = DAY_MS;

/** Returns the ids of the oldest events, ascending. */
export async function listEventIds(database: Database, maxCount: number): Promise<number[]> {
  const rows = await database
    .selectFrom('notificationEvents')
    .select('id')
    .orderBy('id')
    .limit(maxCount)
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Replaces the events with their deliveries: a push for each device of each addressee, and an
 * email that is due at once for an addressee without a device, or later as the unlock reminder.
 * A duplicate event is ignored, since a constraint error would block every event after it.
 */
export async function expandEvents(transaction: Database, eventIds: number[]): Promise<void> {
  const addressees = transaction
    .selectFrom('notificationEvents as event')
    .innerJoin('capsuleMembers as member', 'member.capsuleId', 'event.capsuleId')
    .where('event.id', 'in', eventIds)
    .where((eb) => eb('event.type', '=', 'ready').or('member.role', '=', 'recipient'))
    .select(['member.capsuleId', 'member.userId', 'event.type']);

  const pushes = addressees
    .innerJoin('sessions', 'sessions.userId', 'member.userId')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['pushTokens.platform', 'pushTokens.sessionId', 'event.createdAt']);
  await transaction
    .insertInto('notificationDeliveries')
    .orIgnore()
    .columns(['capsuleId', 'userId', 'type', 'channel', 'sessionId', 'dueAt'])
    .expression(pushes)
    .execute();

  const hasPushToken = sql<boolean>`EXISTS (
    SELECT 1 FROM sessions JOIN pushTokens ON pushTokens.sessionId = sessions.id
    WHERE sessions.userId = member.userId
  )`;
  const emails = addressees
    .where((eb) => eb('event.type', '=', 'ready').or(eb.not(hasPushToken)))
    .select([
      sql.lit('email').as('channel'),
      sql`event.createdAt + iif(${hasPushToken}, ${sql.lit(REMINDER_DELAY_MS)}, 0)`.as('dueAt'),
    ]);
  await transaction
    .insertInto('notificationDeliveries')
    .orIgnore()
    .columns(['capsuleId', 'userId', 'type', 'channel', 'dueAt'])
    .expression(emails)
    .execute();

  await transaction.deleteFrom('notificationEvents').where('id', 'in', eventIds).execute();
}
