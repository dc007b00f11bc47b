import { screen } from '@testing-library/react-native';

import { createSealedCapsule, formatFutureTime } from '../../../server/test/support/factories';
import { PressableScale } from '../../src/components/PressableScale';
import { Text } from '../../src/components/Text';
import { createDevice, renderApp } from '../support/renderApp';
import { createLibraryFixture, DAY_MS, findRow, HOUR_MS } from './librarySupport';

// Each call of these wrappers is one render of the real component.
jest.mock('../../src/components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/Text').Text),
}));
jest.mock('../../src/components/PressableScale', () => ({
  PressableScale: jest.fn(jest.requireActual('../../src/components/PressableScale').PressableScale),
}));

// Jest has no layout, so FlashList is given the measurements of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 65 }),
}));

const CAPSULE_COUNT = 3000;
const MAX_MOUNTED_ROW_COUNT = 30;

/** The first capsule unlocks in 30 minutes, and all the others in 10 days. */
async function renderLargeLibrary() {
  const { server, mia } = await createLibraryFixture();
  const template = await createSealedCapsule(server, mia);
  const capsules = Array.from({ length: CAPSULE_COUNT }, (_, index) => ({
    ...template,
    id: `capsule-${index}`,
    title: `Capsule ${index}`,
    unlockAt: formatFutureTime(server, index === 0 ? HOUR_MS / 2 : 10.5 * DAY_MS),
  }));
  const services = createDevice(server, {
    fetch: async (url, init) =>
      url.endsWith('tab=waiting')
        ? new Response(JSON.stringify({ capsules, nextCursor: null }))
        : server.fetch(url, init),
  });
  const app = await renderApp(server, { user: mia, services });
  await findRow('Capsule 5');
  await app.advanceTimers(3000);
  jest.mocked(Text).mockClear();
  jest.mocked(PressableScale).mockClear();
  return app;
}

it(`mounts only the rows near the viewport out of ${CAPSULE_COUNT}`, async () => {
  await renderLargeLibrary();

  expect(screen.getAllByText(/^Capsule \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

it('re-renders only the text of the countdown that changed on a clock tick', async () => {
  const app = await renderLargeLibrary();

  await app.advanceTimers(1000);

  const renderedTexts = jest.mocked(Text).mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual([expect.stringMatching(/^29m \d\ds$/), 'to go']);
});

it('re-renders no row on a clock tick', async () => {
  const app = await renderLargeLibrary();

  await app.advanceTimers(1000);

  expect(PressableScale).not.toHaveBeenCalled();
});
