import { MAX_REPLY_COUNT_PER_MEMBER, MAX_REPLY_LENGTH } from '@capsule/contract';

import { MAX_STREAM_COUNT_PER_USER } from '../../src/events/CapsuleEventBroker.ts';
import { startHttpServer } from '../../src/http/startHttpServer.ts';
import { suspendUser } from '../../src/moderation/suspendUser.ts';
import { putReply } from '../replies/replyFixtures.ts';
import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { createUser, deleteAccount, signIn } from '../support/factories.ts';
import { TestClient } from '../support/TestClient.ts';
import { buildPresenceEvent, openEventStream } from './openEventStream.ts';

describe('opening an event stream', () => {
  it.each([
    ['draft', 404],
    ['cancelled', 409],
  ])('answers a recipient of a %s capsule with %i', async (status, expectedStatus) => {
    const { leo, capsulePath } = await createSharedCapsule(status);

    expect((await leo.get(`${capsulePath}/events`)).status).toBe(expectedStatus);
  });

  it('returns 404 to a non-member', async () => {
    const { server, capsulePath } = await createSharedCapsule('sealed');
    const nonMember = await createUser(server, 'sam');

    expect((await nonMember.get(`${capsulePath}/events`)).status).toBe(404);
  });
});

describe('the end of an event stream', () => {
  it.each([
    ['signs out', ({ leo }) => leo.post('/auth/sign-out')],
    ['leaves', ({ leo, capsulePath }) => leo.post(`${capsulePath}/leave`)],
    ['blocks the creator', ({ leo, mia }) => leo.put(`/blocks/${mia.id}`)],
    ['deletes their account', ({ server, leo }) => deleteAccount(server, leo, 'keep')],
    ['loses an erased capsule', ({ server, mia }) => deleteAccount(server, mia, 'erase')],
  ])('comes when the member %s', async (_description, revokeAccess) => {
    const fixture = await createSharedCapsule('sealed');
    const stream = await openEventStream(fixture.leo, fixture.capsulePath);

    await revokeAccess(fixture);

    expect(await stream.readUntilEnd()).toEqual([]);
  });

  it('does not come when another device signs out', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const stream = await openEventStream(leo, capsulePath);

    await (await signIn(server, leo.email)).post('/auth/sign-out');
    await putReply(mia, capsulePath, 'Still here');

    expect((await stream.readEvent()).type).toBe('reply');
  });

  it('follows the status event of a cancel', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('sealed');
    const stream = await openEventStream(leo, capsulePath);

    await mia.post(`${capsulePath}/cancel`);

    expect(await stream.readUntilEnd()).toEqual([{ type: 'status', status: 'cancelled' }]);
  });

  it('comes at the next heartbeat after a session was revoked in the database', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('sealed');
    const stream = await openEventStream(leo, capsulePath);
    await suspendUser(server, 'leo');

    await server.runJobs();

    expect(await stream.readMessage()).toBeNull();
  });

  it('comes instead of the next event after a session was revoked in the database', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const stream = await openEventStream(leo, capsulePath);
    await suspendUser(server, 'leo');

    await putReply(mia, capsulePath, 'Hello');

    expect(await stream.readUntilEnd()).toEqual([]);
  });

  it('comes at shutdown', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('sealed');
    const stream = await openEventStream(leo, capsulePath);

    await server.application.close();

    expect(await stream.readUntilEnd()).toEqual([]);
  });

  it('comes for the oldest stream of a user who exceeds the limit', async () => {
    const { leo, capsulePath } = await createSharedCapsule('sealed');
    const oldestStream = await openEventStream(leo, capsulePath);

    for (let index = 0; index < MAX_STREAM_COUNT_PER_USER; index += 1) {
      await openEventStream(leo, capsulePath);
    }

    expect(await oldestStream.readUntilEnd()).toEqual([]);
  });

  it('comes when the reader falls too far behind', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const stream = await openEventStream(leo, capsulePath);

    for (let index = 0; index < MAX_REPLY_COUNT_PER_MEMBER; index += 1) {
      await putReply(mia, capsulePath, '🎉'.repeat(MAX_REPLY_LENGTH));
    }

    expect((await stream.readUntilEnd()).length).toBeLessThan(MAX_REPLY_COUNT_PER_MEMBER);
  });

  it('comes when the client closes its socket', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('sealed');
    const address = { host: '127.0.0.1', port: 0 };
    const httpServer = await startHttpServer(server.application.http.fetch, address);
    const baseUrl = `http://${address.host}:${httpServer.port}`;
    const controller = new AbortController();
    const socketClient = new TestClient({ baseUrl, fetch }, leo.token);
    const miaStream = await openEventStream(mia, capsulePath);
    await socketClient.fetch(`${capsulePath}/events`, { signal: controller.signal });

    controller.abort();
    const events = [await miaStream.readEvent(), await miaStream.readEvent()];
    await httpServer.close();

    expect(events).toEqual([buildPresenceEvent(mia, leo), buildPresenceEvent(mia)]);
  });
});
