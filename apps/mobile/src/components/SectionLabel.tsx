import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  trailingText?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, trailingText, style }: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {trailingText ? (
        <Text variant="caption" color="textMuted">
          {trailingText}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
