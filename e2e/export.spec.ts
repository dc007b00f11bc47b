import type { Page } from '@playwright/test';
import { pathToFileURL } from 'node:url';

import { createAttachmentsOfEveryKind } from '../dev/demo/attachments.ts';
import { getButton } from './support/appActions.ts';
import { extractArchive } from './support/extractArchive.ts';
import { expect, test } from './support/fixtures.ts';

const TITLE = 'Summer #1: 100% ours?';
const NOTE = 'We missed the <b>last</b> bus & walked back.';

/** Downloads the export from Profile, and returns the directory into which it is extracted. */
async function exportFromProfile(page: Page) {
  await getButton(page, 'Export my capsules').click();
  const [download] = await Promise.all([
    page.context().waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ]);
  const outputDirectory = test.info().outputPath('export');
  await extractArchive(await download.path(), outputDirectory);
  return outputDirectory;
}

let exportPage: Page;
let requestUrls: string[];

test.beforeEach(async ({ server, phone, page, browser }) => {
  const mia = await server.createUser('mia');
  const attachments = await createAttachmentsOfEveryKind();
  await server.createCapsule({
    creator: mia,
    status: 'unlocked',
    title: TITLE,
    note: NOTE,
    attachments,
  });
  await phone.launch({ user: mia, path: '/profile' });
  const exportDirectory = await exportFromProfile(page);

  exportPage = await browser.newPage({ offline: true });
  requestUrls = [];
  exportPage.on('request', (request) => requestUrls.push(request.url()));
  await exportPage.goto(`${pathToFileURL(exportDirectory).href}/index.html`);
  await exportPage.getByRole('link', { name: TITLE }).click();
  await exportPage.getByRole('heading', { level: 1, name: TITLE }).waitFor();
  await exportPage.waitForLoadState();
});

test.afterEach(() => exportPage.close());

test('an export shows the note with no network', async () => {
  await expect(exportPage.getByText(NOTE)).toBeVisible();
});

test('an export shows the photos with no network', async () => {
  const decodedStates = await exportPage
    .getByRole('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth > 0));

  expect(decodedStates).toEqual([true, true, true]);
});

test('an export requests only local files', () => {
  expect(requestUrls.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
});
