import { screen } from '@testing-library/react-native';

import { createUser, signIn } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderSignUp() {
  const server = await createAppServer();
  await createUser(server, 'sam');
  const user = await signIn(server, 'mia@example.com');
  return { server, user, app: await renderApp(server, { user }) };
}

async function submitProfile(displayName: string, handle: string) {
  await enterText('Name', displayName);
  await enterText('Handle', handle);
  await pressButton('Continue');
}

describe('acceptance check 1: sign-up', () => {
  it('leads a new account to an empty Library', async () => {
    const server = await createAppServer();
    await renderApp(server);
    await enterText('Email', 'mia@example.com');
    await pressButton('Send me a code');
    await screen.findByText('Check your email');
    await enterText('Code', server.mailer.getLatestCode('mia@example.com'));

    await submitProfile('Mia Duarte', 'mia_2');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });
});

describe('name and handle step', () => {
  it('resumes after a restart', async () => {
    const { app } = await renderSignUp();

    await app.restart();

    expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  });

  it.each([
    ['mia_2', 'Available'],
    ['SAM', /That handle is taken/],
    ['mia duarte', /A handle is 3 to 20 characters/],
  ])('shows the status of the handle %j while typing', async (handle, expectedStatus) => {
    await renderSignUp();

    await enterText('Handle', handle);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'mia_2', 'Enter your name.'],
    ['M'.repeat(51), 'mia_2', 'Keep your name to 50 characters.'],
    ['Mia', 'mi', /A handle is 3 to 20 characters/],
  ])('refuses the name %j with the handle %j', async (displayName, handle, expectedMessage) => {
    await renderSignUp();

    await submitProfile(displayName, handle);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stores a normalized name and handle', async () => {
    const { app, user } = await renderSignUp();

    await submitProfile('  Mia   Duarte ', '@Mia_2 ');

    await screen.findByText('No capsules yet');
    const { body } = await app.runInAct(() => user.get('/me'));
    expect(body.user).toMatchObject({ displayName: 'Mia Duarte', handle: 'mia_2' });
  });

  it('reports a handle that was taken after the lookup', async () => {
    const { server, app } = await renderSignUp();
    await enterText('Handle', 'noor');
    await screen.findByText('Available');
    await app.runInAct(() => createUser(server, 'noor'));

    await submitProfile('Mia', 'noor');

    await screen.findByText(/That handle is taken/);
    expect(screen.queryByText('Available')).toBeNull();
  });

  it('keeps the input after a connection failure', async () => {
    const { app } = await renderSignUp();
    await app.setOnline(false);

    await submitProfile('Mia Duarte', 'mia_2');

    await screen.findByText(/Couldn’t connect/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia Duarte');
  });

  it('returns to sign-in on sign-out', async () => {
    await renderSignUp();

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
