import type { NotificationData, PushTokenRequest } from '@capsule/contract';

import type { Unsubscribe } from './results';

/** `undetermined`: the system prompt can still be shown. `denied`: only Settings can change it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the native APNs or FCM token. Rejects when the push service is unreachable. */
  getPushToken(): Promise<PushTokenRequest>;
  subscribeToTokenChanges(listener: (token: PushTokenRequest) => void): Unsubscribe;
  /** Reports notifications that arrive in the foreground. The system still displays them. */
  subscribeToArrivals(listener: (data: NotificationData) => void): Unsubscribe;
  /** Reports each tap once, including one that preceded the subscription, as on a cold start. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}
