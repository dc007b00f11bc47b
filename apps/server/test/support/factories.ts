import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../src/Clock.ts';
import { CLIENT_ADDRESS_HEADER, type TestServer } from './createTestServer.ts';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export interface CapsuleOptions {
  id?: string;
  title?: string;
  note?: string;
  color?: string;
  unlockAt?: string | null;
  recipients?: { id: string }[];
  attachmentIds?: string[];
}

/** Returns a client with a new session, and the fields of its account. */
export async function signIn(server: TestServer, email: string) {
  const anonymousClient = server.createClient();
  await anonymousClient.request(
    'POST',
    '/auth/request-code',
    { email },
    { [CLIENT_ADDRESS_HEADER]: email },
  );
  const { token, user } = await anonymousClient.requestOrThrow('POST', '/auth/verify-code', {
    email,
    code: server.mailer.getLatestCode(email),
  });
  return Object.assign(server.createClient(token), user);
}

/** The email is `${handle}@example.com`, and the display name defaults to the capitalized handle. */
export async function createUser(server: TestServer, handle: string, displayName?: string) {
  const client = await signIn(server, `${handle}@example.com`);
  const { user } = await client.requestOrThrow('PATCH', '/me', {
    handle,
    displayName: displayName ?? handle[0].toUpperCase() + handle.slice(1),
  });
  return Object.assign(client, user);
}

export function formatFutureTime(server: TestServer, delayMs: number) {
  return new Date(server.clock.getTimeMs() + delayMs).toISOString();
}

/** Returns a body that is valid both for `POST /capsules` and for the seal. */
export function buildCapsuleBody(server: TestServer, options: CapsuleOptions = {}) {
  const { recipients = [], ...fields } = options;
  return {
    id: randomUUID(),
    title: 'The long way home',
    note: 'We missed the last bus.',
    unlockAt: formatFutureTime(server, DAY_MS),
    recipientIds: recipients.map(({ id }) => id),
    attachmentIds: [],
    ...fields,
  };
}

export async function createDraft(server: TestServer, creator: TestUser, options?: CapsuleOptions) {
  const body = buildCapsuleBody(server, options);
  return (await creator.requestOrThrow('POST', '/capsules', body)).capsule;
}

/** To seal a draft that already exists, pass its `id` and `attachmentIds`. */
export async function createSealedCapsule(
  server: TestServer,
  creator: TestUser,
  options?: CapsuleOptions,
) {
  const body = buildCapsuleBody(server, options);
  await creator.requestOrThrow('POST', '/capsules', body);
  return (await creator.requestOrThrow('POST', `/capsules/${body.id}/seal`, body)).capsule;
}

/** Advances the server's clock to the unlock time. */
export async function createUnlockedCapsule(
  server: TestServer,
  creator: TestUser,
  options?: CapsuleOptions,
) {
  const { id, unlockAt } = await createSealedCapsule(server, creator, options);
  await server.advanceClock(Date.parse(unlockAt) - server.clock.getTimeMs());
  return (await creator.requestOrThrow('GET', `/capsules/${id}`)).capsule;
}

export async function createCancelledCapsule(
  server: TestServer,
  creator: TestUser,
  options?: CapsuleOptions,
) {
  const { id } = await createSealedCapsule(server, creator, options);
  return (await creator.requestOrThrow('POST', `/capsules/${id}/cancel`)).capsule;
}

export const CAPSULE_FACTORY_BY_STATUS = {
  draft: createDraft,
  sealed: createSealedCapsule,
  unlocked: createUnlockedCapsule,
  cancelled: createCancelledCapsule,
};

export async function listTitles(user: TestUser, query: string) {
  const { capsules } = await user.requestOrThrow('GET', `/capsules?${query}`);
  return capsules.map(({ title }) => title);
}

export async function deleteAccount(
  server: TestServer,
  user: TestUser,
  sharedCapsules: 'keep' | 'erase',
) {
  await user.requestOrThrow('POST', '/me/deletion/request-code');
  const code = server.mailer.getLatestCode(user.email);
  await user.requestOrThrow('POST', '/me/deletion', { code, sharedCapsules });
}
