import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { FEEDBACK_SPRING, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

const MARK_SIZE = 26;

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: isSelected ? 1 : 0,
    transform: [{ scale: withSpring(isSelected ? 1 : 0.5, FEEDBACK_SPRING) }],
  }));
  return (
    <View aria-hidden style={styles.outline}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Check size={15} strokeWidth={2.8} color={colors.onAccent} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
