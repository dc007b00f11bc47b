import { randomUUID } from 'node:crypto';

import { MAX_CONTACT_COUNT } from '@capsule/contract';

import { createTestServer } from '../support/createTestServer.ts';
import { createUser } from '../support/factories.ts';

let server, mia, sam;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  sam = await createUser(server, 'sam');
});

async function listNames(user) {
  return (await user.get('/contacts')).body.contacts.map(({ displayName }) => displayName);
}

it('adds a contact once', async () => {
  await mia.put(`/contacts/${sam.id}`);
  await mia.put(`/contacts/${sam.id}`);
  expect(await listNames(mia)).toEqual(['Sam']);
});

it('does not change the other user’s list', async () => {
  await mia.put(`/contacts/${sam.id}`);
  expect(await listNames(sam)).toEqual([]);
});

it('removes a contact', async () => {
  await mia.put(`/contacts/${sam.id}`);
  await mia.delete(`/contacts/${sam.id}`);
  expect(await listNames(mia)).toEqual([]);
});

it('sorts by name, ignoring case and accents', async () => {
  const others = [await createUser(server, 'zz1', 'Émile'), await createUser(server, 'zz2', 'ada')];
  for (const { id } of [sam, ...others]) await mia.put(`/contacts/${id}`);
  expect(await listNames(mia)).toEqual(['ada', 'Émile', 'Sam']);
});

it('refuses the caller’s own id', async () => {
  expect((await mia.put(`/contacts/${mia.id}`)).errorCode).toBe('self_not_allowed');
});

it('refuses an unknown user', async () => {
  expect((await mia.put(`/contacts/${randomUUID()}`)).errorCode).toBe('not_found');
});

it('refuses a contact past the limit', async () => {
  const ids = Array.from({ length: MAX_CONTACT_COUNT }, () => randomUUID());
  const users = ids.map((id) => ({ id, email: `${id}@example.com`, createdAt: 0 }));
  const contacts = ids.map((id) => ({ ownerId: mia.id, contactUserId: id, addedAt: 0 }));
  await server.database.insertInto('users').values(users).execute();
  await server.database.insertInto('contacts').values(contacts).execute();
  expect((await mia.put(`/contacts/${sam.id}`)).errorCode).toBe('contact_limit_reached');
});
