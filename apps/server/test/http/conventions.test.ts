import { MAX_JSON_BODY_BYTES } from '@capsule/contract';

import { MINUTE_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { createUser } from '../support/factories.ts';
import { readErrorCode } from '../support/TestClient.ts';

const MAX_REQUESTS_PER_MINUTE = 10;

let server, mia;

beforeEach(async () => {
  server = await createTestServer({ settings: { maxRequestsPerMinute: MAX_REQUESTS_PER_MINUTE } });
  mia = await createUser(server, 'mia');
});

async function postRawBody(body, headers = {}) {
  return readErrorCode(await mia.fetch('/capsules', { method: 'POST', body, headers }));
}

it.each(['/health', '/me', '/unknown'])('sends the server time with %s', async (path) => {
  expect((await mia.get(path)).headers.get('X-Server-Time')).toBe('2027-01-10T12:00:00.000Z');
});

it.each(['/unknown', '/capsules/not-a-uuid'])('responds to %s with not_found', async (path) => {
  expect((await mia.get(path)).errorCode).toBe('not_found');
});

it.each(['', '{', '[]', 'null'])('refuses the body %j', async (body) => {
  expect(await postRawBody(body)).toBe('invalid_input');
});

it.each([
  ['a declared length', { 'Content-Length': String(MAX_JSON_BODY_BYTES + 1) }],
  ['no declared length', {}],
])('refuses an oversized body with %s', async (_description, headers) => {
  expect(await postRawBody(' '.repeat(MAX_JSON_BODY_BYTES + 1), headers)).toBe('body_too_large');
});

describe('past the request limit', () => {
  beforeEach(async () => {
    for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index++) await mia.get('/me');
  });

  it('responds 429 with Retry-After', async () => {
    const { status, headers } = await mia.get('/me');
    expect([status, headers.get('Retry-After')]).toEqual([429, '60']);
  });

  it('still serves another user', async () => {
    const sam = await createUser(server, 'sam');
    expect((await sam.get('/me')).status).toBe(200);
  });

  it('serves the user again a minute later', async () => {
    server.clock.advance(MINUTE_MS);
    expect((await mia.get('/me')).status).toBe(200);
  });
});

describe('an unexpected error', () => {
  beforeEach(() => server.database.schema.dropTable('contacts').execute());

  it('is returned without its details', async () => {
    const { body } = await mia.get('/contacts');
    expect(body.error).toEqual({ code: 'internal_error', message: 'Unexpected server error' });
  });

  it('is reported with the user id', async () => {
    await mia.get('/contacts');
    expect(JSON.stringify(server.errorReporter.reports)).toContain(mia.id);
  });
});
