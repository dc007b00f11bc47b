import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { describeError } from '../api/errorMessages';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface QueryPlaceholderProps {
  query: UseQueryResult;
  /** What the query loads, as the start of a sentence: "Your contacts". */
  subject: string;
  skeleton: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({
  query,
  subject,
  skeleton,
}: QueryPlaceholderProps): ReactElement {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You’re offline"
        message={`${subject} will appear when you’re back online.`}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={`${subject} didn’t load`}
        message={describeError(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return skeleton;
}
