import { MAX_CONTACT_COUNT } from '@capsule/contract';

import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { assertIsOtherUser } from '../users/userService.ts';
import { countContacts, insertContact } from './contactRepository.ts';

export function addContact(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  ownerId: string,
  contactUserId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await assertIsOtherUser(transaction, ownerId, contactUserId);
    await insertContact(transaction, { ownerId, contactUserId, addedAt: clock.getTimeMs() });
    // Counted after the insert, so that repeating a request at the limit still succeeds.
    if ((await countContacts(transaction, ownerId)) > MAX_CONTACT_COUNT) {
      throw new ApiError(
        'contact_limit_reached',
        `A user has at most ${MAX_CONTACT_COUNT} contacts`,
      );
    }
  });
}
