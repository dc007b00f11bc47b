import type { Capsule } from '@capsule/contract';

import type { DevUser } from '../../dev/client/users.ts';
import { createPhoto } from '../../dev/demo/attachments.ts';
import { DAY_MS, MINUTE_MS } from '../../dev/durations.ts';
import { getButton, getLibraryItem, getVisibleText, selectTab } from '../support/appActions.ts';
import { expect, test } from '../support/fixtures.ts';

const NOTE = 'We shared one bag of cherries.';

let mia: DevUser;
let sam: DevUser;
let capsule: Capsule;

test.beforeEach(async ({ server }) => {
  [mia, sam] = await Promise.all([server.createUser('mia'), server.createUser('sam')]);
});

async function buildSharedCapsuleOptions() {
  return { creator: mia, recipients: [sam], note: NOTE, attachments: [await createPhoto()] };
}

test.describe('4. Hidden contents', () => {
  test.beforeEach(async ({ server, phone }) => {
    await phone.launch({ user: sam });
    await phone.waitForPushRegistration();
    capsule = await server.createCapsule(await buildSharedCapsuleOptions());
  });

  test('the recipient gets a notification that leads to the capsule', async ({ phone, page }) => {
    await phone.getNotificationBanner('New capsule').click();

    await expect(page).toHaveURL(`/capsule/${capsule.id}`);
  });

  test('the recipient sees the title and countdown, but no note or media', async ({ page }) => {
    await page.goto(`/capsule/${capsule.id}`);

    await expect(getVisibleText(page, capsule.title)).toBeVisible();
    await expect(page.getByRole('timer')).toBeVisible();
    await expect(page.getByText(NOTE)).toHaveCount(0);
    await expect(page.locator('img[src*="/media/"]')).toHaveCount(0);
  });
});

test.describe('5. Unlock', () => {
  test.beforeEach(async ({ server }) => {
    const schedule = { unlocksInMs: 2 * MINUTE_MS, sealedForMs: DAY_MS };
    capsule = await server.createCapsule({ ...(await buildSharedCapsuleOptions()), ...schedule });
  });

  for (const role of ['creator', 'recipient']) {
    test(`the ${role} is notified and sees the full contents`, async ({ server, phone, page }) => {
      await phone.launch({ user: role === 'creator' ? mia : sam });
      await phone.waitForPushRegistration();

      server.clock.advance(2 * MINUTE_MS);
      await phone.getNotificationBanner('Ready to open').click();
      await getButton(page, 'Open on my own').click();

      await expect(getVisibleText(page, NOTE)).toBeVisible();
      await expect(getButton(page, 'Cover: Photo 1 of 1')).toBeVisible();
    });
  }
});

test.describe('6. Cancel', () => {
  test.beforeEach(async ({ server, phone, page }) => {
    capsule = await server.createCapsule(await buildSharedCapsuleOptions());
    await phone.launch({ user: mia, path: `/capsule/${capsule.id}` });
    await getButton(page, 'Cancel capsule').click();
    await getButton(page, 'Yes, cancel capsule').click();
    await expect(getVisibleText(page, 'Cancelled by creator')).toBeVisible();
  });

  test('the recipient also sees "Cancelled by creator"', async ({ createPhone }) => {
    const recipientPhone = await createPhone();

    await recipientPhone.launch({ user: sam, path: `/capsule/${capsule.id}` });

    await expect(getVisibleText(recipientPhone.page, 'Cancelled by creator')).toBeVisible();
  });

  test('the content request is forbidden to both members', async () => {
    const responses = await Promise.all(
      [mia, sam].map(({ api }) => api.sendRequest('GET', `/capsules/${capsule.id}/content`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([403, 403]);
  });
});

test.describe('7. No cancel after unlock', () => {
  test.beforeEach(async ({ server }) => {
    capsule = await server.createCapsule({ creator: mia, recipients: [sam], status: 'unlocked' });
  });

  test('the creator sees no Cancel control', async ({ phone, page }) => {
    await phone.launch({ user: mia, path: `/capsule/${capsule.id}` });

    await expect(getButton(page, 'Open on my own')).toBeVisible();
    await expect(getButton(page, /cancel/i)).toHaveCount(0);
  });

  test('the cancel call is rejected', async () => {
    const response = await mia.api.sendRequest('POST', `/capsules/${capsule.id}/cancel`);

    expect(response.status).toBe(409);
  });
});

test.describe('11. Save', () => {
  test('a starred capsule appears in Saved', async ({ server, phone, page }) => {
    capsule = await server.createCapsule({ creator: mia, status: 'unlocked', openedBy: [mia] });
    await phone.launch({ user: mia });
    await selectTab(page, 'Opened');
    await getLibraryItem(page, capsule.title).click();

    await getButton(page, 'Save capsule').click();
    await getButton(page, 'Back').click();
    await selectTab(page, 'Saved');

    await expect(page.getByRole('tab', { name: 'Saved' })).toHaveAttribute('aria-selected', 'true');
    await expect(getLibraryItem(page, capsule.title)).toBeVisible();
  });

  test('unstarring removes it from Saved', async ({ server, phone, page }) => {
    const activity = { openedBy: [mia], savedBy: [mia] };
    capsule = await server.createCapsule({ creator: mia, status: 'unlocked', ...activity });
    await phone.launch({ user: mia });
    await selectTab(page, 'Saved');
    await getLibraryItem(page, capsule.title).click();

    await getButton(page, 'Remove from Saved').click();
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
  });
});
