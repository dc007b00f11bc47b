import type { Account } from '@capsule/contract';

import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database, Schema } from '../database/schema.ts';

const selectSessionUser = precompileQuery((database, bind: BindParameter<{ sessionId: string }>) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'email', 'handle', 'displayName'])
    .where('sessions.id', '=', bind('sessionId')),
);

/** Returns undefined once the session has been revoked. */
export async function findSessionUser(
  database: Database,
  sessionId: string,
): Promise<Account | undefined> {
  const [user] = await selectSessionUser(database, { sessionId });
  return user;
}

export async function insertSession(database: Database, row: Schema['sessions']): Promise<void> {
  await database.insertInto('sessions').values(row).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteOtherSessions(
  database: Database,
  userId: string,
  keptSessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keptSessionId)
    .execute();
}
