import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getServices } from '@/services/services';

interface ServerState {
  /** The server that the user chose, or null for the build's default. */
  chosenUrl: string | null;
}

/** `restoreSession` triggers the hydration, and only `switchServer` writes. */
export const useServerStore = create<ServerState>()(
  persist((): ServerState => ({ chosenUrl: null }), {
    name: 'tepore.server',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Normalized like a typed address, so that a link to the default server compares equal. */
export function getDefaultServerUrl(): string {
  return new URL(getServices().apiUrl).href.replace(/\/+$/, '');
}

export function selectServerUrl({ chosenUrl }: ServerState): string {
  return chosenUrl ?? getDefaultServerUrl();
}

export function getServerUrl(): string {
  return selectServerUrl(useServerStore.getState());
}
