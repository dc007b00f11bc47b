import type { NotificationData } from '@capsule/contract';

export interface PushTarget {
  token: string;
  platform: 'ios' | 'android';
  /** Null on Android. */
  apnsEnvironment: 'sandbox' | 'production' | null;
}

export interface PushMessage {
  title: string;
  body: string;
  data: NotificationData;
}

/** `reason` never contains a device token or a credential, so it can be logged. */
export type PushResult =
  | { status: 'delivered' }
  /** The provider reports that the token is permanently invalid: delete it. */
  | { status: 'invalid_token'; reason: string }
  /** A transient failure: the same request may succeed later. */
  | { status: 'retryable'; reason: string }
  /** The server's credentials are missing or rejected: keep the token. */
  | { status: 'misconfigured'; reason: string };

export interface PushSender {
  /** Makes one delivery attempt; the caller retries. A failure is a result, not a rejection. */
  sendNotification(target: PushTarget, message: PushMessage): Promise<PushResult>;
}
