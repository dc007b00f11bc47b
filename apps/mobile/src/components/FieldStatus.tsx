import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldStatusProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  isLoading?: boolean;
}

export function FieldStatus({
  label,
  icon,
  color = 'textMuted',
  isLoading = false,
}: FieldStatusProps): ReactElement {
  const { colors } = useTheme();
  if (isLoading) return <ActivityIndicator accessibilityLabel={label} color={colors.textMuted} />;
  return (
    <View style={styles.status}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="footnote" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
