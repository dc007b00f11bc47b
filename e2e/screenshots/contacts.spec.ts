import { addContacts } from '../../dev/client/users.ts';
import { createDemoUsers } from '../../dev/demo/seedDemoData.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/routeRequests.ts';

test('list and search', async ({ server, phone, page }) => {
  const { mia, noor } = await createDemoUsers(server);
  await server.createUser({ handle: 'ines', displayName: 'Inês Carvalho' });
  await phone.launch({ user: mia, path: '/contacts' });
  await expect(page.getByText(noor.displayName)).toBeVisible();
  await captureState(page, 'contacts/list');

  for (const [state, text, expectedText] of [
    ['result', 'ines', 'Inês Carvalho'],
    ['not-found', 'inez', 'No one has the handle'],
    ['yourself', mia.handle, 'That’s you'],
    ['already-added', noor.handle, 'already in your contacts'],
    ['invalid', 'inês c', 'A handle is'],
  ]) {
    await page.getByLabel('Search by handle').fill(text);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureState(page, `contacts/search-${state}`);
  }

  await page.getByRole('button', { name: 'Clear search' }).click();
  await phone.updateSettings({ isOnline: false });
  await captureState(page, 'contacts/list-offline');

  await page.getByLabel('Search by handle').fill('tomas');
  await expect(page.getByText('Connect to find someone new')).toBeVisible();
  await captureState(page, 'contacts/search-offline');
});

test('menu', async ({ server, phone, page }) => {
  const { mia, jonas } = await createDemoUsers(server);
  await phone.launch({ user: mia, path: '/contacts' });
  const menuButton = page.getByRole('button', { name: `More options for ${jonas.displayName}` });

  await menuButton.click();
  await captureState(page, 'contacts/menu');

  await page.getByRole('button', { name: 'Remove from contacts' }).click();
  await expect(page.getByText('Remove Jonas?')).toBeVisible();
  await captureState(page, 'contacts/menu-remove');
  await page.getByRole('button', { name: 'Keep' }).click();

  await menuButton.click();
  await page.getByRole('button', { name: 'Report Jonas' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureBothSizes(page, 'contacts/menu-report');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });

  await menuButton.click();
  await page.getByRole('button', { name: 'Block Jonas' }).click();
  await expect(page.getByText('Block Jonas?')).toBeVisible();
  await captureState(page, 'contacts/menu-block');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('· Blocked')).toBeVisible();
  await captureState(page, 'contacts/list-blocked');
});

test('no data', async ({ server, phone, page }) => {
  const contactsUrl = `${server.apiUrl}/contacts`;
  await stallRequests(page, contactsUrl);
  await phone.launch({ user: await server.createUser('mia'), path: '/contacts' });
  await captureState(page, 'contacts/first-load');

  await failRequests(page, contactsUrl);
  await page.reload();
  await expect(page.getByText('Your contacts didn’t load')).toBeVisible({ timeout: 15_000 });
  await captureState(page, 'contacts/first-load-failed');

  await page.unroute(contactsUrl);
  await phone.updateSettings({ isOnline: false });
  await page.reload();
  await expect(page.getByText('Your contacts will appear')).toBeVisible();
  await captureState(page, 'contacts/first-load-offline');

  await phone.updateSettings({ isOnline: true });
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureBothSizes(page, 'contacts/empty');
});

test('long names', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  for (const profile of [
    {
      handle: 'maximiliana_wolfesch',
      displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
    },
    { handle: 'haruka', displayName: '佐藤 はるか 🌸' },
    { handle: 'abdulrahman', displayName: 'عبد الرحمن بن خالد الهاشمي' },
    { handle: 'joe', displayName: 'Jo' },
  ]) {
    await addContacts(mia, [await server.createUser(profile)]);
  }
  await phone.launch({ user: mia, path: '/contacts' });
  await expect(page.getByText('@haruka')).toBeVisible();
  await captureBothSizes(page, 'contacts/long-names');
});
