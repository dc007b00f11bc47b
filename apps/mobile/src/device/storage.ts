import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, TokenStore } from '../services/storage';

const TOKEN_KEY = 'sessionToken';

/** Readable when iOS launches the app on a locked phone, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createKeyValueStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: 'capsule' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}

/**
 * On iOS the token outlives a reinstallation and MMKV does not. The account entry in MMKV is
 * therefore the installation marker: SessionStore revokes a token that it finds without one.
 */
export const tokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
