import { MAX_POSTER_SIZE_BYTES } from '@capsule/contract';

import { getAttachment, sendChunk, sendPoster } from '../support/attachmentFactories.ts';
import { listFilePaths } from '../support/directories.ts';
import { createTruncatedPhoto } from '../support/sampleFiles.ts';
import { readErrorCode } from '../support/TestClient.ts';
import { createDraftFixture } from './createDraftFixture.ts';

async function createPendingVideo() {
  const fixture = await createDraftFixture();
  const { path, uploadUrl, bytes } = await fixture.putToDraft({ kind: 'video' });

  async function finishUpload() {
    await sendChunk(fixture.mia, uploadUrl, bytes);
    await fixture.server.runJobs();
  }

  return { ...fixture, path, finishUpload };
}

describe('poster', () => {
  const videoWithPoster = { uploadState: 'uploaded', thumbnailUrl: expect.any(String) };

  it('becomes the thumbnail when it arrives before the video', async () => {
    const { mia, path, finishUpload } = await createPendingVideo();

    await sendPoster(mia, path);
    await finishUpload();

    expect(await getAttachment(mia, path)).toMatchObject(videoWithPoster);
  });

  it('becomes the thumbnail when it arrives after the video', async () => {
    const { mia, path, finishUpload } = await createPendingVideo();

    await finishUpload();
    await sendPoster(mia, path);

    expect(await getAttachment(mia, path)).toMatchObject(videoWithPoster);
  });

  it('replaces the file of an earlier poster', async () => {
    const { server, mia, path } = await createPendingVideo();
    await sendPoster(mia, path);

    await sendPoster(mia, path);
    await server.runJobs();

    expect(listFilePaths(server.paths.mediaDirectory)).toHaveLength(1);
  });

  it.each([
    ['an empty body', 'file_damaged', () => Buffer.alloc(0)],
    ['a truncated JPEG', 'file_damaged', createTruncatedPhoto],
    ['an oversized body', 'body_too_large', () => Buffer.alloc(MAX_POSTER_SIZE_BYTES + 1)],
  ])('refuses %s with %s', async (_description, expectedCode, createBytes) => {
    const { mia, path } = await createPendingVideo();

    const response = await sendPoster(mia, path, await createBytes());

    expect(await readErrorCode(response)).toBe(expectedCode);
  });

  it('is refused for a photo', async () => {
    const { mia, putToDraft } = await createDraftFixture();
    const { path } = await putToDraft({ kind: 'photo' });

    expect((await sendPoster(mia, path)).status).toBe(400);
  });
});
