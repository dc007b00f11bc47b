import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import pLimit from 'p-limit';

import { SECOND_MS } from '../Clock.ts';
import type { Job } from '../jobs/Job.ts';

/** Spreads the synchronous database work of several jobs over separate event loop iterations. */
export class BatchScheduler {
  private readonly enqueue = pLimit(1);

  /** Resumes one caller in each iteration, so that the blocking times of jobs do not add up. */
  waitForIteration(): Promise<void> {
    return this.enqueue(() => yieldToEventLoop());
  }

  /** Each run repeats `processBatch` until it returns 0, its count of processed rows. */
  createJob(name: string, processBatch: () => Promise<number>): Job {
    return {
      name,
      intervalMs: SECOND_MS,
      run: async (signal) => {
        while (!signal.aborted && (await processBatch()) > 0) await this.waitForIteration();
      },
    };
  }
}
