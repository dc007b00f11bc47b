import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function LargeHeader({ title, trailing }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  trailing: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 6, marginEnd: -2 },
});
