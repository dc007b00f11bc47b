import { Weather } from '@capsule/contract';
import { type } from 'arktype';
import { getConditionName } from './getConditionName.ts';
import type { WeatherSource } from './WeatherSource.ts';

const DEFAULT_TIMEOUT_MS = 5000;
/** About 1 km, the resolution of the finest forecast grid. The exact position is not disclosed. */
const COORDINATE_DECIMAL_COUNT = 2;

const ForecastResponse = type({
  current: {
    time: 'number.integer',
    temperature_2m: 'number | null',
    wind_speed_10m: 'number | null',
    weather_code: 'number | null',
  },
});

/** Returns the current conditions from an Open-Meteo server. */
export class OpenMeteoWeatherSource implements WeatherSource {
  private readonly forecastUrl: URL;

  /** `apiUrl` is a base URL, with or without `/v1/forecast`. Its query (`apikey`) is preserved. */
  constructor(
    apiUrl: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.forecastUrl = new URL(apiUrl);
    const basePath = this.forecastUrl.pathname.replace(/(\/v1(\/forecast)?)?\/?$/, '');
    this.forecastUrl.pathname = `${basePath}/v1/forecast`;
  }

  async getCurrentWeather(lat: number, lng: number): Promise<Weather | null> {
    const response = await fetch(this.createRequestUrl(lat, lng), {
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      const { status } = response;
      throw Object.assign(new Error(`Open-Meteo responded with status ${status}`), { status });
    }

    const { current } = ForecastResponse.assert(await response.json());
    const { temperature_2m: tempC, wind_speed_10m: windKmh, weather_code: code } = current;
    if (tempC === null || windKmh === null || code === null) {
      return null;
    }
    return Weather.assert({
      tempC,
      windKmh,
      code,
      condition: getConditionName(code),
      observedAt: new Date(current.time * 1000).toISOString(),
      source: 'live',
    });
  }

  private createRequestUrl(lat: number, lng: number): URL {
    const url = new URL(this.forecastUrl);
    url.searchParams.set('latitude', lat.toFixed(COORDINATE_DECIMAL_COUNT));
    url.searchParams.set('longitude', lng.toFixed(COORDINATE_DECIMAL_COUNT));
    url.searchParams.set('current', 'temperature_2m,wind_speed_10m,weather_code');
    // The default format is GMT without a "Z" suffix, which Date parses as local time.
    url.searchParams.set('timeformat', 'unixtime');
    return url;
  }
}
