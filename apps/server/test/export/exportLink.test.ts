import { SIGNED_URL_TTL_SECONDS } from '@capsule/contract';

import { SECOND_MS } from '../../src/Clock.ts';
import {
  createUnlockedCapsuleWithAttachments,
  listAttachments,
} from '../support/attachmentFactories.ts';
import { createExportFixture, requestExportUrl } from './exportFixtures.ts';

let server, mia, sam, capsule, url;

beforeEach(async () => {
  ({ server, mia, sam } = await createExportFixture());
  const options = { title: '契約 #1', recipients: [sam] };
  capsule = await createUnlockedCapsuleWithAttachments(server, mia, [{ kind: 'file' }], options);
  url = await requestExportUrl(sam, { capsuleId: capsule.id });
});

async function getErrorCode(link) {
  return (await server.createClient().get(link)).errorCode;
}

function getToken(link) {
  return new URL(link).searchParams.get('token');
}

it('responds with the ZIP media type', async () => {
  const { headers } = await server.fetch(url);
  expect(headers.get('Content-Type')).toBe('application/zip');
});

it("names the download after the capsule's title", async () => {
  const { headers } = await server.fetch(url);
  expect(headers.get('Content-Disposition')).toContain(encodeURIComponent('契約 #1.zip'));
});

it('expires', async () => {
  server.clock.advance(SIGNED_URL_TTL_SECONDS * SECOND_MS);
  expect(await getErrorCode(url)).toBe('link_expired');
});

it.each([
  ['an empty token', async () => ''],
  ['a session token', async () => sam.token],
  ['a media token', async () => getToken((await listAttachments(sam, capsule.id))[0].url)],
])('rejects %s', async (_, getOtherToken) => {
  expect(await getErrorCode(`/export.zip?token=${await getOtherToken()}`)).toBe('link_expired');
});

it('is not a session token', async () => {
  expect((await server.createClient(getToken(url)).get('/me')).errorCode).toBe('unauthorized');
});

it('stops working when the session ends', async () => {
  await sam.requestOrThrow('POST', '/auth/sign-out');
  expect(await getErrorCode(url)).toBe('forbidden');
});

it('stops working when the member leaves the capsule', async () => {
  await sam.requestOrThrow('POST', `/capsules/${capsule.id}/leave`);
  expect(await getErrorCode(url)).toBe('not_found');
});
