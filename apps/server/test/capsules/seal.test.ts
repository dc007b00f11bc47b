import { randomUUID } from 'node:crypto';

import { MAX_SHARED_SEAL_COUNT_PER_DAY } from '@capsule/contract';

import { DAY_MS, HOUR_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import {
  buildCapsuleBody,
  createDraft,
  createSealedCapsule,
  createUser,
  formatFutureTime,
} from '../support/factories.ts';

let server, mia, sam, draft;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
  draft = await createDraft(server, mia, { title: 'Autosaved', note: 'Autosaved note' });
});

function sealDraft(options) {
  return mia.post(`/capsules/${draft.id}/seal`, buildCapsuleBody(server, options));
}

it('seals the text of the request, not of the last autosave', async () => {
  await sealDraft({ note: 'Final note' });
  await server.advanceClock(DAY_MS);
  expect((await mia.get(`/capsules/${draft.id}/content`)).body.note).toBe('Final note');
});

it('makes a capsule without recipients private', async () => {
  expect((await sealDraft()).body.capsule).toMatchObject({ status: 'sealed', isPrivate: true });
});

it('shows the capsule to the recipients of the request', async () => {
  await sealDraft({ recipients: [sam] });
  const { capsule } = (await sam.get(`/capsules/${draft.id}`)).body;
  expect(capsule).toMatchObject({ isPrivate: false, creator: { handle: 'mia' } });
});

it('converts a UTC offset', async () => {
  const { body } = await sealDraft({ unlockAt: '2028-06-01T18:00:00+02:00' });
  expect(body.capsule.unlockAt).toBe('2028-06-01T16:00:00.000Z');
});

it('refuses a blank title', async () => {
  expect((await sealDraft({ title: '   ' })).errorCode).toBe('invalid_input');
});

it('refuses a recipient who does not exist', async () => {
  const { errorCode } = await sealDraft({ recipients: [{ id: randomUUID() }] });
  expect(errorCode).toBe('recipient_invalid');
});

it('refuses an attachment id that the draft does not have', async () => {
  const { errorCode } = await sealDraft({ attachmentIds: [randomUUID()] });
  expect(errorCode).toBe('attachments_mismatch');
});

it('leaves the draft unchanged after a refusal', async () => {
  await sealDraft({ title: 'Final', recipients: [sam, { id: randomUUID() }] });
  expect((await mia.get(`/capsules/${draft.id}`)).body.capsule).toEqual(draft);
});

it.each([
  [HOUR_MS - 1, 'unlock_too_soon'],
  [HOUR_MS, undefined],
  [26 * 365 * DAY_MS, 'unlock_too_far'],
])('answers an unlock time %i ms ahead with error code %s', async (delayMs, expectedCode) => {
  const { errorCode } = await sealDraft({ unlockAt: formatFutureTime(server, delayMs) });
  expect(errorCode).toBe(expectedCode);
});

describe('repeating the request', () => {
  it('returns the same capsule, even once the unlock time is under an hour away', async () => {
    const unlockAt = formatFutureTime(server, HOUR_MS);
    const firstResponse = await sealDraft({ unlockAt });
    server.clock.advance(HOUR_MS / 2);
    expect((await sealDraft({ unlockAt })).body).toEqual(firstResponse.body);
  });

  it('cannot change the date', async () => {
    await sealDraft();
    const { errorCode } = await sealDraft({ unlockAt: formatFutureTime(server, 2 * HOUR_MS) });
    expect(errorCode).toBe('wrong_status');
  });
});

describe('at the daily limit', () => {
  beforeEach(async () => {
    for (let index = 0; index < MAX_SHARED_SEAL_COUNT_PER_DAY; index++) {
      await createSealedCapsule(server, mia, { recipients: [sam] });
    }
  });

  it('refuses a shared capsule', async () => {
    expect((await sealDraft({ recipients: [sam] })).errorCode).toBe('seal_limit_reached');
  });

  it('still seals a private capsule', async () => {
    expect((await sealDraft()).status).toBe(200);
  });

  it('seals a shared capsule a day later', async () => {
    server.clock.advance(DAY_MS);
    expect((await sealDraft({ recipients: [sam] })).status).toBe(200);
  });
});
