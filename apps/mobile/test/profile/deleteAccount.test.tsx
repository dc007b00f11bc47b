import { screen, waitFor } from '@testing-library/react-native';

import {
  createDraft,
  createSealedCapsule,
  createUser,
  listTitles,
} from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderDeleteAccount() {
  const server = await createAppServer();
  const mia = await createUser(server, 'mia');
  const sam = await createUser(server, 'sam');
  await createSealedCapsule(server, mia, { title: 'For Sam', recipients: [sam] });
  await createDraft(server, mia, { title: 'Soup recipe' });
  const app = await renderApp(server, { user: mia });
  await screen.findByText('Soup recipe');
  await pressControl('tab', 'Profile');
  await pressButton('Delete account');

  async function enterDeletionCode(choiceLabel = 'Let people keep them') {
    await pressControl('radio', choiceLabel);
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
    await enterText('Code', server.mailer.getLatestCode(mia.email));
  }

  async function deleteAccount(choiceLabel?: string) {
    await enterDeletionCode(choiceLabel);
    await pressButton('Delete my account');
    await screen.findByText('Your account has been deleted');
  }

  return { app, mia, sam, enterDeletionCode, deleteAccount };
}

it('requires a choice about shared capsules', async () => {
  await renderDeleteAccount();

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeDisabled();
});

it('offers the export first', async () => {
  const { app } = await renderDeleteAccount();

  await pressButton('Export my capsules first');

  await waitFor(() => expect(app.services.linking.openedUrls).toHaveLength(1));
});

it('does not delete the account when only the code is entered', async () => {
  const { app, mia, enterDeletionCode } = await renderDeleteAccount();

  await enterDeletionCode();

  await app.advanceTimers(1000);
  expect((await app.runInAct(() => mia.get('/me'))).status).toBe(200);
});

it.each([
  ['Let people keep them', ['For Sam']],
  ['Erase them for everyone', []],
])('applies the choice "%s" to the recipient', async (choiceLabel, expectedTitles) => {
  const { app, sam, deleteAccount } = await renderDeleteAccount();

  await deleteAccount(choiceLabel);

  expect(await app.runInAct(() => listTitles(sam, 'tab=waiting'))).toEqual(expectedTitles);
});

it('returns to sign-in without the notice of a revoked session', async () => {
  const { deleteAccount } = await renderDeleteAccount();

  await deleteAccount();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(screen.queryByText(/You’ve been signed out/)).toBeNull();
});

it('erases the drafts on the phone', async () => {
  const { app, deleteAccount } = await renderDeleteAccount();

  await deleteAccount();

  await app.restart();
  expect(app.services.storage.listKeys().filter((key) => key.startsWith('drafts/'))).toEqual([]);
});
