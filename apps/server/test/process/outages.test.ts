import Sqlite from 'better-sqlite3';

import { MINUTE_MS } from '../../src/Clock.ts';
import { registerToken } from '../notifications/notificationFixtures.ts';
import { getAttachment, putAttachment, sendChunk } from '../support/attachmentFactories.ts';
import {
  buildCapsuleBody,
  createDraft,
  createSealedCapsule,
  createUser,
} from '../support/factories.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { startServerProcess } from './startServerProcess.ts';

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

function waitForLogText(text: string) {
  return waitUntil(`the log has ${text}`, () =>
    server.outputLines.some((line) => line.includes(text)),
  );
}

describe('a full database', () => {
  beforeEach(() => server.setFaults({ maxPageCount: 1 }));

  it('fails a write with storage_full', async () => {
    expect((await saveLongDraft()).errorCode).toBe('storage_full');
  });

  it('accepts a write once space is free', async () => {
    await saveLongDraft();
    await server.setFaults({ maxPageCount: 1_000_000 });
    expect((await saveLongDraft()).status).toBe(200);
  });
});

describe('a database lock held by another process', () => {
  let lockHolder;

  beforeEach(() => {
    lockHolder = new Sqlite(server.paths.databasePath).exec('BEGIN IMMEDIATE');
  });

  afterEach(() => lockHolder.close());

  it('fails a write with database_timeout', async () => {
    expect((await saveLongDraft()).errorCode).toBe('database_timeout');
  });

  it('accepts a write once the lock is released', async () => {
    await saveLongDraft();
    lockHolder.close();
    expect((await saveLongDraft()).status).toBe(200);
  });
});

describe('a full media disk', () => {
  let upload;

  async function getUploadState() {
    return (await getAttachment(mia, upload.path)).uploadState;
  }

  beforeEach(async () => {
    await server.setFaults({ isMediaDiskFull: true });
    upload = await putAttachment(mia, (await createDraft(server, mia)).id);
    await sendChunk(mia, upload.uploadUrl, upload.bytes);
    await waitForLogText('ENOSPC');
  });

  it('keeps an upload pending', async () => {
    expect(await getUploadState()).toBe('pending');
  });

  it('stores the upload once space is free', async () => {
    await server.setFaults({ isMediaDiskFull: false });
    await waitUntil('the upload is finalized', async () => (await getUploadState()) !== 'pending');
    expect(await getUploadState()).toBe('uploaded');
  });
});

describe('an SMTP outage', () => {
  beforeEach(() => server.smtp.stop());

  it('fails a code request with email_unavailable', async () => {
    expect((await requestCode()).errorCode).toBe('email_unavailable');
  });

  it('accepts a code request once SMTP has recovered', async () => {
    await requestCode();
    await server.smtp.start(server.smtpPort);
    expect((await requestCode()).status).toBe(204);
  });
});

it('delivers a push once the provider has recovered', async () => {
  const sam = await createUser(server, 'sam');
  await registerToken(sam, 'sam-phone', 'android');
  await server.setFaults({ isPushProviderDown: true });
  await createSealedCapsule(server, mia, { recipients: [sam] });
  await waitForLogText('Status 503');
  await server.setFaults({ isPushProviderDown: false });
  await server.advanceClock(MINUTE_MS);
  await waitUntil('the push is retried', () => server.pushes.length === 2);
  expect(server.pushes.map(({ isDelivered }) => isDelivered)).toEqual([false, true]);
});
