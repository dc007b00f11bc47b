import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { signIn } from '../support/factories.ts';
import { buildPresenceEvent, openEventStream } from './openEventStream.ts';

describe('presence', () => {
  it('announces a member who connects', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('sealed');
    const miaStream = await openEventStream(mia, capsulePath);

    await openEventStream(leo, capsulePath);

    expect(await miaStream.readEvent()).toEqual(buildPresenceEvent(mia, leo));
  });

  it('removes a member who cancels the response body', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('sealed');
    const leoStream = await openEventStream(leo, capsulePath);
    const miaStream = await openEventStream(mia, capsulePath);

    await leoStream.cancel();

    expect(await miaStream.readEvent()).toEqual(buildPresenceEvent(mia));
  });

  it('removes a member who aborts the request', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('sealed');
    const controller = new AbortController();
    await openEventStream(leo, capsulePath, { signal: controller.signal });
    const miaStream = await openEventStream(mia, capsulePath);

    controller.abort();

    expect(await miaStream.readEvent()).toEqual(buildPresenceEvent(mia));
  });

  it.each([
    ['a HEAD request', { method: 'HEAD' }],
    ['a request that is already aborted', { signal: AbortSignal.abort() }],
  ])('does not count %s', async (_description, init) => {
    const { mia, leo, capsulePath } = await createSharedCapsule('sealed');
    await leo.fetch(`${capsulePath}/events`, init);

    const { initialEvents } = await openEventStream(mia, capsulePath);

    expect(initialEvents).toContainEqual(buildPresenceEvent(mia));
  });

  it('counts the devices of one user once', async () => {
    const { server, mia, leo, ana, capsulePath } = await createSharedCapsule('sealed');
    const phoneStream = await openEventStream(leo, capsulePath);
    const miaStream = await openEventStream(mia, capsulePath);

    await openEventStream(await signIn(server, leo.email), capsulePath);
    await phoneStream.cancel();
    await openEventStream(ana, capsulePath);

    expect(await miaStream.readEvent()).toEqual(buildPresenceEvent(mia, leo, ana));
  });

  it('hides two members from each other while one blocks the other', async () => {
    const { leo, ana, capsulePath } = await createSharedCapsule('sealed');
    const leoStream = await openEventStream(leo, capsulePath);
    const anaStream = await openEventStream(ana, capsulePath);
    await leoStream.readEvent();

    await leo.put(`/blocks/${ana.id}`);

    expect(await leoStream.readEvent()).toEqual(buildPresenceEvent(leo));
    expect(await anaStream.readEvent()).toEqual(buildPresenceEvent(ana));
  });

  it('shows a member again after an unblock', async () => {
    const { leo, ana, capsulePath } = await createSharedCapsule('sealed');
    await leo.put(`/blocks/${ana.id}`);
    await openEventStream(leo, capsulePath);
    const anaStream = await openEventStream(ana, capsulePath);

    await leo.delete(`/blocks/${ana.id}`);

    expect(await anaStream.readEvent()).toEqual(buildPresenceEvent(leo, ana));
  });
});
