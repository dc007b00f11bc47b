import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { MediaInput } from '../../dev/client/addAttachment.ts';
import { createFile, createPhoto, createPhotos, createVideo } from '../../dev/demo/attachments.ts';
import { SCENE_NAMES } from '../../dev/demo/landscapeScenes.ts';
import { getButton, submitSheet } from '../support/appActions.ts';
import { captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';
import { failRequests, stallRequests } from '../support/routeRequests.ts';

const OVERSIZED_BYTES = Buffer.alloc(26 * 1024 * 1024);
const LONG_VIDEO_URL = new URL('../../apps/server/test/fixtures/fourMinutes.mp4', import.meta.url);

async function pickFromLibrary(phone: Phone, files: MediaInput[]) {
  await getButton(phone.page, 'Photo').click();
  await phone.pickFiles(getButton(phone.page, 'Choose from library'), files);
}

async function addPlace(page: Page, label: string) {
  await getButton(page, 'Place').click();
  await page.getByLabel('Place name').fill(label);
  await submitSheet(page, 'Add place');
}

async function captureMessage(page: Page, message: RegExp, name: string) {
  await expect(page.getByText(message).first()).toBeVisible();
  await captureState(page, `attachment-editor/${name}`);
}

test.beforeEach(async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/create' });
  await page.getByRole('textbox', { name: 'Title' }).fill('The long way home');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('We missed the last bus and walked back along the water, sharing one bag of cherries.');
});

test('each kind and its sheet', async ({ phone, page }) => {
  await getButton(page, 'Photo').click();
  await captureMessage(page, /Choose from library/, 'photo-sheet');
  await phone.pickFiles(getButton(page, 'Choose from library'), [
    ...(await createPhotos(['lake', 'blue'])),
    await createVideo(),
  ]);

  await getButton(page, 'Voice').click();
  await captureMessage(page, /0:06/, 'voice-recording');
  await captureState(page, 'attachment-editor/voice-recording', { isSmall: true });
  await getButton(page, 'Stop recording').click();
  await captureMessage(page, /Listen back/, 'voice-review');
  await getButton(page, 'Discard').click();
  await captureMessage(page, /Discard this recording/, 'voice-discard');
  await getButton(page, 'Go back').click();
  await submitSheet(page, 'Keep');

  await getButton(page, 'Place').click();
  await page.getByRole('checkbox', { name: 'Use my current position' }).click();
  await captureMessage(page, /Call it what you like/, 'location-sheet');
  await submitSheet(page, 'Add place');

  await getButton(page, 'Weather').click();
  await captureMessage(page, /Typical for/, 'weather-sheet');
  await captureState(page, 'attachment-editor/weather-sheet', { isSmall: true });
  await getButton(page, 'Thunderstorm').click();
  await captureMessage(page, /As remembered/, 'weather-corrected');
  await getButton(page, 'Clear').click();
  await submitSheet(page, 'Add weather');

  await getButton(page, 'Music').click();
  await page.getByLabel('Link (optional)').fill('the ferry song');
  await getButton(page, 'Add song').click();
  await captureMessage(page, /isn’t a web link/, 'music-invalid');
  await page.getByRole('textbox', { name: 'Song' }).fill('Harbour Lights');
  await page.getByLabel('Artist').fill('The Late Ferries');
  await page.getByLabel('Link (optional)').fill('example.com/harbour-lights');
  await captureState(page, 'attachment-editor/music-sheet');
  await submitSheet(page, 'Add song');

  await phone.pickFiles(getButton(page, 'File'), [createFile()]);
  await expect(page.getByText('bus-timetable.txt')).toBeVisible();
  await expect(page.getByText(/Uploading/)).toBeHidden();
  await captureMessage(page, /bus-timetable/, 'every-kind');
});

test('denied permissions', async ({ phone, page }) => {
  await phone.updateSettings({ deniedPermissions: ['photos', 'camera', 'microphone', 'location'] });
  await getButton(page, 'Photo').click();
  await getButton(page, 'Choose from library').click();
  await captureMessage(page, /Allow photo access/, 'denied-photos');
  await captureState(page, 'attachment-editor/denied-photos', { isSmall: true });
  await getButton(page, 'Photo').click();
  await getButton(page, 'Take a photo').click();
  await captureMessage(page, /Allow camera access/, 'denied-camera');
  await getButton(page, 'Voice').click();
  await captureMessage(page, /Allow microphone access/, 'denied-microphone');
  await getButton(page, 'Place').click();
  await page.getByRole('checkbox', { name: 'Use my current position' }).click();
  await captureMessage(page, /Allow location access/, 'denied-location');
});

test('weather without a location, without a position and unavailable', async ({ server, page }) => {
  await getButton(page, 'Weather').click();
  await captureMessage(page, /Add a place first/, 'weather-no-location');

  await addPlace(page, 'Our bench');
  await getButton(page, 'Weather').click();
  await captureMessage(page, /Weather needs a place/, 'weather-no-position');

  await getButton(page, 'Remove Our bench').click();
  await addPlace(page, 'Porto');
  server.weatherSource.isFailing = true;
  await getButton(page, 'Weather').click();
  await captureMessage(page, /Weather unavailable/, 'weather-unavailable');
});

test('limits', async ({ phone, page }) => {
  await phone.pickFiles(getButton(page, 'File'), [{ ...createFile(), bytes: OVERSIZED_BYTES }]);
  await captureMessage(page, /A file can be up to/, 'limit-file-size');

  const photo = await createPhoto();
  await pickFromLibrary(phone, [photo, { ...photo, bytes: OVERSIZED_BYTES }]);
  await captureMessage(page, /Added 1 of 2/, 'limit-photo-size');

  await pickFromLibrary(phone, [
    { ...(await createVideo()), bytes: await readFile(LONG_VIDEO_URL) },
  ]);
  await captureMessage(page, /A video can be up to 3 minutes/, 'limit-video-duration');

  await pickFromLibrary(
    phone,
    await createPhotos([...SCENE_NAMES, ...SCENE_NAMES, ...SCENE_NAMES]),
  );
  // The photos upload one at a time.
  await expect(getButton(page, 'Photo 20 of 20')).toBeVisible({ timeout: 90_000 });
  await getButton(page, 'Voice').click();
  await captureMessage(page, /holds up to 20/, 'limit-count');
});

test('recording limit', async ({ page }) => {
  await getButton(page, 'Voice').click();
  await expect(page.getByText('0:03')).toBeVisible();
  await page.evaluate(() => {
    const getTimeMs = performance.now.bind(performance);
    performance.now = () => getTimeMs() + 597_000;
  });
  await captureMessage(page, /10-minute limit/, 'limit-recording');
});

test('upload states', async ({ phone, page }) => {
  const photo = await createPhoto('garden');
  await pickFromLibrary(phone, [
    await createPhoto('lake'),
    { ...photo, bytes: photo.bytes.subarray(0, photo.bytes.length / 2) },
  ]);
  await captureMessage(page, /is damaged/, 'upload-refused');

  await phone.updateSettings({ isOnline: false });
  await pickFromLibrary(phone, [await createPhoto('blue')]);
  const longName = 'Tenancy agreement for the flat above the bakery (signed copy).pdf';
  await phone.pickFiles(getButton(page, 'File'), [createFile(longName)]);
  await captureMessage(page, /Tenancy/, 'upload-offline');

  await failRequests(page, '**/uploads/**');
  await phone.updateSettings({ isOnline: true });
  await captureMessage(page, /Uploading ·/, 'upload-pending');

  await expect(getButton(page, `Retry uploading ${longName}`)).toBeVisible({ timeout: 60_000 });
  await captureMessage(page, /Tap to retry/, 'upload-failed');
  await page.getByText(longName).scrollIntoViewIfNeeded();
  await captureState(page, 'attachment-editor/upload-failed', { isSmall: true });
});

test('draft from another phone', async ({ server, createPhone }) => {
  const sam = await server.createUser('sam');
  const attachments = [await createPhoto('desert'), await createVideo()];
  const { id } = await server.createCapsule({ creator: sam, status: 'draft', attachments });
  await sam.api.request('PUT', `/capsules/${id}/attachments/${randomUUID()}`, {
    json: { kind: 'photo', sizeBytes: 1000 },
  });
  const otherPhone = await createPhone();
  await otherPhone.launch({ user: sam });
  await otherPhone.page.getByText('The long way home').click();
  await captureMessage(otherPhone.page, /your other phone/, 'upload-other-phone');
});

test('weather loading', async ({ server, page }) => {
  await addPlace(page, 'Porto');
  await stallRequests(page, `${server.apiUrl}/weather**`);
  await getButton(page, 'Weather').click();
  await expect(page.getByLabel('Loading the weather')).toBeVisible();
  await captureState(page, 'attachment-editor/weather-loading');
});
