import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { request } from 'node:http';

import { DAY_MS } from '../../src/Clock.ts';
import { startHttpServer } from '../../src/http/startHttpServer.ts';
import { FakeMediaStore } from '../fakes/FakeMediaStore.ts';
import {
  downloadBytes,
  getAttachment,
  requestUploadOffset,
  sendChunk,
} from '../support/attachmentFactories.ts';
import { listFilePaths } from '../support/directories.ts';
import { createUser } from '../support/factories.ts';
import { readErrorCode } from '../support/TestClient.ts';
import { createDraftFixture } from './createDraftFixture.ts';

const FIRST_CHUNK_BYTES = 400;

/** A file of 1000 bytes whose first chunk the server has received. */
async function createPartialUpload(serverOptions) {
  const fixture = await createDraftFixture(serverOptions);
  const upload = await fixture.putToDraft({ kind: 'file', bytes: randomBytes(1000) });
  const { mia } = fixture;
  await sendChunk(mia, upload.uploadUrl, upload.bytes.subarray(0, FIRST_CHUNK_BYTES));

  async function getOffset() {
    const response = await requestUploadOffset(mia, upload.uploadUrl);
    return Number(response.headers.get('Upload-Offset'));
  }

  async function resumeUpload() {
    const offset = await getOffset();
    return sendChunk(mia, upload.uploadUrl, upload.bytes.subarray(offset), offset);
  }

  async function downloadStoredBytes() {
    await fixture.server.runJobs();
    return downloadBytes(fixture.server, (await getAttachment(mia, upload.path)).url);
  }

  return { ...fixture, upload, getOffset, resumeUpload, downloadStoredBytes };
}

describe('tus upload', () => {
  it('keeps its offset across a server restart', async () => {
    const { server, getOffset } = await createPartialUpload();

    await server.restart();

    expect(await getOffset()).toBe(FIRST_CHUNK_BYTES);
  });

  it('stores identical bytes when resumed after a server restart', async () => {
    const { server, upload, resumeUpload, downloadStoredBytes } = await createPartialUpload();
    await server.restart();

    await resumeUpload();

    expect(await downloadStoredBytes()).toEqual(upload.bytes);
  });

  it('stores identical bytes when resumed while an earlier connection is stalled', async () => {
    const { server, mia, upload, resumeUpload, downloadStoredBytes } = await createPartialUpload();
    const address = { host: '127.0.0.1', port: 0 };
    const httpServer = await startHttpServer(server.application.http.fetch, address);
    const stalledRequest = request({
      host: address.host,
      port: httpServer.port,
      path: new URL(upload.uploadUrl).pathname,
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${mia.token}`,
        'Tus-Resumable': '1.0.0',
        'Upload-Offset': FIRST_CHUNK_BYTES,
        'Content-Type': 'application/offset+octet-stream',
        'Content-Length': upload.bytes.length - FIRST_CHUNK_BYTES,
      },
    });
    const stalledResponse = once(stalledRequest, 'response');
    const watcher = watch(server.paths.uploadDirectory);
    stalledRequest.write(upload.bytes.subarray(FIRST_CHUNK_BYTES, FIRST_CHUNK_BYTES + 100));
    await once(watcher, 'change');
    watcher.close();

    await resumeUpload();

    await stalledResponse;
    stalledRequest.destroy();
    await httpServer.close();
    expect(await downloadStoredBytes()).toEqual(upload.bytes);
  });

  it('refuses a chunk at a stale offset', async () => {
    const { mia, upload } = await createPartialUpload();

    const response = await sendChunk(mia, upload.uploadUrl, upload.bytes, 0);

    expect(await readErrorCode(response)).toBe('upload_offset_mismatch');
  });

  it('refuses more bytes than were declared', async () => {
    const { mia, upload } = await createPartialUpload();

    const response = await sendChunk(mia, upload.uploadUrl, upload.bytes, FIRST_CHUNK_BYTES);

    expect(await readErrorCode(response)).toBe('file_too_large');
  });

  it('refuses a chunk when the disk is nearly full', async () => {
    const mediaStore = new FakeMediaStore();
    const { resumeUpload } = await createPartialUpload({ mediaStore });
    mediaStore.freeBytes = 1_000_000;

    expect(await readErrorCode(await resumeUpload())).toBe('storage_full');
  });

  it.each(['GET', 'POST', 'DELETE'])('does not serve %s', async (method) => {
    const { mia, upload } = await createPartialUpload();

    const headers = { 'Tus-Resumable': '1.0.0' };
    const response = await mia.fetch(upload.uploadUrl, { method, headers });

    expect(response.status).toBe(404);
  });

  it('requires a session', async () => {
    const { server, upload } = await createPartialUpload();

    const response = await requestUploadOffset(server.createClient(), upload.uploadUrl);

    expect(response.status).toBe(401);
  });

  it('is not found for another user', async () => {
    const { server, upload } = await createPartialUpload();
    const noah = await createUser(server, 'noah');

    const response = await sendChunk(noah, upload.uploadUrl, Buffer.from('x'), FIRST_CHUNK_BYTES);

    expect(response.status).toBe(404);
  });

  it('takes the upload id from the path, not from the query', async () => {
    const { mia, upload, putToDraft } = await createPartialUpload();
    const { uploadUrl } = await putToDraft();

    const response = await requestUploadOffset(mia, `${uploadUrl}?${upload.uploadUrl}`);

    expect(response.headers.get('Upload-Offset')).toBe('0');
  });

  it('accepts no more bytes once finalized', async () => {
    const { server, mia, upload, resumeUpload } = await createPartialUpload();
    await resumeUpload();
    await server.runJobs();

    const response = await sendChunk(mia, upload.uploadUrl, upload.bytes);

    expect(response.status).toBe(404);
  });
});

describe('upload expiry', () => {
  it('fails an upload after 7 idle days', async () => {
    const { server, mia, upload } = await createPartialUpload();

    await server.advanceClock(7 * DAY_MS);

    expect(await getAttachment(mia, upload.path)).toMatchObject({
      uploadState: 'failed',
      failureReason: 'upload_expired',
    });
  });

  it('deletes the bytes of an expired upload', async () => {
    const { server } = await createPartialUpload();

    await server.advanceClock(7 * DAY_MS);

    expect(listFilePaths(server.paths.uploadDirectory)).toEqual([]);
  });

  it('counts the idle days from the latest chunk', async () => {
    const { server, mia, upload } = await createPartialUpload();
    await server.advanceClock(6 * DAY_MS);
    await sendChunk(mia, upload.uploadUrl, Buffer.from('x'), FIRST_CHUNK_BYTES);

    await server.advanceClock(6 * DAY_MS);

    expect((await getAttachment(mia, upload.path)).uploadState).toBe('pending');
  });
});
