import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { SECOND_MS } from '../Clock.ts';
import type { Job } from '../jobs/Job.ts';

/** Each run repeats `processBatch` until it returns 0, its count of processed rows. */
export function createBatchJob(name: string, processBatch: () => Promise<number>): Job {
  return {
    name,
    intervalMs: SECOND_MS,
    async run(signal) {
      while (!signal.aborted && (await processBatch()) > 0) await yieldToEventLoop();
    },
  };
}
