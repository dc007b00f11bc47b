import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeProvider';
import { resampleWaveform } from './waveformSamples';

const BAR_WIDTH = 3.5;
const BAR_PITCH = 6.5;

interface WaveformProps {
  /** Levels from 0 to 1. */
  samples: readonly number[];
  /** The highlighted fraction of the bars, from 0 to 1. */
  progress: number;
  height: number;
}

function buildBarPaths(levels: number[], height: number): string[] {
  return levels.map((level, index) => {
    const barLength = Math.max(0.5, level * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - barLength) / 2}v${barLength}`;
  });
}

export function Waveform({ samples, progress, height }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barPaths = buildBarPaths(resampleWaveform(samples, Math.floor(width / BAR_PITCH)), height);
  const highlightedCount = Math.ceil(progress * barPaths.length);
  return (
    <View
      aria-hidden
      style={{ height, overflow: 'hidden' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
        <Path d={barPaths.slice(0, highlightedCount).join('')} stroke={colors.accent} />
        <Path d={barPaths.slice(highlightedCount).join('')} stroke={colors.borderStrong} />
      </Svg>
    </View>
  );
}
