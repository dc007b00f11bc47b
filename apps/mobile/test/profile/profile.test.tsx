import { screen, waitFor } from '@testing-library/react-native';

import { createUser, signIn } from '../../../server/test/support/factories';
import { THEME_COLORS } from '../../src/theme/colors';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';

async function renderProfile({ permission = 'granted' } = {}) {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  const services = createDevice(server);
  services.notifications.permission = permission;
  return { server, mia, app: await renderApp(server, { user: mia, url: '/profile', services }) };
}

describe('appearance', () => {
  it('applies the dark theme to the screens', async () => {
    await renderProfile();

    await pressControl('tab', 'Dark');

    expect(screen.getByRole('heading', { name: 'Mia' })).toHaveStyle({
      color: THEME_COLORS.dark.text,
    });
  });

  it('applies the preference to native views', async () => {
    const { app } = await renderProfile();

    await pressControl('tab', 'Dark');

    expect(app.services.appearance).toMatchObject({
      preference: 'dark',
      windowBackground: THEME_COLORS.dark.background,
    });
  });

  it('keeps the preference across a restart', async () => {
    const { app } = await renderProfile();
    await pressControl('tab', 'Dark');

    await app.restart('/profile');

    expect(await screen.findByRole('tab', { name: 'Dark' })).toBeSelected();
  });
});

describe('notifications', () => {
  it('opens Settings when the permission is denied', async () => {
    const { app } = await renderProfile({ permission: 'denied' });

    await pressButton('Notifications, Off');

    expect(app.services.linking.settingsOpenCount).toBe(1);
  });

  it('prompts when the permission is undetermined', async () => {
    const { app } = await renderProfile({ permission: 'undetermined' });

    await pressButton('Notifications, Off');

    await waitFor(() => expect(app.services.notifications.promptCount).toBe(1));
  });

  it('shows the new status on return from Settings', async () => {
    const { app } = await renderProfile({ permission: 'denied' });
    await screen.findByRole('button', { name: 'Notifications, Off' });
    await app.setAppState('background');
    app.services.notifications.permission = 'granted';

    await app.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
  });
});

describe('name', () => {
  async function saveName(displayName: string) {
    await pressButton('Name, Mia');
    await enterText('Name', displayName);
    await pressButton('Save');
  }

  it('appears in Profile once saved', async () => {
    await renderProfile();

    await saveName('Mía 🌿');

    expect(await screen.findByRole('button', { name: 'Name, Mía 🌿' })).toBeOnTheScreen();
  });

  it('cannot be blank', async () => {
    await renderProfile();

    await saveName(' ');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('stays in the field when saving fails', async () => {
    const { app } = await renderProfile();
    await app.setOnline(false);

    await saveName('Mia Duarte');

    await screen.findByText(/Couldn’t connect/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia Duarte');
  });
});

describe('email', () => {
  async function submitNewEmail(email: string) {
    await pressButton('Email, mia@example.com');
    await enterText('New email', email);
    await pressButton('Send me a code');
  }

  it('changes with the code sent to the new address', async () => {
    const { server } = await renderProfile();
    await submitNewEmail('New@Example.com');
    await screen.findByText('Check your email');

    await enterText('Code', server.mailer.getLatestCode('new@example.com'));

    expect(await screen.findByRole('button', { name: 'Email, new@example.com' })).toBeOnTheScreen();
  });

  it('must differ from the current one', async () => {
    await renderProfile();

    await submitNewEmail('MIA@example.com');

    expect(screen.getByText(/That’s already your email/)).toBeOnTheScreen();
  });

  it('cannot be the address of another account', async () => {
    const { server, app } = await renderProfile();
    const sam = await app.runInAct(() => createUser(server, 'sam'));
    await submitNewEmail(sam.email);
    await screen.findByText('Check your email');

    await enterText('Code', server.mailer.getLatestCode(sam.email));

    await screen.findByText(/That email belongs to another account/);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('export', () => {
  it('opens a link that serves a ZIP archive', async () => {
    const { server, app } = await renderProfile();
    const { openedUrls } = app.services.linking;

    await pressButton('Export my capsules');
    await pressButton('Download');

    await waitFor(() => expect(openedUrls).toHaveLength(1));
    const response = await app.runInAct(() => server.fetch(openedUrls[0], { method: 'HEAD' }));
    expect(response.headers.get('Content-Type')).toBe('application/zip');
  });

  it('explains a failure', async () => {
    const { app } = await renderProfile();
    await app.setOnline(false);

    await pressButton('Export my capsules');
    await pressButton('Download');

    expect(await screen.findByText(/Couldn’t connect/)).toBeOnTheScreen();
  });
});

describe('other devices', () => {
  it('are signed out after confirmation', async () => {
    const { server, mia, app } = await renderProfile();
    const otherDevice = await app.runInAct(() => signIn(server, mia.email));

    await pressButton('Sign out other devices');
    await pressButton('Sign them out');

    await screen.findByText('Other devices are signed out');
    expect((await app.runInAct(() => otherDevice.get('/me'))).status).toBe(401);
  });
});
