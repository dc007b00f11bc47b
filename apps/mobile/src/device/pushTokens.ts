import type { PushTokenRequest } from '@capsule/contract';
import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from '../services/notifications';
import { withTimeout } from './withTimeout';

/** Without a connection, iOS neither returns a token nor fails. */
export const TOKEN_TIMEOUT_MS = 20_000;

type PushTokenSource = Pick<NotificationService, 'getPushToken' | 'subscribeToTokenChanges'>;

/** App Store, TestFlight and simulator builds have no profile that names the environment. */
async function getApnsEnvironment(): Promise<'sandbox' | 'production'> {
  const environment = await Application.getIosPushNotificationServiceEnvironmentAsync();
  const releaseType = await Application.getIosApplicationReleaseTypeAsync();
  const isSimulator = releaseType === Application.ApplicationReleaseType.SIMULATOR;
  return environment === 'development' || isSimulator ? 'sandbox' : 'production';
}

async function toTokenRequest(token: string): Promise<PushTokenRequest> {
  if (Platform.OS !== 'ios') return { token, platform: 'android' };
  return { token, platform: 'ios', apnsEnvironment: await getApnsEnvironment() };
}

export function createPushTokenSource(): PushTokenSource {
  let lastToken: string | null = null;

  return {
    async getPushToken() {
      const result = await withTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
      lastToken = String(result.data);
      return toTokenRequest(lastToken);
    },

    subscribeToTokenChanges(listener) {
      // The library also emits the unchanged token after each `getDevicePushTokenAsync`.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = String(data);
        void toTokenRequest(lastToken).then(listener);
      });
      return () => subscription.remove();
    },
  };
}
