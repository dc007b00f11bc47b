import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface FormHeadingProps {
  title: string;
  children: ReactNode;
}

export function FormHeading({ title, children }: FormHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="display">{title}</Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginTop: SPACING.sm, marginBottom: SPACING.xxl },
});
