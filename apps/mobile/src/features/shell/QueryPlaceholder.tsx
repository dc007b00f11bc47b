import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { describeError } from '../../api/errorMessages';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';

interface QueryPlaceholderProps {
  query: UseQueryResult<unknown>;
  offlineMessage: string;
}

/** The loading, offline and error states of a list of users that has no data yet. */
export function QueryPlaceholder({ query, offlineMessage }: QueryPlaceholderProps): ReactElement {
  if (query.isPaused) {
    return <EmptyState icon={CloudOff} title="You’re offline" message={offlineMessage} />;
  }
  if (query.error) {
    return (
      <ErrorState
        message={describeError(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <SkeletonRows count={5} leading="avatar" />;
}
