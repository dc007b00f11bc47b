import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

/** The fixtures are ffmpeg's test pattern (64 × 48) and a sine tone, 2 s long unless named. */
export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'coral' } });
}

/** Stored as 64 × 48 with an EXIF orientation that displays it as 48 × 64. */
export function createRotatedPhotoWithGps() {
  return createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** A JPEG with intact headers whose pixel data ends halfway. */
export async function createTruncatedPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const photo = await sharp({
    create: { width: 256, height: 256, channels: 3, background: 'black', noise },
  })
    .jpeg()
    .toBuffer();
  return photo.subarray(0, Math.floor(photo.length / 2));
}

const sampleFiles = {
  photo: { fileName: 'beach.jpg', createBytes: () => createImage().jpeg().toBuffer() },
  video: { fileName: 'clip.mp4', createBytes: () => readFixture('rotatedWithLocation.mp4') },
  audio: { fileName: 'voice.m4a', createBytes: () => readFixture('voice.m4a') },
  file: { fileName: 'letter.txt', createBytes: () => Buffer.from('See you in ten years.\n') },
};

/** A small file that the server accepts as `kind`. */
export async function createSampleFile(kind: keyof typeof sampleFiles) {
  const { fileName, createBytes } = sampleFiles[kind];
  return { kind, fileName, bytes: await createBytes() };
}
