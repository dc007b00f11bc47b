import { ApnsSender } from './ApnsSender.ts';
import { createFcmAuthClient } from './createFcmAuthClient.ts';
import { FcmSender } from './FcmSender.ts';
import { NotificationGateway, type PushProviders } from './NotificationGateway.ts';
import { readApnsKey, readServiceAccount } from './readCredentials.ts';

const FCM_BASE_URL = 'https://fcm.googleapis.com';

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
  const authClient = createFcmAuthClient(account);
  return new FcmSender({ baseUrl: FCM_BASE_URL, projectId: account.project_id, authClient });
}
