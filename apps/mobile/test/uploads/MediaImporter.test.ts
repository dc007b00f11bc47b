import { BYTES_PER_MEGABYTE } from '@capsule/contract';
import { onlineManager } from '@tanstack/react-query';

import { LOCATION, setUpDevice } from '../drafts/TestDevice';
import { SAMPLE_PHOTO_BYTES, SAMPLE_VIDEO_BYTES } from '../fakes/sampleFiles';

const VIDEO = { kind: 'video', bytes: SAMPLE_VIDEO_BYTES, fileName: 'clip.mov' } as const;

async function setUpOfflineDraft() {
  const { device } = await setUpDevice();
  onlineManager.setOnline(false);
  const draftId = device.createDraft();
  return { device, draftId, listAttachments: () => device.findDraft(draftId).attachments };
}

describe('adding a picked file', () => {
  it('keeps a copy that outlives the picker’s temporary file', async () => {
    const { device, draftId, listAttachments } = await setUpOfflineDraft();
    const { files } = device.services;

    await device.addMedia(draftId);
    await files.clearCaches();

    expect(files.getBytes(files.getUri(listAttachments()[0].path))).toEqual(SAMPLE_PHOTO_BYTES);
  });

  it.each([
    ['an empty file', { bytes: new Uint8Array() }, 'file_empty'],
    ['a photo over 25 MB', { sizeBytes: 25 * BYTES_PER_MEGABYTE + 1 }, 'file_too_large'],
    ['a 4-minute video', { ...VIDEO, durationSec: 240 }, 'duration_too_long'],
    [
      'a file over 25 MB whose size was not reported',
      { kind: 'file', sizeBytes: null, bytes: new Uint8Array(25 * BYTES_PER_MEGABYTE + 1) },
      'file_too_large',
    ],
  ])('refuses %s and keeps no copy', async (_, media, expectedReason) => {
    const { device, draftId } = await setUpOfflineDraft();

    expect(await device.addMedia(draftId, media)).toBe(expectedReason);
    expect(device.services.files.listPaths()).toEqual([]);
  });

  it('refuses the 21st attachment among concurrent additions', async () => {
    const { device, draftId } = await setUpOfflineDraft();

    const reasons = await Promise.all(Array.from({ length: 21 }, () => device.addMedia(draftId)));

    expect(reasons.filter(Boolean)).toEqual(['attachment_limit_reached']);
    expect(device.services.files.listPaths()).toHaveLength(20);
  });

  it('counts meta attachments toward the limit', async () => {
    const { device, draftId } = await setUpOfflineDraft();
    for (let index = 0; index < 20; index += 1) await device.addMedia(draftId);

    expect(device.drafts.editor.setMetaAttachment(draftId, LOCATION)).toBe(
      'attachment_limit_reached',
    );
  });

  it('reports a copy that failed', async () => {
    const { device, draftId } = await setUpOfflineDraft();
    device.services.files.importError = new Error('ENOSPC');

    expect(await device.addMedia(draftId)).toBe('import_failed');
  });

  it('keeps the source of a copy that failed', async () => {
    const { device, draftId } = await setUpOfflineDraft();
    device.services.files.importError = new Error('ENOSPC');

    await device.addMedia(draftId);

    expect([...device.services.files.bytesByUri.values()]).toEqual([SAMPLE_PHOTO_BYTES]);
  });

  it('keeps a video whose poster could not be created', async () => {
    const { device, draftId, listAttachments } = await setUpOfflineDraft();
    device.services.mediaPicker.posterError = new Error('No decoder');

    await device.addMedia(draftId, VIDEO);

    expect(listAttachments()).toMatchObject([{ kind: 'video', posterPath: null }]);
  });

  it('gives the copy the extension of the picked file', async () => {
    const { device, draftId, listAttachments } = await setUpOfflineDraft();

    await device.addMedia(draftId, VIDEO);

    expect(listAttachments()[0].path).toMatch(/\.mov$/);
  });

  it('shortens a name over 255 characters and keeps its extension', async () => {
    const { device, draftId, listAttachments } = await setUpOfflineDraft();

    await device.addMedia(draftId, { kind: 'file', fileName: `${'🍒'.repeat(300)}.pdf` });

    expect(listAttachments()[0].fileName).toBe(`${'🍒'.repeat(251)}.pdf`);
  });
});
