import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

interface CacheDefinition<State, Cached> {
  /** The AsyncStorage key. */
  name: string;
  /** Increment it when a field changes meaning. `schema` detects a change of shape. */
  version: number;
  schema: ZodType<Cached>;
  partialize: (state: State) => Cached;
}

/**
 * Returns `persist` options for a copy of server data. An entry of another version or shape is
 * discarded. `restoreSession` triggers the hydration.
 */
export function createCacheOptions<State, Cached>({
  schema,
  ...options
}: CacheDefinition<State, Cached>): PersistOptions<State, Cached | null> {
  return {
    ...options,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    migrate: () => null,
    merge: (cached, state) => ({ ...state, ...schema.safeParse(cached).data }),
  };
}
