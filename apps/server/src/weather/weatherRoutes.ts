import { Latitude, Longitude } from '@capsule/contract';
import { type } from 'arktype';
import { Hono } from 'hono';

import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { SessionEnvironment } from '../http/environment.ts';
import { readQuery } from '../http/requestInput.ts';

// `string.numeric` rejects exponent notation, which String() produces for degrees near zero.
const Degrees = type(/\d/).pipe((text) => Number(text));
const WeatherQuery = type({ lat: Degrees.to(Latitude), lng: Degrees.to(Longitude) });

export function createWeatherRoutes({
  weatherSource,
  logger,
}: Pick<Dependencies, 'weatherSource' | 'logger'>): Hono<SessionEnvironment> {
  const routes = new Hono<SessionEnvironment>();

  routes.get('/weather', async (context) => {
    const { lat, lng } = readQuery(context, WeatherQuery);
    const weather = await weatherSource.getCurrentWeather(lat, lng).catch((error: unknown) => {
      logger.warn({ err: error }, 'Weather source failed');
      throw new ApiError('weather_unavailable', 'The weather source failed');
    });
    if (weather === null) {
      throw new ApiError('weather_unavailable', 'The weather source has no data for lat and lng');
    }
    return context.json({ weather });
  });

  return routes;
}
