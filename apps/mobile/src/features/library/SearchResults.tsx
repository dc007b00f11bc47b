import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';

import { describeError } from '../../api/errorMessages';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useBottomPadding } from '../../components/useBottomPadding';
import { CapsuleListView } from './CapsuleListView';
import { buildRowItems } from './libraryItems';
import { useCapsuleSearch } from './libraryQueries';

export function SearchResults({ query }: { query: string }): ReactElement {
  const result = useCapsuleSearch(query);
  const bottomPadding = useBottomPadding();
  const items = useMemo(() => buildRowItems(result.data ?? []), [result.data]);
  // The previous query's results stay visible only while the new request is in flight.
  const hasUsableData = query !== '' && !(result.isPlaceholderData && result.isPaused);

  if (hasUsableData && items.length > 0) {
    return <CapsuleListView items={items} result={result} bottomPadding={bottomPadding} />;
  }

  function renderPlaceholder(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          icon={Search}
          title="Find a capsule"
          message="Search by title, by person, or by words from a note that has unlocked."
        />
      );
    }
    if (result.isPaused) {
      return (
        <EmptyState
          icon={CloudOff}
          title="You’re offline"
          message="Search needs a connection. Your results will appear when you’re back online."
        />
      );
    }
    if (result.isFetching) return <SkeletonRows leading="envelope" />;
    if (result.error) {
      return (
        <ErrorState
          title="Search didn’t work"
          message={describeError(result.error)}
          onRetry={() => void result.refetch()}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title="No matches"
        message={`Nothing found for “${query}”. Try a title or a name; sealed notes stay secret until they unlock.`}
      />
    );
  }

  return <ScreenBody>{renderPlaceholder()}</ScreenBody>;
}
