import { DAY_MS } from '../../src/Clock.ts';
import { createSealedCapsule, deleteAccount } from '../support/factories.ts';
import { createPendingNotifications, listNotificationEmails } from './notificationFixtures.ts';

describe('notification content', () => {
  it('contains neither the title nor the note, in any push or email', async () => {
    const { server, mia, leo, ana } = await createPendingNotifications();
    const content = { title: 'Confidential title', note: 'Confidential note' };
    const { id } = await createSealedCapsule(server, mia, { ...content, recipients: [leo, ana] });

    for (const durationMs of [0, DAY_MS, DAY_MS]) await server.advanceClock(durationMs);

    for (const messages of [server.pushSender.attempts, server.mailer.emails]) {
      expect(JSON.stringify(messages)).toContain(id);
      expect(JSON.stringify(messages)).not.toContain('Confidential');
    }
  });

  it.each(['text', 'html'])('links to the capsule in the %s part of an email', async (part) => {
    const { server, ana, capsule } = await createPendingNotifications();

    await server.runJobs();

    const [email] = listNotificationEmails(server, ana);
    expect(email[part]).toContain(`capsule://capsule/${capsule.id}`);
  });

  it.each(['text', 'html'])('has installation steps in the %s part of an email', async (part) => {
    const { server, ana } = await createPendingNotifications();

    await server.runJobs();

    const [email] = listNotificationEmails(server, ana);
    expect(email[part]).toContain('Install Memory Capsule and sign in with this email address');
  });

  it('keeps HTML in a display name as text', async () => {
    const { server, mia, ana } = await createPendingNotifications();
    await mia.requestOrThrow('PATCH', '/me', { displayName: '<img src=x> & Mia' });

    await server.runJobs();

    const [{ text, html }] = listNotificationEmails(server, ana);
    expect(text).toContain('<img src=x> & Mia sent you a capsule');
    expect(html).toContain('&lt;img src=x&gt; &amp; Mia sent you a capsule');
    expect(html).not.toContain('<img');
  });

  it.each([
    ['leo-phone', 'A capsule from Mia is ready to open.'],
    ['mia-phone', 'A capsule you sealed is ready to open.'],
  ])('sends %s the body "%s"', async (token, expectedBody) => {
    const { server } = await createPendingNotifications();

    await server.advanceClock(DAY_MS);

    const push = server.pushSender.deliveries.find(({ target }) => target.token === token);
    expect(push.message.body).toBe(expectedBody);
  });

  it('omits the name once the creator has deleted their account', async () => {
    const { server, mia } = await createPendingNotifications();
    await deleteAccount(server, mia, 'keep');

    await server.advanceClock(DAY_MS);

    expect(server.pushSender.deliveries.map(({ message }) => message.body)).toEqual([
      'A capsule for you is ready to open.',
    ]);
  });
});
