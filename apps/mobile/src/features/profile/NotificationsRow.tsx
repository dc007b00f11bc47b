import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import type { NotificationPermission } from '../../services/notifications';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

const STATUS_BY_PERMISSION: Record<
  NotificationPermission,
  { value: string; description?: string }
> = {
  granted: { value: 'On' },
  undetermined: { value: 'Off', description: 'Tap to turn them on.' },
  denied: { value: 'Off', description: 'Turn them on in Settings.' },
};

export function NotificationsRow(): ReactElement {
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  const status = permission && STATUS_BY_PERMISSION[permission];

  return (
    <ListRow
      {...status}
      label="Notifications"
      icon={permission === 'denied' || permission === 'undetermined' ? BellOff : Bell}
      // Settings has no notification switch for an app that has never prompted.
      onPress={permission === 'undetermined' ? requestPermission : openSettings}
    />
  );
}
