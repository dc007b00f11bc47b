import type { NotificationData, PushTokenRequest } from '@capsule/contract';
import { randomUUID } from 'node:crypto';

import type { NotificationPermission, NotificationService } from '../../src/services/notifications';
import type { Unsubscribe } from '../../src/services/results';
import { ListenerSet } from './ListenerSet';

export class FakeNotificationService implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptResponse: NotificationPermission = 'granted';
  promptCount = 0;
  pushToken: PushTokenRequest = { token: randomUUID(), platform: 'android' };
  /** While set, `getPushToken` rejects with it. */
  pushTokenError: Error | null = null;
  private pendingTap: NotificationData | null = null;
  private readonly tokenListeners = new ListenerSet<PushTokenRequest>();
  private readonly arrivalListeners = new ListenerSet<NotificationData>();
  private readonly tapListeners = new ListenerSet<NotificationData>();

  deliverNotification(data: NotificationData): void {
    this.arrivalListeners.emit(data);
  }

  /** Without a subscriber the tap is kept for the first one, as on a cold start. */
  tapNotification(data: NotificationData): void {
    if (this.tapListeners.size === 0) this.pendingTap = data;
    this.tapListeners.emit(data);
  }

  changePushToken(pushToken: PushTokenRequest): void {
    this.pushToken = pushToken;
    this.tokenListeners.emit(pushToken);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResponse;
    }
    return this.permission;
  }

  async getPushToken(): Promise<PushTokenRequest> {
    if (this.pushTokenError) throw this.pushTokenError;
    return this.pushToken;
  }

  subscribeToTokenChanges(listener: (token: PushTokenRequest) => void): Unsubscribe {
    return this.tokenListeners.subscribe(listener);
  }

  subscribeToArrivals(listener: (data: NotificationData) => void): Unsubscribe {
    return this.arrivalListeners.subscribe(listener);
  }

  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
    const { pendingTap } = this;
    this.pendingTap = null;
    if (pendingTap) listener(pendingTap);
    return this.tapListeners.subscribe(listener);
  }
}
