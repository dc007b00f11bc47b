import { useId, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { mixColors, withOpacity, type CapsulePalette } from '../../theme/colors';
import { FONT_FAMILIES } from '../../theme/typography';
import { ProgressArc } from '../ProgressArc';
import { SEAL, SEAL_HIGHLIGHT_PATH, SEAL_PATH, SEAL_VIEW_BOX } from './envelopeGeometry';

const INITIAL_FONT_SIZE = 25;

interface WaxSealProps {
  palette: CapsulePalette;
  initial: string;
  /** Side of the square that holds the seal and its ring, in points. */
  size: number;
  /** From 0 to 1. The ring is drawn only when this is set. */
  progress?: number;
}

export function WaxSeal({ palette, initial, size, progress }: WaxSealProps): ReactElement {
  const id = useId();
  const unit = size / SEAL.boxSize;
  const lightColor = mixColors(palette.seal, '#FFFFFF', 0.3);
  const darkColor = mixColors(palette.seal, '#000000', 0.32);
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={SEAL_VIEW_BOX}>
        <Defs>
          <RadialGradient id={`${id}shadow`}>
            <Stop offset="0.7" stopColor="#1C1008" stopOpacity={0.42} />
            <Stop offset="1" stopColor="#1C1008" stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}wax`} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={lightColor} />
            <Stop offset="0.45" stopColor={palette.seal} />
            <Stop offset="1" stopColor={darkColor} />
          </LinearGradient>
          <LinearGradient id={`${id}bevel`} x1="0.2" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={darkColor} />
            <Stop offset="1" stopColor={lightColor} />
          </LinearGradient>
        </Defs>
        <Circle cy={3} r={35} fill={`url(#${id}shadow)`} />
        {progress !== undefined && (
          <ProgressArc
            radius={SEAL.progressRadius}
            strokeWidth={3.5}
            progress={progress}
            color={palette.seal}
            trackColor="rgba(255, 255, 255, 0.6)"
          />
        )}
        <Path d={SEAL_PATH} fill={`url(#${id}wax)`} />
        <Circle
          r={SEAL.imprintRadius}
          fill={palette.seal}
          stroke={`url(#${id}bevel)`}
          strokeWidth={2}
        />
        <Path
          d={SEAL_HIGHLIGHT_PATH}
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.36}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      {/* Native text, unlike SVG text, falls back to system fonts for emoji and other scripts. */}
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text
          allowFontScaling={false}
          style={[
            styles.initial,
            {
              fontSize: INITIAL_FONT_SIZE * unit,
              color: withOpacity(mixColors(palette.flap, '#FFFFFF', 0.6), 0.96),
            },
          ]}
        >
          {initial}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONT_FAMILIES.serifStrong, includeFontPadding: false },
});
