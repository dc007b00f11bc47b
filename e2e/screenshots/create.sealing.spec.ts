import type { Page, Route } from '@playwright/test';

import { createPhotos } from '../../dev/demo/attachments.ts';
import { DAY_MS } from '../../dev/durations.ts';
import { getButton } from '../support/appActions.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests } from '../support/routeRequests.ts';
import { showDateStep, showRecipientsStep, TITLE, writeText } from './create.fixtures.ts';

async function sealUntilTomorrow(page: Page): Promise<void> {
  await showRecipientsStep(page);
  await showDateStep(page);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await getButton(page, /^Seal until/).click();
}

test('sealing with uploads', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/create' });
  let chunkCount = 0;
  async function holdThirdChunk(route: Route): Promise<void> {
    const isChunk = route.request().method() === 'PATCH';
    if (isChunk) chunkCount += 1;
    if (!isChunk || chunkCount !== 3) await route.continue();
  }
  await page.route(`${server.apiUrl}/**`, holdThirdChunk);
  await writeText(page);
  await getButton(page, 'Photo').click();
  await phone.pickFiles(
    getButton(page, /library/i),
    await createPhotos(['lake', 'blue', 'sunset']),
  );
  await sealUntilTomorrow(page);
  await expect(page.getByText(/Uploading 3 of 3/)).toBeVisible();
  await captureBothSizes(page, 'create/sealing');

  await phone.updateSettings({ isOnline: false });
  await captureState(page, 'create/sealing-offline');

  server.clock.advance(DAY_MS);
  await phone.updateSettings({ isOnline: true });
  await expect(page.getByText(/now too soon/)).toBeVisible();
  await captureState(page, 'create/sealing-date-expired');
});

test('a seal that fails', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/create' });
  await failRequests(page, `${server.apiUrl}/capsules/*/seal`);
  await writeText(page);
  await sealUntilTomorrow(page);
  await expect(page.getByRole('heading', { name: 'Not sealed yet' })).toBeVisible();
  await captureBothSizes(page, 'create/sealing-failed');

  await page.route(`${server.apiUrl}/capsules/*/seal`, async (route) => {
    await page.route(`${server.apiUrl}/**`, (laterRoute) => laterRoute.abort());
    await route.abort();
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Lost the connection')).toBeVisible();
  await captureState(page, 'create/sealing-unconfirmed');
});

test('drafts that another phone closed', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  const { id } = await server.createCapsule({ creator: mia, status: 'draft', title: TITLE });
  await phone.launch({ user: mia });
  await page.getByText(TITLE).click();
  await phone.updateSettings({ isOnline: false });
  await writeText(page, TITLE, 'One more thing: the cherries were sour.');
  await mia.api.request('DELETE', `/capsules/${id}`);
  await phone.updateSettings({ isOnline: true });
  await expect(page.getByText(/Your latest changes are kept/)).toBeVisible();
  await captureState(page, 'create/other-phone-recovered');
});

for (const [state, method, action] of [
  ['sealed', 'POST', '/seal'],
  ['deleted', 'DELETE', ''],
] as const) {
  test(`an open draft that another phone ${state}`, async ({ server, phone, page }) => {
    const mia = await server.createUser('mia');
    const { id } = await server.createCapsule({ creator: mia, status: 'draft', title: TITLE });
    await phone.launch({ user: mia });
    await page.getByText(TITLE).click();
    await phone.updateSettings({ isOnline: false });
    const unlockAt = new Date(server.clock.getTimeMs() + DAY_MS).toISOString();
    const json = { title: TITLE, unlockAt, recipientIds: [], attachmentIds: [] };
    await mia.api.request(method, `/capsules/${id}${action}`, { json });
    await phone.updateSettings({ isOnline: true });
    await expect(page.getByText(/^(Already sealed|Draft deleted)$/)).toBeVisible();
    await captureState(page, `create/other-phone-${state}`);
  });
}
