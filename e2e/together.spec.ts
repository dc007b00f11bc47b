import type { Page } from '@playwright/test';

import type { CapsuleOptions } from '../dev/client/createCapsule.ts';
import { DAY_MS } from '../dev/durations.ts';
import { getButton, getVisibleText } from './support/appActions.ts';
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
  await getButton(page, 'Send reply').click();
}

async function openAlone(page: Page) {
  await getButton(page, 'Open on my own').click();
}

test('two members see each other', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');

  await expect(miaPage.getByLabel('Sam, here')).toBeVisible();
  await expect(samPage.getByLabel('Mia, here')).toBeVisible();
});

test('one tap opens the capsule on both phones', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');

  await getButton(miaPage, 'Open together with Sam').click();

  await expect(samPage.getByText('Mia started the countdown')).toBeVisible();
  for (const page of [miaPage, samPage]) {
    await expect(getVisibleText(page, NOTE)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Opened together' })).toBeVisible();
  }
});

test('each member receives the reply of the other', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');
  await openAlone(miaPage);
  await getButton(samPage, 'Open capsule').click();

  await sendReply(samPage, 'I had forgotten the cherries.');
  await sendReply(miaPage, 'Same walk next June.');

  await expect(miaPage.getByText('I had forgotten the cherries.')).toBeVisible();
  await expect(samPage.getByText('Same walk next June.')).toBeVisible();
});

test('both sealed screens become ready at the unlock time', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'sealed');
  await expect(miaPage.getByLabel('Sam, here')).toBeVisible();

  server.clock.advance(DAY_MS);

  await expect(getButton(miaPage, 'Open together with Sam')).toBeVisible();
  await expect(getButton(samPage, 'Open together with Mia')).toBeVisible();
});

test('opening alone leaves the capsule closed for the other member', async ({
  server,
  createPhone,
}) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');

  await openAlone(miaPage);

  await expect(samPage.getByLabel('Mia, opened')).toBeVisible();
  await expect(samPage.getByText(NOTE)).toBeHidden();
});

test('a member who leaves the screen is no longer present', async ({ server, createPhone }) => {
  const { miaPage, samPage } = await launchPhones(server, createPhone, 'unlocked');
  await expect(miaPage.getByLabel('Sam, here')).toBeVisible();

  await getButton(samPage, 'Back').click();

  await expect(miaPage.getByLabel('Sam, not yet')).toBeVisible();
});
