import { createHash, randomBytes } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';

import { CHUNK_SIZE_BYTES } from '../../src/features/uploads/sendFile';
import { dropRequest, dropResponse } from '../drafts/FaultInjector';
import { getServerContent, setUpDevice } from '../drafts/TestDevice';
import { waitUntil } from '../drafts/waitUntil';
import { SAMPLE_AUDIO_BYTES, SAMPLE_PHOTO_BYTES, SAMPLE_VIDEO_BYTES } from '../fakes/sampleFiles';

const CHUNK_REQUEST = /^PATCH/;
const LARGE_FILE = {
  kind: 'file',
  fileName: '契約 #1 (copy).pdf',
  bytes: new Uint8Array(randomBytes(3.5 * CHUNK_SIZE_BYTES)),
} as const;

function computeHash(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function setUpDraft(serverOptions = {}) {
  const { server, mia, device } = await setUpDevice(serverOptions);
  const draftId = device.createDraft();
  const listServerAttachments = async () => (await getServerContent(mia, draftId)).attachments;
  return {
    server,
    device,
    draftId,
    listServerAttachments,
    getAttachment: () => device.findDraft(draftId).attachments[0],
    listChunkIndexes: () =>
      device.faults
        .listRequests(CHUNK_REQUEST)
        .map(({ headers }) => Number(headers.get('Upload-Offset')) / CHUNK_SIZE_BYTES),
    async computeServerFileHash() {
      const [{ url }] = await listServerAttachments();
      return computeHash(new Uint8Array(await (await server.fetch(url)).arrayBuffer()));
    },
  };
}

/** Two of the four chunks have arrived, and the third is in flight. */
async function setUpPartialUpload() {
  const context = await setUpDraft();
  const hold = context.device.faults.holdRequest(CHUNK_REQUEST, 2);
  await context.device.addMedia(context.draftId, LARGE_FILE);
  await waitUntil(() => hold.isReached);
  return { ...context, hold };
}

describe('uploading', () => {
  it.each([
    ['photo', SAMPLE_PHOTO_BYTES],
    ['video', SAMPLE_VIDEO_BYTES],
    ['audio', SAMPLE_AUDIO_BYTES],
    ['file', LARGE_FILE.bytes],
  ])('uploads an attachment of kind %s as soon as it is added', async (kind, bytes) => {
    const { device, draftId, listServerAttachments } = await setUpDraft();

    await device.addMedia(draftId, { kind, bytes });
    await device.waitForUploads();

    expect(await listServerAttachments()).toMatchObject([{ kind, uploadState: 'uploaded' }]);
  });

  it('uploads the poster of a video', async () => {
    const { device, draftId, listServerAttachments } = await setUpDraft();

    await device.addMedia(draftId, { kind: 'video', bytes: SAMPLE_VIDEO_BYTES });
    await device.waitForUploads();

    expect(await listServerAttachments()).toMatchObject([{ thumbnailUrl: expect.any(String) }]);
  });

  it('reads no more than one chunk at a time', async () => {
    const { device, draftId } = await setUpDraft();
    const readBytes = jest.spyOn(device.services.files, 'readBytes');

    await device.addMedia(draftId, LARGE_FILE);
    await device.waitForUploads();

    expect(readBytes.mock.calls.map(([, , length]) => length / CHUNK_SIZE_BYTES)).toEqual([
      1, 1, 1, 0.5,
    ]);
  });

  it('reports progress in bytes', async () => {
    const { device, getAttachment } = await setUpPartialUpload();

    expect(device.drafts.uploadQueue.uploadedBytes.getState()).toEqual({
      [getAttachment().id]: 2 * CHUNK_SIZE_BYTES,
    });
  });

  it('prioritizes the draft that is being sealed', async () => {
    const { device, draftId } = await setUpDraft();
    onlineManager.setOnline(false);
    await device.addMedia(draftId);
    jest.advanceTimersByTime(1000);
    const hold = device.faults.holdRequest(CHUNK_REQUEST);
    await device.addMedia(device.createDraft(), LARGE_FILE);
    onlineManager.setOnline(true);
    await waitUntil(() => hold.isReached);

    expect(await device.seal(draftId)).toMatchObject({ status: 'sealed' });
  });

  it('removes an attachment in mid-upload from the server and the device', async () => {
    const { device, draftId, hold, getAttachment, listServerAttachments } =
      await setUpPartialUpload();

    device.drafts.editor.removeAttachment(draftId, getAttachment().id);
    hold.release();
    await device.sync();

    expect(await listServerAttachments()).toEqual([]);
    expect(device.services.files.listPaths()).toEqual([]);
  });
});

describe('resuming', () => {
  it('continues from its offset after an app restart', async () => {
    const { device, listChunkIndexes, computeServerFileHash } = await setUpPartialUpload();

    device.restart();
    await device.waitForUploads();

    expect(listChunkIndexes()).toEqual([0, 1, 2, 2, 3]);
    expect(await computeServerFileHash()).toBe(computeHash(LARGE_FILE.bytes));
  });

  it('continues from its offset after a server restart', async () => {
    const { server, device, draftId, listChunkIndexes, computeServerFileHash } = await setUpDraft();
    device.faults.injectOnce(CHUNK_REQUEST, async (sendRequest) => {
      await sendRequest();
      await server.restart();
      return dropRequest(sendRequest);
    });

    await device.addMedia(draftId, LARGE_FILE);
    await device.waitForUploads();

    expect(listChunkIndexes()).toEqual([0, 1, 2, 3]);
    expect(await computeServerFileHash()).toBe(computeHash(LARGE_FILE.bytes));
  });

  it('continues from the server’s offset when a chunk arrives twice', async () => {
    const { device, draftId, getAttachment } = await setUpDraft();
    device.faults.injectOnce(CHUNK_REQUEST, async (sendRequest) => {
      await sendRequest();
      return sendRequest();
    });

    await device.addMedia(draftId, LARGE_FILE);
    await device.waitForUploads();

    expect(getAttachment().uploadState).toBe('uploaded');
  });

  it('waits out a rate limit that outlasts its retry delays', async () => {
    const { device, draftId, getAttachment } = await setUpDraft();
    const limitEndMs = Date.now() + 60_000;
    const body = JSON.stringify({ error: { code: 'rate_limited', message: 'Limit reached' } });
    device.faults.inject(CHUNK_REQUEST, async (sendRequest) =>
      Date.now() < limitEndMs
        ? new Response(body, { status: 429, headers: { 'Retry-After': '60' } })
        : sendRequest(),
    );

    await device.addMedia(draftId, LARGE_FILE);
    await device.waitForUploads();

    expect(getAttachment().uploadState).toBe('uploaded');
  });

  it('continues from its offset after an hour offline', async () => {
    const { device, listChunkIndexes, computeServerFileHash } = await setUpPartialUpload();
    onlineManager.setOnline(false);
    await jest.advanceTimersByTimeAsync(3_600_000);

    onlineManager.setOnline(true);
    await device.waitForUploads();

    expect(listChunkIndexes()).toEqual([0, 1, 2, 2, 3]);
    expect(await computeServerFileHash()).toBe(computeHash(LARGE_FILE.bytes));
  });

  it('resets the attempt count whenever the offset advances', async () => {
    const { device, draftId, getAttachment } = await setUpDraft();
    device.faults.inject(CHUNK_REQUEST, dropResponse);

    await device.addMedia(draftId, LARGE_FILE);
    await device.waitForUploads();

    expect(getAttachment().uploadState).toBe('uploaded');
  });
});

describe('a failed upload', () => {
  async function setUpFailedUpload() {
    const context = await setUpDraft();
    const attemptTimesMs: number[] = [];
    context.device.faults.inject(CHUNK_REQUEST, (sendRequest) => {
      attemptTimesMs.push(Date.now());
      return dropRequest(sendRequest);
    });
    await context.device.addMedia(context.draftId);
    await context.device.waitForUploads();
    return { ...context, attemptTimesMs };
  }

  it('is marked failed after 3 attempts', async () => {
    const { getAttachment, attemptTimesMs } = await setUpFailedUpload();

    expect(attemptTimesMs).toHaveLength(3);
    expect(getAttachment()).toMatchObject({
      uploadState: 'failed',
      failureReason: 'transfer_failed',
    });
  });

  it('waits longer before each attempt', async () => {
    const { attemptTimesMs } = await setUpFailedUpload();
    const [firstMs, secondMs, thirdMs] = attemptTimesMs;

    expect(thirdMs - secondMs).toBeGreaterThan(secondMs - firstMs);
  });

  it('uploads when the user retries', async () => {
    const { device, draftId, getAttachment } = await setUpFailedUpload();
    device.faults.clearFaults();

    device.drafts.uploadQueue.retryUpload(draftId, getAttachment().id);
    await device.waitForUploads();

    expect(getAttachment().uploadState).toBe('uploaded');
  });

  it('keeps the server’s reason for refusing a truncated photo', async () => {
    const { device, draftId, getAttachment } = await setUpDraft();

    await device.addMedia(draftId, {
      bytes: SAMPLE_PHOTO_BYTES.slice(0, SAMPLE_PHOTO_BYTES.length / 2),
    });
    await device.waitForUploads();

    expect(getAttachment().failureReason).toBe('file_damaged');
  });

  it('names a full quota as the reason', async () => {
    const { device, draftId, getAttachment } = await setUpDraft({
      settings: { storageQuotaBytes: 10 },
    });

    await device.addMedia(draftId);
    await device.waitForUploads();

    expect(getAttachment().failureReason).toBe('quota_exceeded');
  });

  it('names a missing local file as the reason', async () => {
    const { device, draftId, getAttachment } = await setUpDraft();
    onlineManager.setOnline(false);
    await device.addMedia(draftId);
    await device.services.files.deletePath(getAttachment().path);

    onlineManager.setOnline(true);
    await device.waitForUploads();

    expect(getAttachment().failureReason).toBe('file_missing');
  });
});
