import { MAX_DURATION_SECONDS, MAX_WAVEFORM_SAMPLE_COUNT } from '@capsule/contract';
import { createStore } from 'zustand/vanilla';

import type { RecordedAudio, Recording } from '../../../services/audio';
import { resampleWaveform } from '../playback/waveformSamples';

export const POLL_INTERVAL_MS = 100;
const LIVE_SAMPLE_COUNT = 54;

export interface VoiceNote extends RecordedAudio {
  kind: 'audio';
  meta: { waveform: number[] };
}

interface RecorderSnapshot {
  durationSec: number;
  /** The latest `LIVE_SAMPLE_COUNT` levels, oldest first. */
  recentLevels: number[];
}

/** Samples a recording in progress, and turns it into a voice note with a waveform. */
export class VoiceRecorder {
  readonly store = createStore<RecorderSnapshot>(() => ({
    durationSec: 0,
    recentLevels: new Array<number>(LIVE_SAMPLE_COUNT).fill(0),
  }));

  private readonly levels: number[] = [];
  private timer: ReturnType<typeof setInterval> | undefined;
  private result: Promise<VoiceNote> | undefined;

  constructor(private readonly recording: Recording) {}

  /** Calls `onLimitReached` on each poll from the duration limit on, until `stop` is called. */
  startPolling(onLimitReached: () => void): void {
    this.timer = setInterval(() => {
      const { durationSec, level } = this.recording.getStatus();
      this.levels.push(level);
      this.store.setState(({ recentLevels }) => ({
        durationSec,
        recentLevels: [...recentLevels.slice(1), level],
      }));
      if (durationSec >= MAX_DURATION_SECONDS.audio) onLimitReached();
    }, POLL_INTERVAL_MS);
  }

  /** Every call returns the same result. */
  stop(): Promise<VoiceNote> {
    clearInterval(this.timer);
    this.result ??= this.recording
      .stop()
      .then((audio) => ({ ...audio, kind: 'audio', meta: { waveform: this.getWaveform() } }));
    return this.result;
  }

  private getWaveform(): number[] {
    const sampleCount = Math.min(this.levels.length, MAX_WAVEFORM_SAMPLE_COUNT);
    return resampleWaveform(this.levels, sampleCount).map((level) => Number(level.toFixed(2)));
  }
}
