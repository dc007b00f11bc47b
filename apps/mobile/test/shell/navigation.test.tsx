import { screen, waitFor } from '@testing-library/react-native';

import { createUser, signIn } from '../../../server/test/support/factories';
import * as contactFilter from '../../src/features/contacts/filterContacts';
import { createAppServer } from '../support/createAppServer';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const USER_FACTORY_BY_STATE = {
  'signed out': async () => undefined,
  'signing up': (server) => signIn(server, 'mia@example.com'),
  'signed in': (server) => createUser(server, 'mia'),
};

async function renderInState(state: keyof typeof USER_FACTORY_BY_STATE, url: string) {
  const server = await createAppServer();
  return renderApp(server, { user: await USER_FACTORY_BY_STATE[state](server), url });
}

describe('route guards', () => {
  it.each([
    ['signed out', '/profile', '/sign-in'],
    ['signed out', '/sign-up', '/sign-in'],
    ['signed out', '/sign-in/code', '/sign-in'],
    ['signing up', '/contacts', '/sign-up'],
    ['signed in', '/sign-in', '/'],
    ['signed in', '/sign-up', '/'],
    ['signed in', '/account/delete-code?sharedCapsules=all', '/account/delete'],
  ] as const)('lead a user who is %s from %s to %s', async (state, url, expectedPathname) => {
    const app = await renderInState(state, url);

    await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
  });
});

describe('tabs', () => {
  it('mark only the visible tab as selected', async () => {
    await renderInState('signed in', '/');

    await pressControl('tab', 'Contacts');

    expect(await screen.findByRole('tab', { name: 'Contacts' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Library' })).not.toBeSelected();
  });

  it('are the Back destination of a screen opened by a link', async () => {
    await renderInState('signed in', '/account/name');

    await pressButton('Back');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });
});

describe('unknown route', () => {
  it.each([
    ['signed out', 'Go to sign in', '/sign-in'],
    ['signing up', 'Finish signing up', '/sign-up'],
    ['signed in', 'Go to Library', '/'],
  ] as const)('offers a user who is %s "%s"', async (state, label, expectedPathname) => {
    const app = await renderInState(state, '/no/such/route');

    await pressButton(label);

    await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
  });
});

describe('error boundary', () => {
  const renderError = new Error('Simulated render failure');
  let filterSpy: jest.SpyInstance;
  let consoleSpy: jest.SpyInstance;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    filterSpy = jest.spyOn(contactFilter, 'filterContacts').mockImplementation(() => {
      throw renderError;
    });
  });

  afterEach(() => {
    consoleSpy.mockRestore();
    filterSpy.mockRestore();
  });

  it('reports the error', async () => {
    const app = await renderInState('signed in', '/contacts');

    await screen.findByText('Something went wrong');

    expect(app.services.errorReporter.errors).toEqual([renderError]);
  });

  it('restarts at the Library, away from the failing screen', async () => {
    await renderInState('signed in', '/');
    await pressControl('tab', 'Contacts');

    await pressButton('Try again');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });
});
