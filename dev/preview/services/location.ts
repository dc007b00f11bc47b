import type { Coordinates, LocationService } from '@capsule/mobile/src/services/location';

import { findPermissionDenial } from '../deviceSettings';

const LISBON: Coordinates = { lat: 38.7223, lng: -9.1393 };

const COORDINATES_BY_CITY: Record<string, Coordinates> = {
  berlin: { lat: 52.52, lng: 13.405 },
  lisbon: LISBON,
  london: { lat: 51.5072, lng: -0.1276 },
  'new york': { lat: 40.7128, lng: -74.006 },
  paris: { lat: 48.8566, lng: 2.3522 },
  porto: { lat: 41.1579, lng: -8.6291 },
  'san francisco': { lat: 37.7749, lng: -122.4194 },
  sydney: { lat: -33.8688, lng: 151.2093 },
  tokyo: { lat: 35.6762, lng: 139.6503 },
};

/** The simulated phone is in Lisbon, and geocodes only labels that name one of a few cities. */
export const location: LocationService = {
  getCurrentLocation: () =>
    Promise.resolve(
      findPermissionDenial('location') ?? {
        status: 'located',
        coordinates: LISBON,
        label: 'Alfama, Lisbon',
      },
    ),
  geocodeLabel(label) {
    const match = Object.entries(COORDINATES_BY_CITY).find(([city]) =>
      label.toLowerCase().includes(city),
    );
    return Promise.resolve(match?.[1] ?? null);
  },
};
