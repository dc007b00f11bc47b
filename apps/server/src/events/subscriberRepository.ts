import { hasBlockBetween, type MemberKey } from '../capsules/capsuleAccess.ts';
import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database } from '../database/schema.ts';

const selectVisibleMembers = precompileQuery((database, bind: BindParameter<MemberKey>) =>
  database
    .selectFrom('capsuleMembers')
    .select('userId')
    .where('capsuleId', '=', bind('capsuleId'))
    .where((eb) => eb.not(hasBlockBetween(eb.ref('capsuleMembers.userId'), bind('userId'))))
    .orderBy('position'),
);

/** Returns the members that no block hides from the user, the user included, creator first. */
export async function listVisibleMemberIds(database: Database, key: MemberKey): Promise<string[]> {
  const rows = await selectVisibleMembers(database, key);
  return rows.map(({ userId }) => userId);
}
