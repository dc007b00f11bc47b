import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../api/useIsOnline';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';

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
  return (
    <Banner
      icon={CircleAlert}
      message="Couldn’t refresh just now."
      action={{ label: 'Retry', isLoading: query.isFetching, onPress: () => void query.refetch() }}
    />
  );
}
