import type { CapsuleColor } from '@capsule/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Envelope, type EnvelopeStatus } from '../../components/envelope/Envelope';
import { Text } from '../../components/Text';
import { MIN_ROW_LAYOUT_WIDTH, useLayoutWidth } from '../../components/useLayoutWidth';
import { SPACING } from '../../theme/metrics';

export const THUMBNAIL_WIDTH = 60;

interface EnvelopeRowContentProps {
  color: CapsuleColor;
  status: Exclude<EnvelopeStatus, 'open'>;
  initial?: string;
  /** Replaces the envelope thumbnail. */
  leading?: ReactNode;
  title: string;
  subtitle: string;
  hasError?: boolean;
  trailing?: ReactNode;
}

export function EnvelopeRowContent({
  color,
  status,
  initial,
  leading,
  title,
  subtitle,
  hasError = false,
  trailing,
}: EnvelopeRowContentProps): ReactElement {
  const isStacked = useLayoutWidth() < MIN_ROW_LAYOUT_WIDTH;
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {leading ?? (
        <Envelope color={color} status={status} initial={initial} width={THUMBNAIL_WIDTH} />
      )}
      {isStacked && trailing}
      <View style={isStacked ? styles.stackedTexts : styles.texts}>
        <Text
          variant="subheading"
          align="left"
          color={status === 'cancelled' ? 'textMuted' : 'text'}
          numberOfLines={2}
        >
          {title}
        </Text>
        <Text variant="caption" color={hasError ? 'danger' : 'textMuted'} numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {!isStacked && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stackedTexts: { width: '100%' },
  texts: { flex: 1, gap: 1 },
});
