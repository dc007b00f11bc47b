import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../formatting/units';
import { SPACING } from '../../../theme/metrics';

const NEAR_LIMIT_RATIO = 0.85;

interface LengthStatusProps {
  fieldName: 'title' | 'note';
  length: number;
  maxLength: number;
  error: string | null;
}

export function isNearLimit(length: number, maxLength: number): boolean {
  return length >= maxLength * NEAR_LIMIT_RATIO;
}

/** Shows `error` if there is one, and otherwise the remaining character count. */
export function LengthStatus({
  fieldName,
  length,
  maxLength,
  error,
}: LengthStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      {error === null ? (
        <Text variant="caption" color="textMuted">
          {formatCount(maxLength - length, 'character')} left in your {fieldName}
        </Text>
      ) : (
        <ErrorText message={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { paddingBottom: SPACING.sm } });
