import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../../services/ServicesContext';
import { useAttachmentActions } from '../../../uploads/attachmentHooks';
import { describeAttachmentFailure } from '../../../uploads/uploadFailures';
import type { VoiceNote, VoiceRecorder } from '../VoiceRecorder';

/** `interrupted`: the app went to the background, and the note was added to the draft. */
export type VoiceOutcome = 'kept' | 'interrupted' | 'discarded' | 'failed';

interface VoiceNoteOptions {
  draftId: string;
  recorder: VoiceRecorder;
  onFinish: (outcome: VoiceOutcome) => void;
}

interface VoiceNoteState {
  /** Null while recording. */
  voiceNote: VoiceNote | null;
  isSaving: boolean;
  saveError: string | null;
  stopRecording: () => void;
  keepNote: () => void;
  discardNote: () => void;
}

export function useVoiceNote({ draftId, recorder, onFinish }: VoiceNoteOptions): VoiceNoteState {
  const { files, errorReporter } = useServices();
  const { addMedia } = useAttachmentActions(draftId);
  const [voiceNote, setVoiceNote] = useState<VoiceNote | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  /** True from the moment the note is being saved or was discarded, so that it is added once. */
  const isSettled = useRef(false);

  async function stopRecording(): Promise<VoiceNote | null> {
    try {
      const recordedNote = await recorder.stop();
      setVoiceNote(recordedNote);
      return recordedNote;
    } catch (error) {
      errorReporter.reportError(error);
      isSettled.current = true;
      onFinish('failed');
      return null;
    }
  }

  async function saveNote(outcome: VoiceOutcome): Promise<void> {
    if (isSettled.current) return;
    isSettled.current = true;
    setIsSaving(true);
    const recordedNote = await stopRecording();
    if (!recordedNote) return;

    const [rejection] = await addMedia([recordedNote]);
    if (!rejection) {
      onFinish(outcome);
      return;
    }
    isSettled.current = false;
    setIsSaving(false);
    setSaveError(describeAttachmentFailure(rejection.reason, 'audio'));
  }

  function discardNote(): void {
    isSettled.current = true;
    recorder
      .stop()
      .then(({ uri }) => files.deleteTemporaryFile(uri))
      .catch((error: unknown) => errorReporter.reportError(error));
    onFinish('discarded');
  }

  const handleLimitReached = useEffectEvent(() => void stopRecording());
  const handleInterruption = useEffectEvent(() => void saveNote('interrupted'));

  useEffect(() => {
    recorder.startPolling(() => handleLimitReached());
    // The system may terminate a background app, so the note is saved without asking.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleInterruption();
    });
    return () => {
      subscription.remove();
      handleInterruption();
    };
  }, [recorder]);

  return {
    voiceNote,
    isSaving,
    saveError,
    stopRecording: () => void stopRecording(),
    keepNote: () => void saveNote('kept'),
    discardNote,
  };
}
