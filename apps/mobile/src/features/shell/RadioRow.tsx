import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../../components/PressableScale';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  label,
  description,
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  return (
    <PressableScale
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onSelect}
      pressedScale={0.99}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant={description ? 'bodyStrong' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
