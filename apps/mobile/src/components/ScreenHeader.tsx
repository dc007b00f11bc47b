import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  onBack?: () => void;
  onClose?: () => void;
  title?: string;
  center?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  onBack,
  onClose,
  title,
  center,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const [trailingWidth, setTrailingWidth] = useState(0);
  // Both sides reserve the same width, which keeps the title centered and clear of the controls.
  const sideStyle = [styles.side, { minWidth: Math.max(MIN_TOUCH_SIZE, trailingWidth) }];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
        {onClose && <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />}
      </View>
      {title ? (
        <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {center}
      <View style={[sideStyle, styles.trailingSide]}>
        <View
          style={styles.trailing}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    // Aligns the 40 pt circle inside a 44 pt target with the screen margin.
    paddingHorizontal: SCREEN_MARGIN - 2,
    paddingVertical: SPACING.sm,
  },
  side: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailingSide: { justifyContent: 'flex-end' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
