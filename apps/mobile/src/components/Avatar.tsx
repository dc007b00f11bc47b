import type { User } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitial } from '../formatting/names';
import { getUserPalette, NEUTRAL_PALETTES } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES } from '../theme/typography';

export type AvatarUser = Pick<User, 'id' | 'displayName'>;

interface AvatarProps {
  /** Null for a deleted account. */
  user: AvatarUser | null;
  size?: number;
}

export function Avatar({ user, size = 44 }: AvatarProps): ReactElement {
  const { scheme } = useTheme();
  const palette = user ? getUserPalette(user.id) : NEUTRAL_PALETTES[scheme];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: palette.flap }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: palette.seal, fontSize: size * 0.44 }]}
      >
        {user ? getInitial(user.displayName) : '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONT_FAMILIES.serifStrong, includeFontPadding: false },
});
