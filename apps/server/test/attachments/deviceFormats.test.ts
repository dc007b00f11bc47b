import sharp from 'sharp';

import { createImage, readFixture } from '../support/sampleFiles.ts';
import { openRecording, uploadAndDownload } from './storedMedia.ts';

const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);

async function storeVideo(fixtureName) {
  const { storedBytes } = await uploadAndDownload({
    kind: 'video',
    bytes: readFixture(fixtureName),
  });
  return openRecording(storedBytes);
}

async function storePhoto(bytes) {
  const { storedBytes } = await uploadAndDownload({ kind: 'photo', bytes });
  return sharp(storedBytes).metadata();
}

it('drops the frames that an edit list trims off a video', async () => {
  const video = await storeVideo('tenSecondsTrimmedToTwo.mp4');
  expect(await video.computeDuration()).toBeCloseTo(2, 0);
});

it('keeps the primary video and audio tracks when a second audio track cannot be copied', async () => {
  const video = await storeVideo('secondAudioTrack.mov');
  expect((await video.getTracks()).map(({ type }) => type)).toEqual(['video', 'audio']);
});

it('accepts a JPEG with padding before a marker', async () => {
  const photo = await createImage().jpeg().toBuffer();
  const offset = photo.indexOf(START_OF_SCAN_MARKER);
  const bytes = Buffer.concat([photo.subarray(0, offset), Buffer.alloc(2), photo.subarray(offset)]);
  expect((await storePhoto(bytes)).width).toBe(64);
});

it('keeps the depth of a 16-bit PNG', async () => {
  const bytes = await createImage().toColourspace('rgb16').png().toBuffer();
  expect((await storePhoto(bytes)).depth).toBe('ushort');
});
