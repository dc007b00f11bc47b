import { CAPSULE_PAGE_SIZE, CapsulePage } from '@capsule/contract';

import { DAY_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import {
  createCancelledCapsule,
  createDraft,
  createSealedCapsule,
  createUnlockedCapsule,
  createUser,
  formatFutureTime,
  listTitles,
} from '../support/factories.ts';

let server, mia, sam;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
});

async function createOneOfEachStatus() {
  const recipients = [sam];
  await createUnlockedCapsule(server, mia, { title: 'unlocked', recipients });
  await createCancelledCapsule(server, mia, { title: 'cancelled', recipients });
  await createSealedCapsule(server, mia, { title: 'sealed', recipients });
  await createDraft(server, mia, { title: 'draft', recipients });
}

async function listAllIds(tab) {
  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await mia.get(`/capsules?tab=${tab}&cursor=${cursor}`);
    ids.push(...body.capsules.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  return ids;
}

describe('tabs', () => {
  it.each([
    ['drafts', ['draft']],
    ['waiting', ['sealed', 'cancelled']],
    ['opened', ['unlocked']],
    ['saved', []],
  ])('lists the creator’s capsules under %s', async (tab, expectedTitles) => {
    await createOneOfEachStatus();
    expect(await listTitles(mia, `tab=${tab}`)).toEqual(expectedTitles);
  });

  it.each(['tab=drafts', 'tab=waiting', 'tab=opened', 'query=draft'])(
    'hides a draft from its recipient under %s',
    async (query) => {
      await createOneOfEachStatus();
      expect(await listTitles(sam, query)).not.toContain('draft');
    },
  );

  it('matches the contract', async () => {
    await createOneOfEachStatus();
    const { body } = await sam.get('/capsules');
    expect(CapsulePage.assert(body).capsules).toHaveLength(3);
  });

  it('orders waiting capsules soonest first', async () => {
    for (const dayCount of [3, 1, 2]) {
      const unlockAt = formatFutureTime(server, dayCount * DAY_MS);
      await createSealedCapsule(server, mia, { title: `day ${dayCount}`, unlockAt });
    }
    expect(await listTitles(mia, 'tab=waiting')).toEqual(['day 1', 'day 2', 'day 3']);
  });

  it('orders unlocked capsules newest first', async () => {
    await createUnlockedCapsule(server, mia, { title: 'older' });
    await createUnlockedCapsule(server, mia, { title: 'newer' });
    expect(await listTitles(mia, 'tab=opened')).toEqual(['newer', 'older']);
  });

  it('keeps a due capsule waiting until the job has unlocked it', async () => {
    await createSealedCapsule(server, mia, { title: 'due' });
    server.clock.advance(2 * DAY_MS);
    expect(await listTitles(mia, 'tab=waiting')).toEqual(['due']);
  });

  it('lists a cancelled capsule when nothing is sealed', async () => {
    await createCancelledCapsule(server, mia, { title: 'cancelled' });
    expect(await listTitles(mia, 'tab=waiting')).toEqual(['cancelled']);
  });

  it('refuses an unknown tab', async () => {
    expect((await mia.get('/capsules?tab=archive')).errorCode).toBe('invalid_input');
  });
});

describe('pagination', () => {
  it.each([
    ['drafts', createDraft, 0],
    ['waiting', createSealedCapsule, 0],
    ['opened', createSealedCapsule, DAY_MS],
  ])('returns each capsule of %s once when their times are equal', async (tab, create, delayMs) => {
    const expectedIds = [];
    for (let index = 0; index < 2 * CAPSULE_PAGE_SIZE + 1; index++) {
      expectedIds.push((await create(server, mia)).id);
    }
    await server.advanceClock(delayMs);
    expect((await listAllIds(tab)).sort()).toEqual(expectedIds.sort());
  });

  it('has no cursor when the last page is exactly full', async () => {
    for (let index = 0; index < CAPSULE_PAGE_SIZE; index++) await createDraft(server, mia);
    expect((await mia.get('/capsules?tab=drafts')).body.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor', async () => {
    expect((await mia.get('/capsules?tab=opened&cursor=abc')).errorCode).toBe('invalid_input');
  });
});

describe('excerpt', () => {
  it('is absent until this member has opened the capsule', async () => {
    const { id } = await createUnlockedCapsule(server, mia, {
      note: 'Cherries',
      recipients: [sam],
    });
    await mia.post(`/capsules/${id}/open`);
    expect((await sam.get('/capsules?tab=opened')).text).not.toContain('Cherries');
  });

  it('is the start of the note once opened', async () => {
    const { id } = await createUnlockedCapsule(server, mia, { note: '🍒'.repeat(500) });
    await mia.post(`/capsules/${id}/open`);
    const { body } = await mia.get('/capsules?tab=opened');
    expect(body.capsules[0].excerpt).toBe('🍒'.repeat(160));
  });
});
