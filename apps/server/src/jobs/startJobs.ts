import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Dependencies } from '../dependencies.ts';
import type { Job } from './Job.ts';

/**
 * Runs each job at once and then repeatedly. A failed run is reported and the job continues.
 * Returns a function that stops the jobs and waits for the runs in progress.
 */
export function startJobs(
  { logger, errorReporter }: Pick<Dependencies, 'logger' | 'errorReporter'>,
  jobs: Job[],
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  setMaxListeners(0, signal);

  async function repeatJob(job: Job): Promise<void> {
    while (!signal.aborted) {
      await job.run(signal).catch((error: unknown) => {
        logger.error({ err: error, job: job.name }, 'Job failed');
        errorReporter.reportError(error, {});
      });
      // An abort rejects the sleep, and the loop condition handles it.
      await Promise.allSettled([sleep(job.intervalMs, undefined, { signal })]);
    }
  }

  const loops = jobs.map(repeatJob);
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
