import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { PressableScale } from '../../../components/PressableScale';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { describeVisualMedia, type MediaItem } from '../media/mediaSource';
import { Thumbnail } from '../media/Thumbnail';

const FRAME_PITCH = MIN_TOUCH_SIZE + SPACING.xs;

interface FilmstripProps {
  items: MediaItem[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** Also the way to change pages with a screen reader, which intercepts swipes. */
export function Filmstrip({ items, currentIndex, onSelect }: FilmstripProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const centeredOffset = Math.max(
    0,
    SCREEN_MARGIN + (currentIndex + 0.5) * FRAME_PITCH - width / 2,
  );

  useEffect(() => scrollView.current?.scrollTo({ x: centeredOffset }), [centeredOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={() => scrollView.current?.scrollTo({ x: centeredOffset, animated: false })}
      contentContainerStyle={styles.content}
    >
      {items.map((item, index) => (
        <PressableScale
          key={item.id}
          role="tab"
          accessibilityLabel={describeVisualMedia(item, index, items.length)}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.frame, index === currentIndex && styles.currentFrame]}
        >
          <Thumbnail item={item} />
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  frame: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  currentFrame: { height: 54, borderWidth: 2, borderColor: colors.onPhoto },
}));
