import type { ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { CapsulePalette } from '../../theme/colors';
import { EnvelopeContents } from './EnvelopeContents';
import { ENVELOPE } from './envelopeGeometry';
import { getFrameStyle, getUnitSize } from './envelopeLayout';
import {
  EnvelopeCanvas,
  FlapShape,
  InteriorShape,
  OpenFlapShape,
  PocketShape,
} from './envelopeShapes';

/** A scale of 0 is a singular transform matrix. */
const MIN_FLAP_SCALE = 0.001;

interface LayeredEnvelopeProps {
  palette: CapsulePalette;
  width: number;
  photos?: readonly ImageSource[];
  /** 0 is closed and 1 is fully open. */
  flapProgress: SharedValue<number>;
  /** 0 is inside the pocket and 1 is raised. */
  riseProgress: SharedValue<number>;
  /** Drawn above all layers. */
  children?: ReactNode;
}

/**
 * The envelope with a movable flap and contents. The flap has one layer for each face, because it
 * passes from in front of the contents to behind them at 90 degrees.
 */
export function LayeredEnvelope({
  palette,
  width,
  photos = [],
  flapProgress,
  riseProgress,
  children,
}: LayeredEnvelopeProps): ReactElement {
  const unit = getUnitSize(width);
  const outerFaceStyle = useAnimatedStyle(() => {
    const scaleY = Math.cos(flapProgress.get() * Math.PI);
    return {
      opacity: scaleY > 0 ? 1 : 0,
      transform: [{ scaleY: Math.max(scaleY, MIN_FLAP_SCALE) }],
    };
  });
  const innerFaceStyle = useAnimatedStyle(() => {
    const scaleY = -Math.cos(flapProgress.get() * Math.PI);
    return {
      opacity: scaleY > 0 ? 1 : 0,
      transform: [{ scaleY: Math.max(scaleY, MIN_FLAP_SCALE) }],
    };
  });
  const innerFaceFrame = {
    width,
    height: ENVELOPE.height * unit,
    top: (ENVELOPE.cornerRadius - ENVELOPE.height) * unit,
  };

  return (
    <View aria-hidden style={[getFrameStyle(width), styles.envelope]}>
      <EnvelopeCanvas>
        <InteriorShape palette={palette} />
      </EnvelopeCanvas>
      <Animated.View style={[styles.innerFace, innerFaceFrame, innerFaceStyle]}>
        <EnvelopeCanvas>
          <OpenFlapShape palette={palette} />
        </EnvelopeCanvas>
      </Animated.View>
      <EnvelopeContents palette={palette} photos={photos} unit={unit} riseProgress={riseProgress} />
      <EnvelopeCanvas>
        <PocketShape palette={palette} />
      </EnvelopeCanvas>
      <Animated.View style={[StyleSheet.absoluteFill, styles.outerFace, outerFaceStyle]}>
        <EnvelopeCanvas>
          <FlapShape palette={palette} />
        </EnvelopeCanvas>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: { pointerEvents: 'none' },
  innerFace: { position: 'absolute', transformOrigin: 'bottom' },
  outerFace: { transformOrigin: 'top' },
});
