import type { Capsule, User } from '@capsule/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useDelayedCallback } from '../../components/envelope/useDelayedCallback';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { LiveState } from '../together/useCapsuleEvents';
import { OpenedCapsule } from './opened/OpenedCapsule';
import { ReadyCapsule } from './ReadyCapsule';

const REVEAL_TIMING = { duration: 400, reduceMotion: ReduceMotion.Never };

interface UnlockedCapsuleProps {
  capsule: Capsule;
  sealedAt: string;
  liveState: LiveState;
  onAuthorPress: (author: User) => void;
  onOptionsPress?: () => void;
}

type Phase = 'ready' | 'revealing' | 'opened';

/** Cross-fades from the envelope to the page. A capsule opened earlier starts at the page. */
export function UnlockedCapsule({
  liveState,
  onAuthorPress,
  ...capsuleProps
}: UnlockedCapsuleProps): ReactElement {
  const styles = useStyles();
  const [phase, setPhase] = useState<Phase>(capsuleProps.capsule.openedAt ? 'opened' : 'ready');
  const envelopeOpacity = useSharedValue(1);
  const envelopeStyle = useAnimatedStyle(() => ({ opacity: envelopeOpacity.get() }));

  useDelayedCallback(phase === 'revealing', REVEAL_TIMING.duration, () => setPhase('opened'));

  function revealPage(): void {
    setPhase('revealing');
    envelopeOpacity.set(withTiming(0, REVEAL_TIMING));
  }

  return (
    <View style={styles.screen}>
      {phase !== 'ready' && <OpenedCapsule {...capsuleProps} onAuthorPress={onAuthorPress} />}
      {phase !== 'opened' && (
        <Animated.View aria-hidden={phase === 'revealing'} style={[styles.overlay, envelopeStyle]}>
          <ReadyCapsule {...capsuleProps} liveState={liveState} onAnimationComplete={revealPage} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', inset: 0, zIndex: 2 },
}));
