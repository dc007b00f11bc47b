import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../theme/metrics';

export function CapsuleSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.skeleton}>
      <Skeleton width="76%" height={178} radius={14} style={styles.envelope} />
      <Skeleton width="60%" height={26} radius={13} />
      <Skeleton width="80%" />
      <Skeleton height={60} radius={RADIUS.tile} style={styles.countdown} />
      <Skeleton height={148} radius={RADIUS.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.md },
  envelope: { marginBottom: SPACING.xl },
  countdown: { marginVertical: SPACING.md },
});
