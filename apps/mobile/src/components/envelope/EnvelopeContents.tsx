import { Image, type ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PAPER, type CapsulePalette } from '../../theme/colors';
import { ENVELOPE } from './envelopeGeometry';

/** Size and raised pose of one card, in view box units and degrees. */
interface CardLayout {
  width: number;
  height: number;
  offsetX: number;
  offsetY: number;
  rotation: number;
}

const LOWERED_CARD_TOP = 24;
const LETTER_LAYOUT = { width: 216, height: 168, offsetX: 0, offsetY: -78, rotation: -3 };
const SINGLE_PHOTO_LAYOUT = { width: 164, height: 168, offsetX: 0, offsetY: -118, rotation: -4 };
const LEFT_PHOTO_LAYOUT = { width: 136, height: 164, offsetX: -50, offsetY: -118, rotation: -9 };
const RIGHT_PHOTO_LAYOUT = { width: 136, height: 164, offsetX: 52, offsetY: -132, rotation: 8 };
const LETTER_LINES_PATH = 'M26 32 H92 M26 56 H190 M26 76 H178 M26 96 H190 M26 116 H140';

interface ContentCardProps {
  layout: CardLayout;
  unit: number;
  riseProgress: SharedValue<number>;
  children: ReactNode;
}

function ContentCard({ layout, unit, riseProgress, children }: ContentCardProps): ReactElement {
  const poseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: layout.offsetX * unit * riseProgress.get() },
      { translateY: layout.offsetY * unit * riseProgress.get() },
      { rotate: `${layout.rotation * riseProgress.get()}deg` },
    ],
  }));
  const frame = {
    top: LOWERED_CARD_TOP * unit,
    left: ((ENVELOPE.width - layout.width) / 2) * unit,
    width: layout.width * unit,
    height: layout.height * unit,
    padding: 6 * unit,
    borderRadius: 7 * unit,
  };
  return <Animated.View style={[styles.card, frame, poseStyle]}>{children}</Animated.View>;
}

interface EnvelopeContentsProps extends Pick<ContentCardProps, 'unit' | 'riseProgress'> {
  palette: CapsulePalette;
  photos: readonly ImageSource[];
}

/** Draws the first two `photos`, or a letter if there are none. */
export function EnvelopeContents({
  palette,
  photos,
  ...cardProps
}: EnvelopeContentsProps): ReactElement {
  if (photos.length === 0) {
    return (
      <ContentCard layout={LETTER_LAYOUT} {...cardProps}>
        <Svg width="100%" height="100%" viewBox="0 0 216 168">
          <Path
            d={LETTER_LINES_PATH}
            stroke={palette.seal}
            strokeOpacity={0.26}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      </ContentCard>
    );
  }

  const layouts =
    photos.length === 1 ? [SINGLE_PHOTO_LAYOUT] : [LEFT_PHOTO_LAYOUT, RIGHT_PHOTO_LAYOUT];
  return (
    <View style={StyleSheet.absoluteFill}>
      {layouts.map((layout, index) => (
        <ContentCard key={index} layout={layout} {...cardProps}>
          <Image
            source={photos[index]}
            // The disk cache would keep a draft's photos after the seal.
            cachePolicy="memory"
            contentFit="cover"
            style={[styles.photo, { backgroundColor: palette.flap }]}
          />
        </ContentCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    backgroundColor: PAPER.background,
    boxShadow: '0 2px 8px rgba(40, 24, 12, 0.22)',
  },
  photo: { flex: 1, borderRadius: 2 },
});
