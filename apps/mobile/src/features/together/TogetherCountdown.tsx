import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { FEEDBACK_SPRING } from '../../theme/metrics';
import { useRemainingSeconds } from './useRemainingSeconds';

interface TogetherCountdownProps {
  /** In server time. */
  endsAt: string;
  caption: string;
  onEnd: () => void;
}

export function TogetherCountdown({
  endsAt,
  caption,
  onEnd,
}: TogetherCountdownProps): ReactElement {
  const { haptics } = useServices();
  const remainingSeconds = useRemainingSeconds(endsAt, onEnd);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(String(remainingSeconds));

  useEffect(() => {
    haptics.play('light');
    scale.set(withSequence(withTiming(1.3, { duration: 90 }), withSpring(1, FEEDBACK_SPRING)));
  }, [remainingSeconds, haptics, scale]);

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={`Opening together in ${remainingSeconds}`}
      style={styles.countdown}
    >
      <Animated.View style={pulseStyle}>
        <Text variant="numeralLarge" color="accent" allowFontScaling={false} style={styles.numeral}>
          {remainingSeconds}
        </Text>
      </Animated.View>
      <Text variant="label" color="textMuted" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  numeral: { fontSize: 72, lineHeight: 86 },
});
