import type { ZodType } from 'zod';
import type { PersistOptions, PersistStorage } from 'zustand/middleware';

import { createJsonStorage } from './cacheStorage';

interface CacheDefinition<State, Cached> {
  /** The AsyncStorage key. */
  name: string;
  /** Increment it when a field changes meaning. `schema` detects a change of shape. */
  version: number;
  schema: ZodType<Cached>;
  partialize: (state: State) => Cached;
  storage?: PersistStorage<Cached | null>;
}

/**
 * Returns `persist` options for a copy of server data. An entry of another version or shape is
 * discarded. `restoreSession` triggers the hydration.
 */
export function createCacheOptions<State, Cached>({
  schema,
  storage = createJsonStorage(),
  ...options
}: CacheDefinition<State, Cached>): PersistOptions<State, Cached | null> {
  return {
    ...options,
    storage,
    skipHydration: true,
    migrate: () => null,
    merge: (cached, state) => ({ ...state, ...schema.safeParse(cached).data }),
  };
}
