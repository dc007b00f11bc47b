import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext';
import { DISABLED_OPACITY, FEEDBACK_SPRING } from '../theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY_REDUCTION = 0.18;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  onPress: () => void;

  pressedScale?: number;
  disabledOpacity?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A disabled pressable is dimmed, unless `aria-busy` marks it as loading. */
export function PressableScale({
  onPress,
  role = 'button',

  pressedScale = 0.97,
  disabledOpacity = DISABLED_OPACITY,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const baseOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? disabledOpacity : 1;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity * (1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function handlePress(): void {
    haptics.play('selection');
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, FEEDBACK_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, FEEDBACK_SPRING))}
      style={[style, feedbackStyle]}
    />
  );
}
