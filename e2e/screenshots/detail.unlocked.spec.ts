import { createAttachmentsOfEveryKind, createPhoto } from '../../dev/demo/attachments.ts';
import { getVisibleText } from '../support/appActions.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/routeRequests.ts';
import { scrollToComposer, test } from './detail.fixtures.ts';

const NOTE =
  'We missed the last bus and walked back along the water, sharing one bag of cherries. Nothing happened. I want to remember all of it.';

test('ready, alone and with others', async ({ page, members, showCapsule, connectMember }) => {
  const capsuleId = await showCapsule(members.mia, { status: 'unlocked' });
  await expect(page.getByRole('button', { name: 'Open on my own' })).toBeVisible();
  await captureState(page, 'detail/ready-alone');

  await connectMember(members.sam, capsuleId);
  const openButton = page.getByRole('button', { name: 'Open together with Sam' });
  await expect(openButton).toBeVisible();
  await captureBothSizes(page, 'detail/ready-with-others');

  // The countdown stays on screen for as long as the request that follows it has no response.
  await stallRequests(page, '**/open');
  await openButton.click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureState(page, 'detail/ready-countdown');
});

test('ready and private', async ({ page, phone, members, showCapsule }) => {
  await showCapsule(members.mia, {
    status: 'unlocked',
    recipients: [],
    color: 'rose',
    title: 'Read this at thirty',
  });
  await expect(page.getByRole('button', { name: 'Open capsule' })).toBeVisible();
  await captureState(page, 'detail/ready-private');

  await phone.updateSettings({ isOnline: false });
  await expect(page.getByText('Connect to open it')).toBeVisible();
  await captureState(page, 'detail/ready-offline');
});

test('opened, with every kind of attachment', async ({ page, phone, members, showCapsule }) => {
  const { mia, sam, noor } = members;
  await showCapsule(mia, {
    status: 'unlocked',
    note: NOTE,
    attachments: await createAttachmentsOfEveryKind(),
    openedBy: [mia, sam, noor],
    savedBy: [mia],
    replies: [
      { author: sam, text: 'I had completely forgotten the cherries.' },
      { author: noor, text: 'Same walk next June. No excuses.' },
      { author: mia, text: 'I’ll check the timetable this time.' },
    ],
  });
  await expect(page.getByText('No excuses.')).toBeVisible();
  await captureBothSizes(page, 'detail/opened');

  await scrollToComposer(page);
  await captureState(page, 'detail/opened-scrolled');

  await page.getByRole('button', { name: 'Delete reply' }).click();
  await captureState(page, 'detail/delete-reply');
  await page.getByRole('button', { name: 'Keep it' }).click();

  await phone.updateSettings({ isOnline: false });
  await page.getByRole('textbox', { name: 'Reply' }).fill('And I’ll bring the cherries.');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByText('Couldn’t connect')).toBeVisible();
  await scrollToComposer(page);
  await captureState(page, 'detail/reply-failed');
});

test('opened, with one photo', async ({ page, members, showCapsule }) => {
  await showCapsule(members.sam, {
    status: 'unlocked',
    title: 'Tea above the clouds',
    note: 'You said you’d never get up at five again. Here is what it looked like.',
    attachments: [await createPhoto('garden')],
    openedBy: [members.sam],
  });
  await expect(page.getByText('Not opened yet by Mia and Noor')).toBeVisible();
  await captureState(page, 'detail/opened-one-photo');
});

test('opened, with a note only', async ({ page, members, showCapsule }) => {
  await showCapsule(members.mia, {
    status: 'unlocked',
    recipients: [],
    color: 'honey',
    title: 'First week in the flat',
    note: 'One chair, two mugs and a mattress on the floor. The kettle is on a box marked “winter”.\n\nI hope you still leave the window open when it rains.',
    openedBy: [members.mia],
  });
  await expect(page.getByRole('textbox', { name: 'Reply' })).toBeVisible();
  await captureBothSizes(page, 'detail/opened-note-only');
});

test('opened, from a deleted account', async ({ page, server, members, showCapsule }) => {
  const { mia, sam } = members;
  await showCapsule(sam, { status: 'unlocked', color: 'lilac', note: NOTE, openedBy: [sam] });
  const code = await server.receiveCode(mia.email, () =>
    mia.api.request('POST', '/me/deletion/request-code'),
  );
  await mia.api.request('POST', '/me/deletion', { json: { code, sharedCapsules: 'keep' } });
  await page.reload();
  await expect(page.getByText('A deleted account sealed this')).toBeVisible();
  await captureState(page, 'detail/opened-deleted-creator');
});

test('opened, with content that failed to load', async ({ page, members, showCapsule }) => {
  await failRequests(page, '**/content');
  await showCapsule(members.sam, { status: 'unlocked', openedBy: [members.sam] });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'detail/opened-error');
});

test('opened, with content that is loading', async ({ page, members, showCapsule }) => {
  await stallRequests(page, '**/content');
  await showCapsule(members.sam, { status: 'unlocked', openedBy: [members.sam] });
  await expect(page.getByText('Mia sealed this')).toBeVisible();
  await captureState(page, 'detail/opened-loading');
});

test('opened, with replies that failed to load', async ({ page, phone, members, showCapsule }) => {
  await failRequests(page, '**/replies');
  await showCapsule(members.sam, { status: 'unlocked', openedBy: [members.sam] });
  await expect(page.getByText('Couldn’t load replies')).toBeVisible();
  await captureState(page, 'detail/replies-failed');

  await phone.updateSettings({ isOnline: false });
  await page.reload();
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await captureState(page, 'detail/opened-offline');
});
