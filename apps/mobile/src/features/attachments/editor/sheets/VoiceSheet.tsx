import { MAX_DURATION_SECONDS } from '@capsule/contract';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ErrorText } from '../../../../components/ErrorText';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { VoicePlayer } from '../../playback/VoicePlayer';
import type { VoiceRecorder } from '../VoiceRecorder';
import { EditorSheet } from './EditorSheet';
import { RecordingMeter } from './RecordingMeter';
import { useVoiceNote, type VoiceOutcome } from './useVoiceNote';

interface VoiceSheetProps {
  draftId: string;
  recorder: VoiceRecorder;
  isVisible: boolean;
  onFinish: (outcome: VoiceOutcome) => void;
}

export function VoiceSheet({ isVisible, ...options }: VoiceSheetProps): ReactElement {
  const styles = useStyles();
  const { voiceNote, isSaving, saveError, stopRecording, keepNote, discardNote } =
    useVoiceNote(options);

  function renderRecordingFooter(requestDiscard: () => void): ReactElement {
    return (
      <View style={styles.controls}>
        <Button label="Discard" variant="plain" onPress={requestDiscard} style={styles.action} />
        <View style={styles.halo}>
          <IconButton
            icon={Square}
            isFilled
            variant="primary"
            size={72}
            accessibilityLabel="Stop recording"
            onPress={stopRecording}
          />
        </View>
        <Button
          label="Keep"
          variant="plainAccent"
          isLoading={isSaving}
          onPress={keepNote}
          style={styles.action}
        />
      </View>
    );
  }

  function renderReviewFooter(requestDiscard: () => void): ReactElement {
    return (
      <>
        <Button label="Keep" isLoading={isSaving} onPress={keepNote} />
        <Button label="Discard" variant="plain" disabled={isSaving} onPress={requestDiscard} />
      </>
    );
  }

  return (
    <EditorSheet
      isVisible={isVisible}
      title="Voice note"
      discardQuestion={isSaving ? null : 'Discard this recording?'}
      onDiscard={discardNote}
      renderFooter={voiceNote ? renderReviewFooter : renderRecordingFooter}
    >
      {voiceNote ? (
        <>
          <Text color="textMuted" align="center">
            {voiceNote.durationSec >= MAX_DURATION_SECONDS.audio
              ? `That’s the ${MAX_DURATION_SECONDS.audio / 60}-minute limit. Listen back, then keep it.`
              : 'Listen back before you keep it.'}
          </Text>
          <VoicePlayer item={{ ...voiceNote, url: voiceNote.uri, renewUrls: null }} />
          {saveError !== null && <ErrorText message={saveError} align="center" />}
        </>
      ) : (
        <RecordingMeter recorder={options.recorder} />
      )}
    </EditorSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { flexGrow: 1, minWidth: 110, marginHorizontal: -SPACING.sm },
  halo: { padding: SPACING.sm, borderRadius: RADIUS.full, backgroundColor: colors.accentMuted },
}));
