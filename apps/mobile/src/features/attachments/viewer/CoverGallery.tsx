import type { Attachment } from '@capsule/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../theme/metrics';
import {
  describeVisualMedia,
  isVisualMedia,
  listMediaItems,
  type RenewAttachments,
} from '../media/mediaSource';
import { PhotoBadge } from '../media/PhotoBadge';
import { CoverPage } from './CoverPage';
import { FullScreenViewer } from './FullScreenViewer';

/** Keeps the light status bar legible on a bright photo. */
const TOP_SCRIM_COLORS = ['rgba(16, 14, 20, 0.45)', 'rgba(16, 14, 20, 0)'] as const;

interface CoverGalleryProps {
  attachments: Attachment[];
  renewAttachments: RenewAttachments;
  height: number;
}

/** Pages through a capsule's photos and videos, across the full width of the window. */
export function CoverGallery({
  attachments,
  renewAttachments,
  height,
}: CoverGalleryProps): ReactElement {
  const { width } = useWindowDimensions();
  const items = listMediaItems(attachments, renewAttachments).filter(isVisualMedia);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View style={{ height }}>
      <ScrollView
        testID="cover-gallery"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {items.map((item, index) => (
          <View key={item.id} style={{ width, height }}>
            {Math.abs(index - pageIndex) <= 1 && (
              <CoverPage
                item={item}
                accessibilityLabel={`Cover: ${describeVisualMedia(item, index, items.length)}`}
                isCurrent={index === pageIndex}
                onPress={() => setViewerIndex(index)}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <LinearGradient colors={TOP_SCRIM_COLORS} style={styles.scrim} />
      {items.length > 1 && (
        <PhotoBadge label={`${pageIndex + 1} / ${items.length}`} style={styles.counter} />
      )}
      <FullScreenViewer
        items={items}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, height: 120, pointerEvents: 'none' },
  counter: { end: SPACING.lg, bottom: 44 },
});
