import type { Page } from '@playwright/test';

import { signIn } from '../dev/client/users.ts';
import { getButton } from './support/appActions.ts';
import type { TestServer } from './support/createTestServer.ts';
import { expect, test } from './support/fixtures.ts';

const NEW_EMAIL = 'mia@duarte.example';

async function changeEmail(server: TestServer, page: Page) {
  await getButton(page, /^Email,/).click();
  await page.getByLabel('New email').fill(NEW_EMAIL);
  const code = await server.receiveCode(NEW_EMAIL, () => getButton(page, 'Send me a code').click());
  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect(getButton(page, `Email, ${NEW_EMAIL}`)).toBeVisible();
}

async function deleteAccount(server: TestServer, page: Page, email: string, choiceLabel: string) {
  await getButton(page, 'Delete account').click();
  await page.getByRole('radio', { name: choiceLabel }).click();
  const code = await server.receiveCode(email, () => getButton(page, 'Email me a code').click());
  await page.getByLabel('Code', { exact: true }).fill(code);
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
}

test.describe('email change', () => {
  test('lets the new address sign in to the same account', async ({ server, phone, page }) => {
    const mia = await server.createUser('mia');
    await phone.launch({ user: mia, path: '/profile' });

    await changeEmail(server, page);

    expect((await signIn(server, NEW_EMAIL)).user.id).toBe(mia.id);
  });

  test('signs out the other phone', async ({ server, phone, page, createPhone }) => {
    const mia = await server.createUser('mia');
    const otherPhone = await createPhone();
    await otherPhone.launch({ user: await server.createUser('mia') });
    await phone.launch({ user: mia, path: '/profile' });

    await changeEmail(server, page);

    await otherPhone.page.reload();
    await expect(otherPhone.page.getByText('You’ve been signed out')).toBeVisible();
  });
});

test.describe('account deletion', () => {
  for (const [choiceLabel, expectedText] of [
    ['Let people keep them', 'From Deleted account'],
    ['Erase them for everyone', 'No capsules yet'],
  ]) {
    test(`with "${choiceLabel}" shows the recipient "${expectedText}"`, async ({
      server,
      phone,
      page,
      createPhone,
    }) => {
      const mia = await server.createUser('mia');
      const sam = await server.createUser('sam');
      await server.createCapsule({ creator: mia, recipients: [sam] });
      await phone.launch({ user: mia, path: '/profile' });

      await deleteAccount(server, page, mia.email, choiceLabel);

      const samPhone = await createPhone();
      await samPhone.launch({ user: sam });
      await expect(samPhone.page.getByText(expectedText)).toBeVisible();
    });
  }
});
