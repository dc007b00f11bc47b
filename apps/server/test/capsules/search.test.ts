import { createTestServer } from '../support/createTestServer.ts';
import {
  createSealedCapsule,
  createUnlockedCapsule,
  createUser,
  listTitles,
} from '../support/factories.ts';

let server, mia, zoe;

beforeEach(async () => {
  server = await createTestServer();
  mia = await createUser(server, 'mia');
  zoe = await createUser(server, 'zoe_k', 'Zoë Kovač');
});

function searchTitles(user, query) {
  return listTitles(user, `query=${encodeURIComponent(query)}`);
}

it.each([
  ['Café in Århus', 'cafe arhus'],
  ['Cafe', 'CAFÉ'],
  ['Große Straße', 'strasse'],
  ['Tromsø and Łódź', 'lodz tromso'],
  ['İstanbul', 'istanbul'],
  ['Grandad’s soup', "grandad's"],
  ['東京の夜', '東京'],
  ['Cherries 🍒', '🍒'],
  ['100% happy', '100%'],
])('finds the title %j with %j', async (title, query) => {
  await createSealedCapsule(server, mia, { title });
  await createSealedCapsule(server, mia, { title: 'Other' });
  expect(await searchTitles(mia, query)).toEqual([title]);
});

it.each(['%', '_', '"', 'walk missing'])('finds nothing for %j', async (query) => {
  await createSealedCapsule(server, mia, { title: 'Walk' });
  expect(await searchTitles(mia, query)).toEqual([]);
});

it.each(['kovac', '@zoe_k'])('finds a member with %j', async (query) => {
  await createSealedCapsule(server, zoe, { title: 'Shared', recipients: [mia] });
  await createSealedCapsule(server, mia, { title: 'Private' });
  expect(await searchTitles(mia, query)).toEqual(['Shared']);
});

it('finds a member by their current name', async () => {
  await createSealedCapsule(server, zoe, { title: 'Shared', recipients: [mia] });
  await zoe.patch('/me', { displayName: 'Zoë Novak' });
  expect(await searchTitles(mia, 'novak')).toEqual(['Shared']);
});

it('matches the note of unlocked capsules only', async () => {
  await createUnlockedCapsule(server, mia, { title: 'Unlocked', note: 'Crème brûlée' });
  await createSealedCapsule(server, mia, { title: 'Sealed', note: 'Crème brûlée' });
  expect(await searchTitles(mia, 'brulee')).toEqual(['Unlocked']);
});

it('does not find the capsules of other users', async () => {
  await createUnlockedCapsule(server, zoe, { title: 'Walk' });
  expect(await searchTitles(mia, 'walk')).toEqual([]);
});
