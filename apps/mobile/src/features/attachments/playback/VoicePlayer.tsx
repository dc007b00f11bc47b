import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
import type { MediaItem } from '../media/mediaSource';
import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './usePlayback';
import { Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 28;

interface VoicePlayerProps {
  item: Pick<MediaItem, 'url' | 'renewUrls' | 'durationSec' | 'meta'>;
  trailing?: ReactNode;
  footer?: ReactNode;
}

export function VoicePlayer({ item, trailing, footer }: VoicePlayerProps): ReactElement {
  const controller = usePlayback(useServices().audio);
  const hasFailed = useStore(controller.store, ({ state }) => state === 'failed');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PlaybackControls
          controller={controller}
          source={item}
          name="voice note"
          renderTrack={(progress) => (
            <Waveform
              samples={item.meta.waveform ?? []}
              progress={progress}
              height={WAVEFORM_HEIGHT}
            />
          )}
        />
        {trailing}
      </View>
      {hasFailed && <ErrorText message="Couldn’t play this voice note. Try again." />}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingStart: 10, paddingEnd: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
