import { sql, type Kysely } from 'kysely';

export async function executeStatements(
  database: Kysely<unknown>,
  statements: string[],
): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(database);
}
