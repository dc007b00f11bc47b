import { sql } from 'kysely';

import { UNLOCK_BATCH_SIZE } from '../../src/capsules/createUnlockJob.ts';
import { DAY_MS, HOUR_MS } from '../../src/Clock.ts';
import { EMAIL_CONCURRENCY } from '../../src/notifications/createEmailTransport.ts';
import { EXPANSION_BATCH_SIZE } from '../../src/notifications/createExpansionJob.ts';
import { FIRST_RETRY_DELAY_MS } from '../../src/notifications/deliveryRepository.ts';
import { createSealedCapsule, formatFutureTime } from '../support/factories.ts';
import {
  createPendingNotifications,
  listEmailHeadings,
  listPushTitles,
  registerToken,
  runJob,
  suspendCalls,
} from './notificationFixtures.ts';

describe('durability', () => {
  it('delivers what was queued before a restart', async () => {
    const { server, ana } = await createPendingNotifications();

    await server.restart();
    await server.runJobs();

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
    expect(listEmailHeadings(server, ana)).toEqual(['New capsule']);
  });

  it('sends no duplicate after a restart', async () => {
    const { server, ana } = await createPendingNotifications();
    await server.runJobs();

    await server.restart();
    await server.advanceClock(HOUR_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
    expect(listEmailHeadings(server, ana)).toEqual(['New capsule']);
  });

  it('retries a push that a crash interrupted', async () => {
    const { server } = await createPendingNotifications();
    const provider = suspendCalls(server.pushSender, 'sendNotification');
    void server.runJobs();
    await provider.firstCall;

    await server.restart();
    provider.spy.mockRestore();
    await server.advanceClock(FIRST_RETRY_DELAY_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
  });

  it('notifies of an unlock that became due during downtime', async () => {
    const { server } = await createPendingNotifications();
    server.clock.advance(365 * DAY_MS);

    await server.restart();
    await server.runJobs();

    expect(listPushTitles(server, 'leo-phone')).toEqual(['Ready to open']);
  });

  it('sends nothing while the database rejects writes', async () => {
    const { server, ana } = await createPendingNotifications();
    await runJob(server, 'expandNotificationEvents');
    await sql`PRAGMA query_only = ON`.execute(server.database);

    await expect(runJob(server, 'deliverNotifications:email')).rejects.toMatchObject({
      code: 'SQLITE_READONLY',
    });

    expect(listEmailHeadings(server, ana)).toEqual([]);
  });

  it('retries a push whose sender threw', async () => {
    const { server } = await createPendingNotifications();
    jest
      .spyOn(server.pushSender, 'sendNotification')
      .mockRejectedValueOnce(new Error('Sender failed'));
    await server.runJobs();

    await server.advanceClock(FIRST_RETRY_DELAY_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
  });

  it('keeps no row after the last delivery', async () => {
    const { server } = await createPendingNotifications();

    for (const durationMs of [0, DAY_MS, DAY_MS]) await server.advanceClock(durationMs);

    for (const table of ['notificationEvents', 'notificationDeliveries']) {
      expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });
});

describe('concurrency', () => {
  it('finishes more than one batch in a run', async () => {
    const { server, mia, leo, ana } = await createPendingNotifications();
    for (let index = 0; index < EXPANSION_BATCH_SIZE; index += 1) {
      await createSealedCapsule(server, mia, { recipients: [leo, ana] });
    }

    await server.advanceClock(DAY_MS);

    expect(server.pushSender.deliveries).toHaveLength(2 * (EXPANSION_BATCH_SIZE + 1));
    expect(listEmailHeadings(server, ana)).toHaveLength(EXPANSION_BATCH_SIZE + 1);
  });

  it('postpones deliveries while a full batch of capsules waits to be unlocked', async () => {
    const { server, mia } = await createPendingNotifications();
    const unlockAt = formatFutureTime(server, HOUR_MS);
    for (let index = 0; index < UNLOCK_BATCH_SIZE; index += 1) {
      await createSealedCapsule(server, mia, { unlockAt });
    }
    server.clock.advance(HOUR_MS);

    await runJob(server, 'expandNotificationEvents');
    await runJob(server, 'deliverNotifications:ios');
    expect(listPushTitles(server, 'leo-phone')).toEqual([]);

    await server.runJobs();
    expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
  });

  it('bounds the emails in progress', async () => {
    const { server, mia, ana } = await createPendingNotifications();
    for (let index = 0; index < EMAIL_CONCURRENCY; index += 1) {
      await createSealedCapsule(server, mia, { recipients: [ana] });
    }
    const smtp = suspendCalls(server.mailer, 'sendEmail');

    const run = server.runJobs();
    await smtp.firstCall;
    await mia.get('/me');

    expect(smtp.spy).toHaveBeenCalledTimes(EMAIL_CONCURRENCY);
    smtp.resolveCalls();
    await run;
  });
});

describe('while a request to APNs is pending', () => {
  let fixture, provider, iosRun;

  beforeEach(async () => {
    fixture = await createPendingNotifications();
    const { server, mia } = fixture;
    await registerToken(mia, 'mia-android', 'android');
    await runJob(server, 'expandNotificationEvents');
    provider = suspendCalls(server.pushSender, 'sendNotification');
    iosRun = runJob(server, 'deliverNotifications:ios');
    await provider.firstCall;
    provider.spy.mockRestore();

    server.clock.advance(DAY_MS);
    await runJob(server, 'unlockDueCapsules');
    await runJob(server, 'expandNotificationEvents');
  });

  afterEach(async () => {
    provider.resolveCalls({ status: 'delivered' });
    await iosRun;
  });

  it('unlocks a due capsule', async () => {
    const { leo, capsulePath } = fixture;

    expect((await leo.get(capsulePath)).body.capsule.status).toBe('unlocked');
  });

  it('delivers to Android', async () => {
    await runJob(fixture.server, 'deliverNotifications:android');

    expect(listPushTitles(fixture.server, 'mia-android')).toEqual(['Ready to open']);
  });

  it('delivers email', async () => {
    await runJob(fixture.server, 'deliverNotifications:email');

    expect(listEmailHeadings(fixture.server, fixture.ana)).toEqual(['Ready to open']);
  });
});
