import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryTab } from '../../api/capsuleCache';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import { RADIUS, SPACING } from '../../theme/metrics';

export function LibrarySkeleton({ tab }: { tab: LibraryTab }): ReactElement {
  if (tab === 'waiting') {
    return (
      <View style={styles.skeleton}>
        <Skeleton height={242} radius={RADIUS.card} />
        <Skeleton width={48} height={10} style={styles.heading} />
        <SkeletonRows leading="envelope" />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.skeleton}>
      <Skeleton width={96} height={10} style={styles.month} />
      <Skeleton height={238} radius={RADIUS.card} />
      <View style={styles.pair}>
        <Skeleton height={200} radius={RADIUS.card} style={styles.tile} />
        <Skeleton height={200} radius={RADIUS.card} style={styles.tile} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: SPACING.xs },
  heading: { marginTop: SPACING.xxl, marginBottom: SPACING.sm },
  month: { marginTop: SPACING.xs, marginBottom: SPACING.md },
  pair: { flexDirection: 'row', gap: 10, marginTop: 10 },
  tile: { flex: 1 },
});
