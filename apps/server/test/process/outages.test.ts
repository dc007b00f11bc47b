import Sqlite from 'better-sqlite3';

import { MINUTE_MS } from '../../src/Clock.ts';
import { getAttachment, putAttachment, sendChunk } from '../support/attachmentFactories.ts';
import {
  buildCapsuleBody,
  createDraft,
  createSealedCapsule,
  createUser,
} from '../support/factories.ts';
import { startServerProcess } from './startServerProcess.ts';
import { waitUntil } from './waitUntil.ts';

let server, mia;

beforeEach(async () => {
  server = await startServerProcess();
  mia = await createUser(server, 'mia');
});

function saveLongDraft() {
  return mia.post('/capsules', buildCapsuleBody(server, { note: '🍒'.repeat(5000) }));
}

function requestCode() {
  return server.createClient().post('/auth/request-code', { email: mia.email });
}

it('answers 507 while the database is full, and then recovers', async () => {
  await server.setFaults({ maxPageCount: 1 });
  const { errorCode } = await saveLongDraft();
  await server.setFaults({ maxPageCount: 1_000_000 });
  expect([errorCode, (await saveLongDraft()).status]).toEqual(['storage_full', 200]);
});

it('answers 503 while another process holds the database lock, and then recovers', async () => {
  const lockHolder = new Sqlite(server.paths.databasePath).exec('BEGIN IMMEDIATE');
  const { errorCode } = await saveLongDraft();
  lockHolder.close();
  expect([errorCode, (await saveLongDraft()).status]).toEqual(['database_timeout', 200]);
});

it('keeps an upload pending while the media disk is full, and then stores it', async () => {
  await server.setFaults({ isMediaDiskFull: true });
  const { uploadUrl, bytes, path } = await putAttachment(mia, (await createDraft(server, mia)).id);
  await sendChunk(mia, uploadUrl, bytes);
  await waitUntil(() => server.outputLines.some((line) => line.includes('ENOSPC')));
  const { uploadState } = await getAttachment(mia, path);
  await server.setFaults({ isMediaDiskFull: false });
  await waitUntil(async () => (await getAttachment(mia, path)).uploadState === 'uploaded');
  expect(uploadState).toBe('pending');
});

it('answers 503 while SMTP is down, and then recovers', async () => {
  await server.smtp.stop();
  const { errorCode } = await requestCode();
  await server.smtp.start(server.smtpPort);
  expect([errorCode, (await requestCode()).status]).toEqual(['email_unavailable', 204]);
});

it('delivers a push once the provider is back', async () => {
  const sam = await createUser(server, 'sam');
  await sam.requestOrThrow('POST', '/me/push-tokens', { token: 'sam', platform: 'android' });
  await server.setFaults({ isPushProviderDown: true });
  await createSealedCapsule(server, mia, { recipients: [sam] });
  await waitUntil(() => server.outputLines.some((line) => line.includes('Status 503')));
  await server.setFaults({ isPushProviderDown: false });
  await server.advanceClock(MINUTE_MS);
  await waitUntil(() => server.pushes.length === 2);
  expect(server.pushes.map(({ isDelivered }) => isDelivered)).toEqual([false, true]);
});
