import type { Coordinates } from './location';
import type { Unsubscribe } from './results';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, possibly asynchronously, and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface AppearanceService {
  /** Applies the preference to native views: dialogs, pickers and the keyboard. */
  setPreference(preference: AppearancePreference): void;
  setWindowBackground(color: string): void;
  hideSplashScreen(): void;
}

export type HapticEffect = 'selection' | 'light' | 'heavy' | 'success';

export interface HapticsService {
  play(effect: HapticEffect): void;
}

export interface LocalePreferences {
  languageTag: string;
  uses24HourClock: boolean;
  temperatureUnit: 'celsius' | 'fahrenheit';
  measurementSystem: 'metric' | 'imperial';
}

export interface LocaleService {
  getPreferences(): LocalePreferences;
}

export interface LinkingService {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  openMap(label: string, coordinates: Coordinates | null): Promise<void>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Presents the system sheet that opens, saves or sends a local file. */
  shareFile(uri: string, mimeType: string | null): Promise<void>;
}

export interface ErrorReporter {
  reportError(error: unknown): void;
  setUserId(userId: string | null): void;
}
