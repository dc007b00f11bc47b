import * as ExpoAudio from 'expo-audio';

import { createAudioService } from '../../src/device/audio';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: {}, android: {} } },
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const setAudioMode = ExpoAudio.setAudioModeAsync as jest.Mock;
const requestPermission = ExpoAudio.requestRecordingPermissionsAsync as jest.Mock;
const PLAYBACK_MODE = expect.objectContaining({ allowsRecording: false, playsInSilentMode: true });

/** Like the native recorder, it resets its duration when it stops. */
function installRecorder(initialStatus: { durationMillis?: number; metering?: number } = {}) {
  const status = { durationMillis: 0, ...initialStatus };
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: () => ({ ...status }),
    stop: async () => void (status.durationMillis = 0),
    release: jest.fn(),
  };
  (ExpoAudio.AudioModule.AudioRecorder as unknown as jest.Mock).mockReturnValue(recorder);
  requestPermission.mockResolvedValue({ granted: true });
  return recorder;
}

async function startRecording() {
  const result = await createAudioService().startRecording();
  if (result.status !== 'recording') throw new Error(`Expected a recording, got ${result.status}`);
  return result.recording;
}

describe('recording', () => {
  it('reports a denied microphone permission', async () => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await createAudioService().startRecording()).toEqual({
      status: 'denied',
      permission: 'microphone',
    });
  });

  it('sets both flags that iOS requires', async () => {
    installRecorder();

    await startRecording();

    expect(setAudioMode).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
    );
  });

  it.each([
    [0, 1],
    [3, 1],
    [-25, 0.5],
    [-160, 0],
    [undefined, 0],
  ])('converts a metering of %p dB to the level %d', async (metering, expectedLevel) => {
    installRecorder({ metering });

    expect((await startRecording()).getStatus().level).toBe(expectedLevel);
  });

  it('returns the file with the duration from before the stop', async () => {
    installRecorder({ durationMillis: 4200 });

    expect(await (await startRecording()).stop()).toMatchObject({
      uri: 'file:///cache/recording.m4a',
      mimeType: 'audio/mp4',
      durationSec: 4.2,
    });
  });

  it('returns to the playback mode after a stop', async () => {
    installRecorder();

    await (await startRecording()).stop();

    expect(setAudioMode).toHaveBeenLastCalledWith(PLAYBACK_MODE);
  });

  it('releases a recorder that fails to start', async () => {
    const recorder = installRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone is busy'));

    await expect(startRecording()).rejects.toThrow('Microphone is busy');

    expect(recorder.release).toHaveBeenCalledTimes(1);
  });
});

describe('playback', () => {
  it('ignores the silent switch from launch', () => {
    createAudioService();

    expect(setAudioMode).toHaveBeenLastCalledWith(PLAYBACK_MODE);
  });

  it.each([
    ['loading', { isLoaded: false }],
    ['loading', { isLoaded: false, playing: true }],
    ['loading', { timeControlStatus: 'waitingToPlayAtSpecifiedRate' }],
    ['paused', {}],
    ['playing', { playing: true }],
    ['finished', { didJustFinish: true }],
    ['failed', { isLoaded: false, error: 'Source error' }],
  ])('reports %s for the status %j', (expectedState, status) => {
    const addListener = jest.fn();
    (ExpoAudio.createAudioPlayer as jest.Mock).mockReturnValue({ addListener });
    const listener = jest.fn();
    createAudioService().createPlayer('file:///a.m4a').subscribe(listener);
    const [, emitStatus] = addListener.mock.calls[0];

    emitStatus({ isLoaded: true, playing: false, error: null, currentTime: 7, ...status });

    expect(listener).toHaveBeenCalledWith({ state: expectedState, positionSec: 7 });
  });
});
