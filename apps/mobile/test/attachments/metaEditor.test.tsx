import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, pressButton, pressControl } from '../support/interactions';
import { addPlace, renderEditor, waitUntilSheetCloses } from './renderEditor';

const PORTO = { label: 'Porto', lat: 41.1579, lng: -8.6291 };

function selectCurrentPosition() {
  return pressControl('checkbox', 'Use my current position');
}

async function renderEditorWithWeather() {
  const editor = await renderEditor();
  await addPlace('Porto');
  await pressButton('Weather');
  await pressButton('Add weather');
  await waitUntilSheetCloses();
  return editor;
}

describe('location', () => {
  it.each([
    ['Porto', PORTO],
    ['Our bench', { label: 'Our bench', lat: null, lng: null }],
  ])('saves the typed label %p with the geocoder’s result', async (label, expectedMeta) => {
    const editor = await renderEditor();

    await addPlace(label);

    await editor.expectSavedAttachments([{ kind: 'location', meta: expectedMeta }]);
  });

  it('keeps the current position under a typed name', async () => {
    const editor = await renderEditor();
    await pressButton('Place');
    await selectCurrentPosition();
    await screen.findByDisplayValue('Lisbon, Portugal');

    await enterText('Place name', 'Our bench');
    await pressButton('Add place');

    await editor.expectSavedAttachments([{ meta: { label: 'Our bench', lat: 38.7223 } }]);
  });

  it('links to Settings when the permission is denied', async () => {
    const { services } = await renderEditor();
    services.permissions.deny('location');
    await pressButton('Place');
    await selectCurrentPosition();

    await pressButton('Settings');

    expect(services.linking.settingsOpenCount).toBe(1);
  });

  it('explains an unavailable position', async () => {
    const { services } = await renderEditor();
    services.location.currentLocation = { status: 'unavailable' };
    await pressButton('Place');

    await selectCurrentPosition();

    expect(await screen.findByText(/Couldn’t find your position/)).toBeOnTheScreen();
  });

  it('needs a name', async () => {
    await renderEditor();
    await pressButton('Place');

    await pressButton('Add place');

    expect(screen.getByText('Give this place a name.')).toBeOnTheScreen();
  });
});

describe('music', () => {
  it('saves a link that was typed without its scheme', async () => {
    const editor = await renderEditor();
    await pressButton('Music');
    await enterText('Song', 'Harbour Lights');
    await enterText('Link (optional)', 'example.com/song');

    await pressButton('Add song');

    await editor.expectSavedAttachments([
      { kind: 'music', meta: { title: 'Harbour Lights', link: 'https://example.com/song' } },
    ]);
  });

  it('asks before it discards typed text', async () => {
    await renderEditor();
    await pressButton('Music');
    await enterText('Song', 'Harbour Lights');

    await pressButton('Dismiss');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('reopens the saved song from its chip', async () => {
    await renderEditor();
    await pressButton('Music');
    await enterText('Song', 'Harbour Lights');
    await pressButton('Add song');
    await waitUntilSheetCloses();

    await pressButton('Harbour Lights');

    expect(screen.getByLabelText('Song')).toHaveDisplayValue('Harbour Lights');
  });
});

describe('acceptance check 10: weather', () => {
  it('shows the temperature and conditions of the location', async () => {
    await renderEditor();
    await addPlace('Porto');

    await pressButton('Weather');

    expect(await screen.findByText('14°')).toBeOnTheScreen();
    expect(screen.getByText('Overcast · 10 km/h')).toBeOnTheScreen();
  });

  it('shows "Weather unavailable" when the provider fails', async () => {
    const { server } = await renderEditor();
    server.weatherSource.isFailing = true;
    await addPlace('Porto');

    await pressButton('Weather');

    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  });
});

describe('weather', () => {
  it('needs a location', async () => {
    await renderEditor();

    await pressButton('Weather');

    expect(screen.getByText(/Add a place first/)).toBeOnTheScreen();
  });

  it('needs a location with a position', async () => {
    await renderEditor();
    await addPlace('Our bench');

    await pressButton('Weather');

    expect(screen.getByText(/Weather needs a place on the map/)).toBeOnTheScreen();
  });

  it('keeps the source of uncorrected weather', async () => {
    const editor = await renderEditorWithWeather();

    await editor.expectSavedAttachments([{}, { meta: { source: 'live', tempC: 14.2 } }]);
  });

  it('saves a correction as manual', async () => {
    const editor = await renderEditorWithWeather();
    await pressButton('14° Overcast');

    await enterText('Temperature (°C)', '-3');
    await pressButton('Snow');
    await pressButton('Save weather');

    await editor.expectSavedAttachments([
      {},
      { meta: { source: 'manual', tempC: -3, code: 73, condition: 'Snow' } },
    ]);
  });

  it('uses a temperature keypad that has a minus sign', async () => {
    await renderEditor();
    await addPlace('Porto');

    await pressButton('Weather');

    const expectedType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });
    expect(await screen.findByLabelText(/^Temperature/)).toHaveProp('keyboardType', expectedType);
  });

  it('cannot be saved with an impossible temperature', async () => {
    await renderEditorWithWeather();
    await pressButton('14° Overcast');

    await enterText('Temperature (°C)', '400');

    expect(screen.getByRole('button', { name: 'Save weather' })).toBeDisabled();
  });

  it('can be described by hand while offline', async () => {
    const editor = await renderEditor();
    await addPlace('Porto');
    await editor.setOnline(false);
    await pressButton('Weather');

    await pressButton('Describe it myself');
    await pressButton('Add weather');

    expect(await screen.findByRole('button', { name: '20° Clear' })).toBeOnTheScreen();
  });

  it.each([
    ['removed', () => pressButton('Remove Porto')],
    ['changed', () => addPlace('Our bench')],
  ])('is removed, with a message, when its location is %s', async (_, editLocation) => {
    await renderEditorWithWeather();

    await editLocation();

    expect(await screen.findByText('Weather removed along with its place')).toBeOnTheScreen();
    expect(screen.queryByText('14° Overcast')).not.toBeOnTheScreen();
  });

  it('stays when its location is saved unchanged', async () => {
    await renderEditorWithWeather();

    await addPlace('Porto');

    expect(screen.getByText('14° Overcast')).toBeOnTheScreen();
  });
});
