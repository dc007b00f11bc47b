import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DISABLED_FILL_COLORS } from './Button';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const VARIANT_COLORS = {
  muted: { background: 'control', foreground: 'text' },
  primary: { background: 'accent', foreground: 'onAccent' },
  plain: { background: null, foreground: 'textMuted' },
  overlay: { background: 'scrim', foreground: 'onPhoto' },
} as const;

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  /** Diameter of the visible circle. The touch target is at least `MIN_TOUCH_SIZE`. */
  size?: number;
  iconColor?: ColorName;
  isFilled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  variant = 'muted',
  size = 40,
  iconColor,
  isFilled,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasDisabledFill = disabled && variant === 'primary';
  const { background, foreground } = hasDisabledFill
    ? DISABLED_FILL_COLORS
    : VARIANT_COLORS[variant];
  const iconSize = Math.min(28, Math.round(size * 0.54));
  return (
    <PressableScale
      pressedScale={0.9}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      disabledOpacity={hasDisabledFill ? 1 : undefined}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          background && { backgroundColor: colors[background] },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          <Icon icon={icon} size={iconSize} color={iconColor ?? foreground} isFilled={isFilled} />
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
