import type { CapsuleColor } from '@capsule/contract';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { CapsuleGradient } from './CapsuleGradient';

interface CardProps extends ViewProps {
  capsuleColor?: CapsuleColor;
}

export function Card({ capsuleColor, style, children, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {capsuleColor && <CapsuleGradient color={capsuleColor} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
