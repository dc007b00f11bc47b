import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { useBottomPadding } from '../../../components/useBottomPadding';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { getVisualNoun, type MediaItem } from '../media/mediaSource';
import { useLoadFailures } from '../media/useLoadFailures';
import { PlaybackControls } from '../playback/PlaybackControls';
import { usePlayback } from '../playback/usePlayback';
import { VideoPlayerAdapter } from '../playback/VideoPlayerAdapter';
import { Filmstrip } from './Filmstrip';
import { LoadFailure } from './LoadFailure';
import { VideoTrack } from './VideoTrack';
import { ViewerHeader } from './ViewerHeader';
import { ViewerPage } from './ViewerPage';

const DISMISS_DISTANCE = 150;

interface ViewerGalleryProps {
  items: MediaItem[];
  initialIndex: number;
  onClose: () => void;
}

/** `Gallery` covers its pages with a gesture layer, so every control is a sibling above it. */
export function ViewerGallery({
  items,
  initialIndex,
  onClose,
}: ViewerGalleryProps): ReactElement | null {
  const gallery = useRef<GalleryRefType>(null);
  const bottomPadding = useBottomPadding();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { hasFailed, addFailure, clearFailures } = useLoadFailures();
  const controller = usePlayback(VideoPlayerAdapter);
  const hasVideoFailed = useStore(controller.store, ({ state }) => state === 'failed');
  const item = items[currentIndex];

  const playCurrentVideo = useEffectEvent(() => {
    if (item?.kind === 'video') controller.play(item);
  });
  useEffect(() => {
    playCurrentVideo();
    return () => controller.reset();
  }, [controller, currentIndex]);

  function handleVerticalPull({ translateY }: VerticalPullOptions): void {
    'worklet';
    // The gallery does not report the release under Reduce Motion, so the distance alone decides.
    if (Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
  }

  function selectIndex(index: number): void {
    gallery.current?.setIndex(index);
    setCurrentIndex(index);
  }

  if (!item) return null;
  return (
    <View style={styles.container} onAccessibilityEscape={onClose}>
      <Gallery
        ref={gallery}
        data={items}
        initialIndex={initialIndex}
        windowSize={3}
        gap={SPACING.xl}
        zoomEnabled={item.kind === 'photo'}
        tapOnEdgeToItem={false}
        keyExtractor={({ id }) => id}
        onIndexChange={setCurrentIndex}
        onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
        onVerticalPull={handleVerticalPull}
        renderItem={(pageItem, index) => (
          <ViewerPage
            item={pageItem}
            isCurrent={index === currentIndex}
            controller={controller}
            hasFailed={hasFailed(pageItem.id)}
            onFailure={() => addFailure(pageItem.id)}
          />
        )}
      />
      <View style={[StyleSheet.absoluteFill, styles.failureLayer]}>
        {hasVideoFailed && <LoadFailure kind="video" onRetry={() => controller.play(item)} />}
      </View>
      {areControlsVisible && (
        <>
          <View style={[styles.bar, styles.header]}>
            <ViewerHeader
              item={item}
              title={
                items.length > 1 ? `${currentIndex + 1} of ${items.length}` : getVisualNoun(item)
              }
              onClose={onClose}
            />
          </View>
          <View style={[styles.bar, styles.footer, { paddingBottom: bottomPadding }]}>
            {/* A banner leaves the cached thumbnail visible. */}
            {hasFailed(item.id) && (
              <View style={styles.footerRow}>
                <Banner
                  icon={ImageOff}
                  message="Couldn’t load this photo at full size."
                  action={{ label: 'Retry', onPress: clearFailures }}
                />
              </View>
            )}
            {item.kind === 'video' && (
              <View style={styles.footerRow}>
                <PlaybackControls
                  controller={controller}
                  source={item}
                  name="video"
                  renderTrack={(progress) => <VideoTrack progress={progress} />}
                />
              </View>
            )}
            {items.length > 1 && (
              <Filmstrip items={items} currentIndex={currentIndex} onSelect={selectIndex} />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  failureLayer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  bar: { position: 'absolute', start: 0, end: 0, backgroundColor: 'rgba(0, 0, 0, 0.75)' },
  header: { top: 0 },
  footer: { bottom: 0, gap: SPACING.md, paddingTop: SPACING.md },
  footerRow: { paddingHorizontal: SCREEN_MARGIN },
});
