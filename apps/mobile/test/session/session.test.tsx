import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../../server/src/Clock';
import { createSealedCapsule, createUser, signIn } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { createDevice, renderApp, type TestApp } from '../support/renderApp';

const CAPSULE_TITLE = 'The long way home';
const DRAFT_TITLE = 'Soup recipe';

async function renderLibrary() {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  await createSealedCapsule(server, mia, { title: CAPSULE_TITLE });
  const app = await renderApp(server, { user: mia });
  await screen.findByText(CAPSULE_TITLE);

  async function signInThroughScreens(email: string) {
    await enterText('Email', email);
    await pressButton('Send me a code');
    await screen.findByText('Check your email');
    await enterText('Code', server.mailer.getLatestCode(email));
    await screen.findByRole('tab', { name: 'Library' });
  }

  async function revokeSession() {
    await app.runInAct(async () => (await signIn(server, mia.email)).delete('/me/other-sessions'));
  }

  const getSessionStatus = async () => (await app.runInAct(() => mia.get('/me'))).status;
  return { server, mia, app, signInThroughScreens, revokeSession, getSessionStatus };
}

async function signOut() {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email');
}

/** Leaves the device offline. */
async function createUnsentDraft(app: TestApp) {
  await app.setOnline(false);
  await app.restart('/create');
  await enterText('Title', DRAFT_TITLE);
  await app.restart();
  await screen.findByText(DRAFT_TITLE);
}

function waitUntilTokenIsDeleted(app: TestApp) {
  return waitFor(() => expect(app.services.tokenStore.token).toBeNull());
}

function dumpStorage({ services: { storage } }: TestApp) {
  return storage
    .listKeys()
    .map((key) => storage.getString(key))
    .join();
}

describe('start-up', () => {
  it('shows the cached Library after years offline', async () => {
    const { app } = await renderLibrary();
    await app.setOnline(false);
    await app.setAppState('background');
    jest.setSystemTime(Date.now() + 3650 * DAY_MS);

    await app.restart();

    expect(screen.getByText(CAPSULE_TITLE)).toBeOnTheScreen();
  });

  it('keeps the token out of the key-value storage', async () => {
    const { app, mia } = await renderLibrary();

    await app.restart();

    expect(dumpStorage(app)).not.toContain(mia.token);
  });

  it('identifies the user to the error reporter', async () => {
    const { app, mia } = await renderLibrary();

    expect(app.services.errorReporter.userId).toBe(mia.id);
  });

  it('picks up a name that was changed on another device', async () => {
    const { app, mia } = await renderLibrary();
    await app.runInAct(() => mia.patch('/me', { displayName: 'Mia Duarte' }));

    await app.restart('/profile');

    expect(await screen.findByRole('heading', { name: 'Mia Duarte' })).toBeOnTheScreen();
  });

  it('revokes a token that outlived a reinstallation', async () => {
    const server = await createAppServer();
    const mia = await createUser(server, 'mia');
    const services = createDevice(server);
    await services.tokenStore.setToken(mia.token);

    const app = await renderApp(server, { services });

    await waitUntilTokenIsDeleted(app);
    expect((await app.runInAct(() => mia.get('/me'))).status).toBe(401);
  });
});

describe('sign-out', () => {
  it('revokes the server session', async () => {
    const { app, getSessionStatus } = await renderLibrary();

    await signOut();

    await waitUntilTokenIsDeleted(app);
    expect(await getSessionStatus()).toBe(401);
  });

  it('removes the account and its capsules from storage', async () => {
    const { app, mia } = await renderLibrary();
    await app.restart();

    await signOut();

    await app.setAppState('background');
    expect(dumpStorage(app)).not.toContain(CAPSULE_TITLE);
    expect(dumpStorage(app)).not.toContain(mia.email);
  });

  it('clears the file caches', async () => {
    const { app } = await renderLibrary();
    const cachedUri = app.services.files.createTemporaryFile(new Uint8Array(1));

    await signOut();

    expect(app.services.files.bytesByUri.has(cachedUri)).toBe(false);
  });

  it('revokes the session when the connection returns, across a restart', async () => {
    const { app, getSessionStatus } = await renderLibrary();
    await app.setOnline(false);
    await signOut();
    await app.restart();
    await screen.findByLabelText('Email');

    await app.setOnline(true);

    await waitUntilTokenIsDeleted(app);
    expect(await getSessionStatus()).toBe(401);
  });

  it('revokes the earlier session before a new sign-in replaces its token', async () => {
    const { app, mia, signInThroughScreens, getSessionStatus } = await renderLibrary();
    app.services.network.isServerReachable = false;
    await signOut();
    await app.advanceTimers(32_000);
    app.services.network.isServerReachable = true;

    await signInThroughScreens(mia.email);

    expect(await getSessionStatus()).toBe(401);
  });

  it('mentions unsent drafts in the confirmation', async () => {
    const { app } = await renderLibrary();
    await createUnsentDraft(app);

    await pressControl('tab', 'Profile');
    await pressButton('Sign out');

    expect(await screen.findByText(/You have 1 unsent draft\./)).toBeOnTheScreen();
  });

  it('keeps unsent drafts for the same user', async () => {
    const { app, mia, signInThroughScreens } = await renderLibrary();
    await createUnsentDraft(app);
    await signOut();
    await app.setOnline(true);

    await signInThroughScreens(mia.email);

    expect(await screen.findByText(DRAFT_TITLE)).toBeOnTheScreen();
  });

  it('shows the next user neither capsules nor drafts of the previous one', async () => {
    const { server, app, signInThroughScreens } = await renderLibrary();
    const sam = await app.runInAct(() => createUser(server, 'sam'));
    await createUnsentDraft(app);
    await signOut();
    await app.setOnline(true);

    await signInThroughScreens(sam.email);

    expect(screen.queryByText(CAPSULE_TITLE)).toBeNull();
    expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
  });
});

describe('revoked session', () => {
  it('returns to sign-in with an explanation', async () => {
    const { app, revokeSession } = await renderLibrary();
    await app.setAppState('background');
    await revokeSession();

    await app.setAppState('active');

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  it('keeps unsent drafts', async () => {
    const { app, mia, revokeSession, signInThroughScreens } = await renderLibrary();
    await createUnsentDraft(app);
    await revokeSession();
    await app.setOnline(true);

    await signInThroughScreens(mia.email);

    expect(await screen.findByText(DRAFT_TITLE)).toBeOnTheScreen();
  });
});
