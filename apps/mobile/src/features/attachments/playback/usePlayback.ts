import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { PlaybackController, type MediaPlayer } from './PlaybackController';

/** Returns a controller that pauses when its screen loses focus and is released on unmount. */
export function usePlayback<Player extends MediaPlayer>(playerFactory: {
  createPlayer(uri: string): Player;
}): PlaybackController<Player> {
  const controller = useMemo(
    () => new PlaybackController((uri) => playerFactory.createPlayer(uri)),
    [playerFactory],
  );
  useEffect(() => () => controller.reset(), [controller]);
  useFocusEffect(useCallback(() => () => controller.pause(), [controller]));
  return controller;
}
