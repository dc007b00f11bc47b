import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../api/useIsOnline';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';

interface StaleDataBannerProps {
  query: UseQueryResult<unknown>;
  offlineMessage: string;
}

/** Shown above cached data that cannot be refreshed. */
export function StaleDataBanner({
  query,
  offlineMessage,
}: StaleDataBannerProps): ReactElement | null {
  const isOnline = useIsOnline();

  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineBanner message={offlineMessage} />;
  if (!query.isError) return null;
  return <RetryBanner onRetry={() => void query.refetch()} isRetrying={query.isFetching} />;
}
