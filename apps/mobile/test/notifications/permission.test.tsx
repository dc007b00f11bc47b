import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '../../src/services/notifications';
import { TITLE } from '../capsule/createMembers';
import { createScenario } from '../capsule/renderCapsule';
import { pressButton } from '../support/interactions';

const OFF_HINT = 'Notifications are off';

async function renderWithPermission(permission: NotificationPermission, screenName = 'library') {
  const { services, url, renderScreen } = await createScenario({ status: 'sealed' });
  services.notifications.permission = permission;
  const app = await renderScreen(screenName === 'library' ? '/' : url);
  await screen.findByText(TITLE);
  return app;
}

describe('the notification permission', () => {
  it('is not requested at launch', async () => {
    const { services } = await renderWithPermission('undetermined');

    expect(services.notifications.promptCount).toBe(0);
  });

  it.each(['library', 'capsule'])(
    'is requested from the hint on the %s screen',
    async (screenName) => {
      const { services } = await renderWithPermission('undetermined', screenName);

      await pressButton('Turn on notifications');

      await waitFor(() => expect(services.notifications.promptCount).toBe(1));
    },
  );
});

describe('the Library hint', () => {
  it('is absent while notifications are on', async () => {
    await renderWithPermission('granted');

    expect(screen.queryByRole('button', { name: /notification/ })).toBeNull();
  });

  it('says that notifications are off after the user declines', async () => {
    const { services } = await renderWithPermission('undetermined');
    services.notifications.promptResponse = 'denied';

    await pressButton('Turn on notifications');

    expect(await screen.findByText(OFF_HINT)).toBeOnTheScreen();
  });

  it('opens the settings', async () => {
    const { services } = await renderWithPermission('denied');

    await pressButton('Open notification settings');

    expect(services.linking.settingsOpenCount).toBe(1);
  });

  it('disappears on return from the settings with notifications on', async () => {
    const app = await renderWithPermission('denied');
    await screen.findByText(OFF_HINT);

    await app.setAppState('background');
    app.services.notifications.permission = 'granted';
    await app.setAppState('active');

    await waitFor(() => expect(screen.queryByText(OFF_HINT)).toBeNull());
  });
});
