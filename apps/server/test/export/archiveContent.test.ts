import { randomUUID } from 'node:crypto';

import {
  ATTACHMENT_KINDS,
  createDraftWithAttachments,
  createUnlockedCapsuleWithAttachments,
  downloadBytes,
  listAttachments,
} from '../support/attachmentFactories.ts';
import {
  CAPSULE_FACTORY_BY_STATUS,
  createUnlockedCapsule,
  deleteAccount,
} from '../support/factories.ts';
import { createExportFixture, downloadExport, listLinkedPaths } from './exportFixtures.ts';

const EVERY_KIND = ATTACHMENT_KINDS.map((kind) => ({ kind }));

let server, mia, sam;

beforeEach(async () => {
  ({ server, mia, sam } = await createExportFixture());
});

function sendReply(user, capsuleId, text) {
  return user.requestOrThrow('PUT', `/capsules/${capsuleId}/replies/${randomUUID()}`, { text });
}

describe('scope', () => {
  it('has every unlocked capsule, sent or received, the newest first', async () => {
    await createUnlockedCapsule(server, mia, { title: 'Received', recipients: [sam] });
    await createUnlockedCapsule(server, sam, { title: 'Sent' });
    const { capsules } = await downloadExport(server, sam);
    expect(capsules.map(({ title }) => title)).toEqual(['Sent', 'Received']);
  });

  it('has only the requested capsule', async () => {
    const { id } = await createUnlockedCapsule(server, mia);
    await createUnlockedCapsule(server, mia);
    const { capsules } = await downloadExport(server, mia, { capsuleId: id });
    expect(capsules.map((capsule) => capsule.id)).toEqual([id]);
  });

  it.each(['draft', 'sealed', 'cancelled'])(
    'contains nothing from a %s capsule',
    async (status) => {
      const attachments = [{ kind: 'file', fileName: 'Confidential.txt' }];
      const draft = await createDraftWithAttachments(server, mia, attachments);
      const text = { title: 'Confidential title', note: 'Confidential note' };
      await CAPSULE_FACTORY_BY_STATUS[status](server, mia, { ...draft, ...text });
      const { allText } = await downloadExport(server, mia);
      expect(allText).not.toMatch(new RegExp(`Confidential|${draft.id}`));
    },
  );

  it("omits other users' capsules", async () => {
    await createUnlockedCapsule(server, mia);
    expect((await downloadExport(server, sam)).capsules).toEqual([]);
  });

  it('omits the capsules of a blocked creator', async () => {
    await createUnlockedCapsule(server, mia, { recipients: [sam] });
    await sam.requestOrThrow('PUT', `/blocks/${mia.id}`);
    expect((await downloadExport(server, sam)).capsules).toEqual([]);
  });

  it('omits the replies and opens of a blocked member', async () => {
    const { id } = await createUnlockedCapsule(server, mia, { recipients: [sam] });
    await sam.requestOrThrow('POST', `/capsules/${id}/open`);
    await sendReply(sam, id, 'A hidden reply');
    await mia.requestOrThrow('PUT', `/blocks/${sam.id}`);
    const { capsules } = await downloadExport(server, mia);
    expect(capsules[0]).toMatchObject({ opens: [], replies: [] });
  });

  it('shows the empty state when there is no capsule', async () => {
    const { indexPage } = await downloadExport(server, mia);
    expect(indexPage).toContain('No capsule has reached its date yet');
  });
});

describe('data', () => {
  it.each(['photo', 'video', 'audio', 'file'])('has the stored bytes of a %s', async (kind) => {
    const { id } = await createUnlockedCapsuleWithAttachments(server, mia, [{ kind }]);
    const [{ url }] = await listAttachments(mia, id);
    const {
      files,
      capsules: [{ directory, attachments }],
    } = await downloadExport(server, mia);
    expect(files.get(`${directory}/${attachments[0].path}`)).toEqual(
      await downloadBytes(server, url),
    );
  });

  it('describes a capsule in versioned JSON', async () => {
    const options = { note: 'Cherries', recipients: [sam] };
    const { id, unlockAt } = await createUnlockedCapsuleWithAttachments(
      server,
      mia,
      EVERY_KIND,
      options,
    );
    await sam.requestOrThrow('POST', `/capsules/${id}/open`);
    await sendReply(sam, id, 'I remember');
    expect((await downloadExport(server, sam)).capsules[0]).toMatchObject({
      formatVersion: 1,
      id,
      unlockAt,
      note: 'Cherries',
      creator: { handle: 'mia' },
      recipients: [{ handle: 'sam' }],
      opens: [{ userId: sam.id }],
      attachments: EVERY_KIND,
      replies: [{ text: 'I remember', author: { handle: 'sam' } }],
    });
  });

  it("has no other member's email address", async () => {
    await createUnlockedCapsule(server, mia, { recipients: [sam] });
    expect((await downloadExport(server, sam)).allText).not.toContain(mia.email);
  });
});

describe('pages', () => {
  it('links to every media file, and to nothing that the archive lacks', async () => {
    await createUnlockedCapsuleWithAttachments(server, mia, EVERY_KIND);
    const { files } = await downloadExport(server, mia);
    const expectedPaths = [...files.keys()].filter((path) => !/\.json$|font-licenses/.test(path));
    expect(new Set(listLinkedPaths(files))).toEqual(new Set(expectedPaths));
  });

  it.each([
    ['location', 'Lisbon'],
    ['music', 'Harvest Moon'],
    ['weather', '21°C'],
  ])('shows the %s', async (kind, expectedText) => {
    await createUnlockedCapsuleWithAttachments(server, mia, [{ kind }]);
    expect((await downloadExport(server, mia)).capsules[0].page).toContain(expectedText);
  });

  it("escapes users' text", async () => {
    const text = '"><script>alert(1)</script>';
    await mia.requestOrThrow('PATCH', '/me', { displayName: text });
    const attachments = [
      { kind: 'file', fileName: text },
      { kind: 'location', meta: { lat: null, lng: null, label: text } },
      { kind: 'music', meta: { title: text, artist: text, link: `https://example.com/${text}` } },
    ];
    const { id } = await createUnlockedCapsuleWithAttachments(server, mia, attachments, {
      title: text,
      note: text,
    });
    await sendReply(mia, id, text);
    const { indexPage, capsules } = await downloadExport(server, mia);
    for (const page of [indexPage, capsules[0].page]) {
      expect(page).toContain('&quot;&gt;&lt;script&gt;');
      expect(page).not.toContain('<script');
    }
  });

  it('names a creator who deleted their account', async () => {
    await createUnlockedCapsule(server, mia, { recipients: [sam] });
    await deleteAccount(server, mia, 'keep');
    expect((await downloadExport(server, sam)).capsules[0].page).toContain('Deleted account');
  });

  it.each([
    ['Asia/Tokyo', '1 January 2028 at 00:00 GMT+9'],
    [undefined, '31 December 2027 at 15:00 UTC'],
    ['Unknown/Zone', '31 December 2027 at 15:00 UTC'],
  ])('states the zone of a time when timeZone is %s', async (timeZone, expectedTime) => {
    await createUnlockedCapsule(server, mia, { unlockAt: '2027-12-31T15:00:00Z' });
    const { capsules } = await downloadExport(server, mia, { timeZone });
    expect(capsules[0].page).toContain(expectedTime);
  });
});
