import { decodeJwt } from 'jose';
import { createFcmAuthClient } from '../../src/push/createFcmAuthClient.ts';
import { FcmSender } from '../../src/push/FcmSender.ts';
import { FakeHttpServer } from '../fakes/FakeHttpServer.ts';
import { androidTarget, CAPSULE_ID, createServiceAccount, message } from './pushFixtures.ts';

const account = createServiceAccount();
let fcmServer: FakeHttpServer;
let oauthServer: FakeHttpServer;

function createSender(timeoutMs?: number) {
  const authClient = createFcmAuthClient(account);
  // google-auth-library has no option for the token endpoint's URL.
  Object.assign(authClient.transporter.defaults, {
    fetchImplementation: (_url: URL, init: RequestInit) => fetch(oauthServer.url, init),
    noProxy: [/./],
  });
  const projectId = account.project_id;
  return new FcmSender({ baseUrl: fcmServer.url, projectId, authClient, timeoutMs });
}

function createErrorBody(errorCode: string, text = 'Request failed.', otherDetails: object[] = []) {
  const fcmDetail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return { error: { message: text, details: [fcmDetail, ...otherDetails] } };
}

beforeEach(async () => {
  fcmServer = await FakeHttpServer.start();
  oauthServer = await FakeHttpServer.start();
  oauthServer.response = { status: 200, body: { access_token: 'access-token', expires_in: 3600 } };
});

afterEach(() => Promise.all([fcmServer.close(), oauthServer.close()]));

describe('request', () => {
  it("posts to the project's send endpoint", async () => {
    await createSender().sendNotification(androidTarget, message);

    expect(fcmServer.requests[0].url.pathname).toBe('/v1/projects/capsule-project/messages:send');
  });

  it('has the payload that expo-notifications expects', async () => {
    await createSender().sendNotification(androidTarget, message);

    expect(JSON.parse(fcmServer.requests[0].body).message).toEqual({
      token: androidTarget.token,
      notification: { title: message.title, body: message.body },
      data: { body: `{"capsuleId":"${CAPSULE_ID}","type":"ready"}` },
      android: {
        priority: 'high',
        ttl: '2419200s',
        notification: { channel_id: 'capsules', tag: `ready:${CAPSULE_ID}` },
      },
    });
  });

  it('does not retry a 503', async () => {
    fcmServer.response = { status: 503, body: createErrorBody('UNAVAILABLE') };

    await createSender().sendNotification(androidTarget, message);

    expect(fcmServer.requests).toHaveLength(1);
  });
});

describe('access token', () => {
  it('is requested for the service account and the messaging scope', async () => {
    await createSender().sendNotification(androidTarget, message);

    const assertion = new URLSearchParams(oauthServer.requests[0].body).get('assertion');
    expect(decodeJwt(String(assertion))).toMatchObject({
      iss: account.client_email,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  it('authorizes the request', async () => {
    await createSender().sendNotification(androidTarget, message);

    expect(fcmServer.requests[0].headers.authorization).toBe('Bearer access-token');
  });

  it('is reused', async () => {
    const sender = createSender();

    await sender.sendNotification(androidTarget, message);
    await sender.sendNotification(androidTarget, message);

    expect(oauthServer.requests).toHaveLength(1);
  });

  it('is not requested again after a 503', async () => {
    oauthServer.response = { status: 503, body: {} };

    await createSender().sendNotification(androidTarget, message);

    expect(oauthServer.requests).toHaveLength(1);
  });
});

describe('result', () => {
  const badRequestDetail = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };
  const malformedTokenText = 'The registration token is not a valid FCM registration token';

  it.each([
    [200, 'success', 'delivered', { name: 'projects/capsule-project/messages/1' }],
    [404, 'UNREGISTERED', 'invalid_token', createErrorBody('UNREGISTERED')],
    [
      400,
      'malformed token',
      'invalid_token',
      createErrorBody('INVALID_ARGUMENT', malformedTokenText),
    ],
    [429, 'QUOTA_EXCEEDED', 'retryable', createErrorBody('QUOTA_EXCEEDED')],
    [500, 'INTERNAL', 'retryable', createErrorBody('INTERNAL')],
    [502, 'HTML page', 'retryable', '<html>Bad Gateway</html>'],
    [503, 'UNAVAILABLE', 'retryable', createErrorBody('UNAVAILABLE')],
    [401, 'UNAUTHENTICATED', 'misconfigured', { error: { status: 'UNAUTHENTICATED' } }],
    [403, 'SENDER_ID_MISMATCH', 'misconfigured', createErrorBody('SENDER_ID_MISMATCH')],
    [404, 'unknown project', 'misconfigured', { error: { status: 'NOT_FOUND' } }],
    [
      400,
      'oversized message',
      'misconfigured',
      createErrorBody('INVALID_ARGUMENT', 'Message is too big'),
    ],
    [
      400,
      'BadRequest',
      'misconfigured',
      createErrorBody('INVALID_ARGUMENT', malformedTokenText, [badRequestDetail]),
    ],
  ])('classifies %i %s as %s', async (status, _description, expectedStatus, body) => {
    fcmServer.response = { status, body };

    const result = await createSender().sendNotification(androidTarget, message);

    expect(result.status).toBe(expectedStatus);
  });

  it.each([
    [400, 'misconfigured'],
    [401, 'misconfigured'],
    [503, 'retryable'],
  ])('classifies %i from the token endpoint as %s', async (status, expectedStatus) => {
    oauthServer.response = { status, body: { error: 'invalid_grant' } };

    const result = await createSender().sendNotification(androidTarget, message);

    expect(result.status).toBe(expectedStatus);
  });

  it('omits a device token that the response quotes', async () => {
    const body = createErrorBody('UNREGISTERED', `${androidTarget.token} was not found`);
    fcmServer.response = { status: 404, body };

    const result = await createSender().sendNotification(androidTarget, message);

    expect(result).toMatchObject({ reason: 'FCM responded 404 UNREGISTERED' });
  });

  it('is retryable after a timeout', async () => {
    fcmServer.response = null;

    const result = await createSender(50).sendNotification(androidTarget, message);

    expect(result).toEqual({ status: 'retryable', reason: expect.stringContaining('Timeout') });
  });

  it.each([
    ['FCM', () => fcmServer],
    ['the token endpoint', () => oauthServer],
  ])('is retryable when %s refuses the connection', async (_name, getServer) => {
    await getServer().close();

    const result = await createSender().sendNotification(androidTarget, message);

    expect(result.status).toBe('retryable');
  });
});
