import { generateKeyPairSync } from 'node:crypto';
import type { PushMessage, PushTarget } from '../../src/push/PushSender.ts';

export const CAPSULE_ID = '0b9f6c1e-5a53-4c0e-9d0a-3f1f4f5b7a21';

export const message: PushMessage = {
  title: 'Ready to open',
  body: 'A capsule from Zoë is ready',
  data: { capsuleId: CAPSULE_ID, type: 'ready' },
};

export const iosTarget: PushTarget = {
  token: 'a1b2c3d4'.repeat(8),
  platform: 'ios',
  apnsEnvironment: 'production',
};

export const androidTarget: PushTarget = {
  token: 'fcm-installation:APA91b-device-token',
  platform: 'android',
  apnsEnvironment: null,
};

export function generateRsaKeyPair() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function generateApnsKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function createServiceAccount() {
  return {
    project_id: 'capsule-project',
    client_email: 'push@capsule-project.iam.gserviceaccount.com',
    private_key: generateRsaKeyPair().privateKey,
  };
}
