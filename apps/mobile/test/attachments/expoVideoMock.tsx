import { EventEmitter } from 'node:events';
import { View } from 'react-native';

/** The part of expo-video's `VideoPlayer` that the app uses. jest-expo has no mock of the class. */
export class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  isReleased = false;
  private readonly emitter = new EventEmitter();

  constructor(readonly uri: string) {}

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  release() {
    this.isReleased = true;
  }

  setStatus(status: 'readyToPlay' | 'error') {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }

  advanceTo(currentTime: number) {
    this.currentTime = currentTime;
    this.emitter.emit('timeUpdate', { currentTime });
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }
}

export const videoPlayers: FakeVideoPlayer[] = [];

export function createVideoPlayer(uri: string) {
  const player = new FakeVideoPlayer(uri);
  videoPlayers.push(player);
  return player;
}

export function VideoView() {
  return <View testID="video-view" />;
}
