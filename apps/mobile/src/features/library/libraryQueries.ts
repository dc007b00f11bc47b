import { CapsulePage, type Capsule, type CapsuleListQuery } from '@capsule/contract';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '../../api/ApiClient';
import { useApi } from '../../api/ApiContext';
import {
  capsuleKeys,
  LIBRARY_TABS,
  type CapsuleList,
  type LibraryTab,
} from '../../api/capsuleCache';
import { getCapsuleQueryOptions } from '../capsule/capsuleQueries';
import { useRefreshDrafts } from '../drafts/draftHooks';
import { loadListPage } from './loadListPage';

/** Limits the requests caused by a cover that fails for a reason other than expiry. */
const MIN_COVER_RENEWAL_INTERVAL_MS = 60_000;

export type CapsuleListResult = UseInfiniteQueryResult<Capsule[]>;

/** A capsule that moved between two page requests appears in both pages; it is listed once. */
function flattenPages(list: CapsuleList): Capsule[] {
  const capsules = list.pages.flatMap((page) => page.capsules);
  return [...new Map(capsules.map((capsule) => [capsule.id, capsule])).values()];
}

function getListQueryOptions(
  api: ApiClient,
  queryKey: QueryKey,
  filter: CapsuleListQuery,
): UseInfiniteQueryOptions<CapsulePage, Error, Capsule[], QueryKey, string | undefined> {
  return {
    queryKey,
    queryFn: ({ client, pageParam: cursor, signal }) =>
      loadListPage(client.getQueryData<CapsuleList>(queryKey), cursor, () =>
        api.requestJson('GET', '/capsules', CapsulePage, { query: { ...filter, cursor }, signal }),
      ),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
  };
}

export function useTabCapsules(tab: LibraryTab): CapsuleListResult {
  return useInfiniteQuery(getListQueryOptions(useApi(), capsuleKeys.tab(tab), { tab }));
}

export function useCapsuleSearch(query: string): CapsuleListResult {
  return useInfiniteQuery({
    ...getListQueryOptions(useApi(), capsuleKeys.search(query), { query }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    // Each typed prefix is a query of its own, so unused ones are dropped at once.
    gcTime: 0,
  });
}

/**
 * Returns a function that refreshes the drafts and replaces each tab with its first page. It never
 * rejects, and a failure keeps the cached pages.
 */
export function useRefreshLibrary(): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshDrafts = useRefreshDrafts();
  return async () => {
    if (!onlineManager.isOnline()) return;
    const tabRequests = LIBRARY_TABS.map((tab) =>
      queryClient.prefetchInfiniteQuery({
        ...getListQueryOptions(api, capsuleKeys.tab(tab), { tab }),
        staleTime: 0,
        pages: 1,
      }),
    );
    await Promise.all([refreshDrafts(), ...tabRequests]);
  };
}

/** Returns a function that refetches the capsule, which gives its cover a new signed URL. */
export function useRenewCover(capsuleId: string): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return () =>
    void queryClient.prefetchQuery({
      ...getCapsuleQueryOptions(api, capsuleId),
      staleTime: MIN_COVER_RENEWAL_INTERVAL_MS,
    });
}
