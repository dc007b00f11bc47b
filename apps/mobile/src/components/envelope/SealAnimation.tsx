import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { CAPSULE_PALETTES } from '../../theme/colors';
import { CROSS_FADE_DURATION_MS, CrossFade } from './CrossFade';
import { Envelope, type EnvelopeProps } from './Envelope';
import { getHeadroom, getSealFrame } from './envelopeLayout';
import { LayeredEnvelope } from './LayeredEnvelope';
import { useDelayedCallback } from './useDelayedCallback';
import { WaxSeal } from './WaxSeal';

const SLIDE_TIMING = { duration: 420, easing: Easing.inOut(Easing.cubic) };
const FLAP_DELAY_MS = 340;
const FLAP_TIMING = { duration: 400, easing: Easing.inOut(Easing.quad) };
const STAMP_DELAY_MS = 720;
const STAMP_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };
const IMPACT_MS = STAMP_DELAY_MS + STAMP_TIMING.duration;
const REBOUND_SPRING = { damping: 12, stiffness: 340, mass: 0.7 };
const TOTAL_DURATION_MS = 1350;

interface SealAnimationProps extends Pick<EnvelopeProps, 'color' | 'width' | 'photos'> {
  initial: string;
  /** While false the envelope stays open. The animation starts when it becomes true. */
  isSealed: boolean;
  onComplete: () => void;
}

function SealMotion({ color, initial, width, photos, isSealed }: SealAnimationProps): ReactElement {
  const palette = CAPSULE_PALETTES[color];
  const sealFrame = getSealFrame(width);
  const riseProgress = useSharedValue(1);
  const flapProgress = useSharedValue(1);
  const stampProgress = useSharedValue(0);
  const impactScale = useSharedValue(1);

  useEffect(() => {
    if (!isSealed) return;
    riseProgress.set(withTiming(0, SLIDE_TIMING));
    flapProgress.set(withDelay(FLAP_DELAY_MS, withTiming(0, FLAP_TIMING)));
    stampProgress.set(withDelay(STAMP_DELAY_MS, withTiming(1, STAMP_TIMING)));
    const impact = withSequence(withTiming(0.96, { duration: 60 }), withSpring(1, REBOUND_SPRING));
    impactScale.set(withDelay(IMPACT_MS, impact));
  }, [isSealed, riseProgress, flapProgress, stampProgress, impactScale]);

  const impactStyle = useAnimatedStyle(() => ({ transform: [{ scale: impactScale.get() }] }));
  const stampStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, stampProgress.get() * 3),
    transform: [
      { scale: interpolate(stampProgress.get(), [0, 1], [2.4, 1]) },
      { rotate: `${interpolate(stampProgress.get(), [0, 1], [-20, 0])}deg` },
    ],
  }));

  return (
    <Animated.View style={[{ width, marginTop: getHeadroom(width) }, impactStyle]}>
      <LayeredEnvelope
        palette={palette}
        width={width}
        photos={photos}
        flapProgress={flapProgress}
        riseProgress={riseProgress}
      >
        <Animated.View style={[sealFrame, stampStyle]}>
          <WaxSeal palette={palette} initial={initial} size={sealFrame.width} />
        </Animated.View>
      </LayeredEnvelope>
    </Animated.View>
  );
}

/** The contents slide in, the flap closes and the seal stamps down. */
export function SealAnimation(props: SealAnimationProps): ReactElement {
  const { color, initial, width, photos, isSealed, onComplete } = props;
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();

  useDelayedCallback(isSealed, isMotionReduced ? 0 : IMPACT_MS, () => haptics.play('heavy'));
  useDelayedCallback(
    isSealed,
    isMotionReduced ? CROSS_FADE_DURATION_MS : TOTAL_DURATION_MS,
    onComplete,
  );

  if (!isMotionReduced) return <SealMotion {...props} />;
  return (
    <CrossFade
      start={<Envelope color={color} status="open" width={width} photos={photos} />}
      end={<Envelope color={color} status="sealed" width={width} initial={initial} />}
      isAtEnd={isSealed}
    />
  );
}
