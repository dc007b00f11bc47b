import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services/Services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
