import { NormalsWeatherSource } from '../../src/weather/NormalsWeatherSource.ts';

function createSource(time = '2030-07-15T12:00:00.000Z') {
  return new NormalsWeatherSource({ getTimeMs: () => Date.parse(time) });
}

it("returns the nearest region's normals", async () => {
  const weatherInVersailles = await createSource().getCurrentWeather(48.8, 2.13);

  expect(weatherInVersailles).toEqual({
    tempC: 20.9,
    windKmh: 12,
    code: 1,
    condition: 'Mainly clear',
    observedAt: '2030-07-15T12:00:00.000Z',
    source: 'normals',
  });
});

it.each([
  ['2030-01-01T00:00:00Z', 5.4],
  ['2030-12-31T23:59:59Z', 5.9],
])('takes the month from the clock at %s', async (time, expectedTempC) => {
  const weatherInParis = await createSource(time).getCurrentWeather(48.86, 2.35);

  expect(weatherInParis?.tempC).toBe(expectedTempC);
});

it('finds the nearest region across the antimeridian', async () => {
  const source = createSource();

  const weatherInTaveuni = await source.getCurrentWeather(-16.8, -179.9);

  expect(weatherInTaveuni).toEqual(await source.getCurrentWeather(-18.14, 178.44));
});

describe('distance limit', () => {
  it('returns weather 790 km north of Honolulu', async () => {
    expect(await createSource().getCurrentWeather(28.41, -157.86)).not.toBeNull();
  });

  it.each([
    ['810 km north of Honolulu', 28.6, -157.86],
    ['in the South Pacific', -48.9, -123.4],
    ['at the South Pole', -90, 0],
  ])('returns null %s', async (_description, lat, lng) => {
    expect(await createSource().getCurrentWeather(lat, lng)).toBeNull();
  });
});

it.each([
  ['Tabriz', 38.08, 46.29],
  ['Perm', 58.01, 56.25],
  ['Chita', 52.03, 113.5],
  ['Hohhot', 40.84, 111.75],
  ['Mandalay', 21.96, 96.09],
  ['Balikpapan', -1.27, 116.83],
  ['Mbandaka', 0.05, 18.26],
  ['Toliara', -23.35, 43.67],
  ['Omaha', 41.26, -95.93],
  ['Santarém', -2.44, -54.71],
  ['Trujillo', -8.11, -79.03],
  ['Port Hedland', -20.31, 118.6],
])('covers %s, which is not a reference city', async (_city, lat, lng) => {
  expect(await createSource().getCurrentWeather(lat, lng)).not.toBeNull();
});
