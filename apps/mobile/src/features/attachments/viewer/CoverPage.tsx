import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { THEME_COLORS } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import type { MediaItem } from '../media/mediaSource';
import { RenewableImage } from '../media/RenewableImage';
import { Thumbnail } from '../media/Thumbnail';
import { useLoadFailures } from '../media/useLoadFailures';
import { LoadFailure } from './LoadFailure';

interface CoverPageProps {
  item: MediaItem;
  accessibilityLabel: string;
  /** Only the current page loads its full-size photo. */
  isCurrent: boolean;
  onPress: () => void;
}

export function CoverPage({
  item,
  accessibilityLabel,
  isCurrent,
  onPress,
}: CoverPageProps): ReactElement {
  const styles = useStyles();
  const { hasFailed, addFailure, clearFailures } = useLoadFailures();

  if (hasFailed(item.id)) {
    return (
      <ThemeProvider preference="dark">
        <View style={[styles.page, styles.failedPage]}>
          <LoadFailure kind={item.kind} onRetry={clearFailures} />
        </View>
      </ThemeProvider>
    );
  }
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      pressedScale={1}
      onPress={onPress}
      style={styles.page}
    >
      <Thumbnail item={item} onFailure={() => addFailure(item.id)} />
      {item.kind === 'photo' && isCurrent && <RenewableImage item={item} variant="fullSize" />}
      {item.kind === 'video' && (
        <View style={styles.playMark}>
          <Icon icon={Play} size={28} color="onPhoto" isFilled />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  // Dark in both themes, because the status bar and the header buttons above it are light.
  failedPage: { paddingTop: SPACING.xxxl, backgroundColor: THEME_COLORS.dark.surfaceMuted },
  playMark: { padding: 20, borderRadius: RADIUS.full, backgroundColor: colors.scrim },
}));
