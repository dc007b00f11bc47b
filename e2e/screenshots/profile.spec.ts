import type { Page } from '@playwright/test';

import { createDemoUsers } from '../../dev/demo/seedDemoData.ts';
import { captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('overview and sheets', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/profile' });
  await captureState(page, 'profile/overview');

  for (const [state, rowLabel, cancelLabel] of [
    ['export', 'Export my capsules', 'Cancel'],
    ['other-devices', 'Sign out other devices', 'Cancel'],
    ['sign-out', 'Sign out', 'Stay signed in'],
  ]) {
    await clickButton(page, rowLabel);
    await captureState(page, `profile/sheet-${state}`);
    await clickButton(page, cancelLabel);
  }

  await phone.updateSettings({ isOnline: false, notificationPermission: 'denied' });
  await page.goto('/create');
  await page.getByLabel('Title').fill('Grandad’s soup recipe');
  await page.goto('/profile');
  await expect(page.getByRole('button', { name: 'Notifications, Off' })).toBeVisible();
  await captureState(page, 'profile/overview-offline-notifications-off');
  await clickButton(page, 'Sign out');
  await expect(page.getByText('1 unsent draft')).toBeVisible();
  await captureState(page, 'profile/sheet-sign-out-unsent-drafts');
});

test('name and email', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/profile' });
  await clickButton(page, /^Name/);
  await captureState(page, 'profile/name');
  await clickButton(page, 'Back');

  await clickButton(page, /^Email/);
  await page.getByLabel('New email').fill('mia@duarte.example');
  await captureState(page, 'profile/email');
  await clickButton(page, 'Send me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureState(page, 'profile/email-code');
});

test('blocked people', async ({ server, phone, page }) => {
  const { mia, jonas, ren } = await createDemoUsers(server);
  await phone.launch({ user: mia, path: '/account/blocked' });
  await expect(page.getByText('No one is blocked')).toBeVisible();
  await captureState(page, 'profile/blocked-empty');

  for (const { id } of [jonas, ren]) await mia.api.request('PUT', `/blocks/${id}`);
  await page.reload();
  await expect(page.getByText(jonas.displayName)).toBeVisible();
  await captureState(page, 'profile/blocked');
});

test('account deletion', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/account/delete' });
  await captureState(page, 'profile/delete');
  await page.getByRole('radio', { name: 'Let people keep them' }).click();
  await captureState(page, 'profile/delete', { isSmall: true });

  await clickButton(page, 'Email me a code');
  await page.getByLabel('Code', { exact: true }).fill('481623');
  await captureState(page, 'profile/delete-code');
  await captureState(page, 'profile/delete-code', { isSmall: true });
});

test('long name', async ({ server, phone, page }) => {
  const user = await server.createUser({
    handle: 'maximiliana_wolfesch',
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
    email: 'maximiliana.wolfeschlegelsteinhausen@correio.example.com',
  });
  await phone.launch({ user, path: '/profile' });
  await captureState(page, 'profile/overview-long-name');
  await captureState(page, 'profile/overview-long-name', { isSmall: true });
});
