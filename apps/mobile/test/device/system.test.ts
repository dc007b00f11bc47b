import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, Linking } from 'react-native';

import { createAppearanceService } from '../../src/device/appearance';
import { hapticsService } from '../../src/device/haptics';
import { linkingService } from '../../src/device/linking';
import { localeService } from '../../src/device/locale';
import { sharingService } from '../../src/device/sharing';
import { createKeyValueStorage, tokenStore } from '../../src/device/storage';
import { describeOnPlatform } from './describeOnPlatform';

jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-splash-screen');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));
// react-native-mmkv uses its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

const LISBON = { lat: 38.7, lng: -9.1 };

describe('storage', () => {
  it('returns a stored string', () => {
    const storage = createKeyValueStorage();

    storage.setString('draft', 'Olá 🎂');

    expect(storage.getString('draft')).toBe('Olá 🎂');
  });

  it('does not list a removed key', () => {
    const storage = createKeyValueStorage();
    storage.setString('draft', 'text');

    storage.remove('draft');

    expect(storage.listKeys()).toEqual([]);
  });

  it('keeps the token out of backups to other phones', async () => {
    await tokenStore.setToken('token-1');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the %s appearance as %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createAppearanceService().setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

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

it('lets the system infer an unknown MIME type', async () => {
  await sharingService.shareFile('file:///a.bin', null);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.bin', { mimeType: undefined });
});

describeOnPlatform('ios', () => {
  it.each([
    [LISBON, 'https://maps.apple.com/?q=A%26B%20%28home%29&ll=38.7,-9.1'],
    [null, 'https://maps.apple.com/?q=A%26B%20%28home%29'],
  ])('opens Apple Maps for the coordinates %j', async (coordinates, expectedUrl) => {
    await linkingService.openMap('A&B (home)', coordinates);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('plays an impact on the Taptic Engine', () => {
    hapticsService.play('heavy');

    expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Heavy);
  });
});

describeOnPlatform('android', () => {
  it.each([
    [LISBON, 'geo:38.7,-9.1?q=38.7,-9.1(A%26B%20%28home%29)'],
    [null, 'geo:0,0?q=A%26B%20%28home%29'],
  ])('opens a geo URI for the coordinates %j', async (coordinates, expectedUrl) => {
    await linkingService.openMap('A&B (home)', coordinates);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('plays haptics as touch feedback', () => {
    hapticsService.play('heavy');

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('long-press');
  });
});
