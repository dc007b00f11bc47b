import { ContactsResponse } from '@capsule/contract';

import { ApiClient } from '../../src/api/ApiClient';
import { describeError } from '../../src/api/errorMessages';
import { ServerClock } from '../../src/api/ServerClock';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';

function requestContacts(fetch, { onUnauthorized, ...options } = {}) {
  const clock = new ServerClock(new FakeKeyValueStorage());
  const client = new ApiClient({
    serverUrl: 'http://api',
    fetch,
    clock,
    token: 't',
    onUnauthorized,
  });
  return client.requestJson('GET', '/contacts', ContactsResponse, options).catch((error) => error);
}

function respondWith(status, body, headers = {}) {
  return async () => new Response(body, { status, headers });
}

function formatError(code) {
  return JSON.stringify({ error: { code, message: 'For developers' } });
}

it.each([
  ['a lost connection', () => Promise.reject(new Error('Offline')), 'network'],
  ['a proxy’s error page', respondWith(502, '<h1>Bad Gateway</h1>'), 'unexpected_response'],
  ['a captive portal', respondWith(200, '<h1>Log in to Wi-Fi</h1>'), 'unexpected_response'],
  [
    'an unknown error code',
    respondWith(409, formatError('from_the_future')),
    'unexpected_response',
  ],
  ['an API error', respondWith(503, formatError('database_timeout')), 'database_timeout'],
])('translates %s', async (_description, fetch, expectedCode) => {
  expect((await requestContacts(fetch)).code).toBe(expectedCode);
});

it.each([
  [formatError('unauthorized'), 1],
  ['<h1>Proxy authentication</h1>', 0],
])('after a 401 with the body %s, ends the session %i times', async (body, expectedCount) => {
  const onUnauthorized = jest.fn();
  await requestContacts(respondWith(401, body), { onUnauthorized });
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
});

it('encodes query parameters and omits undefined ones', async () => {
  const fetch = jest.fn(respondWith(200, '{"contacts":[]}'));
  await requestContacts(fetch, { query: { query: 'a&b=é', cursor: undefined } });
  expect(fetch.mock.calls[0][0]).toBe('http://api/contacts?query=a%26b%3D%C3%A9');
});

it('tells the user when to retry', async () => {
  const fetch = respondWith(429, formatError('rate_limited'), { 'Retry-After': '600' });
  expect(describeError(await requestContacts(fetch))).toBe(
    'Too many tries. Try again in 10 minutes.',
  );
});
