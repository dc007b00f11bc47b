import type { Capsule } from '@capsule/contract';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { navigateBack } from '../../shell/navigation';
import { ExportButton } from './ExportButton';
import { StarButton } from './StarButton';

export const HEADER_HEIGHT = 60;
const FADE_TIMING = { duration: 160 };

interface OpenedHeaderProps {
  capsule: Capsule;
  hasGallery: boolean;
  /** The page has scrolled up to the header. */
  isCollapsed: boolean;
  onOptionsPress?: () => void;
}

/** Floats over the cover, and becomes an opaque title bar once the page reaches it. */
export function OpenedHeader({
  capsule,
  hasGallery,
  isCollapsed,
  onOptionsPress,
}: OpenedHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const isOverPhoto = hasGallery && !isCollapsed;
  const variant = isOverPhoto ? 'overlay' : 'muted';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, FADE_TIMING),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isOverPhoto && isScreenFocused && <StatusBar style="light" />}
      <Animated.View style={[styles.background, fadeStyle]} />
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          variant={variant}
          accessibilityLabel="Back"
          onPress={navigateBack}
        />
        <Animated.View style={[styles.title, fadeStyle]}>
          {isCollapsed && (
            <Text variant="bodyStrong" align="center" numberOfLines={1}>
              {capsule.title}
            </Text>
          )}
        </Animated.View>
        {onOptionsPress && !isCollapsed && (
          <IconButton
            icon={Ellipsis}
            variant={variant}
            accessibilityLabel="More options"
            onPress={onOptionsPress}
          />
        )}
        {!isCollapsed && <ExportButton capsuleId={capsule.id} variant={variant} />}
        <StarButton capsule={capsule} variant={variant} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN - 2,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm, pointerEvents: 'none' },
}));
