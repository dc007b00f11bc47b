import type { Database } from '../database/schema.ts';

export async function hasRetentionLease(database: Database, nowMs: number): Promise<boolean> {
  const lease = await database
    .selectFrom('fileRetentionLeases')
    .select('id')
    .where('expiresAt', '>', nowMs)
    .executeTakeFirst();
  return lease !== undefined;
}

export async function insertRetentionLease(
  database: Database,
  id: string,
  expiresAt: number,
): Promise<void> {
  await database.insertInto('fileRetentionLeases').values({ id, expiresAt }).execute();
}

export async function extendRetentionLease(
  database: Database,
  id: string,
  expiresAt: number,
): Promise<void> {
  await database
    .updateTable('fileRetentionLeases')
    .set({ expiresAt })
    .where('id', '=', id)
    .execute();
}

/** Also deletes the expired leases, which killed runs leave behind. */
export async function releaseRetentionLease(
  database: Database,
  id: string,
  nowMs: number,
): Promise<void> {
  await database
    .deleteFrom('fileRetentionLeases')
    .where((eb) => eb('id', '=', id).or('expiresAt', '<=', nowMs))
    .execute();
}

export async function deleteAllRetentionLeases(database: Database): Promise<void> {
  await database.deleteFrom('fileRetentionLeases').execute();
}
