import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioService, RecordedAudio, Recording } from '../services/audio';
import { createPlayer } from './audioPlayer';

/** AAC in an M4A container on both platforms. */
const PRESET = RecordingPresets.HIGH_QUALITY;

/** The recorder's constructor expects the platform's options at the top level. */
const RECORDING_OPTIONS = {
  ...PRESET,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  isMeteringEnabled: true,
};

/** The metering value that maps to level 0. Metering ranges from -160 dBFS to 0 dBFS. */
const SILENCE_DECIBELS = -50;

/** Always passes the whole mode, because omitted fields are reset. */
function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

function getRecordingStatus(recorder: AudioRecorder): ReturnType<Recording['getStatus']> {
  const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
  return { durationSec: durationMillis / 1000, level };
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioMode({ allowsRecording: false });
}

async function stopRecording(recorder: AudioRecorder): Promise<RecordedAudio> {
  try {
    // Stopping resets the duration to 0.
    const { durationSec } = getRecordingStatus(recorder);
    await recorder.stop();
    const { uri } = recorder;
    if (!uri) throw new Error('recorder.uri is empty after stop');
    return { uri, durationSec, fileName: null, mimeType: 'audio/mp4', sizeBytes: null };
  } finally {
    // Not awaited: iOS can refuse the change during a call, which must not lose the recording.
    void releaseRecorder(recorder);
  }
}

async function startRecording(): ReturnType<AudioService['startRecording']> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) return { status: 'denied', permission: 'microphone' };

  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await setAudioMode({ allowsRecording: true });
    // Without options, iOS would keep the recorder that it created before the mode change.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  return {
    status: 'recording',
    recording: {
      getStatus: () => getRecordingStatus(recorder),
      stop: () => stopRecording(recorder),
    },
  };
}

export function createAudioService(): AudioService {
  // Other apps keep playing: the audio session is activated only by `play` and by recording.
  void setAudioMode({ allowsRecording: false });
  return { startRecording, createPlayer };
}
