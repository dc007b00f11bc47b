import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { MediaItem } from '../media/mediaSource';

interface LoadFailureProps {
  kind: MediaItem['kind'];
  onRetry: () => void;
}

export function LoadFailure({ kind, onRetry }: LoadFailureProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.panel}>
      <Icon icon={kind === 'video' ? VideoOff : ImageOff} size={30} color="textMuted" />
      <View>
        <Text role="alert" variant="bodyStrong" align="center">
          Couldn’t load this {kind}
        </Text>
        <Text variant="footnote" color="textMuted" align="center">
          {isOnline ? 'Check your connection.' : 'You’re offline. Connect to see it.'}
        </Text>
      </View>
      <Button label="Try again" variant="primary" size="small" onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
