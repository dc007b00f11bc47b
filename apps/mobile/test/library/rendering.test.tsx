import { Profiler } from 'react';

import { createSealedCapsule, formatFutureTime } from '../../../server/test/support/factories';
import { createDevice, renderApp } from '../support/renderApp';
import { createLibraryFixture, DAY_MS, findRow, HOUR_MS } from './librarySupport';

const mockOnRender = jest.fn();

/**
 * A Profiler also reports the updates of its descendants. This one is an empty sibling of the
 * component, so it reports only the renders that the component's parent causes.
 */
function mockWithProfiler(name: string, getId: (props) => string) {
  const Component = jest.requireActual(`../../src/components/${name}`)[name];
  function ProfiledComponent(props) {
    return (
      <>
        <Profiler id={getId(props)} onRender={(id) => mockOnRender(name, id)} />
        <Component {...props} />
      </>
    );
  }
  return { [name]: ProfiledComponent };
}

jest.mock('../../src/components/Text', () =>
  mockWithProfiler('Text', ({ children }) => String(children)),
);
jest.mock('../../src/components/PressableScale', () =>
  mockWithProfiler('PressableScale', ({ accessibilityLabel }) => accessibilityLabel),
);

// Jest has no layout, so FlashList is given the measurements of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 65 }),
}));

const CAPSULE_COUNT = 3000;
const MAX_RENDERED_ROW_COUNT = 30;

/** Returns the Profiler id of each render of the component since the last `mockClear`. */
function listRenders(componentName: string) {
  return mockOnRender.mock.calls.filter(([name]) => name === componentName).map(([, id]) => id);
}

beforeEach(() => mockOnRender.mockClear());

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
  return app;
}

async function profileClockTick() {
  const app = await renderLargeLibrary();
  mockOnRender.mockClear();
  await app.advanceTimers(1000);
}

it(`renders only the rows near the viewport out of ${CAPSULE_COUNT}`, async () => {
  await renderLargeLibrary();

  const titles = new Set(listRenders('Text').filter((text) => /^Capsule \d+$/.test(text)));
  expect(titles).toContain('Capsule 5');
  expect(titles.size).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);
});

it('re-renders only the text of the countdown that changed on a clock tick', async () => {
  await profileClockTick();

  expect(listRenders('Text')).toEqual([expect.stringMatching(/^29m \d\ds$/), 'to go']);
});

it('re-renders no row on a clock tick', async () => {
  await profileClockTick();

  expect(listRenders('PressableScale')).toEqual([]);
});
