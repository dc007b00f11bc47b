import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { loadListPage, REFETCHED_PAGE_COUNT } from '../../src/features/library/loadListPage';

const PAGE_SIZE = 30;
const PAGE_COUNT = 100;

/** Loads every page of a list whose server pages by id, as the real one pages by unlock time. */
async function loadLongList() {
  const server = { ids: Array.from({ length: PAGE_COUNT * PAGE_SIZE }, (_, index) => index) };
  const requestPage = jest.fn(async (cursor) => {
    const remainingIds = server.ids.filter((id) => cursor === undefined || id > Number(cursor));
    const ids = remainingIds.slice(0, PAGE_SIZE);
    const nextCursor = remainingIds.length > PAGE_SIZE ? String(ids.at(-1)) : null;
    return { capsules: ids.map((id) => ({ id })), nextCursor };
  });
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['list'],
    queryFn: ({ client, queryKey, pageParam }) =>
      loadListPage(client.getQueryData(queryKey), pageParam, () => requestPage(pageParam)),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: Infinity,
  });
  for (let index = 0; index < PAGE_COUNT; index += 1) await observer.fetchNextPage();
  requestPage.mockClear();

  async function refetchIds() {
    const { data } = await observer.refetch();
    return data.pages.flatMap(({ capsules }) => capsules.map(({ id }) => id));
  }
  return { server, requestPage, refetchIds };
}

describe.each([
  ['no change', (ids) => ids, REFETCHED_PAGE_COUNT],
  // The added row pushes the last row of the leading pages into one more page.
  ['an added capsule', (ids) => [-1, ...ids], REFETCHED_PAGE_COUNT + 1],
  ['a removed capsule', (ids) => ids.slice(1), REFETCHED_PAGE_COUNT],
])('a refetch of 3,000 rows after %s', (_, changeIds, expectedRequestCount) => {
  it('sends the requests of the leading pages only', async () => {
    const { server, requestPage, refetchIds } = await loadLongList();
    server.ids = changeIds(server.ids);

    await refetchIds();

    expect(requestPage).toHaveBeenCalledTimes(expectedRequestCount);
  });

  it('ends with the server’s rows', async () => {
    const { server, refetchIds } = await loadLongList();
    server.ids = changeIds(server.ids);

    expect(await refetchIds()).toEqual(server.ids);
  });
});
