import { randomUUID } from 'node:crypto';

import { MAX_DRAFT_COUNT } from '@capsule/contract';

import { createTestServer } from '../support/createTestServer.ts';
import { buildCapsuleBody, createDraft, createUser, listTitles } from '../support/factories.ts';

let server, mia, sam;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
});

function saveDraft(options) {
  return mia.post('/capsules', buildCapsuleBody(server, options));
}

it('may lack a title and a date', async () => {
  const { body } = await saveDraft({ title: '', unlockAt: null });
  expect(body.capsule).toMatchObject({ status: 'draft', title: '', unlockAt: null });
});

it('is replaced when saved again', async () => {
  const { id } = await createDraft(server, mia, { title: 'First' });
  await saveDraft({ id, title: 'Second' });
  expect(await listTitles(mia, 'tab=drafts')).toEqual(['Second']);
});

it('returns the note exactly as typed', async () => {
  const note = `  <b>'; DROP TABLE capsules; --\r\n\nمرحبا 👩‍👩‍👧 e\u0301 `;
  const { id } = await createDraft(server, mia, { note });
  expect((await mia.get(`/capsules/${id}/content`)).body.note).toBe(note);
});

it('keeps recipients in the order given', async () => {
  const ren = await createUser(server, 'ren');
  const { id } = await createDraft(server, mia, { recipients: [ren, sam] });
  const { body } = await saveDraft({ id, recipients: [sam, ren] });
  expect(body.capsule.recipients.map(({ handle }) => handle)).toEqual(['sam', 'ren']);
});

it('drops a recipient who does not exist', async () => {
  const { body } = await saveDraft({ recipients: [{ id: randomUUID() }] });
  expect(body.capsule.recipients).toEqual([]);
});

it('refuses the creator as a recipient', async () => {
  expect((await saveDraft({ recipients: [mia] })).errorCode).toBe('recipient_invalid');
});

it('refuses a duplicate recipient', async () => {
  expect((await saveDraft({ recipients: [sam, sam] })).errorCode).toBe('recipient_invalid');
});

it('stores half of an emoji as one replacement character', async () => {
  expect((await saveDraft({ title: 'Cherries \uD83C' })).body.capsule.title).toBe(
    'Cherries \uFFFD',
  );
});

it('counts an emoji as one character', async () => {
  expect((await saveDraft({ title: '🍒'.repeat(80), note: '🍒'.repeat(5000) })).status).toBe(200);
});

it.each([
  ['title', { title: 'a'.repeat(81) }],
  ['note', { note: 'a'.repeat(5001) }],
  ['color', { color: 'teal' }],
  ['id', { id: '1' }],
  ['unlockAt', { unlockAt: '2030-01-01T10:00:00' }],
  ['unlockAt', { unlockAt: '2030-02-30T10:00:00Z' }],
  ['recipientIds', { recipients: Array.from({ length: 11 }, () => ({ id: randomUUID() })) }],
])('names an invalid %s', async (field, options) => {
  const { body } = await saveDraft(options);
  expect(body.error).toEqual({ code: 'invalid_input', message: expect.stringContaining(field) });
});

it('is unchanged by another user who sends its id', async () => {
  const { id } = await createDraft(server, mia, { title: 'Mine', recipients: [sam] });
  await sam.post('/capsules', buildCapsuleBody(server, { id, title: 'Taken' }));
  expect(await listTitles(mia, 'tab=drafts')).toEqual(['Mine']);
});

it('can be deleted', async () => {
  const { id } = await createDraft(server, mia);
  await mia.delete(`/capsules/${id}`);
  expect(await listTitles(mia, 'tab=drafts')).toEqual([]);
});

describe('at the draft limit', () => {
  let lastDraft;

  beforeEach(async () => {
    for (let index = 0; index < MAX_DRAFT_COUNT; index++)
      lastDraft = await createDraft(server, mia);
  });

  it('refuses a new draft', async () => {
    expect((await saveDraft()).errorCode).toBe('draft_limit_reached');
  });

  it('still saves an existing draft', async () => {
    expect((await saveDraft({ id: lastDraft.id })).status).toBe(200);
  });
});
