import { setImmediate as flushPromises } from 'node:timers/promises';

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import {
  capsuleKeys,
  removeCapsule,
  storeCapsule,
  storeChangedCapsule,
} from '../../src/api/capsuleCache';

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function buildCapsule(id, year, fields = {}) {
  return { id, status: 'sealed', saved: false, unlockAt: `${year}-01-01T00:00:00.000Z`, ...fields };
}

function buildSinglePageList(capsules, nextCursor = null) {
  return { pages: [{ capsules, nextCursor }], pageParams: [undefined] };
}

function cacheTab(tab, capsules, nextCursor = null) {
  queryClient.setQueryData(capsuleKeys.tab(tab), buildSinglePageList(capsules, nextCursor));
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

it.each([
  ['sealed', [], ['a'], () => storeChangedCapsule(queryClient, buildCapsule('a', 2030))],
  ['removed', ['a'], [], () => removeCapsule(queryClient, 'a')],
])(
  'ignores a list response from before a capsule was %s',
  async (_, staleIds, expectedIds, changeCache) => {
    const buildList = (ids) => buildSinglePageList(ids.map((id) => buildCapsule(id, 2030)));
    const queryFn = jest
      .fn()
      .mockResolvedValueOnce(buildList(staleIds))
      .mockResolvedValueOnce(buildList(expectedIds));
    const queryKey = capsuleKeys.tab('waiting');
    new QueryObserver(queryClient, {
      queryKey,
      queryFn,
      initialData: buildList(staleIds),
    }).subscribe(() => {});

    changeCache();
    await flushPromises();

    expect(listIds('waiting')).toEqual(expectedIds);
  },
);
