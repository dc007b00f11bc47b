import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import type { MediaItem } from '../media/mediaSource';
import { useShareMedia } from '../media/useShareMedia';

interface ViewerHeaderProps {
  item: MediaItem;
  title: string;
  onClose: () => void;
}

export function ViewerHeader({ item, title, onClose }: ViewerHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const share = useShareMedia();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.row}>
        <IconButton icon={X} accessibilityLabel="Close viewer" onPress={onClose} />
        <Text role="heading" variant="bodyStrong" align="center" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={Share}
          accessibilityLabel={`Share ${item.kind}`}
          isLoading={share.isPending}
          onPress={() => share.mutate(item)}
        />
      </View>
      {share.isError && share.variables.id === item.id && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message={`Couldn’t share this ${item.kind}. Check your connection and try again.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: 18, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
