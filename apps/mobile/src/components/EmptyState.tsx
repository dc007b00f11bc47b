import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  icon?: LucideIcon;
  action?: Omit<ButtonProps, 'style' | 'size'>;
}

export function EmptyState({
  title,
  message,
  illustration,
  icon,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={34} color="accent" />
        </View>
      )}
      <Text variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingBottom: 48,
  },
  illustration: { marginBottom: SPACING.xxxl },
  iconCircle: {
    width: 84,
    height: 84,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { width: '100%', maxWidth: 310 },
  action: { marginTop: SPACING.lg, minWidth: 180 },
}));
