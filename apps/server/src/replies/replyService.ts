import { MAX_REPLY_COUNT_PER_MEMBER, type Reply } from '@capsule/contract';

import { authorizeAction, type MemberKey } from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { assertCanSend } from '../users/userService.ts';
import {
  countReplies,
  deleteReplyRow,
  findReply,
  insertReply,
  listVisibleReplies,
} from './replyRepository.ts';

function createNotAuthorError(replyId: string): ApiError {
  return new ApiError('forbidden', `Reply ${replyId} belongs to another user`);
}

export async function listReplies(database: Database, key: MemberKey): Promise<Reply[]> {
  await authorizeAction(database, key, 'reply');
  return listVisibleReplies(database, key);
}

/** Repeating an `id` returns the stored reply and changes nothing. */
export async function saveReply(
  { database, clock, domainEvents }: Pick<Dependencies, 'database' | 'clock' | 'domainEvents'>,
  key: MemberKey,
  { id, text }: Pick<Reply, 'id' | 'text'>,
): Promise<Reply> {
  const { capsuleId, userId: authorId } = key;
  const reply = await database.transaction().execute(async (transaction) => {
    await authorizeAction(transaction, key, 'reply');
    await assertCanSend(transaction, authorId);
    await insertReply(transaction, { capsuleId, id, authorId, text, createdAt: clock.getTimeMs() });
    const storedReply = await findReply(transaction, capsuleId, id);
    if (storedReply?.author.id !== authorId) throw createNotAuthorError(id);
    // Counted after the insert, so that repeating a request at the limit still succeeds.
    if ((await countReplies(transaction, key)) > MAX_REPLY_COUNT_PER_MEMBER) {
      const message = `A member has at most ${MAX_REPLY_COUNT_PER_MEMBER} replies in one capsule`;
      throw new ApiError('reply_limit_reached', message);
    }
    return storedReply;
  });
  domainEvents.emit('replySaved', { capsuleId, reply });
  return reply;
}

/** Succeeds also when the reply does not exist, so that the request can be repeated. */
export async function deleteReply(
  { database, domainEvents }: Pick<Dependencies, 'database' | 'domainEvents'>,
  key: MemberKey,
  replyId: string,
): Promise<void> {
  const isDeleted = await database.transaction().execute(async (transaction) => {
    await authorizeAction(transaction, key, 'reply');
    const reply = await findReply(transaction, key.capsuleId, replyId);
    if (!reply) return false;
    if (reply.author.id !== key.userId) throw createNotAuthorError(replyId);
    await deleteReplyRow(transaction, key.capsuleId, replyId);
    return true;
  });
  if (isDeleted) domainEvents.emit('replyDeleted', { ...key, replyId });
}
