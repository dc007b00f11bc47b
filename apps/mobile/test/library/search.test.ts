import { screen } from '@testing-library/react-native';

import { createSealedCapsule } from '../../../server/test/support/factories';
import { enterText, pressButton } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';
import { createLibraryFixture, findRow, RETRY_PERIOD_MS } from './librarySupport';

const FIELD_LABEL = 'Search capsules';

async function renderSearch() {
  const { server, mia } = await createLibraryFixture();
  await createSealedCapsule(server, mia, { title: 'Café mornings', note: 'A secret' });
  await createSealedCapsule(server, mia, { title: 'Garden' });
  const fetch = jest.fn(server.fetch);
  const app = await renderApp(server, { user: mia, services: createDevice(server, { fetch }) });
  await pressButton('Search');
  return { app, fetch };
}

it('lists only the matching capsules', async () => {
  await renderSearch();

  await enterText(FIELD_LABEL, ' CAFE ');

  await findRow('Café mornings');
  expect(screen.queryByText('Garden')).toBeNull();
});

it('finds nothing in a sealed note', async () => {
  await renderSearch();

  await enterText(FIELD_LABEL, 'secret');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('sends one request for text typed without a pause', async () => {
  const { fetch } = await renderSearch();

  for (const text of ['g', 'ga', 'gar']) await enterText(FIELD_LABEL, text);
  await findRow('Garden');

  const queries = fetch.mock.calls.flatMap(([url]) => new URL(url).searchParams.getAll('query'));
  expect(queries).toEqual(['gar']);
});

it('returns to the prompt when the text is cleared', async () => {
  await renderSearch();
  await enterText(FIELD_LABEL, 'garden');
  await findRow('Garden');

  await pressButton('Clear search');

  expect(screen.getByText('Find a capsule')).toBeOnTheScreen();
});

it('replaces earlier results with a message when a new search is offline', async () => {
  const { app } = await renderSearch();
  await enterText(FIELD_LABEL, 'garden');
  await findRow('Garden');
  await app.setOnline(false);

  await enterText(FIELD_LABEL, 'cafe');

  expect(await screen.findByText(/Search needs a connection/)).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  const { app } = await renderSearch();
  app.services.network.isServerReachable = false;
  await enterText(FIELD_LABEL, 'garden');
  await screen.findByRole('progressbar', { name: 'Loading' });
  await app.advanceTimers(RETRY_PERIOD_MS);

  app.services.network.isServerReachable = true;
  await pressButton('Try again');

  expect(await findRow('Garden')).toBeOnTheScreen();
});
