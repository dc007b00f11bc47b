import type { PushTokenRequest } from '@capsule/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../../api/ApiContext';
import { useServices } from '../../services/ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';

const MAX_RETRY_COUNT = 5;

/**
 * Keeps the session's push token in step with the device. Without the permission the token is
 * deleted, which makes the server send email instead.
 *
 * It is a query because a query runs again when its key changes, is retried on reconnection and
 * in the foreground until it succeeds, and is aborted at sign-out.
 */
export function usePushTokenRegistration(): void {
  const api = useApi();
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const [rotatedToken, setRotatedToken] = useState<PushTokenRequest | null>(null);

  useEffect(() => notifications.subscribeToTokenChanges(setRotatedToken), [notifications]);

  useQuery({
    queryKey: ['pushTokenRegistration', permission, rotatedToken],
    queryFn: async ({ signal }) => {
      if (permission === 'granted') {
        const token = rotatedToken ?? (await notifications.getPushToken());
        await api.request('POST', '/me/push-tokens', { json: token, signal });
      } else {
        await api.request('DELETE', '/me/push-tokens', { signal });
      }
      return null;
    },
    enabled: permission !== undefined,
    retry: MAX_RETRY_COUNT,
    staleTime: Infinity,
    // A key that recurs, as when the permission is turned off and on, must run again.
    gcTime: 0,
  });
}
