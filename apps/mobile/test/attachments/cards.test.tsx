import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/interactions';
import { waitForServer } from '../support/waitForServer';
import { renderOpenedCapsule } from './renderOpenedCapsule';

const COORDINATES = { lat: 48.82, lng: -113.56 };

function buildWeather(source: string) {
  const conditions = { tempC: 22, windKmh: 11, code: 0, observedAt: '2026-06-14T12:00:00Z' };
  return { kind: 'weather', meta: { ...conditions, ...COORDINATES, source } };
}

function buildMusic(link: string | null) {
  return { kind: 'music', meta: { title: 'Harbour Lights', artist: 'The Late Ferries', link } };
}

describe('voice note', () => {
  it('plays one note at a time', async () => {
    const { services } = await renderOpenedCapsule(['audio', 'audio']);
    fireEvent.press(screen.getAllByRole('button', { name: 'Play voice note' })[0]);

    await pressButton('Play voice note');

    expect(services.audio.players.map(({ status }) => status.state)).toEqual(['paused', 'playing']);
  });

  it('seeks with a screen reader', async () => {
    const { services } = await renderOpenedCapsule(['audio']);
    await pressButton('Play voice note');

    await act(async () =>
      fireEvent(screen.getByLabelText('Position in voice note'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(services.audio.players[0].status.positionSec).toBeCloseTo(2, 0);
  });

  it('keeps playing while a download renews the URLs', async () => {
    const { services, expireUrls } = await renderOpenedCapsule(['audio', 'file']);
    await pressButton('Play voice note');
    expireUrls();

    await pressButton('Open letter.txt');
    await waitForServer(() => expect(services.sharing.sharedFiles).toHaveLength(1));

    expect(services.audio.players).toMatchObject([
      { isReleased: false, status: { state: 'playing' } },
    ]);
  });

  it('plays on a retry after a failure', async () => {
    const capsule = await renderOpenedCapsule(['audio']);
    const { players } = capsule.services.audio;
    await capsule.setOnline(false);
    await pressButton('Play voice note');
    await capsule.runInAct(() => players[0].updateStatus({ state: 'failed' }));

    await pressButton('Retry voice note');

    expect(players[1].status.state).toBe('playing');
  });
});

describe('file', () => {
  it('downloads and opens it although its URL has expired', async () => {
    const { services, expireUrls } = await renderOpenedCapsule(['file']);
    expireUrls();

    await pressButton('Open letter.txt');

    await waitForServer(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    const bytes = services.files.getBytes(services.sharing.sharedFiles[0].uri);
    expect(Buffer.from(bytes).toString()).toBe('See you in ten years.\n');
  });

  it('explains a failed download', async () => {
    const capsule = await renderOpenedCapsule(['file']);
    await capsule.setOnline(false);

    await pressButton('Open letter.txt');

    expect(await screen.findByText(/Couldn’t open this file/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it.each([
    [COORDINATES, COORDINATES],
    [{ lat: null, lng: null }, null],
  ])('opens Maps for the position %j', async (position, expectedCoordinates) => {
    const { services } = await renderOpenedCapsule([
      { kind: 'location', meta: { label: 'Lake Sherburne', ...position } },
    ]);

    await pressControl('link', 'Open Lake Sherburne in Maps');

    expect(services.linking.openedMaps).toEqual([
      { label: 'Lake Sherburne', coordinates: expectedCoordinates },
    ]);
  });
});

describe('weather', () => {
  it('presents normals as typical for their month', async () => {
    await renderOpenedCapsule([buildWeather('normals')]);

    expect(screen.getByText('Typical for June')).toBeOnTheScreen();
  });

  it('links live weather to Open-Meteo', async () => {
    const { services } = await renderOpenedCapsule([buildWeather('live')]);

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(services.linking.openedUrls).toEqual(['https://open-meteo.com/']);
  });

  it('shows no wind for a manual entry', async () => {
    await renderOpenedCapsule([buildWeather('manual')]);

    expect(screen.getByText('Clear')).toBeOnTheScreen();
    expect(screen.queryByText(/km\/h/)).not.toBeOnTheScreen();
  });
});

describe('music', () => {
  it('opens its link', async () => {
    const { services } = await renderOpenedCapsule([buildMusic('https://example.com/song')]);

    await pressButton('Listen to Harbour Lights');

    expect(services.linking.openedUrls).toEqual(['https://example.com/song']);
  });

  it('has no Listen button without a link', async () => {
    await renderOpenedCapsule([buildMusic(null)]);

    expect(screen.getByText('Harbour Lights')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Listen/ })).not.toBeOnTheScreen();
  });
});
