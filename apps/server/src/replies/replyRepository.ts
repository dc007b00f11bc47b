import type { Reply, User } from '@capsule/contract';
import type { Insertable, SelectQueryBuilder } from 'kysely';

import { hasBlockBetween, type MemberKey } from '../capsules/capsuleAccess.ts';
import { formatTimestamp } from '../Clock.ts';
import type { Database, Schema } from '../database/schema.ts';
import { selectUsers } from '../users/userRepository.ts';

interface ReplyRow extends User {
  replyId: string;
  text: string;
  createdAt: number;
}

function selectReplies(
  database: Database,
  capsuleId: string,
): SelectQueryBuilder<Schema, 'users' | 'replies', ReplyRow> {
  return selectUsers(database)
    .innerJoin('replies', 'replies.authorId', 'users.id')
    .select(['replies.id as replyId', 'replies.text', 'replies.createdAt'])
    .where('replies.capsuleId', '=', capsuleId);
}

function mapReply({ replyId, text, createdAt, ...author }: ReplyRow): Reply {
  return { id: replyId, author, text, createdAt: formatTimestamp(createdAt) };
}

/** Oldest first, without the replies that a block hides from the member. */
export async function listVisibleReplies(
  database: Database,
  { capsuleId, userId }: MemberKey,
): Promise<Reply[]> {
  const rows = await selectReplies(database, capsuleId)
    .where((eb) => eb.not(hasBlockBetween(eb.ref('replies.authorId'), eb.val(userId))))
    .orderBy('replies.sequenceNumber')
    .execute();
  return rows.map(mapReply);
}

export async function findReply(
  database: Database,
  capsuleId: string,
  replyId: string,
): Promise<Reply | undefined> {
  const row = await selectReplies(database, capsuleId)
    .where('replies.id', '=', replyId)
    .executeTakeFirst();
  return row && mapReply(row);
}

export async function countReplies(
  database: Database,
  { capsuleId, userId: authorId }: MemberKey,
): Promise<number> {
  const { replyCount } = await database
    .selectFrom('replies')
    .select((eb) => eb.fn.countAll<number>().as('replyCount'))
    .where((eb) => eb.and({ capsuleId, authorId }))
    .executeTakeFirstOrThrow();
  return replyCount;
}

/** Does nothing when the capsule already has a reply with this id. */
export async function insertReply(
  database: Database,
  row: Insertable<Schema['replies']>,
): Promise<void> {
  await database
    .insertInto('replies')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteReplyRow(
  database: Database,
  capsuleId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('replies')
    .where((eb) => eb.and({ capsuleId, id }))
    .execute();
}
