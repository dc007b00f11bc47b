import { screen, waitFor } from '@testing-library/react-native';

import {
  createSealedCapsule,
  createUser,
  listTitles,
} from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const CAPSULE_TITLE = 'Sunday pancakes';

/** Mia has Sam as a contact, and a sealed capsule from him. */
async function renderLibrary({ isSamBlocked = false } = {}) {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  const sam = await createUser(server, 'sam', 'Sam Okafor');
  await mia.requestOrThrow('PUT', `/contacts/${sam.id}`);
  const capsule = await createSealedCapsule(server, sam, {
    title: CAPSULE_TITLE,
    recipients: [mia],
  });
  if (isSamBlocked) await mia.requestOrThrow('PUT', `/blocks/${sam.id}`);
  const app = await renderApp(server, { user: mia });
  await screen.findByText(isSamBlocked ? 'No capsules yet' : CAPSULE_TITLE);

  async function listReports() {
    await screen.findByText('Report sent. Thank you.');
    return app.runInAct(() => server.database.selectFrom('reports').selectAll().execute());
  }

  return { app, mia, capsule, listReports };
}

async function selectCapsuleAction(label: string) {
  await pressButton(new RegExp(`^${CAPSULE_TITLE}`));
  await pressButton('More options');
  await pressButton(label);
}

async function selectContactAction(label: string) {
  await pressControl('tab', 'Contacts');
  await pressButton('More options for Sam Okafor');
  await pressButton(label);
}

async function openBlockedList() {
  await pressControl('tab', 'Profile');
  await pressButton('Blocked people');
}

describe('leave', () => {
  it('returns to a Library without the capsule', async () => {
    await renderLibrary();
    await selectCapsuleAction('Leave capsule');

    await pressButton('Leave for good');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });

  it('does nothing when the confirmation is declined', async () => {
    const { app, mia } = await renderLibrary();
    await selectCapsuleAction('Leave capsule');

    await pressButton('Stay');

    expect(await app.runInAct(() => listTitles(mia, 'tab=waiting'))).toEqual([CAPSULE_TITLE]);
  });
});

describe('block', () => {
  it('returns from a capsule to a Library without it', async () => {
    await renderLibrary();
    await selectCapsuleAction('Block Sam');

    await pressButton('Block');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });

  it('adds a contact to the blocked list', async () => {
    await renderLibrary();
    await selectContactAction('Block Sam');

    await pressButton('Block');

    await screen.findByText('Sam is blocked');
    await openBlockedList();
    expect(await screen.findByRole('button', { name: 'Unblock Sam Okafor' })).toBeOnTheScreen();
  });
});

describe('blocked contact', () => {
  it('is marked and has no send button', async () => {
    await renderLibrary({ isSamBlocked: true });

    await pressControl('tab', 'Contacts');

    await screen.findByText('@sam · Blocked');
    expect(screen.queryByRole('button', { name: /^Send capsule/ })).toBeNull();
  });

  it('can be unblocked from its menu', async () => {
    await renderLibrary({ isSamBlocked: true });

    await selectContactAction('Unblock Sam');

    expect(await screen.findByRole('button', { name: /^Send capsule/ })).toBeOnTheScreen();
  });
});

describe('unblock', () => {
  it('restores the capsules to the Library', async () => {
    await renderLibrary({ isSamBlocked: true });
    await openBlockedList();

    await pressButton('Unblock Sam Okafor');

    await screen.findByText('No one is blocked');
    await pressButton('Back');
    await pressControl('tab', 'Library');
    expect(await screen.findByText(CAPSULE_TITLE)).toBeOnTheScreen();
  });
});

describe('report', () => {
  it('sends the reason, the details and the capsule', async () => {
    const { capsule, listReports } = await renderLibrary();
    await selectCapsuleAction('Report Sam');
    await pressControl('radio', 'Spam');
    await enterText('Details (optional)', 'Ten a day');

    await pressButton('Send report');

    expect(await listReports()).toMatchObject([
      { reason: 'spam', details: 'Ten a day', capsuleId: capsule.id },
    ]);
  });

  it('requires a reason', async () => {
    await renderLibrary();

    await selectContactAction('Report Sam');

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('refuses details over the limit', async () => {
    await renderLibrary();
    await selectContactAction('Report Sam');
    await pressControl('radio', 'Spam');

    await enterText('Details (optional)', '🌿'.repeat(1002));

    expect(screen.getByText('That’s 2 characters too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('keeps the details when the sheet is dismissed', async () => {
    await renderLibrary();
    await selectContactAction('Report Sam');
    await pressControl('radio', 'Spam');
    await enterText('Details (optional)', 'Ten a day');
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByLabelText('Details (optional)')).toBeNull());

    await selectContactAction('Report Sam');

    expect(await screen.findByLabelText('Details (optional)')).toHaveDisplayValue('Ten a day');
  });

  it('is sent on retry after a connection failure', async () => {
    const { app, listReports } = await renderLibrary();
    await selectContactAction('Report Sam');
    await pressControl('radio', 'Something else');
    await app.setOnline(false);
    await pressButton('Send report');
    await screen.findByText(/Couldn’t connect/);
    await app.setOnline(true);

    await pressButton('Send report');

    expect(await listReports()).toMatchObject([{ reason: 'other' }]);
  });
});
