import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '../services/system';

export const localeService: LocaleService = {
  getPreferences() {
    const [{ languageTag, temperatureUnit, measurementSystem }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
    return {
      languageTag,
      uses24HourClock: uses24hourClock ?? false,
      temperatureUnit: temperatureUnit ?? 'celsius',
      measurementSystem: usesMiles ? 'imperial' : 'metric',
    };
  },
};
