import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';

import { downloadBytes } from '../support/attachmentFactories.ts';
import { createImage, readFixture } from '../support/sampleFiles.ts';
import { createDraftFixture } from './createDraftFixture.ts';

const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);

async function storeFile(options) {
  const { server, addToDraft } = await createDraftFixture();
  return downloadBytes(server, (await addToDraft(options)).url);
}

async function storeVideo(fixtureName) {
  const bytes = await storeFile({ kind: 'video', bytes: readFixture(fixtureName) });
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

it('drops the footage that an edit list trims off a video', async () => {
  const video = await storeVideo('tenSecondsTrimmedToTwo.mp4');
  expect(await video.computeDuration()).toBeCloseTo(2, 0);
});

it('keeps the picture and the sound when a second audio track cannot be copied', async () => {
  const video = await storeVideo('secondAudioTrack.mov');
  expect((await video.getTracks()).map(({ type }) => type)).toEqual(['video', 'audio']);
});

it('accepts a JPEG with padding before a marker', async () => {
  const photo = await createImage().jpeg().toBuffer();
  const offset = photo.indexOf(START_OF_SCAN_MARKER);
  const bytes = Buffer.concat([photo.subarray(0, offset), Buffer.alloc(2), photo.subarray(offset)]);
  expect((await sharp(await storeFile({ bytes })).metadata()).width).toBe(64);
});

it('keeps the depth of a 16-bit PNG', async () => {
  const bytes = await createImage().toColourspace('rgb16').png().toBuffer();
  expect((await sharp(await storeFile({ bytes })).metadata()).depth).toBe('ushort');
});
