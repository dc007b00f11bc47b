import type { CapsuleColor } from '@capsule/contract';
import { sql } from 'kysely';

import { normalizeSearchText } from '../database/normalizeSearchText.ts';
import { precompileQuery, type BindParameter } from '../database/precompileQuery.ts';
import { toSqlBoolean, type Database, type SqlBoolean } from '../database/schema.ts';

const DEFAULT_COLOR: CapsuleColor = 'coral';

export interface DraftValues {
  id: string;
  creatorId: string;
  title: string;
  note: string;
  color?: CapsuleColor;
  unlockAt: number | null;
  recipientIds: string[];
  updatedAt: number;
}

type DraftRow = Required<Omit<DraftValues, 'recipientIds'>> & {
  isPrivate: SqlBoolean;
  titleSearchText: string;
};

const upsertDraftRow = precompileQuery((database, bind: BindParameter<DraftRow>) => {
  const editableColumns = {
    title: bind('title'),
    titleSearchText: bind('titleSearchText'),
    note: bind('note'),
    color: bind('color'),
    unlockAt: bind('unlockAt'),
    isPrivate: bind('isPrivate'),
    updatedAt: bind('updatedAt'),
  };
  return database
    .insertInto('capsules')
    .values({
      ...editableColumns,
      id: bind('id'),
      creatorId: bind('creatorId'),
      status: 'draft',
      createdAt: bind('updatedAt'),
    })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(editableColumns)
        .where('creatorId', '=', bind('creatorId'))
        .where('status', '=', 'draft'),
    )
    .returning('id');
});

const deleteRecipients = precompileQuery((database, bind: BindParameter<{ capsuleId: string }>) =>
  database
    .deleteFrom('capsuleMembers')
    .where('capsuleId', '=', bind('capsuleId'))
    .where('role', '=', 'recipient'),
);

/** Element 0 of `userIdsJson` is the creator. An id that names no user is skipped. */
const insertMembers = precompileQuery(
  (database, bind: BindParameter<{ capsuleId: string; userIdsJson: string }>) =>
    database
      .insertInto('capsuleMembers')
      .columns(['capsuleId', 'userId', 'role', 'position'])
      .expression(
        sql`SELECT ${bind('capsuleId')}, users.id,
              CASE entry.key WHEN 0 THEN 'creator' ELSE 'recipient' END, entry.key
            FROM json_each(${bind('userIdsJson')}) AS entry JOIN users ON users.id = entry.value
            WHERE users.handle IS NOT NULL`,
      )
      .onConflict((conflict) => conflict.doNothing())
      .returning('role'),
);

/**
 * Creates or replaces a draft with its members, and returns the number of recipients stored.
 * Returns null, having changed nothing, when `id` is not a draft of `creatorId`.
 */
export async function upsertDraft(
  transaction: Database,
  { recipientIds, color = DEFAULT_COLOR, ...values }: DraftValues,
): Promise<number | null> {
  const [row] = await upsertDraftRow(transaction, {
    ...values,
    color,
    isPrivate: toSqlBoolean(recipientIds.length === 0),
    titleSearchText: normalizeSearchText(values.title),
  });
  if (!row) return null;

  await deleteRecipients(transaction, { capsuleId: row.id });
  const userIdsJson = JSON.stringify([values.creatorId, ...recipientIds]);
  const members = await insertMembers(transaction, { capsuleId: row.id, userIdsJson });
  return members.filter(({ role }) => role === 'recipient').length;
}

const selectDraftCount = precompileQuery((database, bind: BindParameter<{ creatorId: string }>) =>
  database
    .selectFrom('capsules')
    .select((eb) => eb.fn.countAll<number>().as('draftCount'))
    .where('creatorId', '=', bind('creatorId'))
    .where('sealedAt', 'is', null),
);

export async function countDrafts(database: Database, creatorId: string): Promise<number> {
  const [row] = await selectDraftCount(database, { creatorId });
  return row?.draftCount ?? 0;
}

export async function deleteDraftRow(database: Database, capsuleId: string): Promise<void> {
  await database
    .deleteFrom('capsules')
    .where('id', '=', capsuleId)
    .where('status', '=', 'draft')
    .execute();
}
