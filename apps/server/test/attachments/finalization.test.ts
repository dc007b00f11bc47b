import { createHash } from 'node:crypto';
import { symlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

import { DAY_MS } from '../../src/Clock.ts';
import { FakeMediaStore } from '../fakes/FakeMediaStore.ts';
import {
  downloadBytes,
  getAttachment,
  sendChunk,
  sendPoster,
} from '../support/attachmentFactories.ts';
import { listFilePaths } from '../support/directories.ts';
import { buildCapsuleBody, createSealedCapsule } from '../support/factories.ts';
import { createDraftFixture } from './createDraftFixture.ts';

function getSizeAndHash(bytes: Buffer) {
  return [bytes.length, createHash('sha256').update(bytes).digest('hex')];
}

describe('finalization', () => {
  it('records the size and SHA-256 of the stored file and its thumbnail', async () => {
    const { server, addToDraft } = await createDraftFixture();

    const { url, thumbnailUrl } = await addToDraft();

    const row = await server.database.selectFrom('attachments').selectAll().executeTakeFirst();
    expect([row.sizeBytes, row.sha256, row.thumbnailSizeBytes, row.thumbnailSha256]).toEqual([
      ...getSizeAndHash(await downloadBytes(server, url)),
      ...getSizeAndHash(await downloadBytes(server, thumbnailUrl)),
    ]);
  });

  it('starts with the last chunk, without waiting for a job', async () => {
    const mediaStore = new FakeMediaStore();
    const { mia, putToDraft } = await createDraftFixture({ mediaStore });
    const { uploadUrl, bytes } = await putToDraft();
    const write = mediaStore.pauseNextWrite();

    await sendChunk(mia, uploadUrl, bytes);

    await expect(write.started).resolves.toMatch(/^capsules\//);
    write.resume();
  });

  it('deletes the received file', async () => {
    const { server, addToDraft } = await createDraftFixture();

    await addToDraft({ kind: 'video' });

    expect(listFilePaths(server.paths.uploadDirectory)).toEqual([]);
  });

  it.each(['photo', 'video', 'audio'])('completes for %s under fake timers', async (kind) => {
    jest.useFakeTimers();
    try {
      const { addToDraft } = await createDraftFixture();

      expect((await addToDraft({ kind })).uploadState).toBe('uploaded');
    } finally {
      jest.useRealTimers();
    }
  });
});

describe('finalization on a full disk', () => {
  async function uploadToFullDisk() {
    const mediaStore = new FakeMediaStore();
    mediaStore.isFull = true;
    const fixture = await createDraftFixture({ mediaStore });
    const { id } = await fixture.addToDraft();
    const path = `/capsules/${fixture.draft.id}/attachments/${id}`;
    const getUploadState = async () => (await getAttachment(fixture.mia, path)).uploadState;
    return { ...fixture, mediaStore, getUploadState };
  }

  it('leaves the attachment pending, past the idle timeout too', async () => {
    const { server, getUploadState } = await uploadToFullDisk();

    await server.advanceClock(8 * DAY_MS);

    expect(await getUploadState()).toBe('pending');
  });

  it('logs the fault', async () => {
    const { server } = await uploadToFullDisk();

    expect(server.logLines.join()).toContain('Upload finalization failed');
  });

  it('completes once space is free', async () => {
    const { server, mediaStore, getUploadState } = await uploadToFullDisk();

    mediaStore.isFull = false;
    await server.runJobs();

    expect(await getUploadState()).toBe('uploaded');
  });

  it('resumes after a restart', async () => {
    const { server, mediaStore, getUploadState } = await uploadToFullDisk();
    await server.restart();

    mediaStore.isFull = false;
    await server.runJobs();

    expect(await getUploadState()).toBe('uploaded');
  });

  it('keeps a video pending when its remuxed copy cannot be written', async () => {
    const { server, mia, putToDraft } = await createDraftFixture();
    const { uploadUrl, bytes, path } = await putToDraft({ kind: 'video' });
    const temporaryPath = join(server.paths.uploadDirectory, `${basename(uploadUrl)}.tmp`);
    symlinkSync(join(server.dataDirectory, 'missing', 'file'), temporaryPath);

    await sendChunk(mia, uploadUrl, bytes);
    await server.restart();

    expect((await getAttachment(mia, path)).uploadState).toBe('pending');
  });
});

describe('races with finalization', () => {
  async function pauseDuringFinalization() {
    const mediaStore = new FakeMediaStore();
    const fixture = await createDraftFixture({ mediaStore });
    const upload = await fixture.putToDraft({ kind: 'file' });
    const write = mediaStore.pauseNextWrite();
    await sendChunk(fixture.mia, upload.uploadUrl, upload.bytes);
    await write.started;
    return { ...fixture, mediaStore, upload, resumeFinalization: write.resume };
  }

  it('refuses the seal until the file is stored', async () => {
    const { server, mia, draft, upload, resumeFinalization } = await pauseDuringFinalization();
    const body = buildCapsuleBody(server, { attachmentIds: [upload.id] });

    const earlySeal = await mia.post(`/capsules/${draft.id}/seal`, body);
    resumeFinalization();
    await server.runJobs();
    const lateSeal = await mia.post(`/capsules/${draft.id}/seal`, body);

    expect([earlySeal.errorCode, lateSeal.status]).toEqual(['attachments_mismatch', 200]);
  });

  it('leaves no file of an attachment that was removed meanwhile', async () => {
    const { server, mia, mediaStore, upload, resumeFinalization } = await pauseDuringFinalization();

    await mia.delete(upload.path);
    resumeFinalization();
    await server.runJobs();

    expect(mediaStore.files.size).toBe(0);
  });

  it('stores the new bytes of an attachment that was re-added meanwhile', async () => {
    const { server, mia, upload, putToDraft, resumeFinalization } = await pauseDuringFinalization();
    const bytes = Buffer.from('Second version');

    await mia.delete(upload.path);
    const { uploadUrl } = await putToDraft({ id: upload.id, kind: 'file', bytes });
    await sendChunk(mia, uploadUrl, bytes);
    resumeFinalization();
    await server.runJobs();

    const { url } = await getAttachment(mia, upload.path);
    expect(await downloadBytes(server, url)).toEqual(bytes);
  });

  it('refuses a poster when the seal commits first', async () => {
    const mediaStore = new FakeMediaStore();
    const { server, mia, draft, addToDraft } = await createDraftFixture({ mediaStore });
    const { id } = await addToDraft({ kind: 'video' });
    const write = mediaStore.pauseNextWrite();
    const posterResponse = sendPoster(mia, `/capsules/${draft.id}/attachments/${id}`);
    await write.started;

    await createSealedCapsule(server, mia, { id: draft.id, attachmentIds: [id] });
    write.resume();

    expect((await posterResponse).status).toBe(409);
  });
});
