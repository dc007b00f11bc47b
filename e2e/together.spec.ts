import type { Page } from '@playwright/test';

import type { CapsuleOptions } from '../dev/client/createCapsule.ts';
import { DAY_MS } from '../dev/durations.ts';
import { getVisibleText } from './support/appActions.ts';
import type { TestServer } from './support/createTestServer.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/Phone.ts';

const NOTE = 'We missed the last bus.';

/** Shows Mia's capsule for Sam on a phone of each. */
async function launchPhones(
  server: TestServer,
  createPhone: () => Promise<Phone>,
  status: CapsuleOptions['status'],
) {
  const mia = await server.createUser('mia');
  const sam = await server.createUser('sam');
  const { id } = await server.createCapsule({
    creator: mia,
    recipients: [sam],
    note: NOTE,
    status,
  });
  const [miaPhone, samPhone] = [await createPhone(), await createPhone()];
  await miaPhone.launch({ user: mia, path: `/capsule/${id}` });
  await samPhone.launch({ user: sam, path: `/capsule/${id}` });
  return { miaPage: miaPhone.page, samPage: samPhone.page };
}

async function sendReply(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Reply' }).fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
}

test('two members see each other, open together and exchange replies', async ({
  server,
  createPhone,
}) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');

  await test.step('each sees the other', async () => {
    await expect(miaPage.getByLabel('Sam, here')).toBeVisible();
    await expect(samPage.getByLabel('Mia, here')).toBeVisible();
  });

  await test.step('one tap opens the capsule on both phones', async () => {
    await miaPage.getByRole('button', { name: 'Open together with Sam' }).click();
    await expect(samPage.getByText('Mia started the countdown')).toBeVisible();
    for (const page of [miaPage, samPage]) {
      await expect(getVisibleText(page, NOTE)).toBeVisible();
      await expect(page.getByRole('heading', { name: 'Opened together' })).toBeVisible();
    }
  });

  await test.step('each receives the reply of the other', async () => {
    await sendReply(samPage, 'I had forgotten the cherries.');
    await expect(miaPage.getByText('I had forgotten the cherries.')).toBeVisible();
    await sendReply(miaPage, 'Same walk next June.');
    await expect(samPage.getByText('Same walk next June.')).toBeVisible();
  });
});

test('both sealed screens become ready at the unlock time', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'sealed');
  await expect(miaPage.getByLabel('Sam, here')).toBeVisible();

  server.clock.advance(DAY_MS);

  await expect(miaPage.getByRole('button', { name: 'Open together with Sam' })).toBeVisible();
  await expect(samPage.getByRole('button', { name: 'Open together with Mia' })).toBeVisible();
});

test('opening alone leaves the capsule closed for the other member', async ({
  server,
  createPhone,
}) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');

  await miaPage.getByRole('button', { name: 'Open on my own' }).click();

  await expect(samPage.getByLabel('Mia, opened')).toBeVisible();
  await expect(samPage.getByText(NOTE)).toBeHidden();
});

test('a member who leaves the screen is no longer present', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');
  await expect(miaPage.getByLabel('Sam, here')).toBeVisible();

  await samPage.getByRole('button', { name: 'Back' }).click();

  await expect(miaPage.getByLabel('Sam, not yet')).toBeVisible();
});
