import { createDemoUsers } from '../../dev/demo/seedDemoData.ts';
import { getButton } from '../support/appActions.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/routeRequests.ts';

test('overview and sheets', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/profile' });
  await captureState(page, 'profile/overview');

  for (const [state, rowLabel, cancelLabel] of [
    ['export', 'Export my capsules', 'Cancel'],
    ['other-devices', 'Sign out other devices', 'Cancel'],
    ['sign-out', 'Sign out', 'Stay signed in'],
  ]) {
    await getButton(page, rowLabel).click();
    await captureState(page, `profile/sheet-${state}`);
    await getButton(page, cancelLabel).click();
  }

  await phone.updateSettings({ isOnline: false, notificationPermission: 'denied' });
  await page.goto('/create');
  await page.getByLabel('Title').fill('Grandad’s soup recipe');
  await page.goto('/profile');
  await expect(page.getByRole('button', { name: 'Notifications, Off' })).toBeVisible();
  await captureState(page, 'profile/overview-offline-notifications-off');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 unsent draft')).toBeVisible();
  await captureState(page, 'profile/sheet-sign-out-unsent-drafts');
});

test('name and email', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/profile' });
  await getButton(page, /^Name/).click();
  await captureState(page, 'profile/name');
  await getButton(page, 'Back').click();

  await getButton(page, /^Email/).click();
  await page.getByLabel('New email').fill('mia@duarte.example');
  await captureState(page, 'profile/email');
  await getButton(page, 'Send me a code').click();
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

  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Code', { exact: true }).fill('481623');
  await captureBothSizes(page, 'profile/delete-code');
});

test('long name', async ({ server, phone, page }) => {
  const user = await server.createUser({
    handle: 'maximiliana_wolfesch',
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
    email: 'maximiliana.wolfeschlegelsteinhausen@correio.example.com',
  });
  await phone.launch({ user, path: '/profile' });
  await captureBothSizes(page, 'profile/overview-long-name');
});

test('blocked people without a response', async ({ server, phone, page }) => {
  const blocksUrl = `${server.apiUrl}/blocks`;
  await stallRequests(page, blocksUrl);
  await phone.launch({ user: await server.createUser('mia'), path: '/account/blocked' });
  await captureState(page, 'profile/blocked-loading');

  await failRequests(page, blocksUrl);
  await page.reload();
  await expect(page.getByText('This list didn’t load')).toBeVisible();
  await captureState(page, 'profile/blocked-failed');

  await phone.updateSettings({ isOnline: false });
  await page.reload();
  await expect(page.getByText('This list will appear')).toBeVisible();
  await captureState(page, 'profile/blocked-offline');
});

test('forms that fail', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/account/name' });
  await phone.updateSettings({ isOnline: false });
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia Duarte Berg');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Couldn’t connect')).toBeVisible();
  await captureState(page, 'profile/name-failed');

  await page.goto('/account/email');
  await page.getByLabel('New email').fill('mia@duarte');
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await captureState(page, 'profile/email-invalid');
});
