import { readFileSync } from 'node:fs';
import { join } from 'node:path';

function readSample(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, 'samples', fileName)));
}

// Valid files, because the server inspects every upload.
export const SAMPLE_PHOTO_BYTES = readSample('photo.jpg');
export const SAMPLE_VIDEO_BYTES = readSample('video.mp4');
export const SAMPLE_AUDIO_BYTES = readSample('audio.m4a');
export const SAMPLE_DOCUMENT_BYTES = new TextEncoder().encode('Flour, butter, six apples.');
export const SAMPLE_DURATION_SEC = 2;
