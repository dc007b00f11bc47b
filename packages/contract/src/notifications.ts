import { type } from 'arktype';

export const ANDROID_NOTIFICATION_CHANNEL_ID = 'capsules';

/** Body of `POST /me/push-tokens`. It replaces the session's token; `DELETE` removes it. */
export const PushTokenRequest = type({
  token: '0 < string <= 4096',
  platform: "'ios' | 'android'",
  'apnsEnvironment?': "'sandbox' | 'production'",
});
export type PushTokenRequest = typeof PushTokenRequest.infer;

export const NotificationData = type({ capsuleId: 'string.uuid', type: "'sent' | 'ready'" });
export type NotificationData = typeof NotificationData.infer;
