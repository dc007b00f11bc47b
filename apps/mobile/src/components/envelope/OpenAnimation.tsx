import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { CAPSULE_PALETTES } from '../../theme/colors';
import { CROSS_FADE_DURATION_MS, CrossFade } from './CrossFade';
import { Envelope, type EnvelopeProps } from './Envelope';
import { getGlowStyle, getSealFrame } from './envelopeLayout';
import { LayeredEnvelope } from './LayeredEnvelope';
import { SplittingSeal } from './SplittingSeal';
import { useDelayedCallback } from './useDelayedCallback';

const SPLIT_TIMING = { duration: 480, easing: Easing.out(Easing.quad) };
const FLAP_DELAY_MS = 260;
const FLAP_TIMING = { duration: 520, easing: Easing.inOut(Easing.quad) };
const RISE_DELAY_MS = 680;
const RISE_TIMING = { duration: 700, easing: Easing.out(Easing.back(1.2)) };
const TOTAL_DURATION_MS = 1500;

interface OpenAnimationProps extends Pick<EnvelopeProps, 'color' | 'width' | 'photos'> {
  initial: string;
  /** While false the envelope stays closed. The animation starts when it becomes true. */
  isOpen: boolean;
  onComplete: () => void;
}

function OpenMotion({ color, initial, width, photos, isOpen }: OpenAnimationProps): ReactElement {
  const palette = CAPSULE_PALETTES[color];
  const sealFrame = getSealFrame(width);
  const splitProgress = useSharedValue(0);
  const flapProgress = useSharedValue(0);
  const riseProgress = useSharedValue(0);

  useEffect(() => {
    splitProgress.set(isOpen ? withTiming(1, SPLIT_TIMING) : 0);
    flapProgress.set(isOpen ? withDelay(FLAP_DELAY_MS, withTiming(1, FLAP_TIMING)) : 0);
    riseProgress.set(isOpen ? withDelay(RISE_DELAY_MS, withTiming(1, RISE_TIMING)) : 0);
  }, [isOpen, splitProgress, flapProgress, riseProgress]);

  // The envelope moves down as it opens, which keeps the taller drawing near its original center.
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: flapProgress.get() * width * 0.14 }],
  }));

  return (
    <Animated.View style={[{ width }, shiftStyle]}>
      <View style={getGlowStyle(width)} />
      <LayeredEnvelope
        palette={palette}
        width={width}
        photos={photos}
        flapProgress={flapProgress}
        riseProgress={riseProgress}
      >
        <View style={sealFrame}>
          <SplittingSeal
            palette={palette}
            initial={initial}
            size={sealFrame.width}
            splitProgress={splitProgress}
          />
        </View>
      </LayeredEnvelope>
    </Animated.View>
  );
}

/** The seal splits, the flap lifts and the contents rise above the component's bounds. */
export function OpenAnimation(props: OpenAnimationProps): ReactElement {
  const { color, initial, width, photos, isOpen, onComplete } = props;
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();

  useDelayedCallback(isOpen, 0, () => haptics.play('success'));
  useDelayedCallback(
    isOpen,
    isMotionReduced ? CROSS_FADE_DURATION_MS : TOTAL_DURATION_MS,
    onComplete,
  );

  if (!isMotionReduced) return <OpenMotion {...props} />;
  return (
    <CrossFade
      start={<Envelope color={color} status="ready" width={width} initial={initial} />}
      end={<Envelope color={color} status="open" width={width} photos={photos} />}
      isAtEnd={isOpen}
    />
  );
}
