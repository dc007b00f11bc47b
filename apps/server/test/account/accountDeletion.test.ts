import { DAY_MS } from '../../src/Clock.ts';
import { createTestServer } from '../support/createTestServer.ts';
import {
  buildCapsuleBody,
  CAPSULE_FACTORY_BY_STATUS,
  createCancelledCapsule,
  createDraft,
  createSealedCapsule,
  createUser,
  deleteAccount,
  signIn,
} from '../support/factories.ts';

let server, mia, sam;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
});

function listCapsuleRows() {
  return server.database.selectFrom('capsules').select(['status', 'creatorId']).execute();
}

it('requires a deletion code', async () => {
  const code = server.mailer.getLatestCode(mia.email);
  const { errorCode } = await mia.post('/me/deletion', { code, sharedCapsules: 'keep' });
  expect(errorCode).toBe('code_expired');
});

it('requires sharedCapsules', async () => {
  await mia.post('/me/deletion/request-code');
  const code = server.mailer.getLatestCode(mia.email);
  expect((await mia.post('/me/deletion', { code })).errorCode).toBe('invalid_input');
});

it('revokes the sessions', async () => {
  await deleteAccount(server, mia, 'keep');
  expect((await mia.get('/me')).status).toBe(401);
});

it('never releases the handle', async () => {
  await deleteAccount(server, mia, 'keep');
  const newUser = await signIn(server, mia.email);
  expect((await newUser.patch('/me', { handle: 'mia' })).errorCode).toBe('handle_taken');
});

it('removes the user from contact lists', async () => {
  await sam.put(`/contacts/${mia.id}`);
  await deleteAccount(server, mia, 'keep');
  expect((await sam.get('/contacts')).body.contacts).toEqual([]);
});

it('removes a recipient from a capsule, which stays shared', async () => {
  const { id } = await createSealedCapsule(server, mia, { recipients: [sam] });
  await deleteAccount(server, sam, 'erase');
  const { capsule } = (await mia.get(`/capsules/${id}`)).body;
  expect(capsule).toMatchObject({ recipients: [], isPrivate: false });
});

describe('keeping shared capsules', () => {
  it('erases drafts, private capsules and cancelled capsules', async () => {
    await createDraft(server, mia, { recipients: [sam] });
    await createSealedCapsule(server, mia);
    await createCancelledCapsule(server, mia, { recipients: [sam] });
    await deleteAccount(server, mia, 'keep');
    expect(await listCapsuleRows()).toEqual([]);
  });

  it.each(['sealed', 'unlocked'])('shows a %s capsule without a creator', async (status) => {
    const { id } = await CAPSULE_FACTORY_BY_STATUS[status](server, mia, { recipients: [sam] });
    await deleteAccount(server, mia, 'keep');
    const { capsule } = (await sam.get(`/capsules/${id}`)).body;
    expect(capsule).toMatchObject({ status, creator: null });
  });

  it('unlocks a sealed capsule on its date', async () => {
    const { id } = await createSealedCapsule(server, mia, { note: 'Goodbye', recipients: [sam] });
    await deleteAccount(server, mia, 'keep');
    await server.advanceClock(DAY_MS);
    expect((await sam.get(`/capsules/${id}/content`)).body.note).toBe('Goodbye');
  });

  it('does not return a capsule to a recipient who had blocked the creator', async () => {
    const { id } = await createSealedCapsule(server, mia, { recipients: [sam] });
    await sam.requestOrThrow('PUT', `/blocks/${mia.id}`);
    await deleteAccount(server, mia, 'keep');
    expect((await sam.get(`/capsules/${id}`)).status).toBe(404);
  });

  it('erases the capsule when its last recipient leaves', async () => {
    const { id } = await createSealedCapsule(server, mia, { recipients: [sam] });
    await deleteAccount(server, mia, 'keep');
    await sam.post(`/capsules/${id}/leave`);
    expect(await listCapsuleRows()).toEqual([]);
  });
});

it.each(['sealed', 'unlocked'])('erases a shared %s capsule on request', async (status) => {
  await CAPSULE_FACTORY_BY_STATUS[status](server, mia, { recipients: [sam] });
  await deleteAccount(server, mia, 'erase');
  expect(await listCapsuleRows()).toEqual([]);
});

describe.each(['seal', 'deletion'])('racing a seal, with the %s sent first', (firstRequest) => {
  async function raceSealAgainstDeletion(deletedUser, sharedCapsules) {
    const body = buildCapsuleBody(server, { recipients: [sam] });
    await mia.post('/capsules', body);
    await deletedUser.post('/me/deletion/request-code');
    const code = server.mailer.getLatestCode(deletedUser.email);
    const sendSeal = () => mia.post(`/capsules/${body.id}/seal`, body);
    const sendDeletion = () => deletedUser.post('/me/deletion', { code, sharedCapsules });
    if (firstRequest === 'seal') return (await Promise.all([sendSeal(), sendDeletion()]))[0];
    return (await Promise.all([sendDeletion(), sendSeal()]))[1];
  }

  it('leaves no capsule of a creator who chose to erase', async () => {
    await raceSealAgainstDeletion(mia, 'erase');
    expect(await listCapsuleRows()).toEqual([]);
  });

  it('leaves the capsule sealed exactly when the seal succeeded', async () => {
    const { errorCode } = await raceSealAgainstDeletion(sam, 'keep');
    const [{ status }] = await listCapsuleRows();
    expect([
      [undefined, 'sealed'],
      ['recipient_invalid', 'draft'],
    ]).toContainEqual([errorCode, status]);
  });
});
