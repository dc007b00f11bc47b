import type { Weather } from '@capsule/contract';
import type { WeatherSource } from '../../src/weather/WeatherSource.ts';

export class FakeWeatherSource implements WeatherSource {
  readonly requests: { lat: number; lng: number }[] = [];
  isFailing = false;
  /** Set to null to simulate a position without data. */
  weather: Weather | null = {
    tempC: 14.2,
    windKmh: 9.7,
    code: 3,
    condition: 'Overcast',
    observedAt: '2025-05-04T18:00:00.000Z',
    source: 'live',
  };

  getCurrentWeather(lat: number, lng: number): Promise<Weather | null> {
    this.requests.push({ lat, lng });
    if (this.isFailing) {
      return Promise.reject(new Error('FakeWeatherSource.isFailing is true'));
    }
    return Promise.resolve(this.weather);
  }
}
