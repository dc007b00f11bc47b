import { ANDROID_NOTIFICATION_CHANNEL_ID, NotificationData } from '@capsule/contract';
import { type } from 'arktype';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '../services/notifications';
import { createPushTokenSource } from './pushTokens';

type DataListener = (data: NotificationData) => void;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * On Android 13 and later, `status` is "denied" before the first prompt, and `granted` stays true
 * when the system has blocked the app's notifications.
 */
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_NOTIFICATION_CHANNEL_ID, {
    name: 'Capsules',
    description: 'When someone sends you a capsule, and when one is ready to open.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Ignores a notification that is not about a capsule, such as a test from the push console. */
function emitData({ request }: Notifications.Notification, listener: DataListener): void {
  const data = NotificationData(request.content.data);
  if (!(data instanceof type.errors)) listener(data);
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  const channelCreation = createAndroidChannel();
  let lastTapKey: string | null = null;

  /** On a cold start, one tap arrives both as the last response and as an event. */
  function emitTap(notification: Notifications.Notification, listener: DataListener): void {
    Notifications.clearLastNotificationResponse();
    const tapKey = `${notification.request.identifier}:${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    emitData(notification, listener);
  }

  return {
    ...createPushTokenSource(),

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android prompts only once a channel exists.
      await channelCreation;
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        emitData(notification, listener),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        emitTap(response.notification, listener),
      );
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) emitTap(lastResponse.notification, listener);
      return () => subscription.remove();
    },
  };
}
