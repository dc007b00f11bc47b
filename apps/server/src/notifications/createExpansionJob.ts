import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import { createBatchJob } from './createBatchJob.ts';
import { expandEvents, listEventIds } from './expansionRepository.ts';

/** Bounds the time for which one transaction blocks the event loop. */
export const EXPANSION_BATCH_SIZE = 50;

export function createExpansionJob({ database }: Pick<Dependencies, 'database'>): Job {
  return createBatchJob('expandNotificationEvents', async () => {
    // Read outside the transaction, so that an idle run takes no write lock.
    const eventIds = await listEventIds(database, EXPANSION_BATCH_SIZE);
    if (eventIds.length > 0) {
      await database.transaction().execute((transaction) => expandEvents(transaction, eventIds));
    }
    return eventIds.length;
  });
}
