import type { Database } from '../database/schema.ts';

/** Keeps the time of an earlier suspension. */
export async function markSuspended(
  database: Database,
  userId: string,
  suspendedAt: number,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .execute();
}
