import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '../services/system';

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createAppearanceService(): AppearanceService {
  void SplashScreen.preventAutoHideAsync();
  SplashScreen.setOptions({ fade: true, duration: 200 });

  return {
    setPreference: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    setWindowBackground: (color) => void SystemUI.setBackgroundColorAsync(color),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
