import { CAPSULE_PAGE_SIZE } from '@capsule/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createSealedCapsule } from '../../../server/test/support/factories';
import { pressButton } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import { createLibraryFixture, findRow, RETRY_PERIOD_MS } from './librarySupport';

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

async function renderLoadedLibrary() {
  const { server, mia } = await createLibraryFixture();
  await createSealedCapsule(server, mia, { title: 'Garden' });
  const app = await renderApp(server, { user: mia });
  await findRow('Garden');
  return { server, mia, app };
}

it('shows a skeleton until the first response', async () => {
  const { server, mia } = await createLibraryFixture();
  const services = createDevice(server, { fetch: () => new Promise(() => {}) });

  await renderApp(server, { user: mia, services });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the cached rows after a restart while no request has been answered', async () => {
  const { app } = await renderLoadedLibrary();
  app.services.fetch = () => new Promise(() => {});

  await app.restart();

  expect(await findRow('Garden')).toBeOnTheScreen();
});

it('shows a new capsule after a pull to refresh', async () => {
  const { server, mia, app } = await renderLoadedLibrary();
  await app.runInAct(() => createSealedCapsule(server, mia, { title: 'Pancakes' }));

  pullToRefresh();

  expect(await findRow('Pancakes')).toBeOnTheScreen();
});

it('loads the library on retry after the first request failed', async () => {
  const { server, mia } = await createLibraryFixture();
  await createSealedCapsule(server, mia, { title: 'Garden' });
  const services = createDevice(server);
  services.network.isServerReachable = false;
  const app = await renderApp(server, { user: mia, services });
  await app.advanceTimers(RETRY_PERIOD_MS);

  services.network.isServerReachable = true;
  await pressButton('Try again');

  expect(await findRow('Garden')).toBeOnTheScreen();
});

describe('after a failed refresh', () => {
  async function renderAfterFailedRefresh() {
    const { app } = await renderLoadedLibrary();
    app.services.network.isServerReachable = false;
    pullToRefresh();
    await app.advanceTimers(RETRY_PERIOD_MS);
    await screen.findByText('Couldn’t refresh just now.');
    return app;
  }

  it('keeps the rows', async () => {
    await renderAfterFailedRefresh();

    expect(await findRow('Garden')).toBeOnTheScreen();
  });

  it('removes the banner when the retry succeeds', async () => {
    const app = await renderAfterFailedRefresh();
    app.services.network.isServerReachable = true;

    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText('Couldn’t refresh just now.')).toBeNull());
  });
});

describe('offline', () => {
  it('shows a banner', async () => {
    const { app } = await renderLoadedLibrary();

    await app.setOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });

  it('shows the cached rows after a restart', async () => {
    const { app } = await renderLoadedLibrary();
    await app.setOnline(false);

    await app.restart();

    expect(await findRow('Garden')).toBeOnTheScreen();
  });

  it('does not report an empty library when nothing is cached', async () => {
    const { server, mia } = await createLibraryFixture();
    const services = createDevice(server);
    services.network.setOnline(false);

    await renderApp(server, { user: mia, services });

    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });
});

it('loads the next page at the end of the list', async () => {
  const { server, mia } = await createLibraryFixture();
  for (let index = 0; index <= CAPSULE_PAGE_SIZE; index += 1) {
    await createSealedCapsule(server, mia);
  }
  await renderApp(server, { user: mia });

  fireEvent(await screen.findByTestId('capsule-list'), 'endReached');

  await waitFor(() => {
    const items = screen.UNSAFE_getByProps({ testID: 'capsule-list' }).props.data;
    expect(items.filter((item) => item.capsule)).toHaveLength(CAPSULE_PAGE_SIZE + 1);
  });
});
