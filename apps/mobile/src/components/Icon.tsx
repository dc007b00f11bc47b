import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { ICON_STROKE_WIDTH } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** A color value outside the theme. Overrides `color`. */
  tint?: string;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  tint,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = tint ?? colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}
