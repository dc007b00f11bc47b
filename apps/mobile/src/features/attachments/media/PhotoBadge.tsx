import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

interface PhotoBadgeProps {
  label: string;
  icon?: LucideIcon;
  /** Offsets from the edges of the photo. */
  style: StyleProp<ViewStyle>;
}

export function PhotoBadge({ label, icon, style }: PhotoBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, style]}>
      {icon && <Icon icon={icon} size={10} color="onPhoto" isFilled />}
      <Text variant="caption" color="onPhoto" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
