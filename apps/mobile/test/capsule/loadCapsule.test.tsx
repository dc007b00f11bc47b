import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { NOTE, TITLE } from './createMembers';
import { createScenario, delayIndefinitely, failRequest, renderCapsule } from './renderCapsule';

const DETAIL_REQUEST = /^GET .*\/capsules\/[\w-]+$/;
const NOT_FOUND_TITLE = 'This capsule isn’t here';

describe('loading a capsule', () => {
  it('shows a skeleton while nothing is cached', async () => {
    const { interceptors, renderScreen } = await createScenario({ status: 'sealed' });
    interceptors.set(DETAIL_REQUEST, delayIndefinitely);

    await renderScreen();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('renders from the Library row before its request returns', async () => {
    const { interceptors, renderScreen } = await createScenario({ status: 'sealed' });
    interceptors.set(DETAIL_REQUEST, delayIndefinitely);
    await renderScreen('/');

    await pressButton(new RegExp(TITLE));

    expect(await screen.findByText('Inside')).toBeOnTheScreen();
  });

  it('says that an uncached capsule needs a connection', async () => {
    const { services, renderScreen } = await createScenario({ status: 'sealed' });
    services.network.setOnline(false);

    await renderScreen();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads on retry after a failure', async () => {
    const { interceptors, renderScreen } = await createScenario({ status: 'sealed' });
    interceptors.set(DETAIL_REQUEST, failRequest);
    await renderScreen();
    await screen.findByText('This capsule didn’t load');
    interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it.each(['00000000-0000-4000-8000-000000000000', 'not-a-uuid'])(
    'says that capsule %s is not here',
    async (capsuleId) => {
      const { renderScreen } = await createScenario({ status: 'sealed' });

      await renderScreen(`/capsule/${capsuleId}`);

      expect(await screen.findByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
    },
  );
});

describe('losing access', () => {
  it('replaces the capsule that is on screen', async () => {
    const { app, sam, apiPath } = await renderCapsule({ status: 'opened' });
    await screen.findByText(NOTE);

    await app.runInAct(() => sam.post(`${apiPath}/leave`));

    expect(await screen.findByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
  });

  it('erases the content from storage', async () => {
    const { app, sam, apiPath, services } = await renderCapsule({ status: 'opened' });
    const readStorage = () =>
      services.storage
        .listKeys()
        .map((key) => services.storage.getString(key))
        .join();
    await waitFor(() => expect(readStorage()).toContain(NOTE));

    await app.runInAct(() => sam.post(`${apiPath}/leave`));

    await waitFor(() => expect(readStorage()).not.toContain(NOTE));
  });

  it('returns to the Library after leaving', async () => {
    const { app } = await renderCapsule({ status: 'sealed' });

    await pressButton('More options');
    await pressButton('Leave capsule');
    await pressButton('Leave for good');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('offers the creator no way to leave', async () => {
    await renderCapsule({ status: 'sealed', viewer: 'mia' });

    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });
});
