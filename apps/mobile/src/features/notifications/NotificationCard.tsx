import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

/** At the default text size. With less room than this, the button wraps below the text. */
const MIN_SUMMARY_WIDTH = 190;

interface NotificationCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  style?: StyleProp<ViewStyle>;
}

export function NotificationCard({
  icon,
  title,
  message,
  action,
  style,
}: NotificationCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card style={[styles.card, style]}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Icon icon={icon} size={22} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      <Button {...action} variant="tinted" size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: 14,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
