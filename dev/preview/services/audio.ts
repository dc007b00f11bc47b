import type {
  AudioPlayer,
  AudioService,
  PlaybackStatus,
  Recording,
} from '@capsule/mobile/src/services/audio';

import { getMelodyLevel, synthesizeMelody } from '../../synthesizeMelody';
import { findPermissionDenial } from '../deviceSettings';

const PLAYBACK_EVENTS = ['loadeddata', 'play', 'pause', 'timeupdate', 'ended', 'error'];

export const audio: AudioService = {
  startRecording: () =>
    Promise.resolve(
      findPermissionDenial('microphone') ?? { status: 'recording', recording: createRecording() },
    ),
  createPlayer,
};

function createRecording(): Recording {
  const startTimeMs = performance.now();

  function getStatus(): { durationSec: number; level: number } {
    const durationSec = (performance.now() - startTimeMs) / 1000;
    return { durationSec, level: getMelodyLevel(durationSec) };
  }

  return {
    getStatus,
    stop() {
      const { durationSec } = getStatus();
      const blob = new Blob([synthesizeMelody(durationSec)], { type: 'audio/wav' });
      return Promise.resolve({
        uri: URL.createObjectURL(blob),
        fileName: 'recording.wav',
        mimeType: blob.type,
        sizeBytes: blob.size,
        durationSec,
      });
    },
  };
}

function createPlayer(uri: string): AudioPlayer {
  const element = new Audio(uri);
  return {
    play() {
      // Subscribers learn of a failure from the element's error event.
      element.play().catch((error: unknown) => console.info('Playback did not start', error));
    },
    pause: () => element.pause(),
    seekTo(positionSec) {
      element.currentTime = positionSec;
      return Promise.resolve();
    },
    subscribe(listener) {
      const subscription = new AbortController();
      for (const eventName of PLAYBACK_EVENTS) {
        element.addEventListener(
          eventName,
          () => listener({ state: getPlaybackState(element), positionSec: element.currentTime }),
          { signal: subscription.signal },
        );
      }
      return () => subscription.abort();
    },
    release: () => element.pause(),
  };
}

function getPlaybackState(element: HTMLAudioElement): PlaybackStatus['state'] {
  if (element.error) return 'failed';
  if (element.ended) return 'finished';
  if (element.readyState === element.HAVE_NOTHING) return 'loading';
  return element.paused ? 'paused' : 'playing';
}
