import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { MediaItem } from './mediaSource';
import { RenewableImage } from './RenewableImage';

interface ThumbnailProps {
  item: MediaItem;
  onFailure?: () => void;
}

/** Fills its parent with the item's thumbnail, over a placeholder. */
export function Thumbnail({ item, onFailure }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon icon={item.kind === 'video' ? Video : ImageIcon} size={28} color="borderStrong" />
      <RenewableImage item={item} variant="thumbnail" onFailure={onFailure} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
