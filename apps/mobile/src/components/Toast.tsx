import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface ToastProps {
  message: string;
  tone: 'success' | 'error';
}

export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  const content = (
    <View style={[styles.frame, { top: insets.top + SPACING.sm }]}>
      <Animated.View entering={FadeInUp.duration(220)} style={styles.toast}>
        <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color="background" />
        <Text role="alert" variant="label" color="background" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );

  if (Platform.OS !== 'ios') return content;
  // iOS presents modal screens above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(20, 16, 12, 0.24)',
  },
  message: { flexShrink: 1 },
}));
