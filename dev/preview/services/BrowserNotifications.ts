import type { NotificationData, PushTokenRequest } from '@capsule/contract';
import type {
  NotificationPermission,
  NotificationService,
} from '@capsule/mobile/src/services/notifications';
import type { Unsubscribe } from '@capsule/mobile/src/services/results';

import { readDeviceSettings, updateDeviceSettings } from '../deviceSettings';
import { PUSH_TOKEN_KEY } from '../../deviceStorage';

export interface Push {
  title: string;
  body: string;
  data: NotificationData;
}

/** Receives the pushes that the dev server sends to this browser's token. */
export class BrowserNotifications implements NotificationService {
  private readonly token = localStorage.getItem(PUSH_TOKEN_KEY) ?? crypto.randomUUID();
  private readonly pushListeners = new Set<(push: Push) => void>();
  private readonly tapListeners = new Set<(data: NotificationData) => void>();
  private pendingTap: NotificationData | null = null;

  constructor(dashboardUrl: string) {
    localStorage.setItem(PUSH_TOKEN_KEY, this.token);
    const pushStream = new EventSource(`${dashboardUrl}/pushes/${this.token}`);
    pushStream.onmessage = (event: MessageEvent<string>) => {
      if (readDeviceSettings().notificationPermission !== 'granted') return;
      for (const listener of this.pushListeners) listener(JSON.parse(event.data) as Push);
    };
  }

  subscribeToPushes(listener: (push: Push) => void): Unsubscribe {
    this.pushListeners.add(listener);
    return () => this.pushListeners.delete(listener);
  }

  tapNotification(data: NotificationData): void {
    if (this.tapListeners.size === 0) this.pendingTap = data;
    for (const listener of this.tapListeners) listener(data);
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(readDeviceSettings().notificationPermission);
  }

  requestPermission(): Promise<NotificationPermission> {
    if (readDeviceSettings().notificationPermission === 'undetermined') {
      updateDeviceSettings({ notificationPermission: 'granted' });
    }
    return this.getPermission();
  }

  getPushToken(): Promise<PushTokenRequest> {
    return Promise.resolve({ token: this.token, platform: 'android' });
  }

  /** The token never changes. */
  subscribeToTokenChanges(): Unsubscribe {
    return () => undefined;
  }

  subscribeToArrivals(listener: (data: NotificationData) => void): Unsubscribe {
    return this.subscribeToPushes((push) => listener(push.data));
  }

  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
    if (this.pendingTap) listener(this.pendingTap);
    this.pendingTap = null;
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }
}
