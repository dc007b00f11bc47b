import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { NOTE, TITLE } from './createMembers';
import { createScenario, failRequest, renderCapsule } from './renderCapsule';

describe('a ready capsule', () => {
  it('hides the note until it is opened', async () => {
    const { app } = await renderCapsule({ status: 'unlocked' });

    await app.advanceTimers(5000);

    expect(screen.queryByText(NOTE)).toBeNull();
  });

  it('shows the note once opened', async () => {
    await renderCapsule({ status: 'unlocked' });

    await pressButton('Open on my own');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it('plays the open animation on the first open', async () => {
    const { services } = await renderCapsule({ status: 'unlocked', isPrivate: true });

    await pressButton('Open capsule');
    await screen.findByText(NOTE);

    expect(services.haptics.effects).toContain('success');
  });

  it('explains why it cannot be opened offline', async () => {
    const { app } = await renderCapsule({ status: 'unlocked' });
    await app.setOnline(false);

    await pressButton('Open on my own');

    expect(await screen.findByText(/Couldn’t connect/)).toBeOnTheScreen();
  });

  it('opens although the response was lost', async () => {
    const { interceptors } = await renderCapsule({ status: 'unlocked', isPrivate: true });
    interceptors.set(/\/open$/, (sendRequest) => sendRequest().then(failRequest));

    await pressButton('Open capsule');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});

describe('an opened capsule', () => {
  it('does not repeat the open animation', async () => {
    const { services } = await renderCapsule({ status: 'opened' });

    await screen.findByText(NOTE);

    expect(services.haptics.effects).not.toContain('success');
  });

  it('aligns a right-to-left note to the right', async () => {
    const note = 'فاتتنا الحافلة الأخيرة';
    await renderCapsule({ status: 'opened', note });

    expect(await screen.findByText(note)).toHaveStyle({ textAlign: 'right' });
  });

  it('says so when it holds nothing but a title', async () => {
    await renderCapsule({ status: 'opened', note: '' });

    expect(await screen.findByText('Only the title was sealed in this one.')).toBeOnTheScreen();
  });

  it('repeats the title in the header after scrolling', async () => {
    await renderCapsule({ status: 'opened' });

    fireEvent.scroll(await screen.findByText(NOTE), { nativeEvent: { contentOffset: { y: 900 } } });

    expect(screen.getAllByText(TITLE)).toHaveLength(2);
  });

  it('shows its note after an offline restart', async () => {
    const { app, url } = await renderCapsule({ status: 'opened' });
    await screen.findByText(NOTE);
    await app.setOnline(false);

    await app.restart(url);

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it('loads its content on retry after a failure', async () => {
    const { interceptors, renderScreen } = await createScenario({ status: 'opened' });
    interceptors.set(/\/content$/, failRequest);
    await renderScreen();
    await screen.findByText('This capsule didn’t load');
    interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it('downloads its export', async () => {
    const { services } = await renderCapsule({ status: 'opened' });

    await pressButton('Export this capsule');

    await waitFor(() =>
      expect(services.linking.openedUrls).toEqual([expect.stringContaining('export')]),
    );
  });
});
