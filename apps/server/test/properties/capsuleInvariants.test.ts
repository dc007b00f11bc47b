import fc from 'fast-check';

import { createTestServer } from '../support/createTestServer.ts';
import { createUser } from '../support/factories.ts';
import {
  actionArbitrary,
  CAPSULE_IDS,
  getSecret,
  runAction,
  USER_COUNT,
} from './capsuleActions.ts';

const FAST_CHECK_PARAMETERS = { seed: 20270110, numRuns: 40 };

/** `absent` follows a deleted draft or an erased account. The seal action saves the draft first. */
const VALID_TRANSITIONS = {
  absent: ['draft', 'sealed'],
  draft: ['sealed', 'absent'],
  sealed: ['unlocked', 'cancelled', 'absent'],
  unlocked: ['absent'],
  cancelled: ['absent'],
};

async function readCapsuleRow({ database }, capsuleId) {
  const row = await database
    .selectFrom('capsules')
    .selectAll()
    .where('id', '=', capsuleId)
    .executeTakeFirst();
  return row ?? { status: 'absent' };
}

/** Calls `checkStep` after each action, with the capsule's row before and after it. */
function checkRandomSequences(checkStep) {
  const sequenceArbitrary = fc.array(actionArbitrary, { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(sequenceArbitrary, async (actions) => {
    const server = await createTestServer();
    const users = [];
    for (let index = 0; index < USER_COUNT; index++) {
      users.push(await createUser(server, `user${index}`));
    }
    const readRows = () => Promise.all(CAPSULE_IDS.map((id) => readCapsuleRow(server, id)));

    for (const action of actions) {
      const rowsBefore = await readRows();
      await runAction(server, users, action);
      for (const [index, after] of (await readRows()).entries()) {
        await checkStep({ server, users, action, before: rowsBefore[index], after });
      }
    }
  });
  return fc.assert(property, FAST_CHECK_PARAMETERS);
}

/** Tries every route that could return or match the content. */
async function canReadSecret(user, capsuleId) {
  const secret = getSecret(capsuleId);
  const paths = ['/capsules', `/capsules/${capsuleId}`, `/capsules/${capsuleId}/content`];
  paths.push(`/capsules/${capsuleId}/attachments/${capsuleId}`);
  const responses = await Promise.all(paths.map((path) => user.get(path)));
  const searchResponse = await user.get(`/capsules?query=${secret}`);
  return (
    responses.some(({ text }) => text.includes(secret)) || searchResponse.text.includes(capsuleId)
  );
}

it('shows content only to a draft’s creator, or to members from the unlock time on', async () => {
  const readableStatuses = new Set();
  await checkRandomSequences(async ({ server, users, after }) => {
    if (after.status === 'absent') return;
    const members = await server.database
      .selectFrom('capsuleMembers')
      .select('userId')
      .where('capsuleId', '=', after.id)
      .execute();
    for (const user of users) {
      if (!(await canReadSecret(user, after.id))) continue;
      readableStatuses.add(after.status);
      if (after.status === 'draft') {
        expect(user.id).toBe(after.creatorId);
      } else {
        expect(members).toContainEqual({ userId: user.id });
        expect(server.clock.getTimeMs()).toBeGreaterThanOrEqual(after.unlockAt);
      }
    }
  });
  expect(readableStatuses).toEqual(new Set(['draft', 'unlocked']));
});

it('changes a status only by a valid transition', async () => {
  const reachedStatuses = new Set();
  await checkRandomSequences(({ before, after }) => {
    if (after.status === before.status) return;
    reachedStatuses.add(after.status);
    expect(VALID_TRANSITIONS[before.status]).toContain(after.status);
  });
  expect(reachedStatuses).toEqual(new Set(Object.keys(VALID_TRANSITIONS)));
});

it('never changes the date or the note of a sealed capsule', () =>
  checkRandomSequences(({ before, after }) => {
    if (before.sealedAt && ['sealed', 'unlocked'].includes(after.status)) {
      expect(after).toMatchObject({ unlockAt: before.unlockAt, note: before.note });
    }
  }));

it('loses a sealed capsule only when an account is deleted or its last member leaves', () =>
  checkRandomSequences(({ action, before, after }) => {
    if (before.sealedAt && after.status === 'absent') {
      expect(before.creatorId ? ['deleteAccount'] : ['deleteAccount', 'leave']).toContain(
        action.name,
      );
    }
  }));
