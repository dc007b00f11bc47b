import { createTestServer } from '../support/createTestServer.ts';
import { buildCapsuleBody, createDraft, createUser } from '../support/factories.ts';

let server, mia, sam, draft;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
  draft = await createDraft(server, mia);
});

describe.each([
  ['a save', () => '/capsules'],
  ['a seal', () => `/capsules/${draft.id}/seal`],
])('%s with baseUpdatedAt', (_, getPath) => {
  function writeDraft(options) {
    const fields = { id: draft.id, baseUpdatedAt: draft.updatedAt, ...options };
    return mia.post(getPath(), buildCapsuleBody(server, fields));
  }

  it('succeeds while the draft is unchanged', async () => {
    expect((await writeDraft({ note: 'Mine' })).status).toBe(200);
  });

  it.each([
    ['title', () => ({ title: 'Theirs' })],
    ['note', () => ({ note: 'Theirs' })],
    ['color', () => ({ color: 'sky' })],
    ['unlockAt', () => ({ unlockAt: null })],
    ['recipients', () => ({ recipients: [sam] })],
  ])('is refused after another write changed %s in the same millisecond', async (_, getChange) => {
    await createDraft(server, mia, { id: draft.id, ...getChange() });

    expect(await writeDraft({ color: 'coral' })).toMatchObject({
      status: 409,
      errorCode: 'draft_changed',
    });
  });

  it('keeps the other write’s note when it is refused', async () => {
    await createDraft(server, mia, { id: draft.id, note: 'Theirs' });

    await writeDraft({ note: 'Mine' });

    expect((await mia.get(`/capsules/${draft.id}/content`)).body.note).toBe('Theirs');
  });

  it('can be repeated after a lost response', async () => {
    await writeDraft({ note: 'Mine', recipients: [sam] });

    expect((await writeDraft({ note: 'Mine', recipients: [sam] })).status).toBe(200);
  });

  it('is refused when null names a draft that exists', async () => {
    const { errorCode } = await writeDraft({ note: 'Mine', baseUpdatedAt: null });

    expect(errorCode).toBe('draft_changed');
  });
});

it('creates a draft when baseUpdatedAt is null', async () => {
  const body = buildCapsuleBody(server, { baseUpdatedAt: null });

  expect((await mia.post('/capsules', body)).status).toBe(200);
});

it('does not recreate a deleted draft when baseUpdatedAt is set', async () => {
  await mia.requestOrThrow('DELETE', `/capsules/${draft.id}`);
  const body = buildCapsuleBody(server, { id: draft.id, baseUpdatedAt: draft.updatedAt });

  expect((await mia.post('/capsules', body)).errorCode).toBe('draft_changed');
});
