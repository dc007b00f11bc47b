import type { Account, AccountDeletion } from '@capsule/contract';

import {
  redeemCode,
  sendCode,
  type CodeDependencies,
  type CodeScope,
} from '../auth/codeService.ts';
import type { Dependencies } from '../dependencies.ts';
import {
  deleteBlockerMemberships,
  deleteCreatedCapsules,
  deleteUnsharedCapsules,
  deleteUser,
  listRecipientIds,
} from './accountDeletionRepository.ts';

function getCodeScope(account: Account): CodeScope {
  return { email: account.email, purpose: 'account_deletion', userId: account.id };
}

export function requestAccountDeletion(
  dependencies: CodeDependencies,
  account: Account,
  clientAddress: string,
): Promise<void> {
  return sendCode(dependencies, getCodeScope(account), clientAddress);
}

export async function deleteAccount(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'settings' | 'domainEvents'>,
  account: Account,
  { code, sharedCapsules }: AccountDeletion,
): Promise<void> {
  const scope = getCodeScope(account);
  const affectedUserIds = await redeemCode(dependencies, scope, code, async (transaction) => {
    const recipientIds = await listRecipientIds(transaction, account.id);
    if (sharedCapsules === 'erase') {
      await deleteCreatedCapsules(transaction, account.id);
    } else {
      await deleteUnsharedCapsules(transaction, account.id);
      await deleteBlockerMemberships(transaction, account.id);
    }
    await deleteUser(transaction, account);
    return [account.id, ...recipientIds];
  });
  for (const userId of affectedUserIds) dependencies.domainEvents.emit('accessChanged', { userId });
}
