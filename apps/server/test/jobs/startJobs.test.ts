import { startJobs } from '../../src/jobs/startJobs.ts';
import { createLogger } from '../../src/monitoring/createLogger.ts';
import { FakeErrorReporter } from '../fakes/FakeErrorReporter.ts';

function startJob(run, intervalMs = 0) {
  const logger = createLogger({ write: () => {} });
  return startJobs({ logger, errorReporter: new FakeErrorReporter() }, [
    { name: 'testJob', intervalMs, run },
  ]);
}

it('runs a job again after it has failed', async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error('First run failed'));
  const secondRun = new Promise((resolve) => run.mockImplementation(async () => resolve()));
  const stopJobs = startJob(run);
  await secondRun;
  await stopJobs();
  expect(run).toHaveBeenCalledTimes(2);
});

it('waits for the run in progress when stopping', async () => {
  let hasFinished = false;
  const stopJobs = startJob(async (signal) => {
    await new Promise((resolve) => signal.addEventListener('abort', () => setImmediate(resolve)));
    hasFinished = true;
  }, 3_600_000);
  await stopJobs();
  expect(hasFinished).toBe(true);
});
