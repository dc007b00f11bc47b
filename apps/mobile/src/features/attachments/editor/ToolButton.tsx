import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface ToolButtonProps {
  label: string;
  icon: LucideIcon;
  /** Marks a kind that the draft already has its one attachment of. */
  isAdded?: boolean;
  onPress: () => void;
}

export function ToolButton({ label, icon, isAdded, onPress }: ToolButtonProps): ReactElement {
  const color = isAdded ? 'accent' : 'text';
  return (
    <PressableScale
      accessibilityLabel={label}
      accessibilityHint={isAdded ? 'Already added. Opens it for editing.' : 'Adds an attachment.'}
      pressedScale={0.9}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={23} color={color} />
      <Text variant="micro" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACING.xs,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
  },
});
