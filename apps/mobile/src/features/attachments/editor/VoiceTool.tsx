import { useMutation } from '@tanstack/react-query';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { pauseActivePlayback } from '../playback/PlaybackController';
import { PERMISSION_NOTICES, RECORDER_FAILURE_NOTICE, type Notice } from './notices';
import type { VoiceOutcome } from './sheets/useVoiceNote';
import { VoiceSheet } from './sheets/VoiceSheet';
import { ToolButton } from './ToolButton';
import { useSheetState } from './useSheetState';
import { VoiceRecorder } from './VoiceRecorder';

const INTERRUPTION_NOTICE: Notice = {
  icon: Mic,
  message: 'Recording stopped when you left the app. It’s saved in this draft.',
};

interface VoiceToolProps {
  draftId: string;
  /** Calls `addAttachment` only if the draft is below the attachment limit. */
  onRequest: (addAttachment: () => void) => void;
  onNotice: (notice: Notice) => void;
}

/** Starts recording before it shows the sheet, so the permission prompt comes first. */
export function VoiceTool({ draftId, onRequest, onNotice }: VoiceToolProps): ReactElement {
  const { audio } = useServices();
  const sheet = useSheetState<VoiceRecorder>();

  const startRequest = useMutation({
    mutationFn: () => {
      pauseActivePlayback();
      return audio.startRecording();
    },
    onSuccess: (result) => {
      if (result.status === 'denied') onNotice(PERMISSION_NOTICES.microphone);
      else sheet.openSheet(new VoiceRecorder(result.recording));
    },
    onError: () => onNotice(RECORDER_FAILURE_NOTICE),
  });

  function handleFinish(outcome: VoiceOutcome): void {
    sheet.closeSheet();
    if (outcome === 'interrupted') onNotice(INTERRUPTION_NOTICE);
    if (outcome === 'failed') onNotice(RECORDER_FAILURE_NOTICE);
  }

  return (
    <>
      <ToolButton
        label="Voice"
        icon={Mic}
        onPress={() => !startRequest.isPending && onRequest(startRequest.mutate)}
      />
      {sheet.content && (
        <VoiceSheet
          key={sheet.key}
          draftId={draftId}
          recorder={sheet.content}
          isVisible={sheet.isVisible}
          onFinish={handleFinish}
        />
      )}
    </>
  );
}
