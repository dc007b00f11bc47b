import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { MIN_ROW_LAYOUT_WIDTH, useLayoutWidth } from './useLayoutWidth';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'neutral' | 'danger';
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const isDanger = tone === 'danger';
  // A dismiss button takes part of the row from the message.
  const isStacked = useLayoutWidth() - (onDismiss ? 2 * MIN_TOUCH_SIZE : 0) < MIN_ROW_LAYOUT_WIDTH;
  useAnnouncement(message);
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} size={18} color={isDanger ? 'danger' : 'text'} />
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <Text
          role="alert"
          variant="footnote"
          style={[styles.message, !isStacked && styles.flexible]}
        >
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            size="small"
            variant={isDanger ? 'plainDanger' : 'plainAccent'}
            style={isStacked ? styles.stackedAction : styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          variant="plain"
          size={32}
          accessibilityLabel="Dismiss message"
          onPress={onDismiss}
          style={styles.dismissButton}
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
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stackedBody: { flex: 1, alignItems: 'flex-start' },
  message: { paddingVertical: SPACING.md },
  flexible: { flex: 1 },
  // The negative margins align the labels and the icon, not their touch targets.
  action: { marginEnd: -14 },
  stackedAction: { marginStart: -14, marginTop: -SPACING.lg, marginBottom: SPACING.xs },
  dismissButton: { marginStart: -10, marginEnd: -14 },
}));
