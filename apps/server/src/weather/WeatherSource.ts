import type { Weather } from '@capsule/contract';

export interface WeatherSource {
  /** Resolves to null when the source has no data for the position. Rejects when it fails. */
  getCurrentWeather(lat: number, lng: number): Promise<Weather | null>;
}
