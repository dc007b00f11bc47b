import * as SecureStore from 'expo-secure-store';

import { createKeyValueStorage, tokenStore } from '../../src/device/storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));
// react-native-mmkv uses its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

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
