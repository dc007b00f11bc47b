import { sql, type SqlBool } from 'kysely';

import { isVisibleToMember } from '../capsules/capsuleAccess.ts';
import { updateMember } from '../capsules/memberRepository.ts';
import { HOUR_MS, SECOND_MS } from '../Clock.ts';
import type { Database } from '../database/schema.ts';
import type { Delivery } from './Delivery.ts';
import type { DeliveryChannel } from './notificationTables.ts';

export const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = HOUR_MS;
const RETRY_DELAY_FACTOR = 4;

const NOTIFIED_COLUMN_BY_TYPE = { sent: 'notifiedSent', ready: 'notifiedReady' } as const;

export async function listDueDeliveryIds(
  database: Database,
  channel: DeliveryChannel,
  nowMs: number,
  maxCount: number,
): Promise<number[]> {
  const rows = await database
    .selectFrom('notificationDeliveries')
    .select('id')
    .where('channel', '=', channel)
    .where('dueAt', '<=', nowMs)
    .orderBy('dueAt')
    .limit(maxCount)
    .execute();
  return rows.map(({ id }) => id);
}

/** Counts an attempt, and schedules the next one with exponential backoff. */
export async function recordAttempt(
  database: Database,
  deliveryIds: number[],
  nowMs: number,
): Promise<void> {
  const delayMs = sql`${FIRST_RETRY_DELAY_MS} * pow(${RETRY_DELAY_FACTOR}, attemptCount)`;
  await database
    .updateTable('notificationDeliveries')
    .set({
      attemptCount: sql`attemptCount + 1`,
      dueAt: sql`CAST(${nowMs} + min(${delayMs}, ${MAX_RETRY_DELAY_MS}) AS INTEGER)`,
    })
    .where('id', 'in', deliveryIds)
    .execute();
}

/** Omits the deliveries that a cancel, an unlock, a leave, a block or a suspension made obsolete. */
export function listSendableDeliveries(
  database: Database,
  deliveryIds: number[],
  nowMs: number,
): Promise<Delivery[]> {
  const isEventCurrent = sql<SqlBool>`CASE delivery.type
    WHEN 'ready' THEN capsules.status = 'unlocked'
    ELSE capsules.status = 'sealed' AND capsules.unlockAt > ${nowMs} AND creator.suspendedAt IS NULL
  END`;
  return database
    .selectFrom('notificationDeliveries as delivery')
    .innerJoin('capsuleMembers', (join) =>
      join
        .onRef('capsuleMembers.capsuleId', '=', 'delivery.capsuleId')
        .onRef('capsuleMembers.userId', '=', 'delivery.userId'),
    )
    .innerJoin('capsules', 'capsules.id', 'delivery.capsuleId')
    .innerJoin('users', 'users.id', 'delivery.userId')
    .leftJoin('users as creator', 'creator.id', 'capsules.creatorId')
    .leftJoin('pushTokens', (join) =>
      join
        .onRef('pushTokens.sessionId', '=', 'delivery.sessionId')
        .onRef('pushTokens.platform', '=', 'delivery.channel'),
    )
    .select(['delivery.id', 'delivery.capsuleId', 'delivery.userId', 'type', 'channel'])
    .select(['attemptCount', 'role', 'openedAt', 'users.email', 'token', 'apnsEnvironment'])
    .select('creator.displayName as creatorName')
    .where('delivery.id', 'in', deliveryIds)
    .where(isEventCurrent)
    .where(isVisibleToMember)
    .execute();
}

export async function deleteDeliveries(database: Database, deliveryIds: number[]): Promise<void> {
  await database.deleteFrom('notificationDeliveries').where('id', 'in', deliveryIds).execute();
}

export function markNotified(database: Database, delivery: Delivery): Promise<void> {
  return updateMember(database, delivery, { [NOTIFIED_COLUMN_BY_TYPE[delivery.type]]: 1 });
}

/**
 * Makes the member's email due, unless they have been notified or another push is still pending.
 * A scheduled reminder becomes that email.
 */
export async function scheduleFallbackEmail(
  database: Database,
  { capsuleId, userId, type }: Delivery,
  nowMs: number,
): Promise<void> {
  await sql`
    INSERT INTO notificationDeliveries (capsuleId, userId, type, channel, dueAt)
    SELECT capsuleId, userId, ${type}, 'email', ${nowMs} FROM capsuleMembers
    WHERE capsuleId = ${capsuleId} AND userId = ${userId}
      AND ${sql.ref(NOTIFIED_COLUMN_BY_TYPE[type])} = 0
      AND NOT EXISTS (
        SELECT 1 FROM notificationDeliveries
        WHERE capsuleId = ${capsuleId} AND userId = ${userId} AND type = ${type}
          AND channel <> 'email'
      )
    ON CONFLICT DO UPDATE SET dueAt = excluded.dueAt
  `.execute(database);
}
