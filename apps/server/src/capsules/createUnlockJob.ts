import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { SECOND_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import { enqueueNotifications } from '../notifications/enqueueNotifications.ts';
import { listDueCapsuleIds, markUnlocked } from './statusRepository.ts';

/** Bounds the time for which one transaction blocks the event loop. */
export const UNLOCK_BATCH_SIZE = 250;

type UnlockDependencies = Pick<Dependencies, 'database' | 'clock' | 'domainEvents'>;

async function unlockBatch(
  { database, domainEvents }: UnlockDependencies,
  dueIds: string[],
  nowMs: number,
): Promise<void> {
  const unlockedIds = await database.transaction().execute(async (transaction) => {
    const capsuleIds = await markUnlocked(transaction, dueIds, nowMs);
    if (capsuleIds.length > 0) await enqueueNotifications(transaction, capsuleIds, 'ready', nowMs);
    return capsuleIds;
  });
  for (const capsuleId of unlockedIds) {
    domainEvents.emit('capsuleStatusChanged', { capsuleId, status: 'unlocked' });
  }
}

export function createUnlockJob(dependencies: UnlockDependencies): Job {
  return {
    name: 'unlockDueCapsules',
    intervalMs: SECOND_MS,
    async run(signal) {
      while (!signal.aborted) {
        const nowMs = dependencies.clock.getTimeMs();
        // Read outside the transaction, so that an idle run takes no write lock.
        const dueIds = await listDueCapsuleIds(dependencies.database, nowMs, UNLOCK_BATCH_SIZE);
        if (dueIds.length > 0) await unlockBatch(dependencies, dueIds, nowMs);
        if (dueIds.length < UNLOCK_BATCH_SIZE) return;
        await yieldToEventLoop();
      }
    },
  };
}
