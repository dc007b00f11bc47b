import { screen, waitFor } from '@testing-library/react-native';

import { createSealedCapsule, createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openCreateScreen } from './createFlow';

describe('the write step', () => {
  it('opens a blank draft from a deep link', async () => {
    const server = await createAppServer();

    await renderApp(server, { user: await createUser(server, 'mia'), url: '/create' });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('restores the text after a restart', async () => {
    const { app } = await openCreateScreen();
    await app.setOnline(false);
    await enterText('Title', 'Cherries');
    await enterText('Note', 'One bag, shared');

    await app.restart();
    await pressButton(/Cherries/);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('One bag, shared');
  });

  it('confirms that the draft is saved', async () => {
    await openCreateScreen();

    await enterText('Note', 'A');

    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('warns instead of confirming when the draft cannot be stored', async () => {
    const { app } = await openCreateScreen();
    app.services.storage.writeError = new Error('ENOSPC');

    await enterText('Note', 'A');
    app.services.storage.writeError = null;

    expect(screen.getByText(/Couldn’t save this draft/)).toBeOnTheScreen();
    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  it('leaves no draft when it is closed untouched', async () => {
    await openCreateScreen();

    await pressButton('Close');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
  });

  it('asks for a title before the next step', async () => {
    await openCreateScreen();

    await pressButton('Next');

    expect(screen.getByText('Give your capsule a title.')).toBeOnTheScreen();
  });

  it('counts an emoji as one character near the limit', async () => {
    await openCreateScreen();

    await enterText('Title', '🍒'.repeat(79));

    expect(screen.getByText('1 character left in your title')).toBeOnTheScreen();
  });

  it.each([
    ['Title', 83, /title is 3 characters too long/],
    ['Note', 5001, /note is 1 character too long/],
  ])('keeps a %s over its limit and says by how much', async (label, length, expectedMessage) => {
    await openCreateScreen();

    await enterText(label, 'x'.repeat(length));

    expect(screen.getByLabelText(label)).toHaveDisplayValue('x'.repeat(length));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers another writing prompt', async () => {
    await openCreateScreen();
    const promptPattern = /^(What|Who|Make) /;
    const firstPrompt = screen.getByText(promptPattern).props.children;

    await pressButton('Show another prompt');

    expect(screen.getByText(promptPattern)).not.toHaveTextContent(firstPrompt);
  });

  it('deletes the draft after a confirmation', async () => {
    const { app, listServerCapsules } = await openCreateScreen();
    await enterText('Title', 'Cherries');
    await app.advanceTimers(2000);

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await screen.findByText('No capsules yet')).toBeOnTheScreen();
    await waitFor(async () => expect(await listServerCapsules('drafts')).toEqual([]));
  });

  it('continues in a new draft when another device sealed this one', async () => {
    const { server, mia, app, listServerCapsules } = await openCreateScreen();
    await enterText('Title', 'Cherries');
    await waitFor(async () => expect(await listServerCapsules('drafts')).toHaveLength(1));
    const [{ id }] = await listServerCapsules('drafts');
    await app.runInAct(() => createSealedCapsule(server, mia, { id }));

    await enterText('Note', 'One more thing');

    expect(await screen.findByText(/kept here as a new draft/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('One more thing');
  });
});
