import type { PermissionDenied } from './results';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type CurrentLocationResult =
  /** `label` is null when reverse geocoding fails. */
  | { status: 'located'; coordinates: Coordinates; label: string | null }
  | { status: 'unavailable' }
  | PermissionDenied;

export interface LocationService {
  /** Requests the location permission if needed. */
  getCurrentLocation(): Promise<CurrentLocationResult>;
  /** Resolves to null when `label` has no match or the geocoder is unavailable. */
  geocodeLabel(label: string): Promise<Coordinates | null>;
}
