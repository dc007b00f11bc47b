import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createCancelledCapsule,
  createDraft,
  createSealedCapsule,
  deleteAccount,
  formatFutureTime,
} from '../../../server/test/support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import { createLibraryFixture, DAY_MS, findRow, HOUR_MS } from './librarySupport';

it('opens Create from the empty state', async () => {
  const { server, mia } = await createLibraryFixture();
  const app = await renderApp(server, { user: mia });
  await screen.findByText('No capsules yet');

  await pressButton('Create');

  expect(app.getPathname()).toBe('/create');
});

it('shows the creator and the recipients of a sealed capsule', async () => {
  const { server, mia, sam } = await createLibraryFixture();
  await createSealedCapsule(server, sam, { recipients: [mia] });

  await renderApp(server, { user: mia });

  expect(await screen.findByText('From Sam to you')).toBeOnTheScreen();
});

it('counts down with the server time', async () => {
  const { server, mia } = await createLibraryFixture();
  await createSealedCapsule(server, mia, { unlockAt: formatFutureTime(server, DAY_MS) });
  await server.advanceClock(2.5 * HOUR_MS - 30_000);

  await renderApp(server, { user: mia });

  expect(await screen.findByText('21h 30m')).toBeOnTheScreen();
});

it('lists drafts, then sealed capsules soonest first, then cancelled ones', async () => {
  const { server, mia } = await createLibraryFixture();
  await createCancelledCapsule(server, mia, { title: 'Row D' });
  const laterTime = formatFutureTime(server, 9 * DAY_MS);
  await createSealedCapsule(server, mia, { title: 'Row C', unlockAt: laterTime });
  await createSealedCapsule(server, mia, { title: 'Row B' });
  await createDraft(server, mia, { title: 'Row A' });

  await renderApp(server, { user: mia });
  await findRow('Row A');
  await findRow('Row D');

  // Recycled cells are positioned by their index, not by their order in the tree.
  const items = screen.UNSAFE_getByProps({ testID: 'capsule-list' }).props.data;
  const titles = items.flatMap((item) => (item.draft ?? item.capsule)?.title ?? []);
  expect(titles).toEqual(['Row A', 'Row B', 'Row C', 'Row D']);
});

it('labels a cancelled capsule', async () => {
  const { server, mia, sam } = await createLibraryFixture();
  await createCancelledCapsule(server, sam, { title: 'Road trip', recipients: [mia] });

  await renderApp(server, { user: mia });

  expect(await findRow('Road trip')).toHaveTextContent(/Cancelled by creator/);
});

it('opens the detail screen of a pressed capsule', async () => {
  const { server, mia } = await createLibraryFixture();
  const capsule = await createSealedCapsule(server, mia, { title: 'Garden' });
  const app = await renderApp(server, { user: mia });

  fireEvent.press(await findRow('Garden'));

  await waitFor(() => expect(app.getPathname()).toBe(`/capsule/${capsule.id}`));
});

it('opens a pressed draft in Create', async () => {
  const { server, mia } = await createLibraryFixture();
  await createDraft(server, mia, { title: 'Soup recipe' });
  await renderApp(server, { user: mia });

  fireEvent.press(await findRow('Soup recipe'));

  expect(await screen.findByDisplayValue('Soup recipe')).toBeOnTheScreen();
});

it('shows a hint when notifications are denied', async () => {
  const { server, mia } = await createLibraryFixture();
  const services = createDevice(server);
  services.notifications.permission = 'denied';

  await renderApp(server, { user: mia, services });

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

describe('when a countdown ends', () => {
  async function renderWaitingCapsule() {
    const { server, mia, sam } = await createLibraryFixture();
    await createSealedCapsule(server, sam, { title: 'Garden', recipients: [mia] });
    const app = await renderApp(server, { user: mia });
    await findRow('Garden');
    return { server, sam, app };
  }

  it('removes the row from Waiting', async () => {
    const { app } = await renderWaitingCapsule();

    await app.skipTime(DAY_MS);

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  });

  it('adds the row to Opened', async () => {
    const { app } = await renderWaitingCapsule();

    await app.skipTime(DAY_MS);
    await pressControl('tab', 'Opened');

    expect(await findRow('Garden')).toHaveAccessibleName(/Ready to open$/);
  });

  it('keeps the row in Waiting until the server confirms the unlock', async () => {
    const { app } = await renderWaitingCapsule();
    await app.setOnline(false);

    await app.skipTime(DAY_MS);

    expect(await findRow('Garden')).toHaveTextContent(/Ready$/);
  });

  it('removes the row of a capsule that was erased meanwhile', async () => {
    const { server, sam, app } = await renderWaitingCapsule();
    await app.runInAct(() => deleteAccount(server, sam, 'erase'));

    await app.skipTime(DAY_MS);

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });
});
