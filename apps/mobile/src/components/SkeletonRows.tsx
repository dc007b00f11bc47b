import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { Skeleton } from './Skeleton';

const LEADING_SHAPES = {
  avatar: { width: 44, height: 44, radius: RADIUS.full },
  envelope: { width: 60, height: 40, radius: 5 },
};

interface SkeletonRowsProps {
  count?: number;
  leading?: keyof typeof LEADING_SHAPES;
}

export function SkeletonRows({ count = 4, leading = 'avatar' }: SkeletonRowsProps): ReactElement {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton {...LEADING_SHAPES[leading]} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
            <Skeleton width={index % 2 === 0 ? '36%' : '42%'} height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
