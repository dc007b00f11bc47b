import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import type { LibraryTab } from '../../api/capsuleCache';
import { describeError } from '../../api/errorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenBody } from '../../components/ScreenBody';
import { useTheme } from '../../theme/ThemeProvider';
import { CapsuleListView } from './CapsuleListView';
import type { LibraryItem } from './libraryItems';
import { LibraryNotices } from './LibraryNotices';
import { useRefreshLibrary, type CapsuleListResult } from './libraryQueries';
import { LibrarySkeleton } from './LibrarySkeleton';

interface LibraryTabContentProps {
  tab: LibraryTab;
  items: readonly LibraryItem[];
  result: CapsuleListResult;
  emptyState: ReactElement;
}

export function LibraryTabContent({
  tab,
  items,
  result,
  emptyState,
}: LibraryTabContentProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const refreshLibrary = useRefreshLibrary();
  // Background refetches must not show the pull-to-refresh indicator.
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);

  function handleRefresh(): void {
    setIsRefreshRequested(true);
    void refreshLibrary().finally(() => setIsRefreshRequested(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshRequested && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
  const notices = (
    <LibraryNotices
      hasRefreshError={result.isRefetchError || (result.isLoadingError && items.length > 0)}
      isRetrying={result.isFetching}
      onRetry={() => void refreshLibrary()}
      hasNotificationHint={tab === 'waiting'}
    />
  );

  if (items.length > 0) {
    return (
      <CapsuleListView
        items={items}
        result={result}
        header={notices}
        refreshControl={refreshControl}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (result.data) return emptyState;
    if (!isOnline) {
      return (
        <EmptyState
          icon={CloudOff}
          title="Waiting for a connection"
          message="Your capsules will appear when you’re back online. You can still start a draft."
        />
      );
    }
    if (!result.error) return <LibrarySkeleton tab={tab} />;
    return (
      <ErrorState
        title="Your library didn’t load"
        message={describeError(result.error)}
        onRetry={() => void refreshLibrary()}
      />
    );
  }

  return (
    <ScreenBody isInsideTabs refreshControl={refreshControl} contentStyle={styles.content}>
      {notices}
      {renderPlaceholder()}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
