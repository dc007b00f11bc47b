import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { getProgressAccessibilityProps } from './progressAccessibility';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${progress * 100}%`) }));
  return (
    <View {...getProgressAccessibilityProps(accessibilityLabel, progress)} style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
