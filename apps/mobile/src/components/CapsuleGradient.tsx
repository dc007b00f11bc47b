import type { CapsuleColor } from '@capsule/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CAPSULE_PALETTES, GRADIENT_OPACITY, withOpacity } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

/** Fills its parent with the capsule's body color, fading to transparent toward the bottom. */
export function CapsuleGradient({ color }: { color: CapsuleColor }): ReactElement {
  const { scheme } = useTheme();
  const { body } = CAPSULE_PALETTES[color];
  return (
    <LinearGradient
      colors={[withOpacity(body, GRADIENT_OPACITY[scheme]), withOpacity(body, 0)]}
      locations={[0, 0.7]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
