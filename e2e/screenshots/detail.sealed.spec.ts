import { randomUUID } from 'node:crypto';

import { createFile, createLocation, createMusic } from '../../dev/demo/attachments.ts';
import { DAY_MS, HOUR_MS, SECOND_MS, YEAR_MS } from '../../dev/durations.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import { expect } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/routeRequests.ts';
import { test } from './detail.fixtures.ts';

const WAITING = {
  unlocksInMs: 138 * DAY_MS + 7.7 * HOUR_MS,
  sealedForMs: YEAR_MS,
  attachments: [createFile(), createLocation(), createMusic()],
};

test('sealed, as the creator', async ({ page, members, showCapsule }) => {
  await showCapsule(members.mia, WAITING, { notificationPermission: 'granted' });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureBothSizes(page, 'detail/sealed-creator');

  await page.getByRole('button', { name: 'Cancel capsule' }).click();
  await expect(page.getByText('Cancel this capsule?')).toBeVisible();
  await captureState(page, 'detail/cancel-confirmation');

  await page.getByRole('button', { name: 'Yes, cancel capsule' }).click();
  await expect(page.getByRole('heading', { name: 'Cancelled by creator' })).toBeVisible();
  await captureState(page, 'detail/cancelled');
});

test('sealed, as a recipient', async ({ page, members, showCapsule, connectMember }) => {
  const capsuleId = await showCapsule(
    members.sam,
    { ...WAITING, color: 'coral', title: 'Sunday pancakes' },
    { notificationPermission: 'undetermined' },
  );
  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
  await captureState(page, 'detail/sealed-recipient');

  await connectMember(members.noor, capsuleId);
  await expect(page.getByLabel('Noor, here')).toBeVisible();
  await captureState(page, 'detail/sealed-with-others');

  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByRole('button', { name: 'Leave capsule' })).toBeVisible();
  await captureState(page, 'detail/recipient-options');
});

test('sealed and private, for 25 years', async ({ page, members, showCapsule }) => {
  await showCapsule(members.mia, {
    recipients: [],
    color: 'sage',
    title: 'First week in the flat',
    unlocksInMs: 25 * YEAR_MS - DAY_MS,
  });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureState(page, 'detail/sealed-private');
});

test('the last minute', async ({ page, members, showCapsule, connectMember }) => {
  const capsuleId = await showCapsule(members.sam, {
    ...WAITING,
    color: 'lilac',
    unlocksInMs: 59 * SECOND_MS,
  });
  await connectMember(members.mia, capsuleId);
  await expect(page.getByLabel('Mia, here')).toBeVisible();
  await captureState(page, 'detail/last-minute');
});

test('due while offline', async ({ page, phone, members, showCapsule }) => {
  await showCapsule(members.sam, { ...WAITING, color: 'honey' });
  await expect(page.getByRole('timer')).toBeVisible();
  await phone.updateSettings({ isOnline: false });
  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  await expect(page.getByText('Connect to open this capsule')).toBeVisible();
  await captureState(page, 'detail/due-offline');
});

test('not found', async ({ page, phone, members }) => {
  await phone.launch({ user: members.sam, path: `/capsule/${randomUUID()}` });
  await expect(page.getByText('This capsule isn’t here')).toBeVisible();
  await captureState(page, 'detail/not-found');
});

test('loading', async ({ page, members, showCapsule }) => {
  await stallRequests(page, '**/capsules/*');
  await showCapsule(members.sam);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'detail/loading');
});

test('loading failed', async ({ page, members, showCapsule }) => {
  await failRequests(page, '**/capsules/*');
  await showCapsule(members.sam);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'detail/error');
});

test('offline and not cached', async ({ page, members, showCapsule }) => {
  await showCapsule(members.sam, {}, { isOnline: false });
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureState(page, 'detail/offline');
});
