import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  tinted: { background: 'accentMuted', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onDanger' },
  plain: { background: null, foreground: 'textMuted' },
  plainAccent: { background: null, foreground: 'accent' },
  plainDanger: { background: null, foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

/** A dimmed accent fill would leave its label illegible, so a disabled fill is neutral instead. */
export const DISABLED_FILL_COLORS = { background: 'control', foreground: 'textMuted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasDisabledFill = disabled && BUTTON_COLORS[variant].background !== null;
  const { background, foreground } = hasDisabledFill
    ? DISABLED_FILL_COLORS
    : BUTTON_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      disabledOpacity={hasDisabledFill ? 1 : undefined}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.shape,
          styles[size],
          background ? { backgroundColor: colors[background] } : styles.plain,
        ]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon icon={icon} size={isLarge ? 20 : 16} color={foreground} />}
          <Text
            variant={isLarge ? 'bodyStrong' : 'label'}
            color={foreground}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  shape: { borderRadius: RADIUS.full, justifyContent: 'center' },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.sm },
  small: { minHeight: 36, paddingHorizontal: 14, paddingVertical: SPACING.xs },
  plain: { minHeight: MIN_TOUCH_SIZE },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
