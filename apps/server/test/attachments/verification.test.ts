import { randomBytes } from 'node:crypto';

import { EncodedPacketSink } from 'mediabunny';
import sharp from 'sharp';

import { downloadBytes } from '../support/attachmentFactories.ts';
import { listFilePaths } from '../support/directories.ts';
import {
  createImage,
  createRotatedPhotoWithGps,
  createTruncatedPhoto,
  readFixture,
} from '../support/sampleFiles.ts';
import { createDraftFixture } from './createDraftFixture.ts';
import { openRecording, uploadAndDownload } from './storedMedia.ts';

/** Returns the encoded packets of each track. */
async function readPackets(bytes: Buffer) {
  const tracks = await openRecording(bytes).getTracks();
  return Promise.all(
    tracks.map(async (track) => {
      const packets: string[] = [];
      for await (const { data } of new EncodedPacketSink(track).packets()) {
        packets.push(Buffer.from(data).toString('hex'));
      }
      return { type: track.type, packets };
    }),
  );
}

describe('photo', () => {
  it('is stored upright', async () => {
    const { storedBytes } = await uploadAndDownload({ bytes: await createRotatedPhotoWithGps() });

    const { width, height, orientation } = await sharp(storedBytes).metadata();
    expect({ width, height, orientation }).toEqual({ width: 48, height: 64 });
  });

  it('is stored without the EXIF block that held its GPS position', async () => {
    const { storedBytes } = await uploadAndDownload({ bytes: await createRotatedPhotoWithGps() });

    expect((await sharp(storedBytes).metadata()).exif).toBeUndefined();
  });

  it('has its displayed dimensions in meta', async () => {
    const { attachment } = await uploadAndDownload({ bytes: await createRotatedPhotoWithGps() });

    expect(attachment.meta).toEqual({ width: 48, height: 64 });
  });

  it('keeps its color profile', async () => {
    const bytes = await createImage().withIccProfile('p3').jpeg().toBuffer();

    const { storedBytes } = await uploadAndDownload({ bytes });

    const { icc: expectedProfile } = await sharp(bytes).metadata();
    expect((await sharp(storedBytes).metadata()).icc).toEqual(expectedProfile);
  });

  it.each(['png', 'webp', 'gif'])('is typed as %s by its bytes, not its name', async (format) => {
    const bytes = await createImage().toFormat(format).toBuffer();

    const { attachment } = await uploadAndDownload({ bytes, fileName: 'photo.jpg' });

    expect(attachment.mimeType).toBe(`image/${format}`);
  });

  it('has a thumbnail of at most 1024 pixels', async () => {
    const bytes = await createImage({ width: 2000, height: 1000 }).jpeg().toBuffer();

    const { server, attachment } = await uploadAndDownload({ bytes });

    const thumbnail = await sharp(await downloadBytes(server, attachment.thumbnailUrl)).metadata();
    expect(thumbnail).toMatchObject({ format: 'jpeg', width: 1024, height: 512 });
  });
});

describe.each(['rotatedWithLocation.mp4', 'hevcWithLocation.mov'])('video %s', (fixtureName) => {
  const bytes = readFixture(fixtureName);

  it('is stored without its location', async () => {
    const { storedBytes } = await uploadAndDownload({ kind: 'video', bytes });

    const hasLocation = (video: Buffer) => /loci|©xyz|ISO6709/.test(video.toString('latin1'));
    expect([bytes, storedBytes].map(hasLocation)).toEqual([true, false]);
  });

  it('keeps every packet of every track', async () => {
    const { storedBytes } = await uploadAndDownload({ kind: 'video', bytes });

    expect(await readPackets(storedBytes)).toEqual(await readPackets(bytes));
  });
});

describe('recording', () => {
  it('keeps the rotation of a video', async () => {
    const { storedBytes } = await uploadAndDownload({ kind: 'video' });

    const track = await openRecording(storedBytes).getPrimaryVideoTrack();
    expect(await track.getRotation()).toBe(90);
  });

  it('accepts a WebM video', async () => {
    const bytes = readFixture('clip.webm');

    const { attachment } = await uploadAndDownload({ kind: 'video', bytes });

    expect(attachment.mimeType).toBe('video/webm');
  });

  it.each(['video', 'audio'])('replaces the declared duration of %s', async (kind) => {
    const { attachment } = await uploadAndDownload({ kind, durationSec: 50 });

    expect(attachment.durationSec).toBeCloseTo(2);
  });

  it('keeps the waveform of a voice note', async () => {
    const meta = { waveform: [0, 0.5, 1] };

    const { attachment } = await uploadAndDownload({ kind: 'audio', meta });

    expect(attachment.meta).toEqual(meta);
  });
});

describe('kind file', () => {
  it.each([
    ['random bytes', () => randomBytes(3_000_000)],
    ['a photo with GPS', createRotatedPhotoWithGps],
  ])('keeps %s byte for byte', async (_description, createBytes) => {
    const bytes = await createBytes();

    const { storedBytes } = await uploadAndDownload({ kind: 'file', bytes });

    expect(storedBytes.equals(bytes)).toBe(true);
  });
});

describe('refused content', () => {
  const createSvg = () =>
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const readTruncated = (fixtureName: string, byteCount: number) =>
    readFixture(fixtureName).subarray(0, -byteCount);

  /** A small JPEG whose frame header declares 20,000 × 20,000 pixels. */
  async function createOversizedPhoto() {
    const bytes = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 5);
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 7);
    return bytes;
  }

  it.each([
    ['a truncated photo', 'file_damaged', 'photo', createTruncatedPhoto],
    ['HEIC bytes named .jpg', 'format_unsupported', 'photo', () => readFixture('photo.heic')],
    ['SVG bytes named .jpg', 'format_unsupported', 'photo', createSvg],
    ['a photo of 400 megapixels', 'file_too_large', 'photo', createOversizedPhoto],
    ['an empty recording', 'file_empty', 'audio', () => readFixture('emptyRecording.m4a')],
    ['a truncated recording', 'file_damaged', 'audio', () => readTruncated('voice.m4a', 1)],
    ['a video sent as audio', 'format_unsupported', 'audio', () => readFixture('clip.webm')],
    ['text sent as a video', 'format_unsupported', 'video', createSvg],
    ['audio sent as a video', 'format_unsupported', 'video', () => readFixture('voice.m4a')],
    ['a truncated MP4', 'file_damaged', 'video', () => readTruncated('rotatedWithLocation.mp4', 1)],
    ['a truncated WebM', 'file_damaged', 'video', () => readTruncated('clip.webm', 1500)],
    [
      'a 4-minute video declared as shorter',
      'duration_too_long',
      'video',
      () => readFixture('fourMinutes.mp4'),
    ],
    [
      'a video whose audio track would be lost',
      'format_unsupported',
      'video',
      () => readFixture('unknownAudioCodec.mp4'),
    ],
  ])('fails %s with %s', async (_description, failureReason, kind, createBytes) => {
    const { addToDraft } = await createDraftFixture();

    const attachment = await addToDraft({ kind, bytes: await createBytes(), durationSec: 10 });

    expect(attachment).toMatchObject({ uploadState: 'failed', failureReason, url: null });
  });

  it('leaves no file on disk', async () => {
    const { server, addToDraft } = await createDraftFixture();

    await addToDraft({ kind: 'video', bytes: readFixture('unknownAudioCodec.mp4') });

    const { mediaDirectory, uploadDirectory } = server.paths;
    expect([mediaDirectory, uploadDirectory].flatMap(listFilePaths)).toEqual([]);
  });
});
