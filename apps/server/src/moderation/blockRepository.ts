import type { User } from '@capsule/contract';

import type { Database, Schema } from '../database/schema.ts';
import { selectUsers } from '../users/userRepository.ts';

export interface BlockKey {
  blockerId: string;
  blockedId: string;
}

/** Ordered by display name, ignoring case and accents. */
export function listBlockedUsers(database: Database, blockerId: string): Promise<User[]> {
  return selectUsers(database)
    .innerJoin('blocks', 'blocks.blockedId', 'users.id')
    .where('blocks.blockerId', '=', blockerId)
    .orderBy('users.searchText')
    .execute();
}

export async function insertBlock(database: Database, row: Schema['blocks']): Promise<void> {
  await database
    .insertInto('blocks')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  database: Database,
  { blockerId, blockedId }: BlockKey,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}
