import type { User } from '@capsule/contract';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Avatar } from '../../components/Avatar';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

const ABSENT_OPACITY = 0.4;
const ARRIVAL_TIMING = {
  duration: 450,
  easing: Easing.out(Easing.cubic),
  // Under Reduce Motion the opacity still animates, and the transforms are omitted.
  reduceMotion: ReduceMotion.Never,
};

interface PresenceAvatarProps {
  user: User;
  size: number;
  isPresent: boolean;
}

/** An avatar that fades up and gains a ring when its member arrives. */
export function PresenceAvatar({ user, size, isPresent }: PresenceAvatarProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isPresent ? 1 : 0, ARRIVAL_TIMING));
  }, [isPresent, progress]);

  const avatarStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [ABSENT_OPACITY, 1]),
    transform: [
      { translateY: isMotionReduced ? 0 : interpolate(progress.get(), [0, 0.6, 1], [0, -5, 0]) },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: isMotionReduced ? 1 : interpolate(progress.get(), [0, 1], [1.2, 1]) }],
  }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Animated.View style={avatarStyle}>
        <Avatar user={user} size={size} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: 5 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.success,
  },
}));
