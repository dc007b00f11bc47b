import type {
  AppearanceService,
  ErrorReporter,
  HapticsService,
  LinkingService,
  LocaleService,
  SharingService,
} from '@capsule/mobile/src/services/system';

export const appearance: AppearanceService = {
  setPreference(preference) {
    document.documentElement.style.colorScheme = preference === 'system' ? '' : preference;
  },
  setWindowBackground(color) {
    document.body.style.backgroundColor = color;
  },
  hideSplashScreen() {
    document.body.dataset.appState = 'ready';
  },
};

export const haptics: HapticsService = {
  play: (effect) => console.debug(`Haptic effect: ${effect}`),
};

export const locale: LocaleService = {
  getPreferences() {
    const languageTag = new Intl.DateTimeFormat().resolvedOptions().locale;
    const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
    const isUnitedStates = new Intl.Locale(languageTag).region === 'US';
    return {
      languageTag,
      uses24HourClock: !hour12,
      temperatureUnit: isUnitedStates ? 'fahrenheit' : 'celsius',
      measurementSystem: isUnitedStates ? 'imperial' : 'metric',
    };
  },
};

export const linking: LinkingService = {
  openSettings: () =>
    showSystemMessage('A phone opens Settings here. In the preview, use the switches beside it.'),
  openUrl,
  openMap: (label) =>
    openUrl(`https://www.openstreetmap.org/search?query=${encodeURIComponent(label)}`),
};

export const sharing: SharingService = {
  shareText: (text) => showSystemMessage(`A phone opens its share sheet with:\n\n${text}`),
  shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = decodeURIComponent(link.hash.slice(1));
    link.click();
    return Promise.resolve();
  },
};

export const errorReporter: ErrorReporter = {
  reportError: (error) => console.error(error),
  setUserId: (userId) => console.debug(`Error reporter user: ${userId}`),
};

function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

function showSystemMessage(message: string): Promise<void> {
  window.alert(message);
  return Promise.resolve();
}
