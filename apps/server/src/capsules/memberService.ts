import { formatTimestamp } from '../Clock.ts';
import { toSqlBoolean, type Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { authorizeAction, type MemberKey } from './capsuleAccess.ts';
import { deleteMember, updateMember } from './memberRepository.ts';

/** Records the member's first open. A repeat changes nothing. */
export async function openCapsule(
  { database, clock, domainEvents }: Pick<Dependencies, 'database' | 'clock' | 'domainEvents'>,
  key: MemberKey,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const isFirstOpen = await database.transaction().execute(async (transaction) => {
    const { openedAt } = await authorizeAction(transaction, key, 'open');
    if (openedAt === null) await updateMember(transaction, key, { openedAt: nowMs });
    return openedAt === null;
  });
  if (isFirstOpen) domainEvents.emit('capsuleOpened', { ...key, openedAt: formatTimestamp(nowMs) });
}

export function setCapsuleSaved(database: Database, key: MemberKey, saved: boolean): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await authorizeAction(transaction, key, 'save');
    await updateMember(transaction, key, { saved: toSqlBoolean(saved) });
  });
}

export async function leaveCapsule(
  { database, domainEvents }: Pick<Dependencies, 'database' | 'domainEvents'>,
  key: MemberKey,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await authorizeAction(transaction, key, 'leave');
    await deleteMember(transaction, key);
  });
  domainEvents.emit('accessChanged', { userId: key.userId });
}
