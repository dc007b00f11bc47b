import type { Weather } from '@capsule/contract';
import normals from '../../data/weather-normals.json' with { type: 'json' };
import type { Clock } from '../Clock.ts';
import { getConditionName } from './getConditionName.ts';
import { getDistanceKm, type Position } from './getDistanceKm.ts';
import type { WeatherSource } from './WeatherSource.ts';

const MAX_REGION_DISTANCE_KM = 800;

type Region = (typeof normals.regions)[number];

/** Returns the bundled climate normals of the nearest region, for the current UTC month. */
export class NormalsWeatherSource implements WeatherSource {
  constructor(private readonly clock: Clock) {}

  getCurrentWeather(lat: number, lng: number): Promise<Weather | null> {
    const region = findNearestRegion({ lat, lng });
    return Promise.resolve(region && getMonthlyNormals(region, new Date(this.clock.getTimeMs())));
  }
}

function findNearestRegion(position: Position): Region | null {
  let nearestRegion: Region | null = null;
  let nearestDistanceKm = MAX_REGION_DISTANCE_KM;
  for (const region of normals.regions) {
    const distanceKm = getDistanceKm(position, region);
    if (distanceKm <= nearestDistanceKm) {
      nearestRegion = region;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestRegion;
}

function getMonthlyNormals(region: Region, date: Date): Weather {
  const monthIndex = date.getUTCMonth();
  const tempC = region.tempC[monthIndex];
  const windKmh = region.windKmh[monthIndex];
  const code = region.code[monthIndex];
  const condition = code === undefined ? undefined : getConditionName(code);
  if (tempC === undefined || windKmh === undefined || code === undefined || !condition) {
    throw new Error(`Region ${region.city} has no valid normals for monthIndex ${monthIndex}`);
  }
  return { tempC, windKmh, code, condition, observedAt: date.toISOString(), source: 'normals' };
}
