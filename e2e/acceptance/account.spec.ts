import { getButton, getVisibleText, selectTab } from '../support/appActions.ts';
import { expect, test } from '../support/fixtures.ts';

test.describe('1. Sign-up', () => {
  test('a new account that sets its handle sees an empty Library', async ({
    server,
    phone,
    page,
  }) => {
    await phone.launch();

    await page.getByRole('textbox', { name: 'Email' }).fill('mia@example.com');
    const code = await server.receiveCode('mia@example.com', () =>
      getButton(page, 'Send me a code').click(),
    );
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await page.getByRole('textbox', { name: 'Name' }).fill('Mia Duarte');
    await page.getByRole('textbox', { name: 'Handle' }).fill('mia_2');
    await getButton(page, 'Continue').click();

    await expect(getVisibleText(page, 'No capsules yet')).toBeVisible();
  });
});

test.describe('8. One-tap send', () => {
  test('Send capsule opens Create with the saved contact chosen', async ({
    server,
    phone,
    page,
  }) => {
    await server.createUser('sam');
    await phone.launch({ user: await server.createUser('mia') });
    await selectTab(page, 'Contacts');
    await page.getByLabel('Search by handle').fill('sam_o');
    await getButton(page, 'Add Sam Okafor').click();

    await getButton(page, 'Send capsule to Sam Okafor').click();

    await expect(getButton(page, 'Recipients: Sam')).toBeVisible();
  });
});
