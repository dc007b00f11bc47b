import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CAPSULE_PALETTES, PAPER } from '../../../theme/colors';

const VINYL_COLOR = '#0F0D12';
const GROOVE_RADII = [14, 17, 20, 23, 26.5];

export function RecordDisc({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-27 -27 54 54">
        <Circle r={27} fill={VINYL_COLOR} />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={PAPER.background}
            strokeOpacity={0.16}
            strokeWidth={0.7}
          />
        ))}
        <Path
          d="M0 0L12 -24.2A27 27 0 0 1 22.4 -15ZM0 0L-12 24.2A27 27 0 0 1 -22.4 15Z"
          fill={PAPER.background}
          fillOpacity={0.1}
        />
        <Circle r={10.5} fill={CAPSULE_PALETTES.coral.body} />
        <Circle r={2} fill={PAPER.background} />
      </Svg>
    </View>
  );
}
