import type { PickedFile } from './pickers';
import type { PermissionDenied, Unsubscribe } from './results';

export interface RecordedAudio extends PickedFile {
  durationSec: number;
}

/** A recording in progress. The caller enforces the duration limit and must call `stop`. */
export interface Recording {
  /** `level` is the current loudness, from 0 to 1. */
  getStatus(): { durationSec: number; level: number };
  stop(): Promise<RecordedAudio>;
}

export interface PlaybackStatus {
  state: 'loading' | 'paused' | 'playing' | 'finished' | 'failed';
  positionSec: number;
}

/** The caller must call `release`. */
export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  subscribe(listener: (status: PlaybackStatus) => void): Unsubscribe;
  release(): void;
}

export interface AudioService {
  /** Requests the microphone permission if needed. */
  startRecording(): Promise<{ status: 'recording'; recording: Recording } | PermissionDenied>;
  createPlayer(uri: string): AudioPlayer;
}
