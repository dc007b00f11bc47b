import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

/** Fits the longest label at the default text size. Equal widths space the icons evenly. */
const BUTTON_WIDTH = 49;
/** Keeps all six tools visible, like the system's own toolbars. */
const MAX_LABEL_FONT_SCALE = 1.25;

interface ToolButtonProps {
  label: string;
  icon: LucideIcon;
  /** Marks a kind that the draft already has its one attachment of. */
  isAdded?: boolean;
  onPress: () => void;
}

export function ToolButton({ label, icon, isAdded, onPress }: ToolButtonProps): ReactElement {
  const color = isAdded ? 'accent' : 'text';
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  return (
    <PressableScale
      accessibilityLabel={label}
      accessibilityHint={isAdded ? 'Already added. Opens it for editing.' : 'Adds an attachment.'}
      pressedScale={0.9}
      onPress={onPress}
      style={[styles.button, { width: BUTTON_WIDTH * labelScale }]}
    >
      <Icon icon={icon} size={23} color={color} />
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,

    alignItems: 'center',
    gap: 3,

    paddingTop: 10,
    paddingBottom: SPACING.xs,
  },
});
