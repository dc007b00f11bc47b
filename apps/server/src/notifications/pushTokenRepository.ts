import type { Database, Schema } from '../database/schema.ts';

/** Replaces the session's previous token, and takes the token from any other session. */
export async function replacePushToken(
  database: Database,
  row: Schema['pushTokens'],
): Promise<void> {
  await database.insertInto('pushTokens').orReplace().values(row).execute();
}

export async function deleteSessionPushToken(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}
