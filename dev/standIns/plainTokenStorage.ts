import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/TokenStorage';

const TOKEN_KEY = 'tepore.dev.token';

/** Stands in for the keychain. In a browser the token lies in localStorage, unencrypted. */
export const plainTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clearToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
