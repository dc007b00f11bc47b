import * as ExpoLocation from 'expo-location';

import {
  GEOCODER_TIMEOUT_MS,
  locationService,
  POSITION_TIMEOUT_MS,
} from '../../src/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
  geocodeAsync: jest.fn(),
}));

const Location = ExpoLocation as unknown as Record<keyof typeof ExpoLocation, jest.Mock>;
const LISBON = { latitude: 38.7, longitude: -9.1 };
const PENDING_PROMISE = new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: LISBON });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.reverseGeocodeAsync.mockResolvedValue([]);
});

describe('getCurrentLocation', () => {
  it('reports a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locationService.getCurrentLocation()).toEqual({
      status: 'denied',
      permission: 'location',
    });
  });

  it.each([
    ['Alfama, Lisbon', { district: 'Alfama', city: 'Lisbon', country: 'Portugal' }],
    ['Porto, Portugal', { district: 'Porto', city: 'Porto', country: 'Portugal' }],
    ['Azores, Portugal', { city: null, region: 'Azores', country: 'Portugal' }],
    [null, { street: 'Rua Augusta' }],
  ])('returns the label %p for %j', async (expectedLabel, address) => {
    Location.reverseGeocodeAsync.mockResolvedValue([address]);

    expect(await locationService.getCurrentLocation()).toMatchObject({ label: expectedLabel });
  });

  it('returns the coordinates when the geocoder fails', async () => {
    Location.reverseGeocodeAsync.mockRejectedValue(new Error('Offline'));

    expect(await locationService.getCurrentLocation()).toEqual({
      status: 'located',
      coordinates: { lat: 38.7, lng: -9.1 },
      label: null,
    });
  });

  it('uses the last known position after a timeout', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(PENDING_PROMISE);
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

    const result = locationService.getCurrentLocation();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await result).toMatchObject({ coordinates: { lat: 1, lng: 2 } });
  });

  it('is unavailable when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Services are disabled'));

    expect(await locationService.getCurrentLocation()).toEqual({ status: 'unavailable' });
  });
});

describe('geocodeLabel', () => {
  it('returns the first match', async () => {
    Location.geocodeAsync.mockResolvedValue([LISBON, { latitude: 44, longitude: -70.1 }]);

    expect(await locationService.geocodeLabel('Lisbon')).toEqual({ lat: 38.7, lng: -9.1 });
  });

  it.each([
    ['has no match', () => Promise.resolve([])],
    ['rejects', () => Promise.reject(new Error('Not authorized'))],
    ['times out', () => PENDING_PROMISE],
  ])('returns null when the geocoder %s', async (_description, geocode) => {
    Location.geocodeAsync.mockImplementation(geocode);

    const result = locationService.geocodeLabel('Atlantis');
    await jest.advanceTimersByTimeAsync(GEOCODER_TIMEOUT_MS);

    expect(await result).toBeNull();
  });
});
