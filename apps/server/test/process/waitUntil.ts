import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls another process's state. */
export async function waitUntil(isSatisfied: () => unknown) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs)
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
