import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage, type StorageValue } from 'zustand/middleware';

// `persist` serializes a store's whole state on each change. These storages write less often.

export function createJsonStorage<State>(): PersistStorage<State> {
  return createJSONStorage<State>(() => AsyncStorage)!;
}

/** Returns a storage for one entry that writes only the first and last of consecutive changes. */
export function createBatchingStorage<State>(): PersistStorage<State> {
  const storage = createJsonStorage<State>();
  /** Set until the microtask that follows a batch's first change. */
  let latestValue: StorageValue<State> | null = null;

  async function writeBatch(name: string, firstValue: StorageValue<State>): Promise<void> {
    const firstWrite = storage.setItem(name, firstValue);
    await Promise.resolve();
    const lastValue = latestValue ?? firstValue;
    latestValue = null;
    await Promise.all([firstWrite, lastValue !== firstValue && storage.setItem(name, lastValue)]);
  }

  return {
    ...storage,
    setItem(name, value) {
      const isFirst = latestValue === null;
      latestValue = value;
      return isFirst ? writeBatch(name, value) : undefined;
    },
  };
}

/**
 * Returns a storage for one entry that holds back each change for which `isDeferrable` is true,
 * until the next other change or a call of `flush`.
 */
export function createDeferringStorage<State>(
  isDeferrable: (previous: State, next: State) => boolean,
): PersistStorage<State> & { flush: () => void } {
  const storage = createJsonStorage<State>();
  let latestEntry: { name: string; value: StorageValue<State>; isDeferred: boolean } | undefined;

  return {
    ...storage,
    getItem(name) {
      // Hydration replaces the state without a call of `setItem`.
      latestEntry = undefined;
      return storage.getItem(name);
    },
    setItem(name, value) {
      const isDeferred =
        latestEntry !== undefined && isDeferrable(latestEntry.value.state, value.state);
      latestEntry = { name, value, isDeferred };
      return isDeferred ? undefined : storage.setItem(name, value);
    },
    flush() {
      if (!latestEntry?.isDeferred) return;
      latestEntry.isDeferred = false;
      void storage.setItem(latestEntry.name, latestEntry.value);
    },
  };
}
