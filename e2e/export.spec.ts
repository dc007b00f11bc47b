import type { Browser, Page } from '@playwright/test';
import { pathToFileURL } from 'node:url';

import { createAttachmentsOfEveryKind, createPhotos } from '../dev/demo/attachments.ts';
import { extractArchive } from './support/extractArchive.ts';
import { expect, test } from './support/fixtures.ts';

const TITLE = 'Summer #1: 100% ours?';
const NOTE = 'We missed the <b>last</b> bus & walked back.';

/** Downloads the export from Profile, and returns the directory into which it is extracted. */
async function exportFromProfile(page: Page) {
  await page.getByRole('button', { name: 'Export my capsules' }).click();
  const [download] = await Promise.all([
    page.context().waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ]);
  const outputDirectory = test.info().outputPath('export');
  await extractArchive(await download.path(), outputDirectory);
  return outputDirectory;
}

async function openCapsuleOffline(browser: Browser, exportDirectory: string) {
  const page = await browser.newPage({ offline: true });
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto(`${pathToFileURL(exportDirectory).href}/index.html`);
  await page.getByRole('link', { name: TITLE }).click();
  await page.getByRole('heading', { level: 1, name: TITLE }).waitFor();
  await page.waitForLoadState();
  return { exportPage: page, requestUrls };
}

test('an export shows the note and the photos with no network', async ({
  server,
  phone,
  page,
  browser,
}) => {
  const mia = await server.createUser('mia');
  const attachments = await createPhotos(['lake', 'sunset', 'garden']);
  await server.createCapsule({
    creator: mia,
    status: 'unlocked',
    title: TITLE,
    note: NOTE,
    attachments,
  });
  await phone.launch({ user: mia, path: '/profile' });

  const { exportPage } = await openCapsuleOffline(browser, await exportFromProfile(page));

  await expect(exportPage.getByText(NOTE)).toBeVisible();
  const decodedStates = await exportPage
    .getByRole('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth > 0));
  expect(decodedStates).toEqual([true, true, true]);
  await exportPage.close();
});

test('an export with every kind of attachment requests only local files', async ({
  server,
  phone,
  page,
  browser,
}) => {
  const mia = await server.createUser('mia');
  const attachments = await createAttachmentsOfEveryKind();
  await server.createCapsule({ creator: mia, status: 'unlocked', title: TITLE, attachments });
  await phone.launch({ user: mia, path: '/profile' });

  const { exportPage, requestUrls } = await openCapsuleOffline(
    browser,
    await exportFromProfile(page),
  );

  expect(requestUrls.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
  await exportPage.close();
});
