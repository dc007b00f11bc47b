import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { CREATE_STEPS, type CreateStep } from './steps';

export function StepIndicator({ step }: { step: CreateStep }): ReactElement {
  const styles = useStyles();
  const currentIndex = CREATE_STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Step ${currentIndex + 1} of ${CREATE_STEPS.length}`}
      style={styles.row}
    >
      {CREATE_STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.segment,
            index <= currentIndex && styles.reached,
            name === step && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: {
    width: 12,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderStrong,
  },
  reached: { backgroundColor: colors.accent },
  current: { width: 26 },
}));
