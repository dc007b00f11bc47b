import { expect, type Page } from '@playwright/test';

import { createFile, createPhotos } from '../../dev/demo/attachments.ts';
import { createDemoUsers } from '../../dev/demo/seedDemoData.ts';
import { getButton, getVisibleText, selectTab, submitSheet } from './appActions.ts';
import type { TestServer } from './createTestServer.ts';
import type { Phone } from './Phone.ts';

interface TourContext {
  server: TestServer;
  phone: Phone;
  page: Page;
  /** Called once for each screen or sheet, while it is displayed. */
  inspectScreen: (name: string) => Promise<void>;
}

/** Together, these visit the main screens and sheets of every area. Each launches `phone`. */
export const SCREEN_TOURS: Record<string, (context: TourContext) => Promise<void>> = {
  'sign in': visitSignIn,
  library: visitLibrary,
  create: visitCreate,
  capsule: visitCapsules,
  'contacts and profile': visitContactsAndProfile,
};

async function visitSignIn({ server, phone, page, inspectScreen }: TourContext): Promise<void> {
  const email = 'mia@example.com';
  await phone.launch();
  await page.getByLabel('Email').fill(email);
  await inspectScreen('sign-in-email');

  const code = await server.receiveCode(email, () => getButton(page, 'Send me a code').click());
  await page.getByLabel('Code', { exact: true }).fill(code.slice(0, 4));
  await inspectScreen('sign-in-code');

  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('Name').fill('Mia Duarte');
  await page.getByLabel('Handle', { exact: true }).fill('mia_2');
  await waitForText(page, 'Available');
  await inspectScreen('sign-in-handle');
}

async function visitLibrary({ server, phone, page, inspectScreen }: TourContext): Promise<void> {
  const { mia } = await server.seedDemoData();
  await phone.launch({ user: mia, settings: { notificationPermission: 'denied' } });
  await waitForText(page, 'Notifications are off');
  await inspectScreen('library-waiting');
  await scrollToCenter(page, 'Sunday pancakes');
  await inspectScreen('library-waiting-scrolled');

  await selectTab(page, 'Opened');
  await scrollToCenter(page, 'Our terrible band');
  await inspectScreen('library-opened');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search capsules').fill('Noor');
  await waitForText(page, 'The long way home');
  await inspectScreen('library-search');
}

async function visitCreate({ server, phone, page, inspectScreen }: TourContext): Promise<void> {
  const { mia, sam } = await createDemoUsers(server);
  await phone.launch({ user: mia, path: '/create' });
  await page.getByRole('textbox', { name: 'Title' }).fill('The long way home');
  await inspectScreen('create-blank');
  await getButton(page, 'Weather').click();
  await waitForText(page, 'Add a place first');
  await inspectScreen('create-notice');

  await getButton(page, 'Photo').click();
  await waitForText(page, 'Choose from library');
  await inspectScreen('create-photo-sheet');
  await phone.pickFiles(getButton(page, 'Choose from library'), await createPhotos(['lake']));
  await phone.pickFiles(getButton(page, 'File'), [createFile()]);

  await getButton(page, 'Voice').click();
  await waitForText(page, '0:02');
  await inspectScreen('create-voice-sheet');
  await submitSheet(page, 'Keep');

  await getButton(page, 'Place').click();
  await page.getByLabel('Place name').fill('Porto');
  await inspectScreen('create-location-sheet');
  await submitSheet(page, 'Add place');

  await getButton(page, 'Weather').click();
  await waitForText(page, 'Typical for');
  await inspectScreen('create-weather-sheet');
  await submitSheet(page, 'Add weather');

  await getButton(page, 'Music').click();
  await page.getByRole('textbox', { name: 'Song' }).fill('Harbour Lights');
  await page.getByLabel('Artist').fill('The Late Ferries');
  await inspectScreen('create-music-sheet');
  await submitSheet(page, 'Add song');
  await scrollToCenter(page, 'bus-timetable');
  await inspectScreen('create-attachments');

  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: sam.displayName }).click();
  await inspectScreen('create-recipients');

  await getButton(page, 'Next').click();
  await waitForText(page, 'When should it open?');
  await inspectScreen('create-date');
  await scrollToCenter(page, '10 years');
  await inspectScreen('create-date-presets');
}

async function visitCapsules({ server, phone, page, inspectScreen }: TourContext): Promise<void> {
  const { mia, getCapsule } = await server.seedDemoData();
  await phone.launch({ user: mia, path: `/capsule/${getCapsule('The power cut').id}` });
  await waitForText(page, 'Inside');
  await inspectScreen('capsule-sealed');
  await scrollToCenter(page, 'Inside');
  await inspectScreen('capsule-sealed-details');
  await getButton(page, 'Cancel capsule').click();
  await waitForText(page, 'Cancel this capsule?');
  await inspectScreen('capsule-sealed-cancel-sheet');

  await page.goto(`/capsule/${getCapsule('Our terrible band').id}`);
  await waitForText(page, 'Open on my own');
  await inspectScreen('capsule-ready');

  await page.goto(`/capsule/${getCapsule('The long way home').id}`);
  await waitForText(page, 'Open in Maps');
  await inspectScreen('capsule-opened');
  await scrollToCenter(page, 'As remembered');
  await inspectScreen('capsule-opened-cards');
  await scrollToCenter(page, 'Answer with a new capsule');
  await inspectScreen('capsule-opened-replies');

  await getButton(page, 'Video 4 of 4').click();
  await expect(page.getByRole('tab', { name: 'Video 4 of 4' })).toBeVisible();
  await inspectScreen('capsule-viewer');
}

async function visitContactsAndProfile(context: TourContext): Promise<void> {
  const { server, phone, page, inspectScreen } = context;
  const { mia, jonas } = await createDemoUsers(server);
  await phone.launch({ user: mia, path: '/contacts' });
  await waitForText(page, jonas.displayName);
  await inspectScreen('contacts');

  await getButton(page, `More options for ${jonas.displayName}`).click();
  await waitForText(page, 'Report Jonas');
  await inspectScreen('contacts-menu');
  await getButton(page, 'Report Jonas').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await inspectScreen('contacts-report-sheet');

  await page.goto('/profile');
  await waitForText(page, 'Appearance');
  await inspectScreen('profile');
  await scrollToCenter(page, 'Export my capsules');
  await inspectScreen('profile-scrolled');
  await getButton(page, 'Delete account').click();
  await waitForText(page, 'Email me a code');
  await inspectScreen('profile-delete');
}

async function waitForText(page: Page, text: string): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

async function scrollToCenter(page: Page, text: string): Promise<void> {
  await getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}
