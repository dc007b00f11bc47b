import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first result that is neither false nor undefined. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | false | undefined | Promise<Value | false | undefined>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value !== false && value !== undefined) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
