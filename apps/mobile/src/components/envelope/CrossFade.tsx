import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

/** The fade, followed by a pause on its result. */
export const CROSS_FADE_DURATION_MS = 800;

const FADE_TIMING = { duration: 400, reduceMotion: ReduceMotion.Never };

interface CrossFadeProps {
  /** Determines the layout. */
  start: ReactNode;
  /** Aligned with the bottom edge of `start`. */
  end: ReactNode;
  isAtEnd: boolean;
}

export function CrossFade({ start, end, isAtEnd }: CrossFadeProps): ReactElement {
  const progress = useDerivedValue(() => withTiming(isAtEnd ? 1 : 0, FADE_TIMING));
  const startStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const endStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View>
      <Animated.View style={startStyle}>{start}</Animated.View>
      <Animated.View style={[styles.end, endStyle]}>{end}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ end: { position: 'absolute', bottom: 0 } });
