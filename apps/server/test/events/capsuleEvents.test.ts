import { OPEN_TOGETHER_COUNTDOWN_MS } from '@capsule/contract';

import { DAY_MS } from '../../src/Clock.ts';
import { putReply } from '../replies/replyFixtures.ts';
import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { createUnlockedCapsule, createUser, formatFutureTime } from '../support/factories.ts';
import { buildPresenceEvent, openEventStream } from './openEventStream.ts';

describe('GET /capsules/:capsuleId/events', () => {
  it('starts with the status and presence', async () => {
    const { leo, capsulePath } = await createSharedCapsule('sealed');

    const { initialEvents } = await openEventStream(leo, capsulePath);

    expect(initialEvents).toEqual([{ type: 'status', status: 'sealed' }, buildPresenceEvent(leo)]);
  });

  it('tells proxies not to buffer or cache the stream', async () => {
    const { leo, capsulePath } = await createSharedCapsule('sealed');

    const { headers } = await openEventStream(leo, capsulePath);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
    });
  });

  it('writes a heartbeat comment', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('sealed');
    const stream = await openEventStream(leo, capsulePath);

    await server.runJobs();

    expect(await stream.readMessage()).toBe(': heartbeat\n\n');
  });

  it('reports the unlock as an event named after its type', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('sealed');
    const stream = await openEventStream(leo, capsulePath);

    await server.advanceClock(DAY_MS);

    expect(await stream.readMessage()).toBe(
      'event: status\ndata: {"type":"status","status":"unlocked"}\n\n',
    );
  });

  it('reports an open', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const stream = await openEventStream(mia, capsulePath);

    await leo.post(`${capsulePath}/open`);

    const openedAt = formatFutureTime(server, 0);
    expect(await stream.readEvent()).toEqual({ type: 'open', userId: leo.id, openedAt });
  });

  it('reports a reply and then its deletion', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const stream = await openEventStream(mia, capsulePath);

    const { reply } = (await putReply(leo, capsulePath, 'Two\n\ndata: lines')).body;
    await leo.delete(`${capsulePath}/replies/${reply.id}`);

    expect(await stream.readEvent()).toEqual({ type: 'reply', reply });
    expect(await stream.readEvent()).toEqual({ type: 'reply-deleted', replyId: reply.id });
  });

  it('omits the events of another capsule', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const otherCapsule = await createUnlockedCapsule(server, mia, { recipients: [leo] });
    const stream = await openEventStream(leo, capsulePath);

    await putReply(mia, `/capsules/${otherCapsule.id}`, 'Elsewhere');
    await putReply(mia, capsulePath, 'Here');

    expect((await stream.readEvent()).reply.text).toBe('Here');
  });

  it.each([
    ['leo', 'ana'],
    ['ana', 'leo'],
  ])('omits every event of ana for leo when %s blocks %s', async (blocker, blocked) => {
    const fixture = await createSharedCapsule('unlocked');
    const { mia, leo, ana, capsulePath } = fixture;
    await fixture[blocker].put(`/blocks/${fixture[blocked].id}`);
    const stream = await openEventStream(leo, capsulePath);

    await openEventStream(ana, capsulePath);
    await ana.post(`${capsulePath}/open-together`);
    await ana.post(`${capsulePath}/open`);
    const { reply } = (await putReply(ana, capsulePath, 'From Ana')).body;
    await ana.delete(`${capsulePath}/replies/${reply.id}`);
    await putReply(mia, capsulePath, 'From Mia');

    expect(await stream.readEvent()).toMatchObject({ reply: { text: 'From Mia' } });
  });
});

describe('POST /capsules/:capsuleId/open-together', () => {
  it('sends one countdown to every present member', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const miaStream = await openEventStream(mia, capsulePath);
    const leoStream = await openEventStream(leo, capsulePath);
    await miaStream.readEvent();

    const { body } = await leo.post(`${capsulePath}/open-together`);

    const endsAt = formatFutureTime(server, OPEN_TOGETHER_COUNTDOWN_MS);
    const expectedEvent = { type: 'countdown', startedByUserId: leo.id, endsAt };
    expect(body).toEqual({ endsAt });
    expect(await miaStream.readEvent()).toEqual(expectedEvent);
    expect(await leoStream.readEvent()).toEqual(expectedEvent);
  });

  it('sends a running countdown to a member who connects during it', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const { endsAt } = (await leo.post(`${capsulePath}/open-together`)).body;
    server.clock.advance(OPEN_TOGETHER_COUNTDOWN_MS - 1);

    const stream = await openEventStream(mia, capsulePath);

    expect(await stream.readEvent()).toEqual({
      type: 'countdown',
      startedByUserId: leo.id,
      endsAt,
    });
  });

  it('does not send a countdown that ended before the member connected', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    await leo.post(`${capsulePath}/open-together`);
    server.clock.advance(OPEN_TOGETHER_COUNTDOWN_MS);

    const stream = await openEventStream(mia, capsulePath);
    await leo.post(`${capsulePath}/open`);

    expect(await stream.readEvent()).toMatchObject({ type: 'open' });
  });

  it('joins a running countdown', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const first = await leo.post(`${capsulePath}/open-together`);
    server.clock.advance(OPEN_TOGETHER_COUNTDOWN_MS - 1);

    expect((await mia.post(`${capsulePath}/open-together`)).body).toEqual(first.body);
  });

  it('starts a new countdown after the previous one has ended', async () => {
    const { server, mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    await leo.post(`${capsulePath}/open-together`);
    server.clock.advance(OPEN_TOGETHER_COUNTDOWN_MS);

    const { body } = await mia.post(`${capsulePath}/open-together`);

    expect(body.endsAt).toBe(formatFutureTime(server, OPEN_TOGETHER_COUNTDOWN_MS));
  });

  it('returns 409 while the capsule is sealed', async () => {
    const { leo, capsulePath } = await createSharedCapsule('sealed');

    expect((await leo.post(`${capsulePath}/open-together`)).status).toBe(409);
  });

  it('returns 404 to a non-member', async () => {
    const { server, capsulePath } = await createSharedCapsule('unlocked');
    const nonMember = await createUser(server, 'sam');

    expect((await nonMember.post(`${capsulePath}/open-together`)).status).toBe(404);
  });
});
