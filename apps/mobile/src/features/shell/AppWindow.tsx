import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { FONT_ASSETS } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeProvider';

/** Themes the native window and the navigators, and hides the splash screen once fonts load. */
export function AppWindow({ children }: { children: ReactNode }): ReactElement | null {
  const { appearance, errorReporter } = useServices();
  const { scheme, colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app continues with the system fonts.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => appearance.setWindowBackground(colors.background), [appearance, colors]);
  useEffect(() => {
    if (fontError) errorReporter.reportError(fontError);
  }, [errorReporter, fontError]);
  useEffect(() => {
    if (isReady) appearance.hideSplashScreen();
  }, [appearance, isReady]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  if (!isReady) return null;
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
