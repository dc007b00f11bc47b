import type { User } from '@capsule/contract';

import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database, Schema } from '../database/schema.ts';
import { selectUsers } from '../users/userRepository.ts';

const selectContacts = precompileQuery((database, bind: BindParameter<{ ownerId: string }>) =>
  selectUsers(database)
    .innerJoin('contacts', 'contacts.contactUserId', 'users.id')
    .where('contacts.ownerId', '=', bind('ownerId'))
    .orderBy('users.searchText'),
);

/** Ordered by display name, ignoring case and accents. */
export function listContacts(database: Database, ownerId: string): Promise<User[]> {
  return selectContacts(database, { ownerId });
}

export async function countContacts(database: Database, ownerId: string): Promise<number> {
  const { contactCount } = await database
    .selectFrom('contacts')
    .select((eb) => eb.fn.countAll<number>().as('contactCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return contactCount;
}

export async function insertContact(database: Database, row: Schema['contacts']): Promise<void> {
  await database
    .insertInto('contacts')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteContact(
  database: Database,
  ownerId: string,
  contactUserId: string,
): Promise<void> {
  await database
    .deleteFrom('contacts')
    .where((eb) => eb.and({ ownerId, contactUserId }))
    .execute();
}
