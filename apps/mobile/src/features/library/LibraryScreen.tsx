import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryTab } from '../../api/capsuleCache';
import { IconButton } from '../../components/IconButton';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatter } from '../../formatting/useFormatter';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useDraftSummaries } from '../drafts/draftHooks';
import { EmptyTab } from './EmptyTab';
import { buildOpenedItems, buildWaitingItems, isReadyToOpen } from './libraryItems';
import { useTabCapsules } from './libraryQueries';
import { LibraryTabContent } from './LibraryTabContent';
import { UnlockWatcher } from './UnlockWatcher';

function openCreateScreen(): void {
  router.navigate('/create');
}

export function LibraryScreen(): ReactElement {
  const [tab, setTab] = useState<LibraryTab>('waiting');
  const { formatMonthAndYear } = useFormatter();
  const drafts = useDraftSummaries();
  // All three tabs load together, so that switching is immediate and each is cached for offline use.
  const waiting = useTabCapsules('waiting');
  const opened = useTabCapsules('opened');
  const saved = useTabCapsules('saved');

  const result = { waiting, opened, saved }[tab];
  const capsules = result.data;
  const items = useMemo(
    () =>
      tab === 'waiting'
        ? buildWaitingItems(drafts, capsules ?? [])
        : buildOpenedItems(capsules ?? [], formatMonthAndYear),
    [tab, drafts, capsules, formatMonthAndYear],
  );
  const hasReadyCapsule = opened.data?.some(isReadyToOpen) ?? false;
  const isLibraryEmpty = !waiting.data?.length && !opened.data?.length;

  return (
    <Screen>
      <LargeHeader
        title="Library"
        trailing={
          <>
            <IconButton
              icon={Search}
              accessibilityLabel="Search"
              onPress={() => router.navigate('/search')}
            />
            <IconButton
              icon={Plus}
              variant="primary"
              accessibilityLabel="New capsule"
              onPress={openCreateScreen}
            />
          </>
        }
      />
      <View style={styles.tabs}>
        <SegmentedControl<LibraryTab>
          accessibilityLabel="Library sections"
          options={[
            { value: 'waiting', label: 'Waiting' },
            {
              value: 'opened',
              label: 'Opened',
              badgeHint: hasReadyCapsule ? 'A capsule is ready to open' : undefined,
            },
            { value: 'saved', label: 'Saved' },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <LibraryTabContent
        key={tab}
        tab={tab}
        items={items}
        result={result}
        emptyState={
          <EmptyTab tab={tab} isLibraryEmpty={isLibraryEmpty} onCreate={openCreateScreen} />
        }
      />
      <UnlockWatcher capsules={waiting.data ?? []} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
