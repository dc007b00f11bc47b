import { MAX_DURATION_SECONDS } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../../../components/Text';
import { formatDuration } from '../../../../formatting/units';
import { SPACING } from '../../../../theme/metrics';
import { Waveform } from '../../playback/Waveform';
import type { VoiceRecorder } from '../VoiceRecorder';

const WAVEFORM_HEIGHT = 64;

export function RecordingMeter({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  const { durationSec, recentLevels } = useStore(recorder.store);
  return (
    <View style={styles.meter}>
      <View accessible role="timer">
        <Text variant="numeralLarge" align="center" style={styles.time}>
          {formatDuration(durationSec)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          of {formatDuration(MAX_DURATION_SECONDS.audio)}
        </Text>
      </View>
      <Waveform samples={recentLevels} progress={1} height={WAVEFORM_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xl },
  time: { fontSize: 54, lineHeight: 62, fontVariant: ['tabular-nums'] },
});
