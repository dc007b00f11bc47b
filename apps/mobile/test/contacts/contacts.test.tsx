import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton } from '../support/interactions';
import { createDevice, renderApp } from '../support/renderApp';

async function renderContacts({ isSamSaved = true } = {}) {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  const sam = await createUser(server, 'sam_o', 'Sam Ökafor');
  if (isSamSaved) await mia.requestOrThrow('PUT', `/contacts/${sam.id}`);
  const app = await renderApp(server, { user: mia, url: '/contacts' });
  await screen.findByText(isSamSaved ? 'Sam Ökafor' : 'No contacts yet');
  const listContacts = async () => (await app.runInAct(() => mia.get('/contacts'))).body.contacts;
  return { app, listContacts };
}

async function renderWithUnreachableServer() {
  const server = await createAppServer();
  const services = createDevice(server);
  services.network.isServerReachable = false;
  return renderApp(server, { user: await createUser(server, 'mia'), url: '/contacts', services });
}

describe('contact list', () => {
  it('shows cached contacts after an offline restart', async () => {
    const { app } = await renderContacts();
    await app.setOnline(false);

    await app.restart('/contacts');

    expect(await screen.findByText('Sam Ökafor')).toBeOnTheScreen();
  });

  it('offers a retry beside cached contacts when a refresh fails', async () => {
    const { app } = await renderContacts();
    app.services.network.isServerReachable = false;

    await app.restart('/contacts');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Sam Ökafor')).toBeOnTheScreen();
  });

  it('loads on retry after the first request failed', async () => {
    const app = await renderWithUnreachableServer();
    await screen.findByText('Your contacts didn’t load');
    app.services.network.isServerReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });

  it('shares the handle of the current user', async () => {
    const { app } = await renderContacts();

    await pressButton('Share your handle');

    await waitFor(() =>
      expect(app.services.sharing.sharedTexts).toEqual([expect.stringContaining('@mia')]),
    );
  });
});

describe('handle search', () => {
  it.each(['sam_o', ' @SAM_O ', 'ｓａｍ＿ｏ'])('adds the user found by %j', async (text) => {
    const { listContacts } = await renderContacts({ isSamSaved: false });

    await enterText('Search by handle', text);
    await pressButton('Add Sam Ökafor');

    await screen.findByRole('button', { name: 'Send capsule to Sam Ökafor' });
    expect(await listContacts()).toMatchObject([{ handle: 'sam_o' }]);
  });

  it.each([
    ['nobody', /No one has the handle @nobody/],
    ['mia', /That’s you/],
    ['sam_o', 'Sam is already in your contacts.'],
    ['no body!', /A handle is 3 to 20 characters/],
  ])('explains why %j cannot be added', async (text, expectedMessage) => {
    await renderContacts();

    await enterText('Search by handle', text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
  });

  it('matches a saved contact by part of the name, ignoring case and accents', async () => {
    await renderContacts();

    await enterText('Search by handle', 'OKAF');

    await waitFor(() => expect(screen.queryByLabelText('Searching')).toBeNull());
    expect(screen.getByText('Sam Ökafor')).toBeOnTheScreen();
    expect(screen.queryByText(/No one has the handle/)).toBeNull();
  });

  it('requests only the text at which typing pauses', async () => {
    const { app } = await renderContacts({ isSamSaved: false });

    for (const text of ['sam', 'sam_', 'sam_o']) await enterText('Search by handle', text);

    await screen.findByText('Sam Ökafor');
    const lookups = app.services.network.requests.filter(({ url }) => url.includes('/users?'));
    expect(lookups).toHaveLength(1);
  });

  it('asks for a connection while offline', async () => {
    const { app } = await renderContacts();
    await app.setOnline(false);

    await enterText('Search by handle', 'noor');

    expect(await screen.findByText(/Connect to find someone new/)).toBeOnTheScreen();
  });
});

describe('contact removal', () => {
  async function requestRemoval() {
    await pressButton('More options for Sam Ökafor');
    await pressButton('Remove from contacts');
    await screen.findByText('Remove Sam?');
  }

  it('removes the contact after confirmation', async () => {
    const { listContacts } = await renderContacts();
    await requestRemoval();

    await pressButton('Remove');

    await screen.findByText('No contacts yet');
    expect(await listContacts()).toEqual([]);
  });

  it('keeps the contact when the confirmation is declined', async () => {
    const { listContacts } = await renderContacts();
    await requestRemoval();

    await pressButton('Keep');

    expect(await listContacts()).toHaveLength(1);
  });

  it('shows a failure inside the confirmation', async () => {
    const { app } = await renderContacts();
    await requestRemoval();
    await app.setOnline(false);

    await pressButton('Remove');

    expect(await screen.findByText(/Couldn’t connect/)).toBeOnTheScreen();
    expect(screen.getByText('Remove Sam?')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: one-tap send', () => {
  it('opens Create with the contact as recipient', async () => {
    await renderContacts();

    await pressButton('Send capsule to Sam Ökafor');

    expect(await screen.findByLabelText(/^Recipients: Sam/)).toBeOnTheScreen();
  });
});
