import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { failRequest, renderCapsule } from '../capsule/renderCapsule';
import { enterText, pressButton } from '../support/interactions';

const REPLY = 'I had forgotten the cherries.';

async function renderReplies() {
  const scenario = await renderCapsule({ status: 'opened' });
  const { app, mia, apiPath } = scenario;
  await screen.findByLabelText('Reply');
  const replyPath = `${apiPath}/replies/${randomUUID()}`;
  return {
    ...scenario,
    sendMiaReply: () => app.runInAct(() => mia.requestOrThrow('PUT', replyPath, { text: REPLY })),
    deleteMiaReply: () => app.runInAct(() => mia.requestOrThrow('DELETE', replyPath)),
    async listStoredReplies() {
      const { replies } = await mia.requestOrThrow('GET', `${apiPath}/replies`);
      return replies.map(({ text }: { text: string }) => text);
    },
  };
}

async function sendReply(text: string) {
  await enterText('Reply', text);
  await pressButton('Send reply');
}

function waitForEmptyComposer() {
  return waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
}

describe('sending a reply', () => {
  it('moves the text from the composer to the list, once', async () => {
    await renderReplies();

    await sendReply(REPLY);
    await waitForEmptyComposer();

    expect(await screen.findAllByText(REPLY)).toHaveLength(1);
  });

  it('accepts 500 emoji', async () => {
    const { listStoredReplies } = await renderReplies();

    await sendReply('🍒'.repeat(500));
    await waitForEmptyComposer();

    expect(await listStoredReplies()).toEqual(['🍒'.repeat(500)]);
  });

  it.each([
    ['only spaces', '  \n '],
    ['501 characters', 'a'.repeat(501)],
  ])('is disabled for %s', async (_name, text) => {
    await renderReplies();

    await enterText('Reply', text);

    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  it('says how far a reply is over the limit', async () => {
    await renderReplies();

    await enterText('Reply', 'a'.repeat(503));

    expect(screen.getByText('3 characters too many')).toBeOnTheScreen();
  });

  it('keeps the text after a failure', async () => {
    const { app } = await renderReplies();
    await app.setOnline(false);

    await sendReply(REPLY);
    await screen.findByText(/Couldn’t connect/);

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue(REPLY);
  });

  it('keeps unsent text across a restart that follows the last keystroke at once', async () => {
    const { app, url } = await renderReplies();
    await enterText('Reply', REPLY);

    await app.restart(url);

    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue(REPLY);
  });

  it('stores one reply when it is sent again after a lost response', async () => {
    const { interceptors, listStoredReplies } = await renderReplies();
    interceptors.set(/^PUT .*\/replies\//, (sendRequest) => sendRequest().then(failRequest));
    await sendReply(REPLY);
    await screen.findByText(/Couldn’t connect/);
    interceptors.clear();

    await pressButton('Send reply');
    await waitForEmptyComposer();

    expect(await listStoredReplies()).toEqual([REPLY]);
  });
});

describe('deleting a reply', () => {
  it('removes it from the server after confirmation', async () => {
    const { listStoredReplies } = await renderReplies();
    await sendReply(REPLY);

    await pressButton('Delete reply');
    await pressButton('Delete');

    await waitFor(async () => expect(await listStoredReplies()).toEqual([]));
  });

  it('is not offered for the reply of another member', async () => {
    const { sendMiaReply } = await renderReplies();

    await sendMiaReply();
    await screen.findByText(REPLY);

    expect(screen.queryByRole('button', { name: 'Delete reply' })).toBeNull();
  });
});

describe('the replies of other members', () => {
  it('appear as they are sent', async () => {
    const { sendMiaReply } = await renderReplies();

    await sendMiaReply();

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });

  it('disappear as they are deleted', async () => {
    const { sendMiaReply, deleteMiaReply } = await renderReplies();
    await sendMiaReply();
    await screen.findByText(REPLY);

    await deleteMiaReply();

    await waitFor(() => expect(screen.queryByText(REPLY)).toBeNull());
  });

  it('include one sent while the event stream was disconnected', async () => {
    const { app, server, sendMiaReply } = await renderReplies();
    await app.runInAct(() => server.restart());

    await sendMiaReply();

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  });
});

describe('answering with a new capsule', () => {
  it('opens Create for the other members', async () => {
    const { app } = await renderReplies();

    await pressButton('Answer with a new capsule');

    await waitFor(() => expect(app.getPathname()).toBe('/create'));
    expect(await screen.findByText(/Mia/)).toBeOnTheScreen();
  });
});
