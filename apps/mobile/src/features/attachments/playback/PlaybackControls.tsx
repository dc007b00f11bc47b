import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../../components/Text';
import { formatDuration } from '../../../formatting/units';
import { SPACING } from '../../../theme/metrics';
import type { MediaPlayer, PlaybackController, PlaybackSource } from './PlaybackController';
import { PlayButton } from './PlayButton';
import { SeekSlider } from './SeekSlider';

interface PlaybackControlsProps<Player extends MediaPlayer> {
  controller: PlaybackController<Player>;
  source: PlaybackSource & { durationSec: number | null };
  name: string;
  renderTrack: (progress: number) => ReactNode;
}

/** The play button, the seek slider and the time: the duration at rest, else the position. */
export function PlaybackControls<Player extends MediaPlayer>({
  controller,
  source,
  name,
  renderTrack,
}: PlaybackControlsProps<Player>): ReactElement {
  const { state, positionSec } = useStore(controller.store);
  const durationSec = source.durationSec ?? 0;
  const isAtRest = positionSec === 0 && state !== 'playing';
  return (
    <View style={styles.row}>
      <PlayButton controller={controller} source={source} name={name} />
      <SeekSlider
        accessibilityLabel={`Position in ${name}`}
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={(targetSec) => controller.seekTo(targetSec)}
        renderTrack={renderTrack}
      />
      <Text aria-hidden variant="caption" color="textMuted" align="right" style={styles.time}>
        {formatDuration(isAtRest ? durationSec : positionSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { minWidth: 30 },
});
