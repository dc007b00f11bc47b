import fc from 'fast-check';

import { HOUR_MS } from '../../src/Clock.ts';
import { buildCapsuleBody, deleteAccount, formatFutureTime } from '../support/factories.ts';

export const USER_COUNT = 3;
export const CAPSULE_IDS = [1, 2].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

/** Appears in the note and in an attachment of the capsule, and nowhere else. */
export function getSecret(capsuleId: string) {
  return `secret${CAPSULE_IDS.indexOf(capsuleId)}`;
}

function buildBody({ server, capsuleId, otherUsers, hourCount }) {
  return buildCapsuleBody(server, {
    id: capsuleId,
    note: getSecret(capsuleId),
    recipients: otherUsers,
    unlockAt: formatFutureTime(server, hourCount * HOUR_MS),
    attachmentIds: [capsuleId],
  });
}

async function saveDraft(context) {
  const { user, capsuleId } = context;
  const meta = { title: getSecret(capsuleId), artist: '', link: null };
  await user.post('/capsules', buildBody(context));
  return user.put(`/capsules/${capsuleId}/attachments/${capsuleId}`, { kind: 'music', meta });
}

async function sealCapsule(context) {
  await saveDraft(context);
  return context.user.post(`/capsules/${context.capsuleId}/seal`, buildBody(context));
}

/** Each action is sent whether or not the rules allow it. `weight` is its relative frequency. */
const ACTIONS = {
  saveDraft: { weight: 2, run: saveDraft },
  seal: { weight: 6, run: sealCapsule },
  delete: { weight: 1, run: ({ user, capsuleId }) => user.delete(`/capsules/${capsuleId}`) },
  cancel: { weight: 2, run: ({ user, capsuleId }) => user.post(`/capsules/${capsuleId}/cancel`) },
  open: { weight: 4, run: ({ user, capsuleId }) => user.post(`/capsules/${capsuleId}/open`) },
  leave: { weight: 1, run: ({ user, capsuleId }) => user.post(`/capsules/${capsuleId}/leave`) },
  star: {
    weight: 1,
    run: ({ user, capsuleId }) => user.put(`/members/${capsuleId}/saved`, { saved: true }),
  },
  block: { weight: 1, run: ({ user, otherUsers }) => user.put(`/blocks/${otherUsers[0]?.id}`) },
  unblock: {
    weight: 1,
    run: ({ user, otherUsers }) => user.delete(`/blocks/${otherUsers[0]?.id}`),
  },
  advanceClock: {
    weight: 3,
    run: ({ server, hourCount }) => server.clock.advance(hourCount * HOUR_MS),
  },
  runJobs: { weight: 4, run: ({ server }) => server.runJobs() },
  deleteAccount: {
    weight: 1,
    async run({ server, user, hourCount }) {
      if ((await user.get('/me')).status !== 200) return;
      await deleteAccount(server, user, hourCount === 1 ? 'erase' : 'keep');
    },
  },
};

const userIndexes = Array.from({ length: USER_COUNT }, (_, index) => index);

export const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  userIndex: fc.constantFrom(...userIndexes),
  otherUserIndexes: fc.shuffledSubarray(userIndexes),
  capsuleId: fc.constantFrom(...CAPSULE_IDS),
  hourCount: fc.constantFrom(0.5, 1, 1, 2),
});

export function runAction(server, users, action) {
  const user = users[action.userIndex];
  const otherUsers = action.otherUserIndexes
    .map((index) => users[index])
    .filter((other) => other !== user);
  return ACTIONS[action.name].run({ ...action, server, user, otherUsers });
}
