import { screen, waitFor } from '@testing-library/react-native';

import { createSealedCapsule } from '../../../server/test/support/factories';
import { TITLE } from '../capsule/createMembers';
import { createScenario, renderCapsule } from '../capsule/renderCapsule';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('a notification in the foreground', () => {
  it('refreshes the Library', async () => {
    const { server, mia, sam, services, renderScreen } = await createScenario({ status: 'sealed' });
    const app = await renderScreen('/');
    await screen.findByText(TITLE);
    const { id } = await app.runInAct(() =>
      createSealedCapsule(server, mia, { title: 'Pancakes', recipients: [sam] }),
    );

    await app.runInAct(() =>
      services.notifications.deliverNotification({ capsuleId: id, type: 'sent' }),
    );

    expect(await screen.findByText('Pancakes')).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  async function createTappableScenario() {
    const scenario = await createScenario({ status: 'sealed' });
    const { services, capsule } = scenario;
    const tapNotification = () =>
      services.notifications.tapNotification({ capsuleId: capsule.id, type: 'sent' });
    return { ...scenario, tapNotification };
  }

  it.each(['active', 'background'] as const)('opens the capsule from the %s app', async (state) => {
    const { url, renderScreen, tapNotification } = await createTappableScenario();
    const app = await renderScreen('/');
    await app.setAppState(state);

    await app.runInAct(tapNotification);

    await waitFor(() => expect(app.getPathname()).toBe(url));
  });

  it('opens the capsule on a cold start', async () => {
    const { url, renderScreen, tapNotification } = await createTappableScenario();
    tapNotification();

    const app = await renderScreen('/');

    await waitFor(() => expect(app.getPathname()).toBe(url));
  });

  it('opens the capsule after signing in', async () => {
    const { server, sam, services, url, tapNotification } = await createTappableScenario();
    tapNotification();
    const app = await renderApp(server, { services });

    await enterText('Email', sam.email);
    await pressButton('Send me a code');
    await screen.findByLabelText('Code');
    await enterText('Code', server.mailer.getLatestCode(sam.email));

    await waitFor(() => expect(app.getPathname()).toBe(url));
  });

  it('adds no second screen for the capsule that is already shown', async () => {
    const { renderScreen, tapNotification } = await createTappableScenario();
    const app = await renderScreen();
    await screen.findByText('Inside');

    await app.runInAct(tapNotification);
    await pressButton('Back');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('replaces the content of another capsule that is shown', async () => {
    const { app, server, mia, sam, services } = await renderCapsule({ status: 'sealed' });
    const { id } = await app.runInAct(() =>
      createSealedCapsule(server, mia, { title: 'Pancakes', recipients: [sam] }),
    );

    await app.runInAct(() =>
      services.notifications.tapNotification({ capsuleId: id, type: 'sent' }),
    );

    expect(await screen.findByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen();
  });
});
