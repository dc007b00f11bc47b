import type { AudioPlayer, PlaybackStatus } from '../../src/services/audio';
import type { Unsubscribe } from '../../src/services/results';
import { ListenerSet } from './ListenerSet';

export class FakeAudioPlayer implements AudioPlayer {
  status: PlaybackStatus = { state: 'paused', positionSec: 0 };
  isReleased = false;
  private readonly listeners = new ListenerSet<PlaybackStatus>();

  constructor(readonly uri: string) {}

  /** Reports progress, completion or failure to the subscribers. */
  updateStatus(changes: Partial<PlaybackStatus>): void {
    this.status = { ...this.status, ...changes };
    this.listeners.emit(this.status);
  }

  play(): void {
    this.updateStatus({ state: 'playing' });
  }

  pause(): void {
    this.updateStatus({ state: 'paused' });
  }

  async seekTo(positionSec: number): Promise<void> {
    this.updateStatus({ positionSec });
  }

  subscribe(listener: (status: PlaybackStatus) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }

  release(): void {
    this.isReleased = true;
  }
}
