import { type } from 'arktype';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { createRequiredContext } from '../../services/createRequiredContext';
import { useServices } from '../../services/ServicesContext';
import type { AppearancePreference } from '../../services/system';
import { PersistedValue } from '../../storage/PersistedValue';
import { ThemeProvider } from '../../theme/ThemeProvider';

const StoredPreference = type("'system' | 'light' | 'dark'");

interface AppearanceSetting {
  preference: AppearancePreference;
  changePreference: (preference: AppearancePreference) => void;
}

const [AppearanceContext, useAppearance] =
  createRequiredContext<AppearanceSetting>('AppearanceContext');
export { useAppearance };

/** The preference belongs to the device, so it outlasts a sign-out. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage, appearance } = useServices();
  const [storedPreference] = useState(
    () => new PersistedValue<AppearancePreference>(storage, 'appearance', StoredPreference),
  );
  const [preference, setPreference] = useState(() => storedPreference.read() ?? 'system');

  useEffect(() => appearance.setPreference(preference), [appearance, preference]);

  const setting = useMemo<AppearanceSetting>(
    () => ({
      preference,
      changePreference: (nextPreference) => {
        setPreference(nextPreference);
        storedPreference.write(nextPreference);
      },
    }),
    [preference, storedPreference],
  );

  return (
    <AppearanceContext value={setting}>
      <ThemeProvider preference={preference}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}
