import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/metrics';

interface LookupNoticeProps {
  icon: LucideIcon;
  message: string;
}

/** Short enough to stay visible between the search field and the keyboard. */
export function LookupNotice({ icon, message }: LookupNoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon icon={icon} size={28} color="accent" />
      <Text role="alert" color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  message: { width: '100%', maxWidth: 280 },
});
