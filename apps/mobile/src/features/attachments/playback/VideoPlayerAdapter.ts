import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { PlaybackStatus } from '../../../services/audio';
import type { Unsubscribe } from '../../../services/results';
import type { MediaPlayer } from './PlaybackController';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** Gives an expo-video player the interface of an audio player, so one controller drives both. */
export class VideoPlayerAdapter implements MediaPlayer {
  static createPlayer(uri: string): VideoPlayerAdapter {
    return new VideoPlayerAdapter(createVideoPlayer(uri));
  }

  private constructor(readonly nativePlayer: VideoPlayer) {
    nativePlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  }

  play(): void {
    this.nativePlayer.play();
  }

  pause(): void {
    this.nativePlayer.pause();
  }

  seekTo(positionSec: number): Promise<void> {
    this.nativePlayer.currentTime = positionSec;
    return Promise.resolve();
  }

  subscribe(listener: (status: PlaybackStatus) => void): Unsubscribe {
    const player = this.nativePlayer;
    const emitState = (state: PlaybackStatus['state']): void =>
      listener({ state, positionSec: player.currentTime });
    const subscriptions = [
      player.addListener('statusChange', ({ status }) =>
        emitState(getPlaybackState(status, player.playing)),
      ),
      player.addListener('playingChange', ({ isPlaying }) =>
        emitState(getPlaybackState(player.status, isPlaying)),
      ),
      player.addListener('timeUpdate', () =>
        emitState(getPlaybackState(player.status, player.playing)),
      ),
      player.addListener('playToEnd', () => emitState('finished')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  release(): void {
    this.nativePlayer.timeUpdateEventInterval = 0;
    this.nativePlayer.pause();
    this.nativePlayer.release();
  }
}

function getPlaybackState(
  status: VideoPlayer['status'],
  isPlaying: boolean,
): PlaybackStatus['state'] {
  if (status === 'error') return 'failed';
  if (status !== 'readyToPlay') return 'loading';
  return isPlaying ? 'playing' : 'paused';
}
