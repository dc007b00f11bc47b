import { getLatestUnlockTimeMs } from '@capsule/contract';

import { addContacts } from '../../dev/client/users.ts';
import {
  createLocation,
  createPhotos,
  createVoiceNote,
  createWeather,
} from '../../dev/demo/attachments.ts';
import { createDemoUsers } from '../../dev/demo/seedDemoData.ts';
import { MINUTE_MS } from '../../dev/durations.ts';
import { getButton } from '../support/appActions.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests } from '../support/routeRequests.ts';
import { NOTE, showDateStep, showRecipientsStep, TITLE, writeText } from './create.fixtures.ts';

test('the three steps', async ({ server, phone, page }) => {
  const { mia, sam } = await createDemoUsers(server);
  const photos = await createPhotos(['lake', 'blue', 'sunset']);
  const draft = await server.createCapsule({
    creator: mia,
    recipients: [sam],
    status: 'draft',
    title: TITLE,
    note: NOTE,
    color: 'sky',
    attachments: [...photos, createVoiceNote(42), createLocation(), createWeather()],
  });
  await phone.launch({ user: mia });
  await page.getByText(draft.title).click();
  await expect(page.getByText('Draft saved')).toBeVisible();
  await captureBothSizes(page, 'create/write');

  await getButton(page, 'Delete draft').click();
  await captureState(page, 'create/write-delete');
  await getButton(page, 'Keep writing').click();

  await showRecipientsStep(page);
  await page.getByRole('checkbox', { name: /Noor/ }).click();
  await captureBothSizes(page, 'create/recipients');

  await showDateStep(page);
  await page.getByRole('radio', { name: '1 year' }).click();
  await captureBothSizes(page, 'create/date');
});

test('a blank draft and a user without contacts', async ({ server, phone, page }) => {
  const mia = await server.createUser('mia');
  await server.createUser('ren');
  await phone.launch({ user: mia, path: '/create' });
  await page.getByRole('radio', { name: 'Honey envelope' }).click();
  await captureBothSizes(page, 'create/write-blank');

  await getButton(page, 'Next').click();
  await captureState(page, 'create/write-no-title');

  await writeText(page);
  await showRecipientsStep(page);
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureState(page, 'create/recipients-no-contacts');

  await page.getByLabel('Search by handle').fill('nobody');
  await expect(page.getByText(/No one has the handle/)).toBeVisible();
  await captureState(page, 'create/recipients-not-found');

  await page.getByLabel('Search by handle').fill('ren_s');
  await expect(page.getByRole('checkbox', { name: /Ren/ })).toBeVisible();
  await captureState(page, 'create/recipients-found');
});

test('contacts that are loading or failed', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/create' });
  await failRequests(page, `${server.apiUrl}/contacts`);
  await writeText(page);
  await showRecipientsStep(page);
  await captureState(page, 'create/recipients-loading');

  await expect(page.getByText('Couldn’t load your contacts.')).toBeVisible({ timeout: 15_000 });
  await captureState(page, 'create/recipients-error');
});

test('dates out of range, and offline', async ({ server, phone, page }) => {
  await phone.launch({ user: await server.createUser('mia'), path: '/create' });
  await writeText(page);
  await phone.updateSettings({ isOnline: false });
  await captureState(page, 'create/write-offline');
  await showRecipientsStep(page);
  await captureState(page, 'create/recipients-offline');
  await showDateStep(page);
  await captureState(page, 'create/date-offline');
  await phone.updateSettings({ isOnline: true });

  async function pickDateTime(timeMs: number) {
    await getButton(page, /^Date,/).click();
    await phone.confirmPicker('date', new Date(timeMs));
    await getButton(page, /^Time,/).click();
    await phone.confirmPicker('time', new Date(timeMs));
  }

  await pickDateTime(server.clock.getTimeMs() + 30 * MINUTE_MS);
  await expect(page.getByText('Choose a time at least 1 hour ahead')).toBeVisible();
  await captureState(page, 'create/date-too-soon');

  await pickDateTime(getLatestUnlockTimeMs(server.clock.getTimeMs()) + 5 * MINUTE_MS);
  await expect(page.getByText('Choose a date within 25 years')).toBeVisible();
  await captureState(page, 'create/date-too-far');
});

test('the longest content', async ({ server, phone, page }) => {
  const displayNames = [
    'Maximiliana-Wilhelmina von Hohenzollern-Sigmaringe',
    'Bartholomew Featherstonehaugh-Cholmondeley III',
    'عبد الرحمن بن محمد بن خلدون الحضرمي',
    '勘解由小路 右衛門三郎',
    '🌻 Grandma Rosalind 🌻',
    ...[1, 2, 3, 4, 5, 6].map((number) => `Venkatanarasimharajuvaripeta Subrahmanyam ${number}`),
  ];
  const mia = await server.createUser('mia');
  const users = [];
  for (const [index, displayName] of displayNames.entries()) {
    users.push(await server.createUser({ handle: `a_very_long_handle${index}`, displayName }));
  }
  await addContacts(mia, users);
  const draft = await server.createCapsule({
    creator: mia,
    recipients: users.slice(0, 1),
    status: 'draft',
    title: TITLE,
  });
  await phone.launch({ user: mia });
  await page.getByText(draft.title).click();

  const title =
    'Everything we said on the last night in the old flat 最後の夜 🌙 before the vans came';
  const paragraph = `${NOTE}\n\n終バスを逃して、水辺を歩いて帰った。🍒\n\nفاتتنا الحافلة الأخيرة فمشينا بمحاذاة الماء.\n\n`;
  const note = [...paragraph.repeat(30)].slice(0, 5000).join('');
  await writeText(page, `${title} at dawn`, `${note} and more`);
  await page.getByRole('radio', { name: 'Sky envelope' }).click();
  await captureState(page, 'create/longest-write-over-limit');
  await writeText(page, title, note);
  await page.getByRole('radio', { name: 'Sky envelope' }).click();
  await captureBothSizes(page, 'create/longest-write');

  await showRecipientsStep(page);
  for (const { handle } of users.slice(1, 10)) {
    await page.getByRole('checkbox', { name: new RegExp(`@${handle}$`) }).click();
  }
  await page.getByText('Who is it for?').scrollIntoViewIfNeeded();
  await captureBothSizes(page, 'create/longest-recipients');

  await showDateStep(page);
  await getButton(page, /^Date,/).click();
  await phone.confirmPicker('date', new Date(new Date().getFullYear() + 20, 8, 28, 12));
  await captureBothSizes(page, 'create/longest-date');
});
