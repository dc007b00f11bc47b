import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  onPress?: () => void;
  onRemove?: () => void;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  leading,
  onPress,
  onRemove,
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const contentStyle = [
    styles.content,
    Boolean(leading) && styles.contentWithLeading,
    onRemove && styles.removableContent,
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );

  return (
    <View style={styles.chip}>
      <View style={[styles.shape, isSelected && styles.selectedShape]} />
      {onPress ? (
        <PressableScale
          accessibilityLabel={accessibilityLabel}
          aria-selected={isSelected}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {onRemove && (
        <IconButton
          icon={X}
          variant="plain"
          size={28}
          accessibilityLabel={`Remove ${label}`}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
  // The visible shape is inset from the touch target.
  shape: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedShape: { backgroundColor: colors.accentMuted },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 14,
    paddingEnd: 14,
    paddingVertical: SPACING.sm,
  },
  contentWithLeading: { paddingStart: 6 },
  removableContent: { paddingEnd: 0, marginEnd: -6 },
  label: { flexShrink: 1 },
}));
