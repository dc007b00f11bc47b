import type { KeyValueStorage, TokenStore } from '@capsule/mobile/src/services/storage';

import { APP_KEY_PREFIX, SESSION_TOKEN_KEY } from '../../deviceStorage';

export const storage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(APP_KEY_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(APP_KEY_PREFIX + key, value),
  remove: (key) => localStorage.removeItem(APP_KEY_PREFIX + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(APP_KEY_PREFIX))
      .map((key) => key.slice(APP_KEY_PREFIX.length)),
};

export const tokenStore: TokenStore = {
  getToken: () => Promise.resolve(localStorage.getItem(SESSION_TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(SESSION_TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(SESSION_TOKEN_KEY)),
};
