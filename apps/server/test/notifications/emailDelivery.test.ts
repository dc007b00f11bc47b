import { DAY_MS, HOUR_MS } from '../../src/Clock.ts';
import { EmailRejectedError } from '../../src/email/Mailer.ts';
import { MAX_PUSH_RETRY_COUNT } from '../../src/notifications/createPushTransport.ts';
import { MAX_RETRY_DELAY_MS } from '../../src/notifications/deliveryRepository.ts';
import { REMINDER_DELAY_MS } from '../../src/notifications/expansionRepository.ts';
import { signIn } from '../support/factories.ts';
import {
  createPendingNotifications,
  getNotifiedFlags,
  listEmailHeadings,
  registerToken,
  RETRYABLE_RESULT,
} from './notificationFixtures.ts';

describe('the email fallback', () => {
  it('emails only the member who has no token', async () => {
    const { server, leo, ana } = await createPendingNotifications();

    await server.runJobs();
    await server.advanceClock(DAY_MS);

    expect(listEmailHeadings(server, ana)).toEqual(['New capsule', 'Ready to open']);
    expect(listEmailHeadings(server, leo)).toEqual([]);
  });

  it('sets the notified flag once SMTP accepts the email', async () => {
    const { server, ana } = await createPendingNotifications();

    await server.runJobs();

    expect(await getNotifiedFlags(server, ana)).toEqual({ notifiedSent: 1, notifiedReady: 0 });
  });

  it.each(['invalid_token', 'misconfigured'])('emails immediately after %s', async (status) => {
    const { server, leo } = await createPendingNotifications();
    server.pushSender.setResult({ status, reason: 'Test' });

    await server.runJobs();

    expect(listEmailHeadings(server, leo)).toEqual(['New capsule']);
  });

  it.each([
    [MAX_PUSH_RETRY_COUNT, []],
    [MAX_PUSH_RETRY_COUNT + 1, ['New capsule']],
  ])('after %i failed push attempts, emails %j', async (attemptCount, expectedHeadings) => {
    const { server, leo } = await createPendingNotifications();
    server.pushSender.setResult(RETRYABLE_RESULT);

    for (let index = 0; index < attemptCount; index += 1) await server.advanceClock(HOUR_MS);

    expect(listEmailHeadings(server, leo)).toEqual(expectedHeadings);
  });

  it('emails instead of pushing when the device signs out before a retry', async () => {
    const { server, leo } = await createPendingNotifications();
    server.pushSender.setResult(RETRYABLE_RESULT);
    await server.runJobs();

    await leo.post('/auth/sign-out');
    await server.advanceClock(HOUR_MS);

    expect(server.pushSender.attempts).toHaveLength(1);
    expect(listEmailHeadings(server, leo)).toEqual(['New capsule']);
  });

  it.each([
    [['leo-phone'], []],
    [['leo-tablet'], []],
    [['leo-phone', 'leo-tablet'], ['New capsule']],
  ])(
    'with two devices of which %j are invalid, emails %j',
    async (invalidTokens, expectedHeadings) => {
      const { server, leo } = await createPendingNotifications();
      await registerToken(await signIn(server, leo.email), 'leo-tablet', 'android');
      server.pushSender.getResult = ({ target }) =>
        invalidTokens.includes(target.token)
          ? { status: 'invalid_token', reason: 'Unregistered' }
          : { status: 'delivered' };

      await server.runJobs();

      expect(listEmailHeadings(server, leo)).toEqual(expectedHeadings);
    },
  );

  it('delivers within the maximum retry delay after a long SMTP outage', async () => {
    const { server, ana } = await createPendingNotifications();
    server.mailer.error = new Error('ECONNREFUSED');
    for (let dayIndex = 0; dayIndex < 600; dayIndex += 1) await server.advanceClock(DAY_MS);

    server.mailer.error = null;
    await server.advanceClock(MAX_RETRY_DELAY_MS);

    expect(listEmailHeadings(server, ana)).toEqual(['Ready to open']);
  });

  it('does not retry a permanent rejection', async () => {
    const { server, ana } = await createPendingNotifications();
    server.mailer.error = new EmailRejectedError();
    await server.runJobs();

    server.mailer.error = null;
    await server.advanceClock(MAX_RETRY_DELAY_MS);

    expect(listEmailHeadings(server, ana)).toEqual([]);
  });
});

describe('the reminder', () => {
  it.each([
    [REMINDER_DELAY_MS - 1, []],
    [REMINDER_DELAY_MS, ['Ready to open']],
  ])(
    '%i ms after the unlock of an unopened capsule, emails %j',
    async (elapsedMs, expectedHeadings) => {
      const { server, leo } = await createPendingNotifications();
      await server.advanceClock(DAY_MS);

      await server.advanceClock(elapsedMs);

      expect(listEmailHeadings(server, leo)).toEqual(expectedHeadings);
    },
  );

  it('is skipped once the member has opened the capsule', async () => {
    const { server, leo, capsulePath } = await createPendingNotifications();
    await server.advanceClock(DAY_MS);

    await leo.post(`${capsulePath}/open`);
    await server.advanceClock(REMINDER_DELAY_MS);

    expect(listEmailHeadings(server, leo)).toEqual([]);
  });

  it('does not follow a fallback email', async () => {
    const { server, leo, ana } = await createPendingNotifications();
    server.pushSender.setResult({ status: 'misconfigured', reason: 'No credentials' });
    await server.advanceClock(DAY_MS);

    await server.advanceClock(REMINDER_DELAY_MS);

    expect(listEmailHeadings(server, leo)).toEqual(['Ready to open']);
    expect(listEmailHeadings(server, ana)).toEqual(['Ready to open']);
  });

  it('is not followed by a fallback email when the push fails later', async () => {
    const { server, leo } = await createPendingNotifications();
    server.pushSender.setResult(RETRYABLE_RESULT);
    await server.advanceClock(DAY_MS);

    for (let index = 0; index <= MAX_PUSH_RETRY_COUNT; index += 1) {
      await server.advanceClock(REMINDER_DELAY_MS);
    }

    expect(listEmailHeadings(server, leo)).toEqual(['Ready to open']);
  });
});
