import { readFileSync } from 'node:fs';

import { UNLOCK_BATCH_SIZE } from '../../src/capsules/createUnlockJob.ts';
import { DAY_MS, HOUR_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import { createSealedCapsule, createUser, listTitles } from '../support/factories.ts';

let server, mia, sam, path;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
  const options = { title: 'Walk', note: 'Cherries', recipients: [sam] };
  path = `/capsules/${(await createSealedCapsule(server, mia, options)).id}`;
});

async function getCapsule(user) {
  return (await user.get(path)).body.capsule;
}

describe('unlocking', () => {
  it('does not happen 1 ms early', async () => {
    await server.advanceClock(DAY_MS - 1);
    expect((await sam.get(`${path}/content`)).status).toBe(403);
  });

  it('reveals the note at the unlock time', async () => {
    await server.advanceClock(DAY_MS);
    expect((await sam.get(`${path}/content`)).body.note).toBe('Cherries');
  });

  it('catches up on more than one batch after downtime', async () => {
    for (let index = 0; index < UNLOCK_BATCH_SIZE; index++) await createSealedCapsule(server, mia);
    server.clock.advance(30 * DAY_MS);
    await server.restart();
    await server.runJobs();
    expect(await listTitles(mia, 'tab=waiting')).toEqual([]);
  });
});

describe('cancelling', () => {
  it('shows the recipient a cancelled capsule', async () => {
    await mia.post(`${path}/cancel`);
    expect((await getCapsule(sam)).status).toBe('cancelled');
  });

  it('erases the note', async () => {
    await mia.post(`${path}/cancel`);
    const rows = await server.database.selectFrom('capsules').selectAll().execute();
    expect(JSON.stringify(rows)).not.toMatch(/cherries/i);
  });

  it.each(['', '-wal'])('leaves no trace of the note in database.sqlite%s', async (suffix) => {
    await mia.post(`${path}/cancel`);
    await server.runJobs();
    expect(/cherries/i.test(readFileSync(server.paths.databasePath + suffix, 'latin1'))).toBe(
      false,
    );
  });

  it('is final', async () => {
    await mia.post(`${path}/cancel`);
    await server.advanceClock(DAY_MS);
    expect((await getCapsule(sam)).status).toBe('cancelled');
  });

  it('changes nothing when repeated', async () => {
    const firstResponse = await mia.post(`${path}/cancel`);
    server.clock.advance(HOUR_MS);
    expect((await mia.post(`${path}/cancel`)).body).toEqual(firstResponse.body);
  });

  it('is refused at the unlock time, before the job has run', async () => {
    server.clock.advance(DAY_MS);
    expect((await mia.post(`${path}/cancel`)).errorCode).toBe('wrong_status');
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'either wins or loses entirely when the unlock time passes after %i clock reads',
    async (earlyReadCount) => {
      const unlockAtMs = server.clock.getTimeMs() + DAY_MS;
      let readCount = 0;
      server.clock.getTimeMs = () => (readCount++ < earlyReadCount ? unlockAtMs - 1 : unlockAtMs);
      const [cancellation] = await Promise.all([mia.post(`${path}/cancel`), server.runJobs()]);
      readCount = Infinity;
      await server.runJobs();
      const { body } = await sam.get(`${path}/content`);
      expect([
        [200, 'cancelled', undefined],
        [409, 'unlocked', 'Cherries'],
      ]).toContainEqual([cancellation.status, (await getCapsule(sam)).status, body.note]);
    },
  );
});

describe('an unlocked capsule', () => {
  beforeEach(() => server.advanceClock(DAY_MS));

  function setSaved(user, saved) {
    return user.put(`${path.replace('capsules', 'members')}/saved`, { saved });
  }

  it('keeps the time of the first open', async () => {
    const firstResponse = await sam.post(`${path}/open`);
    server.clock.advance(HOUR_MS);
    expect((await sam.post(`${path}/open`)).body).toEqual(firstResponse.body);
  });

  it('stays unopened for one member when another opens it', async () => {
    await sam.post(`${path}/open`);
    expect((await getCapsule(mia)).openedAt).toBeNull();
  });

  it('lists who opened it, earliest first', async () => {
    await sam.post(`${path}/open`);
    server.clock.advance(HOUR_MS);
    await mia.post(`${path}/open`);
    expect((await getCapsule(mia)).opens.map(({ userId }) => userId)).toEqual([sam.id, mia.id]);
  });

  it('hides the open of a member who has blocked the viewer', async () => {
    await sam.post(`${path}/open`);
    await sam.requestOrThrow('PUT', `/blocks/${mia.id}`);
    expect((await getCapsule(mia)).opens).toEqual([]);
  });

  it('is saved only for the member who starred it', async () => {
    await setSaved(sam, true);
    const titles = [await listTitles(sam, 'tab=saved'), await listTitles(mia, 'tab=saved')];
    expect(titles).toEqual([['Walk'], []]);
  });

  it('leaves the saved tab when unstarred', async () => {
    await setSaved(sam, true);
    await setSaved(sam, false);
    expect(await listTitles(sam, 'tab=saved')).toEqual([]);
  });
});

describe('leaving', () => {
  beforeEach(() => sam.post(`${path}/leave`));

  it('ends the recipient’s access', async () => {
    expect((await sam.get(path)).status).toBe(404);
  });

  it('does not make the capsule private', async () => {
    expect(await getCapsule(mia)).toMatchObject({ recipients: [], isPrivate: false });
  });
});
