import type { AudioService, RecordedAudio } from '../../src/services/audio';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import type { FakeFileStore } from './FakeFileStore';
import type { FakePermissions } from './FakePermissions';
import { SAMPLE_AUDIO_BYTES, SAMPLE_DURATION_SEC } from './sampleFiles';

export class FakeAudioService implements AudioService {
  readonly players: FakeAudioPlayer[] = [];
  /** What the current recording reports. It changes only when a test assigns it. */
  recordingStatus = { durationSec: SAMPLE_DURATION_SEC, level: 0.5 };
  isRecording = false;

  constructor(
    private readonly files: FakeFileStore,
    private readonly permissions: FakePermissions,
  ) {}

  async startRecording(): ReturnType<AudioService['startRecording']> {
    const denial = this.permissions.findDenial('microphone');
    if (denial) return denial;

    this.isRecording = true;
    return {
      status: 'recording',
      recording: { getStatus: () => this.recordingStatus, stop: async () => this.stopRecording() },
    };
  }

  createPlayer(uri: string): FakeAudioPlayer {
    const player = new FakeAudioPlayer(uri);
    this.players.push(player);
    return player;
  }

  private stopRecording(): RecordedAudio {
    this.isRecording = false;
    return {
      uri: this.files.createTemporaryFile(SAMPLE_AUDIO_BYTES),
      fileName: 'recording.m4a',
      mimeType: 'audio/mp4',
      sizeBytes: SAMPLE_AUDIO_BYTES.length,
      durationSec: this.recordingStatus.durationSec,
    };
  }
}
