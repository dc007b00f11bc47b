import { createUser, signIn } from '../support/factories.ts';
import {
  createPendingNotifications,
  listPushTitles,
  registerToken,
} from './notificationFixtures.ts';

describe('push tokens', () => {
  it.each([
    [{ platform: 'ios', apnsEnvironment: 'sandbox' }, 'sandbox'],
    [{ platform: 'ios' }, null],
    [{ platform: 'android', apnsEnvironment: 'sandbox' }, null],
  ])('passes the registration %j to the sender', async (fields, apnsEnvironment) => {
    const { server, leo } = await createPendingNotifications();
    await leo.post('/me/push-tokens', { token: 'leo-phone', ...fields });

    await server.runJobs();

    expect(server.pushSender.deliveries.map(({ target }) => target)).toEqual([
      { token: 'leo-phone', platform: fields.platform, apnsEnvironment },
    ]);
  });

  it('replaces the previous token of the session', async () => {
    const { server, leo } = await createPendingNotifications();
    await registerToken(leo, 'rotated');

    await server.runJobs();

    expect(server.pushSender.deliveries.map(({ target }) => target.token)).toEqual(['rotated']);
  });

  it('pushes once to a token that a new session of the same user registered', async () => {
    const { server, leo } = await createPendingNotifications();
    await registerToken(await signIn(server, leo.email), 'leo-phone');

    await server.runJobs();

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
  });

  it('moves a token to the user who registered it last', async () => {
    const { server } = await createPendingNotifications();
    await registerToken(await createUser(server, 'sam'), 'leo-phone');

    await server.runJobs();

    expect(server.pushSender.attempts).toEqual([]);
  });

  it.each([
    ['DELETE', '/me/push-tokens'],
    ['POST', '/auth/sign-out'],
  ])('pushes only to the other device after %s %s', async (method, path) => {
    const { server, leo } = await createPendingNotifications();
    await registerToken(await signIn(server, leo.email), 'leo-tablet');
    await leo.requestOrThrow(method, path);

    await server.runJobs();

    expect(server.pushSender.attempts.map(({ target }) => target.token)).toEqual(['leo-tablet']);
  });

  it.each([
    { token: '', platform: 'ios' },
    { token: 'token', platform: 'web' },
  ])('rejects %j', async (body) => {
    const { leo } = await createPendingNotifications();

    expect((await leo.post('/me/push-tokens', body)).errorCode).toBe('invalid_input');
  });
});
