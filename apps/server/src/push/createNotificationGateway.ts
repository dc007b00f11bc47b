import { JWT } from 'google-auth-library';
import { ApnsSender } from './ApnsSender.ts';
import { PUSH_TIMEOUT_MS } from './deliveryOptions.ts';
import { FcmSender } from './FcmSender.ts';
import { NotificationGateway, type PushProviders } from './NotificationGateway.ts';
import { readApnsKey, readServiceAccount } from './readCredentials.ts';

const FCM_BASE_URL = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export interface ApnsConfiguration {
  keyPath: string;
  keyId: string;
  teamId: string;
  /** The app's bundle identifier. */
  topic: string;
}

export interface FcmConfiguration {
  serviceAccountPath: string;
}

export interface PushConfiguration {
  apns?: ApnsConfiguration;
  fcm?: FcmConfiguration;
}

/** Throws if a credential file is unreadable or malformed. Connects on the first notification. */
export function createNotificationGateway({ apns, fcm }: PushConfiguration): NotificationGateway {
  return new NotificationGateway({
    apns: apns && createApnsSenders(apns),
    fcm: fcm && createFcmSender(fcm),
  });
}

function createApnsSenders(configuration: ApnsConfiguration): PushProviders['apns'] {
  const { keyPath, keyId, teamId, topic } = configuration;
  const token = { key: readApnsKey(keyPath), keyId, teamId };
  return {
    sandbox: new ApnsSender(topic, { token, production: false }),
    production: new ApnsSender(topic, { token, production: true }),
  };
}

function createFcmSender({ serviceAccountPath }: FcmConfiguration): FcmSender {
  const account = readServiceAccount(serviceAccountPath);
  const authClient = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: [FCM_SCOPE],
    // The outbox retries, with backoff.
    transporterOptions: { timeout: PUSH_TIMEOUT_MS, retryConfig: { retry: 0 } },
  });
  return new FcmSender({ baseUrl: FCM_BASE_URL, projectId: account.project_id, authClient });
}
