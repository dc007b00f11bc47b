import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches a query. A request in flight is cancelled first: its response may predate a change. */
export async function restartQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Call it after writing a change to the cache, which a request in flight would overwrite. */
export function restartRunningQuery(queryClient: QueryClient, queryKey: QueryKey): void {
  if (queryClient.isFetching({ queryKey }) > 0) void restartQuery(queryClient, queryKey);
}
