import type { CapsulePage } from '@capsule/contract';

import type { CapsuleList } from '../../api/capsuleCache';

/** A refetch replaces this many leading pages, and keeps the later ones from the cache. */
export const REFETCHED_PAGE_COUNT = 5;

/**
 * An added or removed capsule shifts every later cursor. Extending a page to the end of the cached
 * page that holds its last row makes the next cursor a cached one again.
 */
function alignWithCachedPages(page: CapsulePage, cachedList: CapsuleList): CapsulePage {
  const lastId = page.capsules.at(-1)?.id;
  for (const { capsules, nextCursor } of cachedList.pages.slice(REFETCHED_PAGE_COUNT, -1)) {
    const index = capsules.findIndex(({ id }) => id === lastId);
    if (index === -1) continue;
    return { capsules: [...page.capsules, ...capsules.slice(index + 1)], nextCursor };
  }
  return page;
}

/**
 * TanStack Query refetches a list by loading each of its pages in sequence. This bounds the
 * requests without shortening the list, which would lose the scroll position.
 */
export async function loadListPage(
  cachedList: CapsuleList | undefined,
  cursor: string | undefined,
  requestPage: () => Promise<CapsulePage>,
): Promise<CapsulePage> {
  if (!cachedList) return requestPage();
  const cachedPage = cachedList.pages[cachedList.pageParams.indexOf(cursor, REFETCHED_PAGE_COUNT)];
  return cachedPage ?? alignWithCachedPages(await requestPage(), cachedList);
}
