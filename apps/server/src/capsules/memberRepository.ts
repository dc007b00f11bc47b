import type { Updateable } from 'kysely';

import type { Database, Schema } from '../database/schema.ts';
import type { MemberKey } from './capsuleAccess.ts';

export async function updateMember(
  database: Database,
  { capsuleId, userId }: MemberKey,
  changes: Updateable<Schema['capsuleMembers']>,
): Promise<void> {
  await database
    .updateTable('capsuleMembers')
    .set(changes)
    .where((eb) => eb.and({ capsuleId, userId }))
    .execute();
}

export async function deleteMember(
  database: Database,
  { capsuleId, userId }: MemberKey,
): Promise<void> {
  await database
    .deleteFrom('capsuleMembers')
    .where((eb) => eb.and({ capsuleId, userId }))
    .execute();
}
