import { DAY_MS, HOUR_MS } from '../../src/Clock.ts';
import { suspendUser } from '../../src/moderation/suspendUser.ts';
import { deleteAccount } from '../support/factories.ts';
import {
  createPendingNotifications,
  listEmailHeadings,
  listPushTitles,
  RETRYABLE_RESULT,
} from './notificationFixtures.ts';

async function failFirstAttempts(server) {
  server.pushSender.setResult(RETRYABLE_RESULT);
  server.mailer.error = new Error('ECONNREFUSED');
  await server.runJobs();
  server.pushSender.setResult({ status: 'delivered' });
  server.mailer.error = null;
}

describe.each([
  ['before the first attempt', async () => {}],
  ['before a retry', failFirstAttempts],
])('a change %s', (_description, arrangeAttempts) => {
  it.each([
    ['a cancel', ({ mia, capsulePath }) => mia.post(`${capsulePath}/cancel`)],
    [
      'a block',
      ({ mia, leo, ana }) => Promise.all([leo, ana].map((user) => user.put(`/blocks/${mia.id}`))),
    ],
    [
      'a leave',
      ({ leo, ana, capsulePath }) =>
        Promise.all([leo, ana].map((user) => user.post(`${capsulePath}/leave`))),
    ],
    ['an erasure', ({ server, mia }) => deleteAccount(server, mia, 'erase')],
  ])('sends no push, email or reminder after %s', async (_change, applyChange) => {
    const fixture = await createPendingNotifications();
    const { server, leo, ana } = fixture;
    await arrangeAttempts(server);

    await applyChange(fixture);
    for (const durationMs of [HOUR_MS, DAY_MS, DAY_MS]) await server.advanceClock(durationMs);

    expect(listPushTitles(server, 'leo-phone')).toEqual([]);
    expect(listEmailHeadings(server, leo)).toEqual([]);
    expect(listEmailHeadings(server, ana)).toEqual([]);
  });

  it('sends no "New capsule" after the creator is suspended', async () => {
    const { server, ana } = await createPendingNotifications();
    await arrangeAttempts(server);

    await suspendUser(server, 'mia');
    await server.advanceClock(HOUR_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual([]);
    expect(listEmailHeadings(server, ana)).toEqual([]);
  });

  it('sends no "New capsule" after the unlock', async () => {
    const { server, ana } = await createPendingNotifications();
    await arrangeAttempts(server);

    await server.advanceClock(DAY_MS);

    expect(listPushTitles(server, 'leo-phone')).toEqual(['Ready to open']);
    expect(listEmailHeadings(server, ana)).toEqual(['Ready to open']);
  });
});

it('still notifies a recipient who blocked another recipient', async () => {
  const { server, leo, ana } = await createPendingNotifications();
  await leo.put(`/blocks/${ana.id}`);

  await server.runJobs();

  expect(listPushTitles(server, 'leo-phone')).toEqual(['New capsule']);
});
