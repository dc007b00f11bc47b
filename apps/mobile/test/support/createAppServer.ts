import {
  createTestServer,
  type TestServerOptions,
} from '../../../server/test/support/createTestServer';
import { installFakeTimers } from './fakeTimers';

export const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

/**
 * Installs fake timers and returns the real server, in-process. Its clock follows the fake time.
 * `advanceClock` moves the server alone, and the phone corrects its offset at the next response.
 * Real timers are never restored: a request that ends after its test would leave one running.
 */
export function createAppServer(options: TestServerOptions = {}) {
  installFakeTimers(START_TIME_MS);
  let offsetMs = 0;
  const clock = {
    getTimeMs: () => Date.now() + offsetMs,
    advance: (durationMs: number) => {
      offsetMs += durationMs;
    },
  };
  return createTestServer({ clock, ...options });
}
