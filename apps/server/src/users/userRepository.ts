import type { Account, User } from '@capsule/contract';
import type { Insertable, NotNull, SelectQueryBuilder, Updateable } from 'kysely';

import type { Database, Schema } from '../database/schema.ts';

const ACCOUNT_COLUMNS = ['id', 'email', 'handle', 'displayName'] as const;

/** Selects the public fields of the users who have finished signing up. */
export function selectUsers(database: Database): SelectQueryBuilder<Schema, 'users', User> {
  return database
    .selectFrom('users')
    .select(['users.id', 'users.handle', 'users.displayName'])
    .where('users.handle', 'is not', null)
    .$narrowType<{ handle: NotNull; displayName: NotNull }>();
}

export function findUserByHandle(database: Database, handle: string): Promise<User | undefined> {
  return selectUsers(database).where('handle', '=', handle).executeTakeFirst();
}

export function findUserById(database: Database, userId: string): Promise<User | undefined> {
  return selectUsers(database).where('id', '=', userId).executeTakeFirst();
}

export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

export function findAccountById(database: Database, userId: string): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function isUserSuspended(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  return row !== undefined;
}

export function insertUser(database: Database, row: Insertable<Schema['users']>): Promise<Account> {
  return database
    .insertInto('users')
    .values(row)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Schema['users']>,
): Promise<Account> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function isHandleRetired(database: Database, handle: string): Promise<boolean> {
  const row = await database
    .selectFrom('retiredHandles')
    .select('handle')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return row !== undefined;
}
