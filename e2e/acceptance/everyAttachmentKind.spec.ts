import type { Page } from '@playwright/test';

import { addContacts } from '../../dev/client/users.ts';
import { createFile, createPhoto, createVideo } from '../../dev/demo/attachments.ts';
import { DAY_MS } from '../../dev/durations.ts';
import {
  addCurrentLocation,
  chooseRecipient,
  getButton,
  getLibraryItem,
  getVisibleText,
  sealUntilTomorrow,
  selectTab,
  startDraft,
  submitSheet,
} from '../support/appActions.ts';
import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';

const TITLE = 'The long way home';
const NOTE = 'We shared one bag of cherries.';
const FILE_NAME = '契約 #1 (copy).txt';

// The other tests reduce motion. This one runs the seal and open animations.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function addPickedFiles(phone: Phone) {
  const media = [await createPhoto(), await createVideo()];
  await getButton(phone.page, 'Photo').click();
  await phone.pickFiles(getButton(phone.page, /^Choose from library/), media);
  await expect(getButton(phone.page, /^Remove video/i)).toBeVisible();
  await phone.pickFiles(getButton(phone.page, 'File'), [createFile(FILE_NAME)]);
}

async function addVoiceNote(page: Page) {
  await getButton(page, 'Voice').click();
  await expect(page.getByRole('dialog')).toContainText(/0:0[1-9]|0:[1-5]\d/);
  await submitSheet(page, 'Keep');
}

async function addMusic(page: Page) {
  await getButton(page, 'Music').click();
  await page.getByRole('textbox', { name: 'Song' }).fill('Harbour Lights');
  await page.getByRole('textbox', { name: 'Artist' }).fill('The Late Ferries');
  await submitSheet(page, 'Add song');
}

async function addWeather(page: Page) {
  await getButton(page, 'Weather').click();
  await submitSheet(page, 'Add weather');
}

test('a recipient opens a capsule with all seven kinds of attachment', async ({
  server,
  phone,
  page,
  createPhone,
}) => {
  test.slow();
  const [mia, sam] = await Promise.all([server.createUser('mia'), server.createUser('sam')]);
  await addContacts(mia, [sam]);
  await phone.launch({ user: mia });
  await startDraft(page, TITLE, NOTE);
  await addPickedFiles(phone);
  await addVoiceNote(page);
  await addCurrentLocation(page);
  await addMusic(page);
  await addWeather(page);
  await chooseRecipient(page, sam.displayName);
  await sealUntilTomorrow(page);
  await page.close();

  server.clock.advance(2 * DAY_MS);
  await server.unlockDueCapsules();
  const recipientPhone = await createPhone();
  const recipientPage = recipientPhone.page;
  await recipientPhone.launch({ user: sam });
  await selectTab(recipientPage, 'Opened');
  await getLibraryItem(recipientPage, TITLE).click();
  await getButton(recipientPage, 'Open on my own').click();

  await expect(getVisibleText(recipientPage, NOTE)).toBeVisible();
  const cover = getButton(recipientPage, 'Cover: Photo 1 of 2').locator('img').last();
  await expect(cover).not.toHaveJSProperty('naturalWidth', 0);
  await expect(getButton(recipientPage, 'Video 2 of 2')).toBeVisible();
  await expect(getButton(recipientPage, /^Play voice note/i)).toBeVisible();
  await expect(getButton(recipientPage, `Open ${FILE_NAME}`)).toBeVisible();
  await expect(recipientPage.getByLabel('Open Alfama, Lisbon in Maps')).toBeVisible();
  await expect(getVisibleText(recipientPage, 'Harbour Lights')).toBeVisible();
  await expect(getVisibleText(recipientPage, /^Typical for/)).toBeVisible();
});
