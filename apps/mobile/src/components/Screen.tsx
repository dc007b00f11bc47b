import type { CapsuleColor } from '@capsule/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { CapsuleGradient } from './CapsuleGradient';

interface ScreenProps {
  capsuleColor?: CapsuleColor;
  children: ReactNode;
}

/** Applies the top and side safe-area insets. The body applies the bottom inset. */
export function Screen({ capsuleColor, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {capsuleColor && <CapsuleGradient color={capsuleColor} />}
      {children}
    </View>
  );
}
