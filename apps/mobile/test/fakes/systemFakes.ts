import type { Coordinates } from '../../src/services/location';
import type {
  AppearancePreference,
  AppearanceService,
  ErrorReporter,
  HapticEffect,
  HapticsService,
  LinkingService,
  LocalePreferences,
  LocaleService,
  SharingService,
} from '../../src/services/system';

export class FakeAppearanceService implements AppearanceService {
  preference: AppearancePreference = 'system';
  windowBackground: string | null = null;
  isSplashScreenHidden = false;

  setPreference(preference: AppearancePreference): void {
    this.preference = preference;
  }

  setWindowBackground(color: string): void {
    this.windowBackground = color;
  }

  hideSplashScreen(): void {
    this.isSplashScreenHidden = true;
  }
}

export class FakeHapticsService implements HapticsService {
  readonly effects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}

export class FakeLocaleService implements LocaleService {
  preferences: LocalePreferences = {
    languageTag: 'en-US',
    uses24HourClock: false,
    temperatureUnit: 'celsius',
    measurementSystem: 'metric',
  };

  getPreferences(): LocalePreferences {
    return this.preferences;
  }
}

export class FakeLinkingService implements LinkingService {
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  readonly openedMaps: { label: string; coordinates: Coordinates | null }[] = [];

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openMap(label: string, coordinates: Coordinates | null): Promise<void> {
    this.openedMaps.push({ label, coordinates });
  }
}

export class FakeSharingService implements SharingService {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { uri: string; mimeType: string | null }[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(uri: string, mimeType: string | null): Promise<void> {
    this.sharedFiles.push({ uri, mimeType });
  }
}

export class FakeErrorReporter implements ErrorReporter {
  readonly errors: unknown[] = [];
  userId: string | null = null;

  reportError(error: unknown): void {
    this.errors.push(error);
  }

  setUserId(userId: string | null): void {
    this.userId = userId;
  }
}
