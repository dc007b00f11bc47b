import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, PlaybackStatus } from '../services/audio';

const STATUS_INTERVAL_MS = 100;

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  // While buffering, Android clears `isLoaded` and iOS changes `timeControlStatus`.
  if (!status.isLoaded || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate') {
    return 'loading';
  }
  return status.playing ? 'playing' : 'paused';
}

export function createPlayer(uri: string): AudioPlayer {
  const player = createAudioPlayer(uri, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the session shortly after a pause, which stops the video or
    // recording that caused the pause.
    keepAudioSessionActive: true,
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // iOS seeks with unlimited tolerance by default.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    subscribe(listener) {
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        listener({ state: getPlaybackState(status), positionSec: status.currentTime }),
      );
      return () => subscription.remove();
    },
    release() {
      // `remove` only unregisters the player from the module.
      player.remove();
      player.release();
    },
  };
}
