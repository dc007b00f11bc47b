import { ServerClock } from '../../src/api/ServerClock';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';

const DEVICE_TIME_MS = Date.parse('2020-01-01T00:00:00Z');
const SERVER_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

let storage, clock;

beforeEach(() => {
  jest.useFakeTimers({ now: DEVICE_TIME_MS });
  storage = new FakeKeyValueStorage();
  clock = new ServerClock(storage);
  clock.synchronize(SERVER_TIME_MS, Date.now());
});

it('follows the server on a phone whose clock is wrong', () => {
  jest.advanceTimersByTime(5000);
  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + 5000);
});

it('keeps the offset across a restart', () => {
  expect(new ServerClock(storage).getTimeMs()).toBe(SERVER_TIME_MS);
});

it('is not set back by a slow response', () => {
  const sentAtMs = Date.now();
  jest.advanceTimersByTime(8000);
  clock.synchronize(SERVER_TIME_MS + 100, sentAtMs);
  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + 8000);
});

it('shares one timer between subscribers', () => {
  clock.subscribe(() => {});
  clock.subscribe(() => {});
  expect(jest.getTimerCount()).toBe(1);
});

it('stops the timer after the last subscriber', () => {
  clock.subscribe(() => {})();
  expect(jest.getTimerCount()).toBe(0);
});
