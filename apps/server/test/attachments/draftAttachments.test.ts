import { randomUUID } from 'node:crypto';

import { AttachmentUploadResponse, MAX_ATTACHMENT_COUNT, MAX_SIZE_BYTES } from '@capsule/contract';

import { FakeMediaStore } from '../fakes/FakeMediaStore.ts';
import {
  ATTACHMENT_KINDS,
  listAttachments,
  putAttachment,
  SAMPLE_META,
} from '../support/attachmentFactories.ts';
import { createDraft, createSealedCapsule, createUser } from '../support/factories.ts';
import { createDraftFixture } from './createDraftFixture.ts';

describe('PUT of an attachment', () => {
  it.each(ATTACHMENT_KINDS)(
    'responds with the schema of the contract for kind %s',
    async (kind) => {
      const { putToDraft } = await createDraftFixture();

      const { body } = await putToDraft({ kind });

      expect(AttachmentUploadResponse.assert(body).attachment.kind).toBe(kind);
    },
  );

  it('returns the same upload when repeated', async () => {
    const { putToDraft } = await createDraftFixture();
    const first = await putToDraft();

    const second = await putToDraft({ id: first.id });

    expect(second.uploadUrl).toBe(first.uploadUrl);
  });

  it('returns one upload to concurrent repeats', async () => {
    const { putToDraft } = await createDraftFixture();
    const id = randomUUID();

    const [first, second] = await Promise.all([putToDraft({ id }), putToDraft({ id })]);

    expect(second.uploadUrl).toBe(first.uploadUrl);
  });

  it('returns no upload once the file is uploaded', async () => {
    const { putToDraft, addToDraft } = await createDraftFixture();
    const { id } = await addToDraft();

    const { body } = await putToDraft({ id });

    expect(body).toMatchObject({ uploadUrl: null, attachment: { uploadState: 'uploaded' } });
  });

  it('restarts a failed upload', async () => {
    const { putToDraft, addToDraft } = await createDraftFixture();
    const bytes = Buffer.from('not a photo');
    const { id } = await addToDraft({ bytes });

    const { body } = await putToDraft({ id, bytes });

    expect(body).toMatchObject({
      uploadUrl: expect.any(String),
      attachment: { uploadState: 'pending', failureReason: null },
    });
  });

  it('replaces the meta of an attachment at its position', async () => {
    const { mia, draft, putToDraft } = await createDraftFixture();
    const { id } = await putToDraft({ kind: 'location' });
    await putToDraft({ kind: 'music' });

    await putToDraft({ id, kind: 'location', meta: { lat: null, lng: null, label: 'Home' } });

    const attachments = await listAttachments(mia, draft.id);
    expect(attachments.map(({ meta }) => meta)).toEqual([
      { lat: null, lng: null, label: 'Home' },
      SAMPLE_META.music,
    ]);
  });

  it('refuses an id that belongs to another capsule', async () => {
    const { server, putToDraft } = await createDraftFixture();
    const { id } = await putToDraft();
    const noah = await createUser(server, 'noah');
    const otherDraft = await createDraft(server, noah);

    const response = await putAttachment(noah, otherDraft.id, { id });

    expect(response.errorCode).toBe('invalid_input');
  });

  it('refuses a music link that is not http or https', async () => {
    const { putToDraft } = await createDraftFixture();

    const meta = { ...SAMPLE_META.music, link: 'javascript:alert(1)' };
    const response = await putToDraft({ kind: 'music', meta });

    expect(response.errorCode).toBe('invalid_input');
  });
});

describe('limits', () => {
  it.each([
    [{ kind: 'audio', sizeBytes: 0 }, 'file_empty'],
    [{ kind: 'photo', sizeBytes: MAX_SIZE_BYTES.photo + 1 }, 'file_too_large'],
    [{ kind: 'video', sizeBytes: MAX_SIZE_BYTES.video + 1 }, 'file_too_large'],
    [{ kind: 'video', durationSec: 240 }, 'duration_too_long'],
    [{ kind: 'audio', durationSec: 660 }, 'duration_too_long'],
  ])('refuses %j with %s before any upload', async (attachment, expectedCode) => {
    const { putToDraft } = await createDraftFixture();

    const response = await putToDraft(attachment);

    expect(response.errorCode).toBe(expectedCode);
  });

  it('refuses the 21st attachment, even among concurrent requests', async () => {
    const { putToDraft } = await createDraftFixture();

    const responses = await Promise.all(
      Array.from({ length: MAX_ATTACHMENT_COUNT + 1 }, () => putToDraft({ kind: 'file' })),
    );

    const errorCodes = responses.flatMap(({ errorCode }) => errorCode ?? []);
    expect(errorCodes).toEqual(['attachment_limit_reached']);
  });

  it.each(['location', 'music', 'weather'])('refuses a second %s', async (kind) => {
    const { putToDraft } = await createDraftFixture();
    await putToDraft({ kind });

    const response = await putToDraft({ kind });

    expect(response.errorCode).toBe('attachment_kind_duplicate');
  });

  it('counts concurrent uploads to different drafts against one quota', async () => {
    const { server, mia, putToDraft } = await createDraftFixture({
      settings: { storageQuotaBytes: 1000 },
    });
    const otherDraft = await createDraft(server, mia);
    const file = { kind: 'file', sizeBytes: 600 } as const;

    const responses = await Promise.all([
      putToDraft(file),
      putAttachment(mia, otherDraft.id, file),
    ]);

    expect(responses.flatMap(({ errorCode }) => errorCode ?? [])).toEqual(['quota_exceeded']);
  });

  it('releases the quota of a removed attachment', async () => {
    const { mia, putToDraft } = await createDraftFixture({ settings: { storageQuotaBytes: 1000 } });
    const { path } = await putToDraft({ kind: 'file', sizeBytes: 600 });
    await mia.delete(path);

    const response = await putToDraft({ kind: 'file', sizeBytes: 1000 });

    expect(response.status).toBe(200);
  });

  it('refuses an upload when the disk is nearly full', async () => {
    const mediaStore = new FakeMediaStore();
    mediaStore.freeBytes = 1_000_000;
    const { putToDraft } = await createDraftFixture({ mediaStore });

    const response = await putToDraft();

    expect(response.errorCode).toBe('storage_full');
  });
});

describe('DELETE of an attachment', () => {
  it('removes it from the draft', async () => {
    const { mia, draft, putToDraft } = await createDraftFixture();
    const { path } = await putToDraft();

    await mia.delete(path);

    expect(await listAttachments(mia, draft.id)).toEqual([]);
  });

  it('succeeds when repeated', async () => {
    const { mia, putToDraft } = await createDraftFixture();
    const { path } = await putToDraft();
    await mia.delete(path);

    expect((await mia.delete(path)).status).toBe(204);
  });

  it('does not delete an attachment of another capsule', async () => {
    const { server, mia, draft, putToDraft } = await createDraftFixture();
    const { id } = await putToDraft();
    const noah = await createUser(server, 'noah');
    const otherDraft = await createDraft(server, noah);

    await noah.delete(`/capsules/${otherDraft.id}/attachments/${id}`);

    expect(await listAttachments(mia, draft.id)).toHaveLength(1);
  });
});

describe('access', () => {
  const music = { kind: 'music', meta: SAMPLE_META.music };

  it.each([
    ['GET', '', undefined],
    ['PUT', '', music],
    ['DELETE', '', undefined],
    ['PUT', '/poster', undefined],
  ])('responds to %s %s with 404 to a recipient of the draft', async (method, suffix, body) => {
    const { server, mia, draft, putToDraft } = await createDraftFixture();
    const noah = await createUser(server, 'noah');
    await createDraft(server, mia, { id: draft.id, recipients: [noah] });
    const { path } = await putToDraft({ kind: 'video' });

    expect((await noah.request(method, path + suffix, body)).status).toBe(404);
  });

  it.each([
    ['GET', '', 'forbidden', undefined],
    ['PUT', '', 'wrong_status', music],
    ['DELETE', '', 'wrong_status', undefined],
    ['PUT', '/poster', 'wrong_status', undefined],
  ])('responds to %s %s with %s after the seal', async (method, suffix, expectedCode, body) => {
    const { server, mia, draft, addToDraft } = await createDraftFixture();
    const { id } = await addToDraft({ kind: 'video' });
    await createSealedCapsule(server, mia, { id: draft.id, attachmentIds: [id] });

    const path = `/capsules/${draft.id}/attachments/${id}${suffix}`;
    expect((await mia.request(method, path, body)).errorCode).toBe(expectedCode);
  });
});
