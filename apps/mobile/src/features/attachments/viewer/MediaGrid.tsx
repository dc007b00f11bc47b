import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale } from '../../../components/PressableScale';
import { describeVisualMedia, type MediaItem } from '../media/mediaSource';
import { Thumbnail } from '../media/Thumbnail';
import { TileMessage } from '../media/TileMessage';
import { useTileStyles } from '../media/tileStyles';
import { useLoadFailures } from '../media/useLoadFailures';
import { VideoBadge } from '../media/VideoBadge';
import { FullScreenViewer } from './FullScreenViewer';
import { getColumnCount } from './gridLayout';

const CELL_STYLE_BY_COLUMN_COUNT = {
  1: { width: '100%', aspectRatio: 1.7 },
  2: { width: '49.95%', aspectRatio: 1.15 },
  3: null,
} as const;

/** Shows a tile for each of `items` but the first, which is the cover. */
export function MediaGrid({ items }: { items: MediaItem[] }): ReactElement {
  const styles = useTileStyles();
  const { hasFailed, addFailure, clearFailures } = useLoadFailures();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const tileItems = items.slice(1);

  function renderTile(item: MediaItem, index: number): ReactElement {
    const label = describeVisualMedia(item, index, items.length);
    if (hasFailed(item.id)) {
      return (
        <PressableScale
          accessibilityLabel={`${label} couldn’t load. Retry`}
          onPress={clearFailures}
          style={styles.tile}
        >
          <TileMessage icon={RotateCw} message={'Couldn’t load\nTap to retry'} color="textMuted" />
        </PressableScale>
      );
    }
    return (
      <PressableScale
        accessibilityLabel={label}
        onPress={() => setViewerIndex(index)}
        style={styles.tile}
      >
        <Thumbnail item={item} onFailure={() => addFailure(item.id)} />
        {item.kind === 'video' && <VideoBadge durationSec={item.durationSec} />}
      </PressableScale>
    );
  }

  return (
    <View style={styles.grid}>
      {tileItems.map((item, tileIndex) => (
        <View
          key={item.id}
          style={[
            styles.cell,
            CELL_STYLE_BY_COLUMN_COUNT[getColumnCount(tileIndex, tileItems.length)],
          ]}
        >
          {renderTile(item, tileIndex + 1)}
        </View>
      ))}
      <FullScreenViewer
        items={items}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}
