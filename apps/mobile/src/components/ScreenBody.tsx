import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Footer } from './Footer';
import { useScreenBodyStyles } from './screenBodyStyles';
import { useBottomPadding } from './useBottomPadding';
import { useScrollOverflow } from './useScrollOverflow';

interface ScreenBodyProps extends ScrollViewProps {
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isInsideTabs?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScreenBody({
  footer,
  isInsideTabs = false,
  contentStyle,
  ...scrollViewProps
}: ScreenBodyProps): ReactElement {
  const styles = useScreenBodyStyles();
  const { isOverflowing, measurementProps } = useScrollOverflow();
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
        {...measurementProps}
        {...scrollViewProps}
      />
      {footer && (
        <Footer hasDivider={isOverflowing} style={{ paddingBottom: bottomPadding }}>
          {footer}
        </Footer>
      )}
    </>
  );
}
