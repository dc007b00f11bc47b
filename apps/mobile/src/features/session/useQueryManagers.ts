import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/** Feeds the device's connection and foreground state to TanStack Query. */
export function useQueryManagers(): void {
  const { network } = useServices();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      setFocused(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [network]);
}
