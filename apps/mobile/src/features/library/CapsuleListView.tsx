import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RetryBanner } from '../../components/RetryBanner';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { LibraryItem } from './libraryItems';
import { LibraryItemView } from './LibraryItemView';
import type { CapsuleListResult } from './libraryQueries';

function renderItem({ item, index }: ListRenderItemInfo<LibraryItem>): ReactElement {
  return <LibraryItemView item={item} isFirst={index === 0} />;
}

function getItemKey(item: LibraryItem): string {
  return item.key;
}

function getItemType(item: LibraryItem): string {
  return item.type;
}

function ListFooter({ result }: { result: CapsuleListResult }): ReactElement | null {
  if (!result.hasNextPage && !result.isPending) return null;
  if (result.isPaused) {
    return (
      <Text variant="caption" color="textMuted" align="center" style={styles.footer}>
        More will load when you’re back online.
      </Text>
    );
  }
  if (result.isFetchNextPageError && !result.isFetching) {
    return (
      <View style={styles.footer}>
        <RetryBanner
          message="Couldn’t load more capsules."
          onRetry={() => void result.fetchNextPage()}
        />
      </View>
    );
  }
  return <SkeletonRows count={2} leading="envelope" />;
}

interface CapsuleListViewProps extends Pick<FlashListProps<LibraryItem>, 'refreshControl'> {
  items: readonly LibraryItem[];
  result: CapsuleListResult;
  header?: ReactElement;
  bottomPadding?: number;
}

/** A virtualized list that loads the next page of `result` as its end approaches. */
export function CapsuleListView({
  items,
  result,
  header,
  bottomPadding = SPACING.xl,
  refreshControl,
}: CapsuleListViewProps): ReactElement {
  async function loadNextPage(): Promise<void> {
    if (!result.hasNextPage) return;
    // fetchNextPage would cancel a running refetch and leave the earlier pages stale.
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    await result.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      testID="capsule-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      // By default an item inserted at the top, such as a new capsule, stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter result={result} />}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: SPACING.md } });
