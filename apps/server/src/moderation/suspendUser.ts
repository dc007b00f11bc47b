import { normalizeHandle, type User } from '@capsule/contract';

import { deleteUserSessions } from '../auth/sessionRepository.ts';
import type { Dependencies } from '../dependencies.ts';
import { findUserByHandle } from '../users/userRepository.ts';
import { markSuspended } from './suspensionRepository.ts';

/**
 * Ends the user's sessions and their sending. It can run in another process than the server,
 * which reads the change before each notification and each stream event or heartbeat.
 */
export function suspendUser(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  handle: string,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    const user = await findUserByHandle(transaction, normalizeHandle(handle));
    if (!user) throw new Error(`No user has the handle ${handle}`);
    await markSuspended(transaction, user.id, clock.getTimeMs());
    await deleteUserSessions(transaction, user.id);
    return user;
  });
}
