import type { NotificationData } from '@capsule/contract';

import type { Database } from '../database/schema.ts';

/** Must run in the transaction that changes the status of the capsules. */
export async function enqueueNotifications(
  transaction: Database,
  capsuleIds: string[],
  type: NotificationData['type'],
  createdAt: number,
): Promise<void> {
  await transaction
    .insertInto('notificationEvents')
    .values(capsuleIds.map((capsuleId) => ({ capsuleId, type, createdAt })))
    .execute();
}
