import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../../src/Clock.ts';
import { registerToken } from '../notifications/notificationFixtures.ts';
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
import { waitUntil } from '../support/waitUntil.ts';
import { startServerProcess } from './startServerProcess.ts';

let server, mia, sam;

beforeEach(async () => {
  server = await startServerProcess();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
  await registerToken(sam, 'sam-phone', 'android');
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
  it('leaves the draft unchanged when the transaction is interrupted', async () => {
    const draft = await createDraft(server, mia, { title: 'Autosaved' });
    await server.setFaults({ killAfterSql: 'insert into "notificationEvents"' });
    const body = buildCapsuleBody(server, { title: 'Final', recipients: [sam] });
    await expect(mia.post(`/capsules/${draft.id}/seal`, body)).rejects.toThrow();
    await server.relaunch();
    expect((await mia.get(`/capsules/${draft.id}`)).body.capsule).toEqual(draft);
  });

  describe('after 5 of 25 concurrent seals were acknowledged', () => {
    let acknowledgedIds, sealedIds;

    beforeEach(async () => {
      acknowledgedIds = [];
      async function sealCapsule() {
        acknowledgedIds.push((await createSealedCapsule(server, mia, { recipients: [sam] })).id);
        if (acknowledgedIds.length === 5) server.sendSignal('SIGKILL');
      }
      await Promise.allSettled(Array.from({ length: 25 }, sealCapsule));
      await server.relaunch();
      sealedIds = (await sam.get('/capsules?tab=waiting')).body.capsules.map(({ id }) => id);
    });

    it('keeps every acknowledged seal', () => {
      expect(sealedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    });

    it('sends a push for exactly the stored seals', async () => {
      await waitUntil(
        'every seal is pushed',
        () => listPushedCapsuleIds('sent').size >= sealedIds.length,
      );
      expect(listPushedCapsuleIds('sent')).toEqual(new Set(sealedIds));
    });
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
    await waitUntil(
      'the upload is finalized',
      async () => (await getAttachment(mia, upload.path)).uploadState === 'uploaded',
    );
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
  ])('%s still completes the unlock', async (_description, killAfterSql) => {
    const { id } = await createSealedCapsule(server, mia, { note: 'Cherries', recipients: [sam] });
    await waitUntil('the seal is pushed', () => listPushedCapsuleIds('sent').has(id));
    await server.setFaults({ killAfterSql, clockOffsetMs: DAY_MS });
    await server.relaunch();
    await waitUntil('the unlock is pushed', () => listPushedCapsuleIds('ready').has(id));
    expect((await sam.get(`/capsules/${id}/content`)).body.note).toBe('Cherries');
  });
});
