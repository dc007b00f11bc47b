import { CapsuleContent, SIGNED_URL_TTL_SECONDS } from '@capsule/contract';

import { MINUTE_MS, SECOND_MS } from '../../src/Clock.ts';
import {
  ATTACHMENT_KINDS,
  createDraftWithAttachments,
  createUnlockedCapsuleWithAttachments,
  listAttachments,
} from '../support/attachmentFactories.ts';
import { createTestServer } from '../support/createTestServer.ts';
import {
  CAPSULE_FACTORY_BY_STATUS,
  createSealedCapsule,
  createUnlockedCapsule,
  createUser,
} from '../support/factories.ts';

async function createUsersFixture() {
  const server = await createTestServer();
  const mia = await createUser(server, 'mia');
  const noah = await createUser(server, 'noah');

  async function getLinkStatus(url: string) {
    return (await server.fetch(url, { method: 'HEAD' })).status;
  }

  return { server, mia, noah, getLinkStatus };
}

/** Mia's unlocked capsule with one photo, as Noah sees it. */
async function createSharedPhoto() {
  const fixture = await createUsersFixture();
  const { server, mia, noah } = fixture;
  const capsule = await createUnlockedCapsuleWithAttachments(server, mia, [{ kind: 'photo' }], {
    recipients: [noah],
  });
  const [photo] = await listAttachments(noah, capsule.id);
  return { ...fixture, capsule, photo };
}

describe('GET /capsules/:id/content', () => {
  it('returns to a recipient the note and all seven kinds, in the sealed order', async () => {
    const { server, mia, noah } = await createUsersFixture();
    const kinds = ATTACHMENT_KINDS.map((kind) => ({ kind }));
    const { id, attachmentIds } = await createDraftWithAttachments(server, mia, kinds);
    const capsule = { id, note: 'Hello', attachmentIds: attachmentIds.toReversed() };
    await createUnlockedCapsule(server, mia, { ...capsule, recipients: [noah] });

    const { body } = await noah.get(`/capsules/${id}/content`);

    expect(CapsuleContent.assert(body)).toMatchObject({
      note: 'Hello',
      attachments: kinds.toReversed(),
    });
  });

  it.each(['sealed', 'cancelled'])('is forbidden to the creator while %s', async (status) => {
    const { server, mia } = await createUsersFixture();
    const { id } = await CAPSULE_FACTORY_BY_STATUS[status](server, mia);

    expect((await mia.get(`/capsules/${id}/content`)).errorCode).toBe('forbidden');
  });
});

describe('signed link', () => {
  it('works until 15 minutes have passed', async () => {
    const { server, photo, getLinkStatus } = await createSharedPhoto();

    server.clock.advance((SIGNED_URL_TTL_SECONDS - 1) * SECOND_MS);

    expect(await getLinkStatus(photo.url)).toBe(200);
  });

  it('is issued anew after one minute', async () => {
    const { server, noah, capsule, photo } = await createSharedPhoto();

    server.clock.advance(MINUTE_MS);

    const [renewedPhoto] = await listAttachments(noah, capsule.id);
    expect(renewedPhoto.url).not.toBe(photo.url);
  });

  it('is not reused for another member', async () => {
    const { mia, capsule, photo } = await createSharedPhoto();

    const [creatorPhoto] = await listAttachments(mia, capsule.id);

    expect(creatorPhoto.url).not.toBe(photo.url);
  });

  it('expires after 15 minutes', async () => {
    const { server, photo } = await createSharedPhoto();

    server.clock.advance(SIGNED_URL_TTL_SECONDS * SECOND_MS);

    expect((await server.createClient().get(photo.url)).errorCode).toBe('link_expired');
  });

  it('does not accept a session token', async () => {
    const { noah, photo, getLinkStatus } = await createSharedPhoto();

    expect(await getLinkStatus(photo.url.replace(/token=.*/, `token=${noah.token}`))).toBe(403);
  });

  it('has a token that is not a session token', async () => {
    const { server, photo } = await createSharedPhoto();

    const client = server.createClient(new URL(photo.url).searchParams.get('token'));

    expect((await client.get('/me')).status).toBe(401);
  });

  it('does not grant access to another capsule of the same viewer', async () => {
    const { server, mia, getLinkStatus } = await createUsersFixture();
    const first = await createDraftWithAttachments(server, mia, [{ kind: 'photo' }]);
    const second = await createDraftWithAttachments(server, mia, [{ kind: 'photo' }]);
    const [photo] = await listAttachments(mia, first.id);

    expect(await getLinkStatus(photo.url.replace(photo.id, second.attachmentIds[0]))).toBe(403);
  });

  it.each([
    ['signs out', ({ noah }) => noah.requestOrThrow('POST', '/auth/sign-out')],
    ['leaves', ({ noah, capsule }) => noah.requestOrThrow('POST', `/capsules/${capsule.id}/leave`)],
    ['blocks the creator', ({ noah, mia }) => noah.requestOrThrow('PUT', `/blocks/${mia.id}`)],
  ])('stops working when its viewer %s', async (_description, endAccess) => {
    const fixture = await createSharedPhoto();

    await endAccess(fixture);

    expect(await fixture.getLinkStatus(fixture.photo.url)).toBe(403);
  });
});

describe('link issued for a draft', () => {
  it('stops working at the seal', async () => {
    const { server, mia, getLinkStatus } = await createUsersFixture();
    const draft = await createDraftWithAttachments(server, mia, [{ kind: 'photo' }]);
    const [photo] = await listAttachments(mia, draft.id);

    await createSealedCapsule(server, mia, draft);

    expect(await Promise.all([photo.url, photo.thumbnailUrl].map(getLinkStatus))).toEqual([
      403, 403,
    ]);
  });

  it('does not work again after the unlock, even with the clock set back', async () => {
    const { server, mia, getLinkStatus } = await createUsersFixture();
    const draft = await createDraftWithAttachments(server, mia, [{ kind: 'photo' }]);
    const [photo] = await listAttachments(mia, draft.id);
    const issuedAtMs = server.clock.getTimeMs();
    await createUnlockedCapsule(server, mia, draft);

    server.clock.advance(issuedAtMs - server.clock.getTimeMs());

    expect(await getLinkStatus(photo.url)).toBe(403);
  });
});

describe('cover link', () => {
  async function createCover() {
    const fixture = await createSharedPhoto();
    const { capsule } = await fixture.noah.requestOrThrow(
      'POST',
      `/capsules/${fixture.capsule.id}/open`,
    );
    return { ...fixture, coverUrl: capsule.cover.thumbnailUrl };
  }

  it('serves the thumbnail', async () => {
    const { coverUrl, getLinkStatus } = await createCover();

    expect(await getLinkStatus(coverUrl)).toBe(200);
  });

  it('does not grant access to the original', async () => {
    const { coverUrl, getLinkStatus } = await createCover();

    expect(await getLinkStatus(coverUrl.replace('thumbnail.jpg', 'original.jpg'))).toBe(403);
  });

  it('does not grant access to a thumbnail in a capsule sealed for the viewer', async () => {
    const { server, mia, noah, photo, coverUrl, getLinkStatus } = await createCover();
    const draft = await createDraftWithAttachments(server, mia, [{ kind: 'photo' }]);
    await createSealedCapsule(server, mia, { ...draft, recipients: [noah] });

    expect(await getLinkStatus(coverUrl.replace(photo.id, draft.attachmentIds[0]))).toBe(403);
  });
});
