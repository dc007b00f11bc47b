import { importSPKI, jwtVerify } from 'jose';
import { ApnsSender } from '../../src/push/ApnsSender.ts';
import { FakeApnsServer } from './FakeApnsServer.ts';
import { CAPSULE_ID, generateApnsKeyPair, iosTarget, message } from './pushFixtures.ts';

const keyPair = generateApnsKeyPair();
let server: FakeApnsServer;
let sender: ApnsSender;

function createSender(overrides = {}) {
  return new ApnsSender('com.example.capsule', {
    token: { key: keyPair.privateKey, keyId: 'KEY1234567', teamId: 'TEAM123456' },
    ...server.connectionOptions,
    ...overrides,
  });
}

beforeEach(async () => {
  server = await FakeApnsServer.start();
  sender = createSender();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await sender.close();
  await server.close();
});

describe('request', () => {
  it('posts a high-priority alert to the device path', async () => {
    await sender.sendNotification(iosTarget, message);

    expect(server.requests[0].headers).toMatchObject({
      ':method': 'POST',
      ':path': `/3/device/${iosTarget.token}`,
      'apns-topic': 'com.example.capsule',
      'apns-push-type': 'alert',
      'apns-priority': '10',
    });
  });

  it('puts the data under the top-level body key', async () => {
    await sender.sendNotification(iosTarget, message);

    expect(JSON.parse(server.requests[0].body)).toEqual({
      aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
      body: { capsuleId: CAPSULE_ID, type: 'ready' },
    });
  });

  it('derives the collapse id from the type and the capsule id', async () => {
    await sender.sendNotification(iosTarget, message);

    expect(server.requests[0].headers['apns-collapse-id']).toBe(`ready:${CAPSULE_ID}`);
  });

  it('expires after 28 days', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2030-01-01T00:00:00Z'));

    await sender.sendNotification(iosTarget, message);

    const expectedSeconds = Date.parse('2030-01-29T00:00:00Z') / 1000;
    expect(server.requests[0].headers['apns-expiration']).toBe(String(expectedSeconds));
  });

  it('authorizes with an ES256 token of the team and key', async () => {
    await sender.sendNotification(iosTarget, message);

    const token = String(server.requests[0].headers.authorization).replace('bearer ', '');
    expect(await jwtVerify(token, await importSPKI(keyPair.publicKey, 'ES256'))).toMatchObject({
      protectedHeader: { kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456' },
    });
  });

  it('escapes a device token that contains path characters', async () => {
    await sender.sendNotification({ ...iosTarget, token: '../a b' }, message);

    expect(server.requests[0].headers[':path']).toBe('/3/device/..%2Fa%20b');
  });

  it('reuses the provider token', async () => {
    await sender.sendNotification(iosTarget, message);
    await sender.sendNotification(iosTarget, message);

    const [first, second] = server.requests;
    expect(second.headers.authorization).toBe(first.headers.authorization);
  });

  it('signs a new provider token after ExpiredProviderToken', async () => {
    server.response = { status: 403, reason: 'ExpiredProviderToken' };

    await sender.sendNotification(iosTarget, message);
    await sender.sendNotification(iosTarget, message);

    const [first, second] = server.requests;
    expect(second.headers.authorization).not.toBe(first.headers.authorization);
  });

  it('does not retry a 503', async () => {
    server.response = { status: 503, reason: 'ServiceUnavailable' };

    await sender.sendNotification(iosTarget, message);

    expect(server.requests).toHaveLength(1);
  });
});

describe('connection', () => {
  it('is reused', async () => {
    await sender.sendNotification(iosTarget, message);
    await sender.sendNotification(iosTarget, message);

    expect(server.sessions).toHaveLength(1);
  });

  it('is replaced after a timeout', async () => {
    await sender.close();
    sender = createSender({ requestTimeout: 1000 });
    server.response = null;
    await sender.sendNotification(iosTarget, message);
    server.response = { status: 200 };

    await sender.sendNotification(iosTarget, message);

    expect(server.sessions).toHaveLength(2);
  });
});

describe('result', () => {
  it.each([
    [200, undefined, 'delivered'],
    [410, 'Unregistered', 'invalid_token'],
    [410, 'ExpiredToken', 'invalid_token'],
    [429, 'TooManyRequests', 'retryable'],
    [500, 'InternalServerError', 'retryable'],
    [502, undefined, 'retryable'],
    [503, 'ServiceUnavailable', 'retryable'],
    [400, 'IdleTimeout', 'retryable'],
    [403, 'ExpiredProviderToken', 'retryable'],
    [403, 'InvalidProviderToken', 'misconfigured'],
    [413, 'PayloadTooLarge', 'misconfigured'],
    [400, 'DeviceTokenNotForTopic', 'misconfigured'],
    [400, 'BadDeviceToken', 'misconfigured'],
  ])('classifies %i %s as %s', async (status, reason, expectedStatus) => {
    server.response = { status, reason };

    const result = await sender.sendNotification(iosTarget, message);

    expect(result.status).toBe(expectedStatus);
  });

  it('gives a reason that holds the response codes and no token', async () => {
    server.response = { status: 410, reason: 'Unregistered' };

    const result = await sender.sendNotification(iosTarget, message);

    expect(result).toMatchObject({ reason: 'APNs responded 410 Unregistered' });
  });

  it('is retryable after a timeout', async () => {
    server.response = null;
    await sender.close();
    sender = createSender({ requestTimeout: 50 });

    const result = await sender.sendNotification(iosTarget, message);

    expect(result).toEqual({ status: 'retryable', reason: expect.stringContaining('timeout') });
  });

  it('is retryable when the connection is refused', async () => {
    await server.close();

    const result = await sender.sendNotification(iosTarget, message);

    expect(result.status).toBe('retryable');
  });

  it('is delivered over a new connection after a 500 closes the first', async () => {
    server.response = { status: 500, reason: 'InternalServerError' };
    await sender.sendNotification(iosTarget, message);
    server.response = { status: 200 };

    expect(await sender.sendNotification(iosTarget, message)).toEqual({ status: 'delivered' });
  });
});
