import { setTimeout as waitInRealTime } from 'node:timers/promises';

const TIMER_STEP_MS = 50;
const MAX_STEP_COUNT = 5000;

/** Advances the fake timers, and yields to the server's real I/O, until `predicate` holds. */
export async function waitUntil(predicate: () => unknown) {
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    if (await predicate()) return;
    await waitInRealTime(1);
    await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
  }
  throw new Error(`Predicate is still false after ${MAX_STEP_COUNT} steps: ${predicate}`);
}

/** Awaits a promise that depends on the fake timers. */
export async function waitForResult<Result>(promise: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await waitUntil(() => isSettled);
  return promise;
}
