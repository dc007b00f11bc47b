import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SPACING } from '../theme/metrics';
import { Footer } from './Footer';
import { useScreenBodyStyles } from './screenBodyStyles';
import { useBottomPadding } from './useBottomPadding';
import { useScrollOverflow } from './useScrollOverflow';

/** Space kept below the caret for the rest of the field and its error message. */
const CARET_CLEARANCE = 48;

interface KeyboardScreenBodyProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  footer?: ReactNode;
  /** Renders the footer as an edge-to-edge toolbar. */
  isFooterBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling body that keeps the focused input and the footer above the keyboard. */
export function KeyboardScreenBody({
  footer,
  isFooterBar = false,
  contentStyle,
  ...scrollViewProps
}: KeyboardScreenBodyProps): ReactElement {
  const styles = useScreenBodyStyles();
  const bottomPadding = useBottomPadding();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the bottom safe area, so that part of the footer may slide behind it.
  const coveredFooterHeight = footer ? bottomPadding - (isFooterBar ? 0 : SPACING.md) : 0;
  const visibleFooterHeight = footer ? footerHeight - coveredFooterHeight : 0;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={visibleFooterHeight + CARET_CLEARANCE}
        extraKeyboardSpace={-coveredFooterHeight}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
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
        <KeyboardStickyView offset={{ opened: coveredFooterHeight }}>
          <Footer
            hasDivider={isFooterBar || isOverflowing}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              isFooterBar ? styles.footerBar : styles.opaqueFooter,
              { paddingBottom: bottomPadding },
            ]}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
