import { screen, waitFor } from '@testing-library/react-native';

import type { TestUser } from '../../../server/test/support/factories';
import { NOTE } from '../capsule/createMembers';
import { createScenario, renderCapsule } from '../capsule/renderCapsule';
import { pressButton } from '../support/interactions';

/** Connects another member to the capsule's events, as their phone would. */
async function connectMember(member: TestUser, apiPath: string) {
  const abortController = new AbortController();
  const response = await member.fetch(`${apiPath}/events`, { signal: abortController.signal });
  const reader = (response.body as ReadableStream<Uint8Array>).getReader();
  const connection = { receivedText: '', close: () => abortController.abort() };
  void (async () => {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      connection.receivedText += Buffer.from(chunk.value).toString();
    }
  })();
  return connection;
}

async function renderWithMiaPresent(status: 'sealed' | 'unlocked') {
  const scenario = await renderCapsule({ status });
  const { app, mia, apiPath } = scenario;
  const connection = await app.runInAct(() => connectMember(mia, apiPath));
  await screen.findByLabelText('Mia, here');

  function getLatestPresence() {
    const events = connection.receivedText.match(/\{"type":"presence".*\}/g) ?? [];
    return JSON.parse(events.at(-1) ?? '{}').userIds;
  }
  return { ...scenario, connection, getLatestPresence };
}

describe('presence', () => {
  it.each(['sealed', 'unlocked'] as const)(
    'plays a haptic for an arrival while %s',
    async (status) => {
      const { services } = await renderWithMiaPresent(status);

      expect(services.haptics.effects).toEqual(['light']);
    },
  );

  it('shows that a member has left the screen', async () => {
    const { app, connection } = await renderWithMiaPresent('unlocked');

    await app.runInAct(connection.close);

    expect(await screen.findByLabelText('Mia, not yet')).toBeOnTheScreen();
  });

  it('shows nobody else as present while offline', async () => {
    const { app } = await renderWithMiaPresent('unlocked');

    await app.setOnline(false);

    expect(screen.getByLabelText('Mia, not yet')).toBeOnTheScreen();
  });

  it('ends in the background', async () => {
    const { app, mia, getLatestPresence } = await renderWithMiaPresent('unlocked');

    await app.setAppState('background');

    await waitFor(() => expect(getLatestPresence()).toEqual([mia.id]));
  });

  it('resumes in the foreground', async () => {
    const { app } = await renderWithMiaPresent('unlocked');
    await app.setAppState('background');

    await app.setAppState('active');

    expect(await screen.findByLabelText('Mia, here')).toBeOnTheScreen();
  });

  it('ends when another screen covers the capsule', async () => {
    const { mia, getLatestPresence } = await renderWithMiaPresent('unlocked');
    await pressButton('Open on my own');

    await pressButton('Answer with a new capsule');

    await waitFor(() => expect(getLatestPresence()).toEqual([mia.id]));
  });
});

describe('opening together', () => {
  it('is not offered while nobody else is present', async () => {
    await renderCapsule({ status: 'unlocked' });

    expect(screen.queryByRole('button', { name: /Open together/ })).toBeNull();
  });

  it('is not offered with a member who has already opened the capsule', async () => {
    const { app, mia, apiPath } = await renderWithMiaPresent('unlocked');

    await app.runInAct(() => mia.post(`${apiPath}/open`));
    await screen.findByLabelText('Mia, opened');

    expect(screen.queryByRole('button', { name: /Open together/ })).toBeNull();
  });

  it('starts the countdown for the other members', async () => {
    const { connection } = await renderWithMiaPresent('unlocked');

    await pressButton('Open together with Mia');

    await waitFor(() => expect(connection.receivedText).toContain('"type":"countdown"'));
  });

  it('counts down from 3 when another member starts', async () => {
    const { app, mia, apiPath } = await renderWithMiaPresent('unlocked');

    await app.runInAct(() => mia.post(`${apiPath}/open-together`));

    for (const seconds of [3, 2, 1]) {
      const name = `Opening together in ${seconds}`;
      expect(await screen.findByRole('timer', { name })).toBeOnTheScreen();
    }
  });

  it('joins a countdown that is already running', async () => {
    const { mia, apiPath, renderScreen } = await createScenario({ status: 'unlocked' });
    await mia.post(`${apiPath}/open-together`);
    jest.advanceTimersByTime(1000);

    await renderScreen();

    expect(await screen.findByRole('timer')).toHaveAccessibleName('Opening together in 2');
  });

  it('opens the capsule when the countdown ends, not before', async () => {
    const { app, mia, sam, apiPath } = await renderWithMiaPresent('unlocked');

    const { body } = await app.runInAct(() => mia.post(`${apiPath}/open-together`));
    await screen.findByText(NOTE);

    const { openedAt } = (await sam.get(apiPath)).body.capsule;
    expect(Date.parse(openedAt)).toBeGreaterThanOrEqual(Date.parse(body.endsAt));
  });

  it('offers to open again when the request after the countdown fails', async () => {
    const { app } = await renderWithMiaPresent('unlocked');
    await pressButton('Open together with Mia');
    await screen.findByRole('timer');

    await app.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Open on my own' })).toBeOnTheScreen();
  });
});

describe('the opens of a capsule', () => {
  it('names the members who have not opened it', async () => {
    await renderCapsule({ status: 'opened' });

    expect(await screen.findByText('Not opened yet by Mia')).toBeOnTheScreen();
  });

  it('groups the members who opened it within a minute', async () => {
    const { app, mia, apiPath } = await renderCapsule({ status: 'opened' });

    await app.runInAct(() => mia.post(`${apiPath}/open`));

    expect(await screen.findByText(/^You and Mia opened it/)).toBeOnTheScreen();
  });

  it('lists a later open separately', async () => {
    const { app, mia, apiPath } = await renderCapsule({ status: 'opened' });
    await app.skipTime(120_000);

    await app.runInAct(() => mia.post(`${apiPath}/open`));

    expect(await screen.findByText(/^Mia opened it/)).toBeOnTheScreen();
  });
});
