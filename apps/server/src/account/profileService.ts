import type { Account, ProfileUpdate } from '@capsule/contract';

import { normalizeSearchText } from '../database/normalizeSearchText.ts';
import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { findAccountById, updateUser } from '../users/userRepository.ts';
import { lookUpHandle } from '../users/userService.ts';

/** A handle never changes, because other users rely on it to address the right person. */
async function assertCanSetHandle(
  database: Database,
  account: Account,
  handle: string,
): Promise<void> {
  if (handle === account.handle) return;
  if (account.handle !== null) throw new ApiError('handle_already_set', 'handle cannot be changed');
  const { isHandleAvailable } = await lookUpHandle(database, handle);
  if (!isHandleAvailable) throw new ApiError('handle_taken', 'handle is not available');
}

export function updateProfile(
  database: Database,
  userId: string,
  update: ProfileUpdate,
): Promise<Account> {
  return database.transaction().execute(async (transaction) => {
    const account = await findAccountById(transaction, userId);
    if (!account) throw new ApiError('unauthorized', `User ${userId} has been deleted`);
    if (update.handle) await assertCanSetHandle(transaction, account, update.handle);

    const handle = update.handle ?? account.handle;
    const displayName = update.displayName ?? account.displayName ?? handle;
    const searchText = normalizeSearchText(`${displayName ?? ''} @${handle ?? ''}`);
    return updateUser(transaction, userId, { handle, displayName, searchText });
  });
}
