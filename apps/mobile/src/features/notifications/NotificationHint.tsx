import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { NotificationCard } from './NotificationCard';
import { NotificationPrompt } from './NotificationPrompt';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing while notifications are on. */
export function NotificationHint({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { permission, openSettings } = useNotificationPermission();
  if (permission !== 'denied') {
    return <NotificationPrompt message="Hear when a capsule arrives or is ready." style={style} />;
  }
  return (
    <NotificationCard
      icon={BellOff}
      title="Notifications are off"
      message="We’ll email you when a capsule is ready."
      action={{
        label: 'Settings',
        accessibilityLabel: 'Open notification settings',
        onPress: openSettings,
      }}
      style={style}
    />
  );
}
