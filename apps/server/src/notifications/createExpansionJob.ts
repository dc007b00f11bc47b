import { UNLOCK_BATCH_SIZE } from '../capsules/createUnlockJob.ts';
import { listDueCapsuleIds } from '../capsules/statusRepository.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import type { BatchScheduler } from './BatchScheduler.ts';
import { expandEvents, listEventIds } from './expansionRepository.ts';

/** Bounds the time for which one transaction blocks the event loop. */
export const EXPANSION_BATCH_SIZE = 50;

type ExpansionDependencies = Pick<Dependencies, 'database' | 'clock'>;

async function hasUnlockBacklog({ database, clock }: ExpansionDependencies): Promise<boolean> {
  const dueIds = await listDueCapsuleIds(database, clock.getTimeMs(), UNLOCK_BATCH_SIZE);
  return dueIds.length === UNLOCK_BATCH_SIZE;
}

export function createExpansionJob(
  dependencies: ExpansionDependencies,
  scheduler: BatchScheduler,
): Job {
  const { database } = dependencies;
  return scheduler.createJob('expandNotificationEvents', async () => {
    // Unlocking has priority: delivering at the same time would slow it several times over.
    if (await hasUnlockBacklog(dependencies)) return 0;

    // Read outside the transaction, so that an idle run takes no write lock.
    const eventIds = await listEventIds(database, EXPANSION_BATCH_SIZE);
    if (eventIds.length > 0) {
      await database.transaction().execute((transaction) => expandEvents(transaction, eventIds));
    }
    return eventIds.length;
  });
}
