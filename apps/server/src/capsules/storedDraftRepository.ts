import type { CapsuleColor } from '@capsule/contract';

import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import type { Database } from '../database/schema.ts';

export interface StoredDraft {
  title: string;
  note: string;
  color: CapsuleColor;
  unlockAt: number | null;
  recipientIds: string[];
}

const selectUpdateTime = precompileQuery((database, bind: BindParameter<{ capsuleId: string }>) =>
  database.selectFrom('capsules').select('updatedAt').where('id', '=', bind('capsuleId')),
);

export async function findUpdateTime(
  database: Database,
  capsuleId: string,
): Promise<number | null> {
  const [row] = await selectUpdateTime(database, { capsuleId });
  return row?.updatedAt ?? null;
}

export async function getStoredDraft(database: Database, capsuleId: string): Promise<StoredDraft> {
  const row = await database
    .selectFrom('capsules')
    .select(['title', 'note', 'color', 'unlockAt'])
    .where('id', '=', capsuleId)
    .executeTakeFirstOrThrow();
  const recipients = await database
    .selectFrom('capsuleMembers')
    .select('userId')
    .where('capsuleId', '=', capsuleId)
    .where('role', '=', 'recipient')
    .orderBy('position')
    .execute();
  return { ...row, recipientIds: recipients.map(({ userId }) => userId) };
}
