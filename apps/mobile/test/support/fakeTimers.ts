import { act } from '@testing-library/react-native';

/** The in-process server does real I/O, whose streams need these to run without a timer advance. */
const REAL_SCHEDULERS = ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] as const;

export function installFakeTimers(nowMs: number) {
  jest.useFakeTimers({ now: nowMs, doNotFake: [...REAL_SCHEDULERS] });
}

/** Advances the time of the phone and the server, running every timer that becomes due. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
