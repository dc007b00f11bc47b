import type { CapsuleColor } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Envelope } from '../../../components/envelope/Envelope';
import { CAPSULE_PALETTES, GRADIENT_OPACITY, withOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { useEnvelopeWidth } from '../useEnvelopeWidth';

const ENVELOPE_WIDTH = 200;

interface LetterCoverProps {
  color: CapsuleColor;
  height: number;
}

/** The cover of a capsule without photos or videos: its open envelope, behind the page. */
export function LetterCover({ color, height }: LetterCoverProps): ReactElement {
  const { scheme } = useTheme();
  const envelopeWidth = useEnvelopeWidth(ENVELOPE_WIDTH);
  const backgroundColor = withOpacity(CAPSULE_PALETTES[color].body, GRADIENT_OPACITY[scheme]);
  return (
    <View style={[styles.cover, { height, backgroundColor }]}>
      <Envelope color={color} status="open" width={envelopeWidth} tiltDegrees={-4} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
});
