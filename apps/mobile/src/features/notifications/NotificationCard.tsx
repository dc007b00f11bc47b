import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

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
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.summary}>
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
  // The button wraps to a second line when the summary would be narrower than its flex basis.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    padding: 14,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
