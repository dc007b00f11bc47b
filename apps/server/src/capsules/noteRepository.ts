import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database } from '../database/schema.ts';
import { createCapsuleNotFoundError } from './capsuleAccess.ts';

const selectNote = precompileQuery((database, bind: BindParameter<{ capsuleId: string }>) =>
  database.selectFrom('capsules').select('note').where('id', '=', bind('capsuleId')),
);

export async function findCapsuleNote(database: Database, capsuleId: string): Promise<string> {
  const [row] = await selectNote(database, { capsuleId });
  if (!row) throw createCapsuleNotFoundError(capsuleId);
  return row.note;
}
