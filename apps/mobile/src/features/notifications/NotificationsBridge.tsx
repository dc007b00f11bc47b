import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { capsuleKeys } from '../../api/capsuleCache';
import { useServices } from '../../services/ServicesContext';
import { usePushTokenRegistration } from './usePushTokenRegistration';

/**
 * Connects notifications to the query cache and the router. Mount it only for a signed-in user:
 * the service holds an earlier tap until then, so the capsule opens after sign-in.
 */
export function NotificationsBridge(): null {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  usePushTokenRegistration();

  useEffect(() => {
    function invalidateCapsule(capsuleId: string): void {
      void queryClient.invalidateQueries({ queryKey: capsuleKeys.lists });
      void queryClient.invalidateQueries({ queryKey: capsuleKeys.detail(capsuleId) });
    }

    const unsubscribeFromArrivals = notifications.subscribeToArrivals(({ capsuleId }) =>
      invalidateCapsule(capsuleId),
    );
    const unsubscribeFromTaps = notifications.subscribeToTaps(({ capsuleId }) => {
      invalidateCapsule(capsuleId);
      router.navigate(`/capsule/${capsuleId}`);
    });
    return () => {
      unsubscribeFromArrivals();
      unsubscribeFromTaps();
    };
  }, [notifications, queryClient]);

  return null;
}
