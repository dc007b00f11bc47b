import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ListRowProps {
  label: string;
  icon?: LucideIcon;
  value?: string;
  description?: string;

  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

export function ListRow({
  label,
  icon,
  value,
  description,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isLoading = false,
  disabled = false,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <View style={styles.shrinkable}>
          <Text color={color}>{label}</Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            color="textMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.shrinkable}
          >
            {value}
          </Text>
        ) : null}
      </View>

      {isLoading && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {hasChevron && !isLoading && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      accessibilityLabel={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      pressedScale={0.99}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // The value wraps below the label when both do not fit one line.
  texts: {
    flex: 1,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { flexShrink: 1 },
});
