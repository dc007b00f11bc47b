import { QueryClient } from '@tanstack/react-query';

import { capsuleKeys, removeCapsule, storeCapsule } from '../../src/api/capsuleCache';

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function buildCapsule(id, year, fields = {}) {
  return { id, status: 'sealed', saved: false, unlockAt: `${year}-01-01T00:00:00.000Z`, ...fields };
}

function cacheTab(tab, capsules, nextCursor = null) {
  const list = { pages: [{ capsules, nextCursor }], pageParams: [undefined] };
  queryClient.setQueryData(capsuleKeys.tab(tab), list);
}

function listIds(tab) {
  return queryClient.getQueryData(capsuleKeys.tab(tab)).pages[0].capsules.map(({ id }) => id);
}

it('inserts a sealed capsule in date order', () => {
  cacheTab('waiting', [buildCapsule('a', 2030), buildCapsule('c', 2032)]);
  storeCapsule(queryClient, buildCapsule('b', 2031));
  expect(listIds('waiting')).toEqual(['a', 'b', 'c']);
});

it('leaves out a capsule that belongs to a page not loaded yet', () => {
  cacheTab('waiting', [buildCapsule('a', 2030)], 'cursor');
  storeCapsule(queryClient, buildCapsule('b', 2031));
  expect(listIds('waiting')).toEqual(['a']);
});

it('moves a cancelled capsule below the sealed ones', () => {
  cacheTab('waiting', [buildCapsule('a', 2030), buildCapsule('b', 2031)]);
  storeCapsule(queryClient, buildCapsule('a', 2030, { status: 'cancelled' }));
  expect(listIds('waiting')).toEqual(['b', 'a']);
});

it('moves an unlocked capsule from waiting to opened', () => {
  cacheTab('waiting', [buildCapsule('a', 2030)]);
  cacheTab('opened', []);
  storeCapsule(queryClient, buildCapsule('a', 2030, { status: 'unlocked' }));
  expect([listIds('waiting'), listIds('opened')]).toEqual([[], ['a']]);
});

it('removes the content of a capsule that is no longer accessible', () => {
  queryClient.setQueryData(capsuleKeys.content('a'), { note: 'Cherries' });
  removeCapsule(queryClient, 'a');
  expect(queryClient.getQueryData(capsuleKeys.content('a'))).toBeUndefined();
});
