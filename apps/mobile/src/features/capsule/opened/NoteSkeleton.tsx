import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';
import { SPACING } from '../../../theme/metrics';

export function NoteSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.lines}>
      <Skeleton />
      <Skeleton width="94%" />
      <Skeleton width="97%" />
      <Skeleton width="55%" />
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.md, paddingVertical: SPACING.sm } });
