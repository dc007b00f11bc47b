// Runs the real JavaScript SDK. The receiver stands in for the native SDK, which does the upload.
import { NativeModules } from 'react-native';

import type { ErrorReporter } from '../../src/services/system';

const USER_ID = '7b0e8f0c-3c1d-4b55-9a43-0d6a1f4f2a10';
const SECRETS = {
  note: 'Dear Sam, I kept the ring',
  title: 'Our secret summer',
  email: 'mia@capsule.test',
  code: 'code 493817',
  token: 'eyJhbGciOiJIUzI1NiJ9.c2VjcmV0',
  signedUrl: 'https://capsule.test/media/1?sig=9f8e7d6c',
};

const envelopes: string[] = [];
const nativeSdk = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: async (base64: string) =>
    envelopes.push(Buffer.from(base64, 'base64').toString()),
  fetchNativeDeviceContexts: async () => ({
    breadcrumbs: [{ category: 'http', data: { url: SECRETS.signedUrl } }],
  }),
  fetchNativeRelease: async () => ({ id: 'capsule', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: jest.fn(),
  setUser: jest.fn(),
  setContext: jest.fn(),
  addBreadcrumb: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNSentry = nativeSdk;

// The SDK starts a timer when it is imported.
jest.useFakeTimers();
const Sentry = jest.requireActual('@sentry/react-native');
const { createErrorReporter } = jest.requireActual('../../src/device/errorReporter');

describe('without a DSN', () => {
  it('does not initialize the SDK', () => {
    createErrorReporter(undefined);

    expect(Sentry.getClient()).toBeUndefined();
  });
});

describe('with a DSN', () => {
  let reporter: ErrorReporter;

  beforeAll(() => {
    // A release build on Hermes. Otherwise the SDK replaces Promise and contacts Metro.
    Object.assign(globalThis, {
      __DEV__: false,
      HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
    });
    reporter = createErrorReporter('https://key@sentry.invalid/1');
  });

  async function sendError(error: unknown, userId: string | null = USER_ID) {
    envelopes.length = 0;
    reporter.setUserId(userId);
    reporter.reportError(error);
    await jest.advanceTimersByTimeAsync(0);
    const [envelope] = envelopes;
    return { envelope, event: JSON.parse(envelope.split('\n')[2]) };
  }

  it('identifies the user by id alone', async () => {
    const { event } = await sendError(new Error('failure'));

    expect(event.user).toEqual({ id: USER_ID });
  });

  it('identifies no user after a sign-out', async () => {
    const { event } = await sendError(new RangeError('failure'), null);

    expect(event.user?.id).toBeUndefined();
  });

  it('keeps the type, code and stack of an error', async () => {
    const { event } = await sendError(Object.assign(new TypeError('failure'), { code: 'E_DISK' }));

    const [exception] = event.exception.values;
    expect(exception).toMatchObject({ type: 'TypeError', value: 'code=E_DISK' });
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
  });

  describe.each([
    ['message', (secret: string) => new Error(`Cannot save ${secret}`)],
    ['message line like a frame', (secret: string) => new Error(`x\n${secret}@/and/or.js:1:2`)],
    ['cause', (secret: string) => new Error('failure', { cause: new Error(secret) })],
    ['thrown string', (secret: string) => secret],
    ['thrown object', (secret: string) => ({ draft: secret })],
  ])('a %s', (_description, createError) => {
    it.each(Object.entries(SECRETS))('does not disclose the %s', async (_name, secret) => {
      const { envelope } = await sendError(createError(secret));

      expect(envelope).not.toContain(secret);
    });
  });

  it('drops the breadcrumbs of the native SDK', async () => {
    const { envelope } = await sendError(new SyntaxError('failure'));

    expect(envelope).not.toContain('sig=');
  });

  it('turns off breadcrumbs and personal data for native crashes', () => {
    expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
    );
  });
});
