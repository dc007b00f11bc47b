import type { Account } from '@capsule/contract';

import type { Database } from '../database/schema.ts';

export async function deleteCreatedCapsules(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('capsules').where('creatorId', '=', userId).execute();
}

/** Deletes the user's drafts, private capsules and cancelled capsules. */
export async function deleteUnsharedCapsules(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('capsules')
    .where('creatorId', '=', userId)
    .where((eb) => eb('isPrivate', '=', 1).or('status', 'in', ['draft', 'cancelled']))
    .execute();
}

/** A block ends with the account, which would bring its capsules back to those who blocked it. */
export async function deleteBlockerMemberships(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('capsuleMembers')
    .where('capsuleId', 'in', (eb) =>
      eb.selectFrom('capsules').select('id').where('creatorId', '=', userId),
    )
    .where('userId', 'in', (eb) =>
      eb.selectFrom('blocks').select('blockerId').where('blockedId', '=', userId),
    )
    .execute();
}

/** Returns the other members of the capsules that the user created. */
export async function listRecipientIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('capsules')
    .innerJoin('capsuleMembers', 'capsuleId', 'capsules.id')
    .select('userId')
    .distinct()
    .where('creatorId', '=', userId)
    .where('role', '=', 'recipient')
    .execute();
  return rows.map((row) => row.userId);
}

/** Foreign keys delete the user's sessions, contacts, blocks, memberships and replies. */
export async function deleteUser(database: Database, { id, handle }: Account): Promise<void> {
  if (handle !== null) await database.insertInto('retiredHandles').values({ handle }).execute();
  await database.deleteFrom('users').where('id', '=', id).execute();
}
