import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '../theme/metrics';
import { useScreenBodyStyles } from './screenBodyStyles';
import { useBottomPadding } from './useBottomPadding';

interface ScreenBodyProps extends ScrollViewProps {
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isInsideTabs?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

export function ScreenBody({
  footer,
  isInsideTabs = false,
  contentStyle,
  ...scrollViewProps
}: ScreenBodyProps): ReactElement {
  const styles = useScreenBodyStyles();
  const safeBottomPadding = useBottomPadding();
  const bottomPadding = isInsideTabs ? SPACING.xl : safeBottomPadding;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.lg : bottomPadding },
          contentStyle,
        ]}
        {...scrollViewProps}
      />
      {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </>
  );
}
