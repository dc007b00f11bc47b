import { createTestServer, type TestServer } from '../support/createTestServer.ts';
import { createUser, type TestUser } from '../support/factories.ts';

const LISBON_PATH = '/weather?lat=38.72&lng=-9.14';

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await createTestServer();
  user = await createUser(server, 'mia');
});

it("returns the source's weather", async () => {
  const response = await user.get(LISBON_PATH);

  expect(response.body).toEqual({ weather: server.weatherSource.weather });
});

it.each([
  ['lat=38.72&lng=-9.14', 38.72, -9.14],
  ['lat=0&lng=0', 0, 0],
  ['lat=-90&lng=180', -90, 180],
  ['lat=51.4770&lng=-5e-7', 51.477, -5e-7],
])('passes the position in %s to the source', async (query, lat, lng) => {
  await user.get(`/weather?${query}`);

  expect(server.weatherSource.requests).toEqual([{ lat, lng }]);
});

it.each([
  'lat=1',
  'lat=&lng=',
  'lat=null&lng=null',
  'lat=1x&lng=0',
  'lat=91&lng=0',
  'lat=0&lng=-181',
])('rejects the query %s', async (query) => {
  const response = await user.get(`/weather?${query}`);

  expect(response).toMatchObject({ status: 400, errorCode: 'invalid_input' });
});

it('requires a session', async () => {
  const response = await server.createClient().get(LISBON_PATH);

  expect(response.status).toBe(401);
});

it('is unavailable when the source has no data', async () => {
  server.weatherSource.weather = null;

  const response = await user.get(LISBON_PATH);

  expect(response).toMatchObject({ status: 503, errorCode: 'weather_unavailable' });
});

it('is unavailable when the source fails', async () => {
  server.weatherSource.isFailing = true;

  const response = await user.get(LISBON_PATH);

  expect(response).toMatchObject({ status: 503, errorCode: 'weather_unavailable' });
});

it('logs a failure of the source', async () => {
  server.weatherSource.isFailing = true;

  await user.get(LISBON_PATH);

  expect(server.logLines).toContainEqual(expect.stringContaining('Weather source failed'));
});
