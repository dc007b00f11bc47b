import type { CapsuleColor } from '@capsule/contract';
import type { ImageSource } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CAPSULE_PALETTES, NEUTRAL_PALETTES } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import {
  getFrameStyle,
  getGlowStyle,
  getHeadroom,
  getSealFrame,
  isThumbnailWidth,
} from './envelopeLayout';
import {
  EnvelopeCanvas,
  FlapShape,
  InteriorShape,
  PocketShape,
  ThumbnailShape,
} from './envelopeShapes';
import { LayeredEnvelope } from './LayeredEnvelope';
import { WaxSeal } from './WaxSeal';

export type EnvelopeStatus = 'draft' | 'sealed' | 'ready' | 'cancelled' | 'open';

export interface EnvelopeProps {
  color: CapsuleColor;
  status: EnvelopeStatus;
  width: number;
  initial?: string;
  /** Elapsed fraction of the wait, from 0 to 1. Draws the ring around the seal. */
  progress?: number;
  tiltDegrees?: number;
  /** Shown by the `open` status. */
  photos?: readonly ImageSource[];
}

function OpenEnvelope({ color, width, photos }: EnvelopeProps): ReactElement {
  const fullProgress = useSharedValue(1);
  return (
    <View style={{ paddingTop: getHeadroom(width) }}>
      <LayeredEnvelope
        palette={CAPSULE_PALETTES[color]}
        width={width}
        photos={photos}
        flapProgress={fullProgress}
        riseProgress={fullProgress}
      />
    </View>
  );
}

function ClosedEnvelope({
  color,
  status,
  width,
  initial = '',
  progress,
}: EnvelopeProps): ReactElement {
  const { scheme } = useTheme();
  const palette = status === 'cancelled' ? NEUTRAL_PALETTES[scheme] : CAPSULE_PALETTES[color];
  const isThumbnail = isThumbnailWidth(width);
  const isGlowing = status === 'ready' && !isThumbnail;
  const sealFrame = getSealFrame(width);
  return (
    <View style={getFrameStyle(width)}>
      {isGlowing && <View style={getGlowStyle(width)} />}
      <EnvelopeCanvas>
        {isThumbnail ? (
          <ThumbnailShape palette={palette} />
        ) : (
          <>
            <InteriorShape palette={palette} />
            <PocketShape palette={palette} />
            <FlapShape palette={palette} />
          </>
        )}
      </EnvelopeCanvas>
      {(status === 'sealed' || status === 'ready') && (
        <View style={sealFrame}>
          <WaxSeal
            palette={palette}
            initial={initial}
            size={sealFrame.width}
            progress={isGlowing ? 1 : progress}
          />
        </View>
      )}
    </View>
  );
}

/** A decorative drawing of a capsule, hidden from screen readers. */
export const Envelope = memo(function Envelope(props: EnvelopeProps): ReactElement {
  const transform = [{ rotate: `${props.tiltDegrees ?? 0}deg` }];
  return (
    <View aria-hidden style={{ width: props.width, transform, pointerEvents: 'none' }}>
      {props.status === 'open' ? <OpenEnvelope {...props} /> : <ClosedEnvelope {...props} />}
    </View>
  );
});
