import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import type { TestServer } from '../support/createTestServer.ts';
import type { TestUser } from '../support/factories.ts';

export const RETRYABLE_RESULT = { status: 'retryable', reason: 'HTTP 503' } as const;

export function registerToken(user: TestUser, token: string, platform = 'ios') {
  return user.requestOrThrow('POST', '/me/push-tokens', { token, platform });
}

/**
 * A sealed capsule from Mia to Leo and Ana, for which no job has run. Mia and Leo have the iOS
 * tokens `mia-phone` and `leo-phone`. Ana has no token.
 */
export async function createPendingNotifications() {
  const fixture = await createSharedCapsule('sealed');
  await registerToken(fixture.mia, 'mia-phone');
  await registerToken(fixture.leo, 'leo-phone');
  return fixture;
}

export function listPushTitles(server: TestServer, token: string) {
  return server.pushSender.deliveries
    .filter(({ target }) => target.token === token)
    .map(({ message }) => message.title);
}

export function listNotificationEmails(server: TestServer, user: TestUser) {
  return server.mailer.listEmails(user.email).filter(({ text }) => text.includes('capsule://'));
}

export function listEmailHeadings(server: TestServer, user: TestUser) {
  return listNotificationEmails(server, user).map(({ text }) => text.split('\n')[0]);
}

export function getNotifiedFlags(server: TestServer, user: TestUser) {
  return server.database
    .selectFrom('capsuleMembers')
    .select(['notifiedSent', 'notifiedReady'])
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
}

export function runJob(server: TestServer, name: string) {
  const job = server.application.jobs.find((candidate) => candidate.name === name);
  return job.run(new AbortController().signal);
}

/** Replaces `object[method]` with a call that stays pending until the test resolves it. */
export function suspendCalls(object: object, method: string) {
  let resolveCalls;
  const result = new Promise((resolve) => (resolveCalls = resolve));
  let spy;
  const firstCall = new Promise<void>((resolve) => {
    spy = jest.spyOn(object, method).mockImplementation(() => {
      resolve();
      return result;
    });
  });
  return { spy, firstCall, resolveCalls };
}
