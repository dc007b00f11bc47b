import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { Footer } from './Footer';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';
import { useScrollOverflow } from './useScrollOverflow';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps {
  /** Called when the user requests dismissal: backdrop, drag, back button or escape gesture. */
  onClose: () => void;
  title?: string;
  titleVariant?: TextVariant;
  isDismissible?: boolean;
  footer?: ReactNode;
  children: ReactNode;
  openProgress: SharedValue<number>;
  isClosing: boolean;
}

export function SheetPanel({
  onClose,
  title,
  titleVariant = 'heading',
  isDismissible = true,
  footer,
  children,
  openProgress,
  isClosing,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const isMotionReduced = useReducedMotion();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    })
    // The offset always resets, because `onClose` may keep the sheet open to ask a question.
    .onFinalize(() => dragOffset.set(withTiming(0, { duration: 320 })));

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openProgress.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? openProgress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    // On Android a Modal is a separate window, outside the app's gesture handler root.
    <GestureHandlerRootView style={[styles.root, isClosing && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.md - bottomPadding}
        style={[styles.frame, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable
          role="button"
          accessibilityLabel="Dismiss"
          disabled={!isDismissible}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[styles.panel, { paddingBottom: bottomPadding }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grabber} />
              {title ? (
                <Text role="heading" variant={titleVariant} align="center" numberOfLines={3}>
                  {title}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...measurementProps}
          >
            {children}
          </ScrollView>
          {footer && <Footer hasDivider={isOverflowing}>{footer}</Footer>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
}));
