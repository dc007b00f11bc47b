import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { withOpacity, type ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { getProgressAccessibilityProps } from './progressAccessibility';
import { ProgressArc } from './ProgressArc';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  size?: number;
  color?: ColorName;
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  size = 32,
  color = 'onPhoto',
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...getProgressAccessibilityProps(accessibilityLabel, progress)}>
      <Svg width={size} height={size} viewBox="-16 -16 32 32">
        <ProgressArc
          radius={14}
          strokeWidth={3.5}
          progress={progress}
          color={colors[color]}
          trackColor={withOpacity(colors[color], 0.3)}
        />
      </Svg>
    </View>
  );
}
