import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';

import type { MediaItem } from '../media/mediaSource';
import { RenewableImage } from '../media/RenewableImage';
import type { PlaybackController } from '../playback/PlaybackController';
import type { VideoPlayerAdapter } from '../playback/VideoPlayerAdapter';

interface ViewerPageProps {
  item: MediaItem;
  isCurrent: boolean;
  controller: PlaybackController<VideoPlayerAdapter>;
  hasFailed: boolean;
  onFailure: () => void;
}

export function ViewerPage({
  item,
  isCurrent,
  controller,
  hasFailed,
  onFailure,
}: ViewerPageProps): ReactElement {
  const windowSize = useWindowDimensions();
  const player = useStore(controller.store, (snapshot) => snapshot.player);
  const { width = windowSize.width, height = windowSize.height } = item.meta;
  // The gallery derives the pan limits of a zoomed photo from the size of its page.
  const pageSize = fitContainer(width / height, windowSize);

  return (
    <View aria-hidden style={pageSize}>
      <RenewableImage item={item} variant="thumbnail" contentFit="contain" />
      {item.kind === 'photo' && !hasFailed && (
        <RenewableImage item={item} variant="fullSize" contentFit="contain" onFailure={onFailure} />
      )}
      {isCurrent && player && (
        <VideoView
          player={player.nativePlayer}
          nativeControls={false}
          contentFit="contain"
          // A SurfaceView ignores the transforms that the gallery applies on Android.
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          style={[StyleSheet.absoluteFill, pageSize]}
        />
      )}
    </View>
  );
}
