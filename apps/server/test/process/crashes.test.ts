import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../../src/Clock.ts';
import {
  downloadBytes,
  getAttachment,
  putAttachment,
  requestUploadOffset,
  sendChunk,
} from '../support/attachmentFactories.ts';
import {
  buildCapsuleBody,
  createDraft,
  createSealedCapsule,
  createUser,
} from '../support/factories.ts';
import { startServerProcess } from './startServerProcess.ts';
import { waitUntil } from './waitUntil.ts';

let server, mia, sam;

beforeEach(async () => {
  server = await startServerProcess();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
  await sam.requestOrThrow('POST', '/me/push-tokens', { token: 'sam', platform: 'android' });
});

async function killAndRelaunch() {
  server.sendSignal('SIGKILL');
  await server.relaunch();
}

function listPushedCapsuleIds(type) {
  const pushes = server.pushes.filter(({ data }) => data.type === type);
  return new Set(pushes.map(({ data }) => data.capsuleId));
}

describe('SIGKILL during seals', () => {
  it('leaves the draft as it was when the transaction is interrupted', async () => {
    const draft = await createDraft(server, mia, { title: 'Autosaved' });
    await server.setFaults({ killAfterSql: 'insert into "notificationEvents"' });
    const body = buildCapsuleBody(server, { title: 'Final', recipients: [sam] });
    await expect(mia.post(`/capsules/${draft.id}/seal`, body)).rejects.toThrow();
    await server.relaunch();
    expect((await mia.get(`/capsules/${draft.id}`)).body.capsule).toEqual(draft);
  });

  it('keeps and announces every seal that was acknowledged', async () => {
    const acknowledgedIds = [];
    async function sealCapsule() {
      acknowledgedIds.push((await createSealedCapsule(server, mia, { recipients: [sam] })).id);
      if (acknowledgedIds.length === 5) server.sendSignal('SIGKILL');
    }
    await Promise.allSettled(Array.from({ length: 25 }, sealCapsule));
    await server.relaunch();

    const sealedIds = (await sam.get('/capsules?tab=waiting')).body.capsules.map(({ id }) => id);
    await waitUntil(() => sealedIds.every((id) => listPushedCapsuleIds('sent').has(id)));
    expect(sealedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  });
});

describe('SIGKILL during an upload', () => {
  const CHUNK_SIZE_BYTES = 1024 * 1024;
  const bytes = randomBytes(2 * CHUNK_SIZE_BYTES);
  let upload;

  beforeEach(async () => {
    const { id } = await createDraft(server, mia);
    upload = await putAttachment(mia, id, { kind: 'file', bytes });
    await sendChunk(mia, upload.uploadUrl, bytes.subarray(0, CHUNK_SIZE_BYTES));
  });

  function sendLastChunk() {
    return sendChunk(mia, upload.uploadUrl, bytes.subarray(CHUNK_SIZE_BYTES), CHUNK_SIZE_BYTES);
  }

  async function downloadFinalizedFile() {
    await waitUntil(async () => (await getAttachment(mia, upload.path)).uploadState === 'uploaded');
    return downloadBytes(server, (await getAttachment(mia, upload.path)).url);
  }

  it('keeps the acknowledged bytes', async () => {
    await killAndRelaunch();
    const { headers } = await requestUploadOffset(mia, upload.uploadUrl);
    expect(headers.get('Upload-Offset')).toBe(String(CHUNK_SIZE_BYTES));
  });

  it.each([
    ['before the file is stored', 'insert into "fileDeletions"'],
    ['before the row is committed', 'update "attachments" set .*"sha256"'],
  ])('finishes a finalization that was interrupted %s', async (_description, killAfterSql) => {
    await server.setFaults({ killAfterSql });
    await Promise.allSettled([sendLastChunk()]);
    await server.relaunch();
    expect((await downloadFinalizedFile()).equals(bytes)).toBe(true);
  });
});

describe('SIGKILL during unlocking', () => {
  it.each([
    ['after the status change', 'update "capsules" set "status"'],
    ['after the outbox insert', 'insert into "notificationEvents"'],
    ['while expanding the outbox', 'delete from "notificationEvents"'],
  ])('%s still unlocks and announces the capsule', async (_description, killAfterSql) => {
    const { id } = await createSealedCapsule(server, mia, { note: 'Cherries', recipients: [sam] });
    await waitUntil(() => listPushedCapsuleIds('sent').has(id));
    await server.setFaults({ killAfterSql, clockOffsetMs: DAY_MS });
    await server.relaunch();
    await waitUntil(() => listPushedCapsuleIds('ready').has(id));
    expect((await sam.get(`/capsules/${id}/content`)).body.note).toBe('Cherries');
  });
});
