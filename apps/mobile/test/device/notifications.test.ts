import { ANDROID_NOTIFICATION_CHANNEL_ID } from '@capsule/contract';
import * as ExpoApplication from 'expo-application';
import * as ExpoNotifications from 'expo-notifications';

import { createNotificationService } from '../../src/device/notifications';
import { TOKEN_TIMEOUT_MS } from '../../src/device/pushTokens';
import { describeOnPlatform } from './describeOnPlatform';

jest.mock('expo-application', () => ({
  ApplicationReleaseType: { SIMULATOR: 'simulator' },
  getIosPushNotificationServiceEnvironmentAsync: jest.fn(),
  getIosApplicationReleaseTypeAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

type Mocks<Module> = Record<keyof Module, jest.Mock>;
const Notifications = ExpoNotifications as unknown as Mocks<typeof ExpoNotifications>;
const Application = ExpoApplication as unknown as Mocks<typeof ExpoApplication>;

const DATA = { capsuleId: '7b0e8f0c-3c1d-4b55-9a43-0d6a1f4f2a10', type: 'ready' };

function createNotification({ identifier = 'first', data = DATA as object } = {}) {
  return { date: 1000, request: { identifier, content: { data } } };
}

async function emitEvent(addListener: jest.Mock, event: object) {
  addListener.mock.lastCall[0](event);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'token-1' });
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission %s for %j', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationService().getPermission()).toBe(expectedPermission);
});

describe('push token', () => {
  it('rejects when the push service does not respond', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const assertion = expect(createNotificationService().getPushToken()).rejects.toThrow('20000');
    await jest.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS);

    await assertion;
  });

  it.each([
    { description: 'ignores the unchanged token', data: 'token-1', expectedTokens: [] },
    { description: 'reports a rotated token', data: 'token-2', expectedTokens: ['token-2'] },
  ])('$description', async ({ data, expectedTokens }) => {
    const service = createNotificationService();
    const tokens: string[] = [];
    service.subscribeToTokenChanges(({ token }) => tokens.push(token));
    await service.getPushToken();

    await emitEvent(Notifications.addPushTokenListener, { data });

    expect(tokens).toEqual(expectedTokens);
  });
});

describe('taps', () => {
  function subscribeAfterColdStart() {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: createNotification(),
    });
    const listener = jest.fn();
    createNotificationService().subscribeToTaps(listener);
    return listener;
  }

  function emitTap(identifier: string) {
    return emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: createNotification({ identifier }),
    });
  }

  it('reports the tap that launched the app', () => {
    expect(subscribeAfterColdStart()).toHaveBeenCalledWith(DATA);
  });

  it('reports that tap once when it also arrives as an event', async () => {
    const listener = subscribeAfterColdStart();

    await emitTap('first');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears that tap for later subscribers', () => {
    subscribeAfterColdStart();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap on another notification', async () => {
    const listener = subscribeAfterColdStart();

    await emitTap('second');

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

it.each([
  { description: 'reports an arrival', data: DATA, expectedCalls: [[DATA]] },
  { description: 'ignores an arrival without a capsule id', data: {}, expectedCalls: [] },
])('$description', async ({ data, expectedCalls }) => {
  const listener = jest.fn();
  createNotificationService().subscribeToArrivals(listener);

  await emitEvent(Notifications.addNotificationReceivedListener, createNotification({ data }));

  expect(listener.mock.calls).toEqual(expectedCalls);
});

describeOnPlatform('ios', () => {
  it.each([
    ['sandbox', 'development', 'development'],
    ['production', 'production', 'ad hoc'],
    ['production', null, 'App Store'],
    ['sandbox', null, 'simulator'],
  ])('uses %s for the entitlement %p (%s build)', async (apnsEnvironment, entitlement, build) => {
    Application.getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(entitlement);
    Application.getIosApplicationReleaseTypeAsync.mockResolvedValue(build);

    expect(await createNotificationService().getPushToken()).toEqual({
      token: 'token-1',
      platform: 'ios',
      apnsEnvironment,
    });
  });
});

describeOnPlatform('android', () => {
  it('returns the FCM token', async () => {
    expect(await createNotificationService().getPushToken()).toEqual({
      token: 'token-1',
      platform: 'android',
    });
  });

  it('creates the channel that the server addresses', () => {
    createNotificationService();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      ANDROID_NOTIFICATION_CHANNEL_ID,
      expect.objectContaining({ importance: ExpoNotifications.AndroidImportance.HIGH }),
    );
  });
});
