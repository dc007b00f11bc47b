import type { Weather } from '@capsule/contract';

import type { WeatherSource } from '../../apps/server/src/weather/WeatherSource.ts';

/** Delegates to a real source, unless `isFailing` simulates an outage. */
export class FakeWeatherSource implements WeatherSource {
  isFailing = false;

  constructor(private readonly source: WeatherSource) {}

  async getCurrentWeather(lat: number, lng: number): Promise<Weather | null> {
    if (this.isFailing) throw new Error('Simulated weather outage');
    return this.source.getCurrentWeather(lat, lng);
  }
}
