import normals from '../../data/weather-normals.json' with { type: 'json' };
import { getConditionName } from '../../src/weather/getConditionName.ts';
import { getDistanceKm } from '../../src/weather/getDistanceKm.ts';

const { regions } = normals;
const JANUARY = 0;
const JULY = 6;
const SNOW_CODES = [71, 73, 75, 77, 85, 86];

/** Returns city names, so that a failure identifies the rows. */
function findCities(predicate: (region: (typeof regions)[number]) => boolean) {
  return regions.filter(predicate).map((region) => region.city);
}

it('has at least 250 regions', () => {
  expect(regions.length).toBeGreaterThanOrEqual(250);
});

it('is labelled model-compiled and approximate', () => {
  expect(normals.provenance).toContain('Model-compiled and approximate');
});

it.each(['tempC', 'windKmh', 'code'] as const)('has 12 values of %s in each region', (field) => {
  expect(findCities((region) => region[field].length !== 12)).toEqual([]);
});

it('has valid coordinates', () => {
  expect(findCities(({ lat, lng }) => Math.abs(lat) > 90 || Math.abs(lng) > 180)).toEqual([]);
});

it('has no two regions within 50 km', () => {
  const cities = findCities((region) =>
    regions.some((other) => other !== region && getDistanceKm(region, other) < 50),
  );

  expect(cities).toEqual([]);
});

it.each([
  ['tempC', -45, 40],
  ['windKmh', 2, 40],
] as const)('keeps %s between %i and %i', (field, minimum, maximum) => {
  const cities = findCities((region) =>
    region[field].some((value) => value < minimum || value > maximum),
  );

  expect(cities).toEqual([]);
});

it('changes by at most 20 °C between consecutive months', () => {
  const cities = findCities(({ tempC }) =>
    tempC.some((value, index) => Math.abs(value - tempC[(index + 1) % 12]) > 20),
  );

  expect(cities).toEqual([]);
});

it('is warmer in July than in January north of the tropics', () => {
  expect(findCities(({ lat, tempC }) => lat > 23.5 && tempC[JULY] <= tempC[JANUARY])).toEqual([]);
});

it('is warmer in January than in July south of the tropics', () => {
  expect(findCities(({ lat, tempC }) => lat < -23.5 && tempC[JANUARY] <= tempC[JULY])).toEqual([]);
});

it('varies by less than 7 °C a year within 8° of the equator', () => {
  const cities = findCities(
    ({ lat, tempC }) => Math.abs(lat) < 8 && Math.max(...tempC) - Math.min(...tempC) >= 7,
  );

  expect(cities).toEqual([]);
});

it('has snow only in months below 4 °C', () => {
  const cities = findCities(({ code, tempC }) =>
    code.some((value, index) => SNOW_CODES.includes(value) && tempC[index] >= 4),
  );

  expect(cities).toEqual([]);
});

it('uses only codes that have a condition name', () => {
  expect(findCities(({ code }) => !code.every(getConditionName))).toEqual([]);
});
