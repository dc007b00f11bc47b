import { randomUUID } from 'node:crypto';

import { MAX_REPLY_COUNT_PER_MEMBER, MAX_REPLY_LENGTH } from '@capsule/contract';

import { suspendUser } from '../../src/moderation/suspendUser.ts';
import { createSharedCapsule } from '../support/createSharedCapsule.ts';
import { createUser, deleteAccount, formatFutureTime, signIn } from '../support/factories.ts';
import { listReplyTexts, putReply } from './replyFixtures.ts';

describe('PUT /capsules/:capsuleId/replies/:replyId', () => {
  it('returns the trimmed reply with the public fields of its author', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('unlocked');
    const id = randomUUID();

    const { body } = await putReply(leo, capsulePath, '  I remember\nthis  ', id);

    expect(body.reply).toEqual({
      id,
      author: { id: leo.id, handle: 'leo', displayName: 'Leo' },
      text: 'I remember\nthis',
      createdAt: formatFutureTime(server, 0),
    });
  });

  it('stores a repeated request once', async () => {
    const { leo, capsulePath } = await createSharedCapsule('unlocked');
    const { body } = await putReply(leo, capsulePath, 'Hello');

    const repeated = await putReply(leo, capsulePath, 'Hello', body.reply.id);

    expect(repeated.body).toEqual(body);
    expect(await listReplyTexts(leo, capsulePath)).toEqual(['Hello']);
  });

  it('rejects the id of another member’s reply', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const { body } = await putReply(leo, capsulePath, 'Hello');

    expect((await putReply(mia, capsulePath, 'Changed', body.reply.id)).status).toBe(403);
    expect(await listReplyTexts(leo, capsulePath)).toEqual(['Hello']);
  });

  it.each([
    ['only whitespace', ' \n ', 400],
    ['the maximum number of emoji', '🎉'.repeat(MAX_REPLY_LENGTH), 200],
    ['one code point too many', 'x'.repeat(MAX_REPLY_LENGTH + 1), 400],
  ])('validates a text of %s', async (_description, text, expectedStatus) => {
    const { leo, capsulePath } = await createSharedCapsule('unlocked');

    expect((await putReply(leo, capsulePath, text)).status).toBe(expectedStatus);
  });

  it('limits the replies of each member', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    for (let index = 0; index < MAX_REPLY_COUNT_PER_MEMBER; index += 1) {
      await putReply(leo, capsulePath, 'Again');
    }

    expect((await putReply(leo, capsulePath, 'More')).errorCode).toBe('reply_limit_reached');
    expect((await putReply(mia, capsulePath, 'Enough')).status).toBe(200);
  });

  it('rejects a suspended user', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('unlocked');
    await suspendUser(server, 'leo');

    const response = await putReply(await signIn(server, leo.email), capsulePath, 'Hello');

    expect(response.errorCode).toBe('account_suspended');
  });
});

describe('GET /capsules/:capsuleId/replies', () => {
  it('lists replies in the order they were sent', async () => {
    const { mia, leo, ana, capsulePath } = await createSharedCapsule('unlocked');
    await putReply(leo, capsulePath, 'First');
    await putReply(mia, capsulePath, 'Second');
    await putReply(leo, capsulePath, 'Third');

    expect(await listReplyTexts(ana, capsulePath)).toEqual(['First', 'Second', 'Third']);
  });

  it('hides replies in both directions of a block', async () => {
    const { mia, leo, ana, capsulePath } = await createSharedCapsule('unlocked');
    await putReply(leo, capsulePath, 'From Leo');
    await putReply(ana, capsulePath, 'From Ana');

    await leo.put(`/blocks/${ana.id}`);

    expect(await listReplyTexts(leo, capsulePath)).toEqual(['From Leo']);
    expect(await listReplyTexts(ana, capsulePath)).toEqual(['From Ana']);
    expect(await listReplyTexts(mia, capsulePath)).toEqual(['From Leo', 'From Ana']);
  });

  it('erases the replies of a deleted account', async () => {
    const { server, leo, capsulePath } = await createSharedCapsule('unlocked');
    await putReply(leo, capsulePath, 'Hello');

    await deleteAccount(server, leo, 'keep');

    expect(await server.database.selectFrom('replies').selectAll().execute()).toEqual([]);
  });
});

describe('DELETE /capsules/:capsuleId/replies/:replyId', () => {
  it('deletes the caller’s own reply', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const { body } = await putReply(leo, capsulePath, 'Hello');

    await leo.delete(`${capsulePath}/replies/${body.reply.id}`);

    expect(await listReplyTexts(mia, capsulePath)).toEqual([]);
  });

  it('succeeds for a reply that does not exist', async () => {
    const { leo, capsulePath } = await createSharedCapsule('unlocked');

    expect((await leo.delete(`${capsulePath}/replies/${randomUUID()}`)).status).toBe(204);
  });

  it('rejects another member’s reply', async () => {
    const { mia, leo, capsulePath } = await createSharedCapsule('unlocked');
    const { body } = await putReply(leo, capsulePath, 'Hello');

    expect((await mia.delete(`${capsulePath}/replies/${body.reply.id}`)).status).toBe(403);
    expect(await listReplyTexts(mia, capsulePath)).toEqual(['Hello']);
  });
});

describe.each([
  ['GET', '/replies', undefined],
  ['PUT', `/replies/${randomUUID()}`, { text: 'Hello' }],
  ['DELETE', `/replies/${randomUUID()}`, undefined],
])('access to replies with %s', (method, path, json) => {
  it.each([
    ['draft', 404],
    ['sealed', 403],
    ['cancelled', 403],
  ])('responds to a recipient of a %s capsule with %i', async (status, expectedStatus) => {
    const { leo, capsulePath } = await createSharedCapsule(status);

    expect((await leo.request(method, capsulePath + path, json)).status).toBe(expectedStatus);
  });

  it('returns 404 to a non-member', async () => {
    const { server, capsulePath } = await createSharedCapsule('unlocked');
    const nonMember = await createUser(server, 'sam');

    expect((await nonMember.request(method, capsulePath + path, json)).status).toBe(404);
  });
});
