import type { Capsule, CapsulePage, CapsuleTab } from '@capsule/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { restartRunningQuery } from './restartQuery';

export type LibraryTab = Exclude<CapsuleTab, 'drafts'>;

/** The cached shape of every query under `capsuleKeys.lists`. */
export type CapsuleList = InfiniteData<CapsulePage, string | undefined>;

export const capsuleKeys = {
  lists: ['capsules'] as const,
  tab: (tab: LibraryTab) => ['capsules', 'tab', tab] as const,
  search: (query: string) => ['capsules', 'search', query] as const,
  /** Prefix of the three keys below. */
  capsule: (capsuleId: string) => ['capsule', capsuleId] as const,
  detail: (capsuleId: string) => ['capsule', capsuleId, 'detail'] as const,
  content: (capsuleId: string) => ['capsule', capsuleId, 'content'] as const,
  replies: (capsuleId: string) => ['capsule', capsuleId, 'replies'] as const,
};

export const LIBRARY_TABS: LibraryTab[] = ['waiting', 'opened', 'saved'];

function belongsToTab(capsule: Capsule, tab: LibraryTab): boolean {
  if (tab === 'waiting') return capsule.status === 'sealed' || capsule.status === 'cancelled';
  return capsule.status === 'unlocked' && (tab === 'opened' || capsule.saved);
}

/** The server's order: sealed soonest first, then cancelled; any other status latest first. */
function compareCapsules(first: Capsule, second: Capsule): number {
  if (first.status !== second.status) return first.status === 'sealed' ? -1 : 1;
  const differenceMs = Date.parse(first.unlockAt ?? '') - Date.parse(second.unlockAt ?? '');
  return first.status === 'sealed' ? differenceMs : -differenceMs;
}

function mapPages(list: CapsuleList, mapCapsules: (capsules: Capsule[]) => Capsule[]): CapsuleList {
  return {
    ...list,
    pages: list.pages.map((page) => ({ ...page, capsules: mapCapsules(page.capsules) })),
  };
}

function removeFromList(list: CapsuleList, capsuleId: string): CapsuleList {
  return mapPages(list, (capsules) => capsules.filter(({ id }) => id !== capsuleId));
}

/** A capsule that sorts after the loaded pages is left for the request of its own page. */
function insertIntoList(list: CapsuleList, capsule: Capsule): CapsuleList {
  const targetPage = list.pages.find(
    (page) =>
      page.nextCursor === null || page.capsules.some((row) => compareCapsules(capsule, row) <= 0),
  );
  return mapPages(list, (capsules) =>
    capsules === targetPage?.capsules ? [...capsules, capsule].sort(compareCapsules) : capsules,
  );
}

function includesCapsule(list: CapsuleList, capsuleId: string): boolean {
  return list.pages.some((page) => page.capsules.some(({ id }) => id === capsuleId));
}

/** Writes a capsule to its detail query and moves its row between the tabs, without a request. */
export function storeCapsule(queryClient: QueryClient, capsule: Capsule): void {
  queryClient.setQueryData(capsuleKeys.detail(capsule.id), capsule);
  for (const [queryKey, list] of queryClient.getQueriesData<CapsuleList>({
    queryKey: capsuleKeys.lists,
  })) {
    if (list) queryClient.setQueryData(queryKey, updateList(list, queryKey, capsule));
  }
}

/** Like `storeCapsule`, for the result of a write, which a list request in flight may predate. */
export function storeChangedCapsule(queryClient: QueryClient, capsule: Capsule): void {
  storeCapsule(queryClient, capsule);
  restartRunningQuery(queryClient, capsuleKeys.lists);
}

function updateList(
  list: CapsuleList,
  queryKey: readonly unknown[],
  capsule: Capsule,
): CapsuleList {
  const tab = LIBRARY_TABS.find((name) => queryKey[1] === 'tab' && queryKey[2] === name);
  if (tab && !belongsToTab(capsule, tab)) return removeFromList(list, capsule.id);
  if (tab && (capsule.status === 'cancelled' || !includesCapsule(list, capsule.id))) {
    return insertIntoList(removeFromList(list, capsule.id), capsule);
  }
  return mapPages(list, (capsules) =>
    capsules.map((row) => (row.id === capsule.id ? capsule : row)),
  );
}

/** Drops everything cached about a capsule that the user can no longer access. */
export function removeCapsule(queryClient: QueryClient, capsuleId: string): void {
  queryClient.removeQueries({ queryKey: capsuleKeys.capsule(capsuleId) });
  queryClient.setQueriesData<CapsuleList>(
    { queryKey: capsuleKeys.lists },
    (list) => list && removeFromList(list, capsuleId),
  );
  restartRunningQuery(queryClient, capsuleKeys.lists);
}

/** Returns the rows of every cached tab and search. A capsule can occur more than once. */
export function listCachedCapsules(queryClient: QueryClient): Capsule[] {
  return queryClient
    .getQueriesData<CapsuleList>({ queryKey: capsuleKeys.lists })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.capsules);
}
