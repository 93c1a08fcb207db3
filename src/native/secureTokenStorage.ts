import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/TokenStorage';

const TOKEN_KEY = 'tepore.sessionToken';

// With the default, a read throws while the phone is locked, which is when a geofence task runs.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
