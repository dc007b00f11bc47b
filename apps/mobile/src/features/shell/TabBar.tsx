import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Mails from 'lucide-react-native/icons/mails';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

const TAB_BY_ROUTE_NAME: Record<string, { label: string; icon: LucideIcon } | undefined> = {
  index: { label: 'Library', icon: Mails },
  contacts: { label: 'Contacts', icon: UsersRound },
  profile: { label: 'Profile', icon: CircleUserRound },
};

/** Replaces the default tab bar, whose fixed height clips descenders and enlarged text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }): void {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TAB_BY_ROUTE_NAME[route.name];
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <PressableScale
            key={route.key}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            pressedScale={0.92}
            style={styles.tab}
          >
            <Icon icon={tab.icon} size={24} color={color} />
            <Text variant="micro" color={color} numberOfLines={1}>
              {tab.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
