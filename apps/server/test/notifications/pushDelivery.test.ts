import { DAY_MS, HOUR_MS } from '../../src/Clock.ts';
import { FIRST_RETRY_DELAY_MS } from '../../src/notifications/deliveryRepository.ts';
import { createUnlockedCapsule, signIn } from '../support/factories.ts';
import {
  createPendingNotifications,
  getNotifiedFlags,
  listEmailHeadings,
  listPushTitles,
  registerToken,
  RETRYABLE_RESULT,
} from './notificationFixtures.ts';

describe('push delivery', () => {
  it('sends "New capsule" to recipients only', async () => {
    const { server, capsule } = await createPendingNotifications();

    await server.runJobs();

    expect(server.pushSender.deliveries).toMatchObject([
      {
        target: { token: 'leo-phone' },
        message: {
          title: 'New capsule',
          body: 'Mia sent you a capsule.',
          data: { capsuleId: capsule.id, type: 'sent' },
        },
      },
    ]);
  });

  it('sends each notification to each member once', async () => {
    const { server } = await createPendingNotifications();

    await server.runJobs();
    await server.advanceClock(HOUR_MS);
    await server.advanceClock(DAY_MS);
    await server.advanceClock(HOUR_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule', 'Ready to open']);
    expect(listPushTitles(server, 'mia-phone')).toEqual(['Ready to open']);
  });

  it('sets notifiedSent once "New capsule" is delivered', async () => {
    const { server, leo } = await createPendingNotifications();

    await server.runJobs();

    expect(await getNotifiedFlags(server, leo)).toEqual({ notifiedSent: 1, notifiedReady: 0 });
  });

  it('sets notifiedReady once "Ready to open" is delivered', async () => {
    const { server, leo } = await createPendingNotifications();
    await server.runJobs();

    await server.advanceClock(DAY_MS);

    expect(await getNotifiedFlags(server, leo)).toEqual({ notifiedSent: 1, notifiedReady: 1 });
  });

  it('sends only "Ready to open", to the creator, for a private capsule', async () => {
    const { server, leo } = await createPendingNotifications();

    const { id } = await createUnlockedCapsule(server, leo);

    const pushes = server.pushSender.attempts.filter(
      ({ message }) => message.data.capsuleId === id,
    );
    expect(pushes).toMatchObject([
      { target: { token: 'leo-phone' }, message: { title: 'Ready to open' } },
    ]);
  });

  it('retries only the device that failed', async () => {
    const { server, leo } = await createPendingNotifications();
    await registerToken(await signIn(server, leo.email), 'leo-tablet');
    server.pushSender.getResult = ({ target }) =>
      target.token === 'leo-tablet' ? RETRYABLE_RESULT : { status: 'delivered' };
    await server.runJobs();

    server.pushSender.setResult({ status: 'delivered' });
    await server.advanceClock(FIRST_RETRY_DELAY_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
    expect(listPushTitles(server, 'leo-tablet')).toEqual(['New capsule']);
  });

  it('delivers by push alone when the provider recovers', async () => {
    const { server, leo } = await createPendingNotifications();
    server.pushSender.setResult(RETRYABLE_RESULT);
    await server.runJobs();

    server.pushSender.setResult({ status: 'delivered' });
    await server.advanceClock(FIRST_RETRY_DELAY_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
    expect(listEmailHeadings(server, leo)).toEqual([]);
  });

  it('retries 3 times with backoff', async () => {
    const { server } = await createPendingNotifications();
    const startTimeMs = server.clock.getTimeMs();
    const attemptTimesMs = [];
    server.pushSender.getResult = () => {
      attemptTimesMs.push(server.clock.getTimeMs() - startTimeMs);
      return RETRYABLE_RESULT;
    };

    await server.runJobs();
    while (server.clock.getTimeMs() < startTimeMs + HOUR_MS) await server.advanceClock(15_000);

    expect(attemptTimesMs).toEqual([0, 15_000, 75_000, 315_000]);
  });

  it('logs a failure without the token', async () => {
    const { server } = await createPendingNotifications();
    server.pushSender.setResult(RETRYABLE_RESULT);

    await server.runJobs();

    expect(server.logLines.join()).toContain(RETRYABLE_RESULT.reason);
    expect(server.logLines.join()).not.toContain('leo-phone');
  });

  it.each([
    ['invalid_token', []],
    ['misconfigured', ['Ready to open']],
  ])('after the result %s, later pushes to the token are %j', async (status, expectedTitles) => {
    const { server } = await createPendingNotifications();
    server.pushSender.setResult({ status, reason: 'Test' });
    await server.runJobs();

    server.pushSender.setResult({ status: 'delivered' });
    await server.advanceClock(DAY_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(expectedTitles);
  });
});
