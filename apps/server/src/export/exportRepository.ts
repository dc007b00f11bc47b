import { isVisibleToMember } from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';

/** The most recently unlocked first. */
export async function listUnlockedCapsuleIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('capsuleMembers')
    // CROSS JOIN fixes the join order in SQLite: the user's rows first, never a scan by status.
    .crossJoin('capsules')
    .whereRef('capsules.id', '=', 'capsuleMembers.capsuleId')
    .where('userId', '=', userId)
    .where('status', '=', 'unlocked')
    .where(isVisibleToMember)
    .select('id')
    .orderBy('unlockAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}
