import type { Database, Schema } from '../database/schema.ts';

type CodeRow = Schema['verificationCodes'];
type CodeKey = Pick<CodeRow, 'email' | 'purpose'>;

export async function replaceCode(database: Database, row: CodeRow): Promise<void> {
  await database
    .insertInto('verificationCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(row))
    .execute();
}

export function findCode(
  database: Database,
  { email, purpose }: CodeKey,
): Promise<CodeRow | undefined> {
  return database
    .selectFrom('verificationCodes')
    .selectAll()
    .where((eb) => eb.and({ email, purpose }))
    .executeTakeFirst();
}

export async function deleteCode(database: Database, { email, purpose }: CodeKey): Promise<void> {
  await database
    .deleteFrom('verificationCodes')
    .where((eb) => eb.and({ email, purpose }))
    .execute();
}

export async function deleteExpiredCodes(database: Database, nowMs: number): Promise<void> {
  await database.deleteFrom('verificationCodes').where('expiresAt', '<=', nowMs).execute();
}
