import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => secureTokenStorage.writeToken('token'));

test('a written token is read back', async () => {
  expect(await secureTokenStorage.readToken()).toBe('token');
});

test('a cleared token reads as null', async () => {
  await secureTokenStorage.clearToken();
  expect(await secureTokenStorage.readToken()).toBeNull();
});

test('the token is written so that a locked phone can read it', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
