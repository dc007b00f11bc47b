import type { Capsule } from '@capsule/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { FEEDBACK_SPRING } from '../../../theme/metrics';
import { useStar } from '../starMutation';

interface StarButtonProps {
  capsule: Capsule;
  variant: 'overlay' | 'muted';
}

export function StarButton({ capsule, variant }: StarButtonProps): ReactElement {
  const { isSaved, toggleSaved } = useStar(capsule);
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(withSequence(withTiming(1.2, { duration: 100 }), withSpring(1, FEEDBACK_SPRING)));
    toggleSaved();
  }

  return (
    <Animated.View style={springStyle}>
      <IconButton
        icon={Star}
        variant={variant}
        accessibilityLabel={isSaved ? 'Remove from Saved' : 'Save capsule'}
        iconColor={isSaved ? 'star' : undefined}
        isFilled={isSaved}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
