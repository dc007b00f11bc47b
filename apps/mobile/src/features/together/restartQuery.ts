import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches a query. A request in flight is cancelled first: its response may predate a change. */
export async function restartQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
