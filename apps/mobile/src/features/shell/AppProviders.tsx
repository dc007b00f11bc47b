import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../../components/ToastProvider';
import type { Services } from '../../services/Services';
import { ServicesContext } from '../../services/ServicesContext';
import { SessionProvider } from '../session/SessionProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { AppWindow } from './AppWindow';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppearanceProvider>
              <ToastProvider>
                <SessionProvider>
                  <AppWindow>{children}</AppWindow>
                </SessionProvider>
              </ToastProvider>
            </AppearanceProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
