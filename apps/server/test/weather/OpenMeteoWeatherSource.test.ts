import { OpenMeteoWeatherSource } from '../../src/weather/OpenMeteoWeatherSource.ts';
import { FakeHttpServer } from '../fakes/FakeHttpServer.ts';

let server: FakeHttpServer;

function setCurrentConditions(overrides = {}) {
  const current = {
    time: Date.parse('2025-05-04T18:00:00Z') / 1000,
    interval: 900,
    temperature_2m: 14.2,
    wind_speed_10m: 9.7,
    weather_code: 3,
    ...overrides,
  };
  server.response = { status: 200, body: { current } };
}

function getWeather(apiUrl = server.url, timeoutMs?: number) {
  return new OpenMeteoWeatherSource(apiUrl, timeoutMs).getCurrentWeather(38.722252, -9.139337);
}

beforeEach(async () => {
  server = await FakeHttpServer.start();
  setCurrentConditions();
});

afterEach(() => server.close());

it('returns the current conditions', async () => {
  expect(await getWeather()).toEqual({
    tempC: 14.2,
    windKmh: 9.7,
    code: 3,
    condition: 'Overcast',
    observedAt: '2025-05-04T18:00:00.000Z',
    source: 'live',
  });
});

it('requests the current conditions at the rounded position', async () => {
  await getWeather();

  expect(Object.fromEntries(server.requests[0].url.searchParams)).toEqual({
    latitude: '38.72',
    longitude: '-9.14',
    current: 'temperature_2m,wind_speed_10m,weather_code',
    timeformat: 'unixtime',
  });
});

it.each([
  ['', '/v1/forecast'],
  ['/v1/', '/v1/forecast'],
  ['/v1/forecast', '/v1/forecast'],
  ['/meteo/', '/meteo/v1/forecast'],
])('resolves the base path "%s" to %s', async (basePath, expectedPath) => {
  await getWeather(server.url + basePath);

  expect(server.requests[0].url.pathname).toBe(expectedPath);
});

it('preserves the apikey of the base URL', async () => {
  await getWeather(`${server.url}?apikey=key-123`);

  expect(server.requests[0].url.searchParams.get('apikey')).toBe('key-123');
});

it('treats zero as a value', async () => {
  setCurrentConditions({ temperature_2m: 0, wind_speed_10m: 0, weather_code: 0 });

  expect(await getWeather()).toMatchObject({ tempC: 0, windKmh: 0, condition: 'Clear' });
});

it.each(['temperature_2m', 'wind_speed_10m', 'weather_code'])(
  'returns null when %s is null',
  async (field) => {
    setCurrentConditions({ [field]: null });

    expect(await getWeather()).toBeNull();
  },
);

it('rejects an error status', async () => {
  server.response = { status: 400, body: { error: true, reason: 'Invalid API key' } };

  await expect(getWeather()).rejects.toMatchObject({ status: 400 });
});

it.each([
  ['temperature_2m', 999, 'tempC'],
  ['weather_code', 42, 'condition'],
  ['time', '2025-05-04T18:00', 'time'],
])('rejects %s = %s', async (field, value, expectedMessage) => {
  setCurrentConditions({ [field]: value });

  await expect(getWeather()).rejects.toThrow(expectedMessage);
});

it('rejects after the timeout', async () => {
  server.response = null;

  await expect(getWeather(server.url, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});
