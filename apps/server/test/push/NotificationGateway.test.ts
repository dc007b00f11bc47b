import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNotificationGateway } from '../../src/push/createNotificationGateway.ts';
import { NotificationGateway } from '../../src/push/NotificationGateway.ts';
import { FakePushSender } from '../fakes/FakePushSender.ts';
import { createTemporaryDirectory } from '../support/directories.ts';
import {
  androidTarget,
  createServiceAccount,
  generateApnsKeyPair,
  iosTarget,
  message,
} from './pushFixtures.ts';

describe('NotificationGateway', () => {
  function createGateway() {
    const sandbox = Object.assign(new FakePushSender(), { close: jest.fn() });
    const production = Object.assign(new FakePushSender(), { close: jest.fn() });
    const fcm = new FakePushSender();
    const gateway = new NotificationGateway({ apns: { sandbox, production }, fcm });
    return { gateway, senders: { sandbox, production, fcm } };
  }

  it.each([
    ['ios', 'sandbox', 'sandbox'],
    ['ios', 'production', 'production'],
    ['ios', null, 'production'],
    ['android', null, 'fcm'],
  ] as const)(
    'routes platform %s, environment %s to %s',
    async (platform, apnsEnvironment, name) => {
      const { gateway, senders } = createGateway();
      const target = { token: 'token', platform, apnsEnvironment };

      await gateway.sendNotification(target, message);

      expect(senders[name].attempts).toEqual([{ target, message }]);
    },
  );

  it('closes both APNs connections', async () => {
    const { gateway, senders } = createGateway();

    await gateway.close();

    expect(senders.sandbox.close).toHaveBeenCalled();
    expect(senders.production.close).toHaveBeenCalled();
  });
});

describe('createNotificationGateway', () => {
  const directory = createTemporaryDirectory();
  const apnsIdentity = { keyId: 'KEY1234567', teamId: 'TEAM123456', topic: 'com.example.capsule' };
  const account = createServiceAccount();

  function writeCredentialFile(fileName: string, content: string) {
    const path = join(directory, fileName);
    writeFileSync(path, content);
    return path;
  }

  it.each([iosTarget, androidTarget])(
    'is misconfigured for $platform without credentials',
    async (target) => {
      const result = await createNotificationGateway({}).sendNotification(target, message);

      expect(result.status).toBe('misconfigured');
    },
  );

  it('accepts valid credential files', async () => {
    const keyPath = writeCredentialFile('key.p8', generateApnsKeyPair().privateKey);
    const serviceAccountPath = writeCredentialFile('account.json', JSON.stringify(account));

    const gateway = createNotificationGateway({
      apns: { ...apnsIdentity, keyPath },
      fcm: { serviceAccountPath },
    });

    await expect(gateway.close()).resolves.toBeUndefined();
  });

  it('names an unreadable APNs key', () => {
    const keyPath = join(directory, 'missing.p8');

    expect(() => createNotificationGateway({ apns: { ...apnsIdentity, keyPath } })).toThrow(
      `APNs key ${keyPath} is not readable: ENOENT`,
    );
  });

  it('names an unreadable service account', () => {
    expect(() => createNotificationGateway({ fcm: { serviceAccountPath: directory } })).toThrow(
      `FCM service account ${directory} is not readable: EISDIR`,
    );
  });

  it.each([
    ['plain text', 'not a key'],
    ['an RSA key', account.private_key],
  ])('rejects %s as the APNs key', (_description, content) => {
    const keyPath = writeCredentialFile('invalid.p8', content);

    expect(() => createNotificationGateway({ apns: { ...apnsIdentity, keyPath } })).toThrow(
      `APNs key ${keyPath} must be a .p8 file`,
    );
  });

  it.each([
    ['truncated JSON', '{"project_id":'],
    ['google-services.json', '{"project_info":{}}'],
    ['a malformed private_key', JSON.stringify({ ...account, private_key: 'not a key' })],
  ])('rejects %s as the service account', (_description, content) => {
    const serviceAccountPath = writeCredentialFile('invalid.json', content);

    expect(() => createNotificationGateway({ fcm: { serviceAccountPath } })).toThrow(
      `FCM service account ${serviceAccountPath} must be a JSON file`,
    );
  });
});
