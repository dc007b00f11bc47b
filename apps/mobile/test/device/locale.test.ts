import { getCalendars, getLocales } from 'expo-localization';

import { localeService } from '../../src/device/locale';

jest.mock('expo-localization');

it.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('treats the measurement system %p as %s', (measurementSystem, expectedSystem) => {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag: 'en-GB', measurementSystem }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock: true }]);

  expect(localeService.getPreferences().measurementSystem).toBe(expectedSystem);
});
