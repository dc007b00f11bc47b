import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'neutral' | 'danger';
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({ icon, message, tone = 'neutral', action }: BannerProps): ReactElement {
  const styles = useStyles();
  const isDanger = tone === 'danger';
  useAnnouncement(message);
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} size={18} color={isDanger ? 'danger' : 'text'} />
      <Text role="alert" variant="footnote" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          size="small"
          variant={isDanger ? 'plainDanger' : 'plainAccent'}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  neutral: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.dangerMuted },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { marginStart: -10, marginEnd: -14, maxWidth: '50%' },
}));
