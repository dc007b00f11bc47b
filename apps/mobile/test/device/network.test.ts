// Runs the real library on a stand-in for its native module.
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworkMonitor } from '../../src/device/network';

const getCurrentState: jest.Mock = NativeModules.RNCNetInfo.getCurrentState;

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

async function subscribeInState(nativeState: object) {
  getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeAll(() => void (globalThis.fetch = jest.fn()));
beforeEach(() => jest.useFakeTimers());

it.each([
  [true, WIFI],
  [true, { ...WIFI, isInternetReachable: false }],
  [true, { type: 'unknown', isConnected: false }],
  [false, NO_NETWORK],
])('reports isOnline %p for %j', async (expectedIsOnline, nativeState) => {
  expect(await subscribeInState(nativeState)).toHaveBeenLastCalledWith(expectedIsOnline);
});

it('reports a restored connection', async () => {
  const listener = await subscribeInState(NO_NETWORK);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', WIFI);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports a connection that was restored while the app was suspended', async () => {
  const listener = await subscribeInState(NO_NETWORK);
  getCurrentState.mockResolvedValue(WIFI);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('sends no reachability request', async () => {
  await subscribeInState(WIFI);

  expect(fetch).not.toHaveBeenCalled();
});
