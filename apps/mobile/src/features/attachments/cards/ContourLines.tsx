import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SIZE = 840;
const LINE_COUNT = 16;
const POINT_COUNT = 96;

/** A circle whose radius two sine waves perturb, with a phase that drifts from line to line. */
function buildContourPath(lineIndex: number): string {
  const baseRadius = 24 + lineIndex * 17 + lineIndex ** 2 * 0.5;
  const points = Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const angle = (pointIndex / POINT_COUNT) * 2 * Math.PI;
    const deviation =
      0.07 * Math.sin(2 * angle + 2.6 + lineIndex * 0.2) +
      0.045 * Math.sin(5 * angle + lineIndex * 0.35);
    const radius = baseRadius * (1 + deviation);
    return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOUR_PATH = Array.from({ length: LINE_COUNT }, (_, index) => buildContourPath(index)).join(
  '',
);

/** Decorative lines around the center of the parent. An ancestor must clip them. */
export function ContourLines({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Path d={CONTOUR_PATH} fill="none" stroke={color} strokeOpacity={0.2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: SIZE,
    height: SIZE,
    marginTop: -SIZE / 2,
    marginLeft: -SIZE / 2,
    pointerEvents: 'none',
  },
});
