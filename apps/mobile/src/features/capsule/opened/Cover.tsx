import type { CapsuleColor } from '@capsule/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAPSULE_PALETTES, GRADIENT_OPACITY, mixColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';

/** The color extends this far above the cover, where iOS reveals it during overscroll. */
const OVERSCROLL_HEIGHT = 600;

interface CoverProps {
  color: CapsuleColor;
  height: number;
  children: ReactNode;
}

/** The area above the page, in the capsule's color. It holds the gallery or the open envelope. */
export function Cover({ color, height, children }: CoverProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { body } = CAPSULE_PALETTES[color];
  const backgroundColor = mixColors(colors.background, body, GRADIENT_OPACITY[scheme]);
  return (
    <View style={[styles.cover, { height: height + OVERSCROLL_HEIGHT, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', marginTop: -OVERSCROLL_HEIGHT, overflow: 'hidden' },
});
