const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;
const NOTE_DURATION_SEC = 0.55;
const NOTE_FREQUENCIES_HZ = [392, 440, 523.25, 440, 587.33, 523.25, 440, 329.63];

/** Returns the melody's loudness at `timeSec`, from 0 to 1. */
export function getMelodyLevel(timeSec: number): number {
  const noteDecay = Math.exp(-2.5 * (timeSec % NOTE_DURATION_SEC));
  return noteDecay * (0.7 + 0.3 * Math.sin(timeSec * 1.3));
}

/** Returns a mono 16-bit WAV file. It replaces a microphone's input. */
export function synthesizeMelody(durationSec: number): Uint8Array<ArrayBuffer> {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + sampleCount * BYTES_PER_SAMPLE);
  writeWavHeader(bytes);
  const samples = new Int16Array(bytes.buffer, HEADER_SIZE_BYTES);
  for (const index of samples.keys()) samples[index] = 8000 * getAmplitude(index / SAMPLE_RATE_HZ);
  return bytes;
}

function getAmplitude(timeSec: number): number {
  const noteIndex = Math.floor(timeSec / NOTE_DURATION_SEC) % NOTE_FREQUENCIES_HZ.length;
  const frequencyHz = NOTE_FREQUENCIES_HZ[noteIndex] ?? 0;
  return getMelodyLevel(timeSec) * Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

function writeWavHeader(bytes: Uint8Array): void {
  const encoder = new TextEncoder();
  const view = new DataView(bytes.buffer);
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, bytes.length - HEADER_SIZE_BYTES, true);
}
