import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const INDICATOR_SPRING = { damping: 34, stiffness: 380, mass: 0.8 };

/** The segments share one row, so larger labels would not fit. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  /** When set, the segment shows a dot and screen readers read this text as its hint. */
  badgeHint?: string;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, INDICATOR_SPRING));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${indicatorIndex.get() * 100}%` }],
  }));

  return (
    <View role="tablist" accessibilityLabel={accessibilityLabel} style={styles.track}>
      <Animated.View
        style={[styles.indicatorFrame, { width: `${100 / options.length}%` }, indicatorStyle]}
      >
        <View style={styles.indicator} />
      </Animated.View>
      {options.map((option) => (
        <PressableScale
          key={option.value}
          role="tab"
          accessibilityLabel={option.label}
          accessibilityHint={option.badgeHint}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={option.value === value ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {option.label}
          </Text>
          {option.badgeHint ? <View style={styles.badge} /> : null}
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  indicatorFrame: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: 3 },
  indicator: {
    flex: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 1px 3px rgba(34, 27, 22, 0.12)',
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    flexDirection: 'row',
    gap: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1, fontSize: 15 },
  badge: { width: 7, height: 7, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
