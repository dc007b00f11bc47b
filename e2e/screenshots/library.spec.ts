import type { Page } from '@playwright/test';

import { createPhoto } from '../../dev/demo/attachments.ts';
import { DAY_MS, YEAR_MS } from '../../dev/durations.ts';
import { selectTab } from '../support/appActions.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/routeRequests.ts';

const LONG_TITLE =
  'The summer we drove all the way to the coast and nobody remembered to bring a map';

async function scrollToEnd(page: Page): Promise<void> {
  await page.getByTestId('capsule-list').hover();
  await page.mouse.wheel(0, 10_000);
}

test('full tabs', async ({ server, phone, page }) => {
  const { mia } = await server.seedDemoData();
  await phone.launch({ user: mia });

  await expect(page.getByText('to go')).toBeVisible();
  await captureBothSizes(page, 'library/waiting');
  await scrollToEnd(page);
  await expect(page.getByText('Cancelled by creator')).toBeInViewport();
  await captureState(page, 'library/waiting-scrolled');

  await selectTab(page, 'Opened');
  await expect(page.getByText('Our terrible band')).toBeVisible();
  await captureBothSizes(page, 'library/opened');
  await scrollToEnd(page);
  await captureState(page, 'library/opened-scrolled');

  await selectTab(page, 'Saved');
  await captureState(page, 'library/saved');
});

test('empty tabs', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  await phone.launch({ user: mia });

  await expect(page.getByText('No capsules yet')).toBeVisible();
  await captureBothSizes(page, 'library/empty');
  await phone.updateSettings({ isOnline: false });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureState(page, 'library/empty-offline');

  await server.createCapsule({ creator: mia });
  await phone.updateSettings({ isOnline: true });
  await expect(page.getByText('to go')).toBeVisible();
  await selectTab(page, 'Opened');
  await captureState(page, 'library/empty-opened');
  await selectTab(page, 'Saved');
  await captureState(page, 'library/empty-saved');
});

test('loading and failures', async ({ server, phone, page }) => {
  const { mia } = await server.seedDemoData();
  const listUrl = `${server.apiUrl}/capsules*`;
  await stallRequests(page, listUrl);
  await phone.launch({ user: mia });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'library/loading');

  await failRequests(page, listUrl);
  await page.reload();
  await expect(page.getByText('Your library didn’t load')).toBeVisible();
  await captureState(page, 'library/loading-failed');

  await page.unroute(listUrl);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('to go')).toBeVisible();
  await phone.updateSettings({ isOnline: false });
  await captureState(page, 'library/offline');

  await failRequests(page, listUrl);
  await phone.updateSettings({ isOnline: true, notificationPermission: 'denied' });
  await page.reload();
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await captureBothSizes(page, 'library/refresh-failed-notifications-off');
});

test('next page', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  for (let month = 1; month <= 31; month += 1) {
    const title = `Ada at ${month} months`;
    await server.createCapsule({ creator: mia, title, unlocksInMs: month * 31 * DAY_MS });
  }
  await stallRequests(page, `${server.apiUrl}/capsules?*cursor=*`);
  await phone.launch({ user: mia });

  await expect(async () => {
    await scrollToEnd(page);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await captureState(page, 'library/next-page');
});

test('search', async ({ server, phone, page }) => {
  const { mia } = await server.seedDemoData();
  await phone.launch({ user: mia, path: '/search' });
  await expect(page.getByText('Find a capsule')).toBeVisible();
  await captureState(page, 'library/search');

  await page.getByLabel('Search capsules').fill('Noor');
  await expect(page.getByText('The long way home')).toBeVisible();
  await captureState(page, 'library/search-results');

  await page.getByLabel('Search capsules').fill('zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureState(page, 'library/search-no-results');
});

test('long content', async ({ server, phone, page }) => {
  const creator = await server.createUser('mia');
  const displayNames = [
    'Maximiliana Featherstonehaugh',
    'Bartholomew-Alexander Ng',
    'نور حداد',
    '佐藤 蓮',
  ];
  const recipients = [];
  for (const [index, displayName] of displayNames.entries()) {
    recipients.push(await server.createUser({ handle: `friend_${index}`, displayName }));
  }
  const titles = [LONG_TITLE, '十年後のわたしへ 🌸', 'رسالة إلى المستقبل', LONG_TITLE];
  for (const [index, title] of titles.entries()) {
    const capsule = { creator, recipients, title: title.slice(0, 80) };
    await server.createCapsule({ ...capsule, unlocksInMs: index * 8 * YEAR_MS + 300 * DAY_MS });
    await server.createCapsule({
      ...capsule,
      status: 'unlocked',
      note: `${title} ${LONG_TITLE}`,
      attachments: index === 2 ? [await createPhoto('canyon')] : [],
      openedBy: index === 3 ? recipients : [creator],
      savedBy: index === 3 ? [] : [creator],
    });
  }
  await phone.launch({ user: creator });

  await expect(page.getByText('to go')).toBeVisible();
  await captureBothSizes(page, 'library/long-waiting');
  await selectTab(page, 'Opened');
  await captureBothSizes(page, 'library/long-opened');
});

test('search without a response', async ({ server, phone, page }) => {
  const listUrl = `${server.apiUrl}/capsules*`;
  await phone.launch({ user: await server.createUser('mia'), path: '/search' });
  await stallRequests(page, listUrl);
  await page.getByLabel('Search capsules').fill('ferry');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureState(page, 'library/search-loading');

  await failRequests(page, listUrl);
  await page.getByLabel('Search capsules').fill('cherries');
  await expect(page.getByText('Search didn’t work')).toBeVisible();
  await captureState(page, 'library/search-failed');

  await phone.updateSettings({ isOnline: false });
  await page.getByLabel('Search capsules').fill('lake');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await captureState(page, 'library/search-offline');
});

test('first launch offline, then nothing waiting', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  await server.createCapsule({ creator: mia, status: 'unlocked' });
  await phone.launch({ user: mia, settings: { isOnline: false } });
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureState(page, 'library/loading-offline');

  await phone.updateSettings({ isOnline: true });
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await captureState(page, 'library/empty-waiting');
});
