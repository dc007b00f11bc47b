import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { describeError } from '../../api/errorMessages';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';

interface QueryPlaceholderProps {
  /** A query that has no data. */
  query: UseQueryResult;
  skeleton: ReactElement;
}

export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactElement {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You’re offline"
        message="This capsule isn’t on your phone yet. It will load as soon as you’re back online."
      />
    );
  }
  if (query.isError) {
    return <ErrorState message={describeError(query.error)} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
