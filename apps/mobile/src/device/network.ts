import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/system';

/**
 * Reports offline only when the phone has no network at all. Queries pause while offline, so
 * internet reachability would block a server on a LAN. A server outage fails requests instead,
 * and those are retried.
 */
export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(({ type }) =>
        listener(type !== NetInfoStateType.none),
      );
      // iOS sends no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
