import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '../../services/notifications';
import { useServices } from '../../services/ServicesContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt. It has an effect only while `permission` is `undetermined`. */
  requestPermission: () => void;
  openSettings: () => void;
}

/** Reads the permission again whenever the app returns to the foreground, as from Settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, linking, errorReporter } = useServices();
  const queryClient = useQueryClient();
  const reportError = (error: unknown): void => errorReporter.reportError(error);

  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const permissionRequest = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
    onError: reportError,
  });

  return {
    permission,
    requestPermission: () => permissionRequest.mutate(),
    openSettings: () => void linking.openSettings().catch(reportError),
  };
}
