import { setTimeout as waitRealTime } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

import { advanceTimers } from './fakeTimers';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;
const FAKE_TIME_STEP_MS = 50;

/**
 * Like `waitFor`, with a timeout in real time. Use it when the server processes media: `waitFor`
 * counts fake time, which can run out before that I/O ends.
 */
export async function waitForServer<Result>(expectation: () => Result | Promise<Result>) {
  const deadlineMs = jest.getRealSystemTime() + TIMEOUT_MS;
  for (;;) {
    try {
      return await expectation();
    } catch (error) {
      if (jest.getRealSystemTime() > deadlineMs) throw error;
    }
    await act(() => waitRealTime(POLL_INTERVAL_MS));
    await advanceTimers(FAKE_TIME_STEP_MS);
  }
}
