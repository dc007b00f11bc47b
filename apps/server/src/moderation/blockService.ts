import type { Dependencies } from '../dependencies.ts';
import { assertIsOtherUser } from '../users/userService.ts';
import { deleteBlock, insertBlock, type BlockKey } from './blockRepository.ts';

export async function blockUser(
  { database, clock, domainEvents }: Pick<Dependencies, 'database' | 'clock' | 'domainEvents'>,
  key: BlockKey,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await assertIsOtherUser(transaction, key.blockerId, key.blockedId);
    await insertBlock(transaction, { ...key, createdAt: clock.getTimeMs() });
  });
  domainEvents.emit('accessChanged', { userId: key.blockerId });
}

export async function unblockUser(
  { database, domainEvents }: Pick<Dependencies, 'database' | 'domainEvents'>,
  key: BlockKey,
): Promise<void> {
  await deleteBlock(database, key);
  domainEvents.emit('accessChanged', { userId: key.blockerId });
}
