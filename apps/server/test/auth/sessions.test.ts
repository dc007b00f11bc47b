import { DAY_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { createUser, signIn } from '../support/factories.ts';

let server, mia;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
});

it('stays valid for 25 years', async () => {
  await server.advanceClock(25 * 366 * DAY_MS);
  expect((await mia.get('/me')).status).toBe(200);
});

it.each([null, 'not-a-token'])('refuses the token %j', async (token) => {
  expect((await server.createClient(token).get('/me')).errorCode).toBe('unauthorized');
});

it('refuses a token that was signed with another secret', async () => {
  const { dataDirectory } = server;
  const settings = { tokenSecret: 'another-secret-of-at-least-32-characters' };
  const otherServer = await createTestServer({ dataDirectory, settings });
  expect((await otherServer.createClient(mia.token).get('/me')).status).toBe(401);
});

it('ends at sign-out', async () => {
  await mia.post('/auth/sign-out');
  expect((await mia.get('/me')).status).toBe(401);
});

it('survives the sign-out of another device', async () => {
  const tablet = await signIn(server, mia.email);
  await tablet.post('/auth/sign-out');
  expect((await mia.get('/me')).status).toBe(200);
});

it('is the only one left after signing out other devices', async () => {
  const tablet = await signIn(server, mia.email);
  await mia.delete('/me/other-sessions');
  expect([(await mia.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
});

it('cannot reach capsules before the handle is set', async () => {
  const newUser = await signIn(server, 'new@example.com');
  expect((await newUser.get('/capsules?tab=waiting')).errorCode).toBe('profile_incomplete');
});
