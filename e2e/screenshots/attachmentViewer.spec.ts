import type { MetaAttachment, WeatherMeta } from '@capsule/contract';
import type { Locator } from '@playwright/test';

import type { AttachmentInput } from '../../dev/client/addAttachment.ts';
import {
  createAttachmentsOfEveryKind,
  createFile,
  createLocation,
  createMusic,
  createPhoto,
  createPhotos,
  createVideo,
  createVoiceNote,
} from '../../dev/demo/attachments.ts';
import { SCENE_NAMES } from '../../dev/demo/landscapeScenes.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import type { TestServer } from '../support/createTestServer.ts';
import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';
import { failRequests } from '../support/routeRequests.ts';

const NOTE =
  'We missed the last bus and walked back along the water, sharing one bag of cherries. ' +
  'Nothing happened. I want to remember all of it.';

async function showCapsule(server: TestServer, phone: Phone, attachments: AttachmentInput[]) {
  const mia = await server.createUser('mia');
  const { id } = await server.createCapsule({
    creator: mia,
    status: 'unlocked',
    note: NOTE,
    openedBy: [mia],
    attachments,
  });
  await phone.launch({ user: mia, path: `/capsule/${id}` });
  await expect(phone.page.getByText(NOTE)).toBeVisible();
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function buildWeather(fields: Partial<WeatherMeta>): MetaAttachment {
  const position = { lat: 48.82, lng: -113.56, observedAt: '2026-06-14T12:00:00Z' };
  return {
    kind: 'weather',
    meta: { ...position, tempC: 22, windKmh: 11, code: 0, source: 'normals', ...fields },
  };
}

test('every kind', async ({ server, phone, page }) => {
  await showCapsule(server, phone, await createAttachmentsOfEveryKind());
  await captureState(page, 'attachments/opened');

  await page.getByRole('button', { name: 'Play voice note' }).click();
  await page.getByRole('slider').click();
  await expect(page.getByText('0:09')).toBeVisible();
  await scrollToCenter(page.getByRole('link', { name: /in Maps/ }));
  await captureState(page, 'attachments/playing-audio');
});

test('full-screen gallery and video', async ({ server, phone, page }) => {
  await showCapsule(server, phone, await createAttachmentsOfEveryKind());
  await page.getByRole('button', { name: 'Photo 2 of 4', exact: true }).click();
  await captureState(page, 'attachments/viewer');

  await page.getByRole('tab', { name: 'Video 4 of 4' }).click();
  await expect(page.getByText('0:02')).toBeVisible();
  await page.getByRole('button', { name: 'Pause video' }).click();
  await captureBothSizes(page, 'attachments/video');
});

test('one photo', async ({ server, phone, page }) => {
  await showCapsule(server, phone, [await createPhoto('sunset')]);
  await captureState(page, 'attachments/one-photo');
});

test('20 attachments with long names', async ({ server, phone, page }) => {
  await showCapsule(server, phone, [
    ...(await createPhotos([...SCENE_NAMES, ...SCENE_NAMES].slice(0, 13))),
    await createVideo(),
    createVoiceNote(),
    createFile('契約 #1 Tenancy agreement for the flat above the bakery (signed copy).pdf'),
    createFile('رسالة إلى المستقبل.txt'),
    createLocation('Llanfairpwllgwyngyll railway station, Isle of Anglesey, Wales'),
    buildWeather({ tempC: -12, code: 86, condition: 'Heavy snow showers', source: 'live' }),
    createMusic('The Night We Almost Caught the Last Ferry Home (Live)', '真夜中のフェリー 🎸'),
  ]);
  await scrollToCenter(page.getByRole('button', { name: 'Photo 7 of 14', exact: true }));
  await captureState(page, 'attachments/twenty-grid');
  await scrollToCenter(page.getByRole('button', { name: /^Listen/ }));
  await captureBothSizes(page, 'attachments/twenty-cards');
});

test('weather from normals', async ({ server, phone, page }) => {
  const weather = buildWeather({ tempC: 14, code: 63, condition: 'Rain' });
  await showCapsule(server, phone, [createLocation(), weather, createMusic()]);
  await captureState(page, 'attachments/typical-weather');
});

test('media failed', async ({ server, phone, page }) => {
  await failRequests(page, `${server.apiUrl}/media/**`);
  const visualMedia = [...(await createPhotos(['lake', 'blue'])), await createVideo()];
  await showCapsule(server, phone, [...visualMedia, createVoiceNote(), createFile()]);
  await expect(page.getByText('Couldn’t load this photo').first()).toBeVisible();
  await captureBothSizes(page, 'attachments/media-failed');

  await page.getByRole('button', { name: 'Play voice note' }).click();
  await page.getByRole('button', { name: /^Open bus/ }).click();
  await expect(page.getByText(/Couldn’t play/)).toBeVisible();
  await scrollToCenter(page.getByText(/Couldn’t open/));
  await captureState(page, 'attachments/media-failed-cards');
});

test('video failed', async ({ server, phone, page }) => {
  await showCapsule(server, phone, [await createVideo()]);
  await page.route(`${server.apiUrl}/media/**`, (route) =>
    route.request().resourceType() === 'media' ? route.abort() : route.continue(),
  );
  await captureState(page, 'attachments/video-cover');
  await page.getByRole('button', { name: 'Cover: Video 1 of 1' }).click();
  await expect(page.getByText('Couldn’t load this video')).toBeVisible();
  await captureState(page, 'attachments/video-failed');
});

test('full-size photo failed', async ({ server, phone, page }) => {
  await page.route(`${server.apiUrl}/media/**`, (route) =>
    route.request().url().includes('thumbnail') ? route.continue() : route.abort(),
  );
  await showCapsule(server, phone, await createPhotos(['lake', 'blue']));
  await page.getByRole('button', { name: 'Photo 2 of 2', exact: true }).click();
  await expect(page.getByText(/at full size/)).toBeVisible();
  await captureState(page, 'attachments/viewer-failed');
});
