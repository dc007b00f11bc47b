import type { UserLookupResponse } from '@capsule/contract';

import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import {
  findUserByHandle,
  findUserById,
  isHandleRetired,
  isUserSuspended,
} from './userRepository.ts';

export async function lookUpHandle(
  database: Database,
  handle: string,
): Promise<UserLookupResponse> {
  const user = await findUserByHandle(database, handle);
  if (user) return { user, isHandleAvailable: false };
  return { user: null, isHandleAvailable: !(await isHandleRetired(database, handle)) };
}

/** Checks the target of a contact, block or report. */
export async function assertIsOtherUser(
  database: Database,
  callerId: string,
  userId: string,
): Promise<void> {
  if (userId === callerId) throw new ApiError('self_not_allowed', 'userId is the caller’s own id');
  if (!(await findUserById(database, userId))) {
    throw new ApiError('not_found', `User ${userId} does not exist`);
  }
}

/** A suspended user can still sign in and read their capsules, but cannot reach other users. */
export async function assertCanSend(database: Database, userId: string): Promise<void> {
  if (await isUserSuspended(database, userId)) {
    throw new ApiError('account_suspended', `User ${userId} is suspended`);
  }
}
