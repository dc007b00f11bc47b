import type { CapsuleColor } from '@capsule/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Envelope } from '../../components/envelope/Envelope';

/** The layout below is measured in this frame and scaled to the window. */
const FRAME = { width: 390, height: 330 };
const MAX_SCALE = 1.15;
/** Height that the rest of the sign-in screen needs at the default text size. */
const RESERVED_HEIGHT = 370;
const MIN_SCALE = 0.45;
const ENTRANCE_STAGGER_MS = 110;

interface CollageEnvelope {
  color: CapsuleColor;
  initial: string;
  left: number;
  top: number;
  width: number;
  tiltDegrees: number;
}

const ENVELOPES: CollageEnvelope[] = [
  { color: 'sage', initial: 'N', left: 24, top: 38, width: 190, tiltDegrees: -13 },
  { color: 'sky', initial: 'S', left: 178, top: 28, width: 190, tiltDegrees: 11 },
  { color: 'coral', initial: 'M', left: 75, top: 148, width: 240, tiltDegrees: -2 },
];

export function EnvelopeCollage(): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const freeHeight = height - RESERVED_HEIGHT * fontScale;
  const fittingScale = Math.min(width / FRAME.width, freeHeight / FRAME.height);
  const scale = Math.max(MIN_SCALE, Math.min(fittingScale, MAX_SCALE));

  return (
    <View
      aria-hidden
      style={{ alignSelf: 'center', width: FRAME.width * scale, height: FRAME.height * scale }}
    >
      {ENVELOPES.map(({ left, top, ...envelope }, index) => (
        <Animated.View
          key={envelope.color}
          entering={FadeInDown.duration(500).delay(index * ENTRANCE_STAGGER_MS)}
          style={{ position: 'absolute', left: left * scale, top: top * scale }}
        >
          <Envelope {...envelope} status="sealed" width={envelope.width * scale} />
        </Animated.View>
      ))}
    </View>
  );
}
