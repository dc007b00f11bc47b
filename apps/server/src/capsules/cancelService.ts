import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { authorizeAction, type MemberKey } from './capsuleAccess.ts';
import { markCancelled } from './statusRepository.ts';

export async function cancelCapsule(
  { database, clock, domainEvents }: Pick<Dependencies, 'database' | 'clock' | 'domainEvents'>,
  key: MemberKey,
): Promise<void> {
  const { capsuleId } = key;
  await database.transaction().execute(async (transaction) => {
    const { status } = await authorizeAction(transaction, key, 'cancel');
    if (status === 'cancelled') return;
    if (!(await markCancelled(transaction, capsuleId, clock.getTimeMs()))) {
      throw new ApiError('wrong_status', 'cancel is not allowed from unlockAt on');
    }
  });
  domainEvents.emit('capsuleStatusChanged', { capsuleId, status: 'cancelled' });
}
