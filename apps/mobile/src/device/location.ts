import * as Location from 'expo-location';

import type { Coordinates, LocationService } from '../services/location';
import { withTimeout } from './withTimeout';

export const POSITION_TIMEOUT_MS = 15_000;
export const GEOCODER_TIMEOUT_MS = 8000;
const MAX_LAST_POSITION_AGE_MS = 10 * 60_000;

function toCoordinates({ latitude, longitude }: Location.LocationGeocodedLocation): Coordinates {
  return { lat: latitude, lng: longitude };
}

/** Resolves to null when location services are off or there is no recent fix. */
function findPosition(): Promise<Location.LocationObject | null> {
  const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return withTimeout(request, POSITION_TIMEOUT_MS)
    .catch(() => Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS }))
    .catch(() => null);
}

/** The geocoder rejects offline, and on Android also without the location permission. */
function findFirstMatch<Match>(request: Promise<Match[]>): Promise<Match | undefined> {
  return withTimeout(request, GEOCODER_TIMEOUT_MS).then(
    (matches) => matches[0],
    () => undefined,
  );
}

/** Names the area, such as "Alfama, Lisbon" or "Porto, Portugal", and never the street. */
function formatLabel(address: Location.LocationGeocodedAddress): string | null {
  const { district, city, subregion, region, country } = address;
  const names = new Set([district, city || subregion || region, country].filter(Boolean));
  return [...names].slice(0, 2).join(', ') || null;
}

export const locationService: LocationService = {
  async getCurrentLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied', permission: 'location' };
    const position = await findPosition();
    if (!position) return { status: 'unavailable' };

    const { latitude, longitude } = position.coords;
    const address = await findFirstMatch(Location.reverseGeocodeAsync({ latitude, longitude }));
    return {
      status: 'located',
      coordinates: toCoordinates({ latitude, longitude }),
      label: address ? formatLabel(address) : null,
    };
  },

  async geocodeLabel(label) {
    const match = await findFirstMatch(Location.geocodeAsync(label));
    return match ? toCoordinates(match) : null;
  },
};
