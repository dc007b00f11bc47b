import { CapsuleContent, CapsulePage } from '@capsule/contract';

import type { DevUser } from '../../dev/client/users.ts';
import { createPhoto } from '../../dev/demo/attachments.ts';
import { DAY_MS, MINUTE_MS } from '../../dev/durations.ts';
import {
  addCurrentLocation,
  chooseRecipient,
  getButton,
  getLibraryItem,
  getSealButton,
  getVisibleText,
  sealDraft,
  sealUntilTomorrow,
  startDraft,
} from '../support/appActions.ts';
import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';

const TITLE = 'First week in the flat';

async function pickUnlockTime(phone: Phone, timeMs: number) {
  await getButton(phone.page, /^Date/).click();
  await phone.confirmPicker('date', new Date(timeMs));
  await getButton(phone.page, /^Time/).click();
  await phone.confirmPicker('time', new Date(timeMs));
}

test.describe('2. Private capsule', () => {
  test('waits with a countdown of about 24 hours and no recipients', async ({
    server,
    phone,
    page,
  }) => {
    await phone.launch({ user: await server.createUser('mia') });
    await startDraft(page, TITLE, 'One chair, two mugs, no curtains.');
    await chooseRecipient(page);
    await pickUnlockTime(phone, Date.now() + DAY_MS);

    await sealDraft(page);
    await getButton(page, 'Back').click();

    await expect(getLibraryItem(page, TITLE)).toContainText(/23h 5\dm/);
    await expect(getLibraryItem(page, TITLE)).toContainText('Just you');
  });
});

test.describe('3. Date too soon', () => {
  test('a time 30 minutes ahead disables Seal and shows the reason', async ({
    server,
    phone,
    page,
  }) => {
    await phone.launch({ user: await server.createUser('mia') });
    await startDraft(page, TITLE);
    await chooseRecipient(page);

    await pickUnlockTime(phone, Date.now() + 30 * MINUTE_MS);

    await expect(getVisibleText(page, 'Choose a time at least 1 hour ahead')).toBeVisible();
    await expect(getSealButton(page)).toBeDisabled();
  });
});

test.describe('9. Offline draft', () => {
  let mia: DevUser;

  test.beforeEach(async ({ server, phone, page }) => {
    mia = await server.createUser('mia');
    await phone.launch({ user: mia, settings: { isOnline: false } });
    await startDraft(page, TITLE);
    await getButton(page, 'Photo').click();
    await phone.pickFiles(getButton(page, /^Choose from library/), [await createPhoto()]);
    await expect(getButton(page, /waiting for a connection$/)).toBeVisible();
    await page.goto('/');
  });

  test('the draft and its photo persist after a restart', async ({ page }) => {
    await getLibraryItem(page, TITLE).click();

    const photo = getButton(page, /waiting for a connection$/).locator('img');
    await expect(photo).toHaveJSProperty('complete', true);
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('the upload finishes once the connection returns', async ({ phone }) => {
    await phone.updateSettings({ isOnline: true });

    await expect.poll(() => listDraftUploadStates(mia)).toEqual(['uploaded']);
  });
});

test.describe('10. Weather', () => {
  test.beforeEach(async ({ server, phone, page }) => {
    await phone.launch({ user: await server.createUser('mia') });
    await startDraft(page, TITLE);
    await addCurrentLocation(page);
  });

  test('shows the temperature and conditions of the location', async ({ server, page }) => {
    const weather = await server.weatherSource.getCurrentWeather(38.7223, -9.1393);

    await getButton(page, 'Weather').click();

    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText(`${Math.round(weather?.tempC ?? NaN)}°`);
    await expect(sheet).toContainText(`${weather?.condition} ·`);
  });

  test('a blocked provider shows "Weather unavailable"', async ({ server, page }) => {
    server.weatherSource.isFailing = true;

    await getButton(page, 'Weather').click();

    await expect(getVisibleText(page, 'Weather unavailable')).toBeVisible();
  });

  test('a blocked provider does not prevent sealing', async ({ server, page }) => {
    server.weatherSource.isFailing = true;
    await getButton(page, 'Weather').click();
    await getVisibleText(page, 'Weather unavailable').waitFor();
    await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
    await chooseRecipient(page);

    await sealUntilTomorrow(page);

    await expect(page.getByRole('timer')).toBeVisible();
  });
});

async function listDraftUploadStates({ api }: DevUser) {
  const { capsules } = await api.requestJson('GET', '/capsules?tab=drafts', CapsulePage);
  const contents = await Promise.all(
    capsules.map(({ id }) => api.requestJson('GET', `/capsules/${id}/content`, CapsuleContent)),
  );
  return contents.flatMap(({ attachments }) => attachments.map(({ uploadState }) => uploadState));
}
