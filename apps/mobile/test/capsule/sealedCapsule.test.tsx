import { screen, within } from '@testing-library/react-native';

import { deleteAccount } from '../../../server/test/support/factories';
import { pressButton } from '../support/interactions';
import { DAY_MS, HOUR_MS, NOTE } from './createMembers';
import { createScenario, failRequest, renderCapsule } from './renderCapsule';

const HIDDEN = { includeHiddenElements: true };

function getCountdownUnits() {
  return within(screen.getByRole('timer'))
    .getAllByText(/^[a-z]+$/, HIDDEN)
    .map((label) => label.props.children);
}

describe('a sealed capsule', () => {
  it.each(['mia', 'sam'] as const)('hides the note from %s', async (viewer) => {
    await renderCapsule({ status: 'sealed', viewer });

    expect(screen.queryByText(NOTE)).toBeNull();
  });

  it('does not request the content', async () => {
    const { services } = await renderCapsule({ status: 'sealed' });

    expect(services.network.requests.filter(({ url }) => url.endsWith('/content'))).toEqual([]);
  });

  it('names the recipients', async () => {
    await renderCapsule({ status: 'sealed', viewer: 'mia' });

    expect(screen.getByRole('button', { name: 'To Sam' })).toBeOnTheScreen();
  });

  it('lists the handle of each member on request', async () => {
    await renderCapsule({ status: 'sealed' });

    await pressButton('To You');

    expect(await screen.findByText('@mia · Sealed it')).toBeOnTheScreen();
  });

  it('says that a private capsule is for its creator alone', async () => {
    await renderCapsule({ status: 'sealed', isPrivate: true });

    expect(screen.getByText('Just you')).toBeOnTheScreen();
  });

  it('names a creator who deleted their account as such', async () => {
    const { server, mia, renderScreen } = await createScenario({ status: 'sealed' });
    await deleteAccount(server, mia, 'keep');

    await renderScreen();

    expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it('starts at years for a distant date', async () => {
    await renderCapsule({ status: 'sealed', unlockAt: '2051-06-01T12:00:00Z' });

    expect(getCountdownUnits()).toEqual(['years', 'days', 'hours', 'min']);
  });

  it('shows the seconds alone in the last minute', async () => {
    const { app } = await renderCapsule({ status: 'sealed' });

    await app.skipTime(DAY_MS - 40_000);

    expect(getCountdownUnits()).toEqual(['sec']);
  });

  it('keeps its accessibility label while the seconds pass', async () => {
    const { app } = await renderCapsule({ status: 'sealed', unlockAt: '2027-01-10T17:30:00Z' });

    await app.advanceTimers(5000);

    expect(screen.getByRole('timer', { name: 'Opens in 5 hours' })).toBeOnTheScreen();
  });
});

describe('the end of the countdown', () => {
  it('shows the ready screen', async () => {
    const { app } = await renderCapsule({ status: 'sealed' });

    await app.skipTime(DAY_MS);

    expect(await screen.findByRole('button', { name: 'Open on my own' })).toBeOnTheScreen();
  });

  it('shows the ready screen without the event stream', async () => {
    const { interceptors, renderScreen } = await createScenario({ status: 'sealed' });
    interceptors.set(/\/events$/, failRequest);
    const app = await renderScreen();
    await screen.findByRole('timer');

    await app.skipTime(DAY_MS);

    expect(await screen.findByRole('button', { name: 'Open on my own' })).toBeOnTheScreen();
  });

  it('stays sealed until the server reports the unlock', async () => {
    const { app, server } = await renderCapsule({ status: 'sealed' });
    jest.spyOn(server, 'runJobs').mockResolvedValue();

    await app.skipTime(DAY_MS);
    await app.advanceTimers(5000);

    expect(screen.getByText('Unlocking…')).toBeOnTheScreen();
  });

  it('says that opening needs a connection', async () => {
    const { app } = await renderCapsule({ status: 'sealed' });
    await app.setOnline(false);

    await app.skipTime(DAY_MS + HOUR_MS);

    expect(screen.getByText('It’s time! Connect to open this capsule.')).toBeOnTheScreen();
  });

  it('shows the ready screen when the connection returns', async () => {
    const { app } = await renderCapsule({ status: 'sealed', isPrivate: true });
    await app.setOnline(false);
    await app.skipTime(DAY_MS);

    await app.setOnline(true);

    expect(await screen.findByRole('button', { name: 'Open capsule' })).toBeOnTheScreen();
  });
});
