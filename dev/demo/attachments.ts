import { MAX_WAVEFORM_SAMPLE_COUNT, type MetaAttachment } from '@capsule/contract';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

import type { AttachmentInput, MediaInput } from '../client/addAttachment.ts';
import { getMelodyLevel, synthesizeMelody } from '../synthesizeMelody.ts';
import { drawLandscape } from './drawLandscape.ts';
import { SCENE_NAMES, type SceneName } from './landscapeScenes.ts';

const LAKE_COORDINATES = { lat: 48.8206, lng: -113.5617 };

/**
 * Draws the scene, unless DEMO_PHOTO_DIRECTORY names a directory of JPEG files. A file whose name
 * contains the scene's name is preferred.
 */
export async function createPhoto(sceneName: SceneName = 'lake'): Promise<MediaInput> {
  const directory = process.env.DEMO_PHOTO_DIRECTORY;
  const bytes = await (directory ? readPhoto(directory, sceneName) : drawLandscape(sceneName));
  return { kind: 'photo', fileName: `${sceneName}.jpg`, mimeType: 'image/jpeg', bytes };
}

export function createPhotos(sceneNames: SceneName[]): Promise<MediaInput[]> {
  return Promise.all(sceneNames.map(createPhoto));
}

async function readPhoto(directory: string, sceneName: SceneName): Promise<Buffer> {
  const fileNames = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name)).sort();
  const fileName =
    fileNames.find((name) => name.includes(sceneName)) ??
    fileNames[SCENE_NAMES.indexOf(sceneName) % fileNames.length];
  if (!fileName) throw new Error(`DEMO_PHOTO_DIRECTORY has no JPEG file: ${directory}`);
  return sharp(join(directory, fileName))
    .rotate()
    .resize(1600, 1600, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

/** The clip is a slow zoom into the `sunset` drawing. */
export async function createVideo(): Promise<MediaInput> {
  return {
    kind: 'video',
    fileName: 'sunset.mp4',
    mimeType: 'video/mp4',
    durationSec: 6,
    bytes: await readFile(new URL('sunset.mp4', import.meta.url)),
    posterBytes: await drawLandscape('sunset'),
  };
}

export function createVoiceNote(durationSec = 16): MediaInput {
  const waveform = Array.from({ length: MAX_WAVEFORM_SAMPLE_COUNT }, (_, index) =>
    getMelodyLevel((index / MAX_WAVEFORM_SAMPLE_COUNT) * durationSec),
  );
  return {
    kind: 'audio',
    fileName: 'voice-note.wav',
    mimeType: 'audio/wav',
    durationSec,
    meta: { waveform },
    bytes: Buffer.from(synthesizeMelody(durationSec)),
  };
}

export function createFile(fileName = 'bus-timetable.txt'): MediaInput {
  const timetable = 'Lakeshore line, summer timetable\n\n17:10\n18:40\n20:05 (last bus)\n';
  return { kind: 'file', fileName, mimeType: 'text/plain', bytes: Buffer.from(timetable) };
}

export function createLocation(label = 'Lake Sherburne'): MetaAttachment {
  return { kind: 'location', meta: { label, ...LAKE_COORDINATES } };
}

export function createMusic(title = 'Harbour Lights', artist = 'The Late Ferries'): MetaAttachment {
  return { kind: 'music', meta: { title, artist, link: 'https://example.com/listen' } };
}

export function createWeather(observedAt = new Date()): MetaAttachment {
  const conditions = { tempC: 22, windKmh: 11, code: 0, condition: 'Clear' };
  return {
    kind: 'weather',
    meta: {
      ...conditions,
      ...LAKE_COORDINATES,
      source: 'manual',
      observedAt: observedAt.toISOString(),
    },
  };
}

/** Returns three photos and one attachment of each other kind. */
export async function createAttachmentsOfEveryKind(): Promise<AttachmentInput[]> {
  return [
    ...(await createPhotos(['lake', 'blue', 'garden'])),
    await createVideo(),
    createVoiceNote(),
    createFile(),
    createLocation(),
    createWeather(),
    createMusic(),
  ];
}
