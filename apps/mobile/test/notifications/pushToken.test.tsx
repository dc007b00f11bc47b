import { waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '../../src/services/notifications';
import { createMembers } from '../capsule/createMembers';
import { pressButton } from '../support/interactions';
import { createDevice, renderApp, type TestApp } from '../support/renderApp';

async function createPhone() {
  const { server, sam } = await createMembers();
  const services = createDevice(server);
  return {
    services,
    initialToken: services.notifications.pushToken.token,
    launchApp: () => renderApp(server, { user: sam, services }),
    waitForStoredTokens: (expectedTokens: string[]) =>
      waitFor(async () => {
        const rows = await server.database.selectFrom('pushTokens').select('token').execute();
        expect(rows.map(({ token }) => token)).toEqual(expectedTokens);
      }),
  };
}

async function changePermissionInSettings(app: TestApp, permission: NotificationPermission) {
  await app.setAppState('background');
  app.services.notifications.permission = permission;
  await app.setAppState('active');
}

describe('the push token', () => {
  it('is registered on every launch', async () => {
    const { services, initialToken, launchApp, waitForStoredTokens } = await createPhone();
    const app = await launchApp();
    await waitForStoredTokens([initialToken]);
    services.notifications.pushToken = { token: 'next-launch', platform: 'android' };

    await app.restart();

    await waitForStoredTokens(['next-launch']);
  });

  it('is registered when the permission is granted', async () => {
    const { services, initialToken, launchApp, waitForStoredTokens } = await createPhone();
    services.notifications.permission = 'undetermined';
    await launchApp();

    await pressButton('Turn on notifications');

    await waitForStoredTokens([initialToken]);
  });

  it('is replaced when it rotates', async () => {
    const { services, initialToken, launchApp, waitForStoredTokens } = await createPhone();
    const app = await launchApp();
    await waitForStoredTokens([initialToken]);

    await app.runInAct(() =>
      services.notifications.changePushToken({ token: 'rotated', platform: 'android' }),
    );

    await waitForStoredTokens(['rotated']);
  });

  it('is registered when the connection returns', async () => {
    const { services, initialToken, launchApp, waitForStoredTokens } = await createPhone();
    services.network.setOnline(false);
    const app = await launchApp();

    await app.setOnline(true);

    await waitForStoredTokens([initialToken]);
  });

  it('is registered in the foreground after every retry has failed', async () => {
    const { services, initialToken, launchApp, waitForStoredTokens } = await createPhone();
    services.notifications.pushTokenError = new Error('Push service unreachable');
    const app = await launchApp();
    await waitFor(() => expect(services.errorReporter.errors).toHaveLength(1), { timeout: 60_000 });
    services.notifications.pushTokenError = null;

    await app.setAppState('background');
    await app.setAppState('active');

    await waitForStoredTokens([initialToken]);
  });

  it('is deleted when the permission is turned off', async () => {
    const { initialToken, launchApp, waitForStoredTokens } = await createPhone();
    const app = await launchApp();
    await waitForStoredTokens([initialToken]);

    await changePermissionInSettings(app, 'denied');

    await waitForStoredTokens([]);
  });

  it('is registered again when the permission is turned off and on', async () => {
    const { initialToken, launchApp, waitForStoredTokens } = await createPhone();
    const app = await launchApp();
    await waitForStoredTokens([initialToken]);
    await changePermissionInSettings(app, 'denied');
    await waitForStoredTokens([]);

    await changePermissionInSettings(app, 'granted');

    await waitForStoredTokens([initialToken]);
  });
});
