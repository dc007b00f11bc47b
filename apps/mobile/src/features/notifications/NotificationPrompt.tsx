import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { NotificationCard } from './NotificationCard';
import { useNotificationPermission } from './useNotificationPermission';

interface NotificationPromptProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Explains the permission before the system prompt, which iOS shows only once. */
export function NotificationPrompt({
  message,
  style,
}: NotificationPromptProps): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined') return null;
  return (
    <NotificationCard
      icon={Bell}
      title="Don’t miss the moment"
      message={message}
      action={{
        label: 'Turn on',
        accessibilityLabel: 'Turn on notifications',
        onPress: requestPermission,
      }}
      style={style}
    />
  );
}
