/** expo-secure-store over the iOS keychain, whose items are readable by their accessibility class. */
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlock';

export const keychain = {
  items: new Map<string, { value: string; keychainAccessible?: string }>(),
  lockState: 'unlocked' as 'unlocked' | 'locked' | 'beforeFirstUnlock',
};

export async function getItemAsync(key: string): Promise<string | null> {
  const item = keychain.items.get(key);
  const isReadable =
    keychain.lockState === 'unlocked' ||
    (keychain.lockState === 'locked' &&
      item?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  if (item && !isReadable) throw new Error('User interaction is not allowed.');
  return item?.value ?? null;
}

export async function setItemAsync(
  key: string,
  value: string,
  options?: { keychainAccessible?: string },
): Promise<void> {
  keychain.items.set(key, { value, ...options });
}

export async function deleteItemAsync(key: string): Promise<void> {
  keychain.items.delete(key);
}
