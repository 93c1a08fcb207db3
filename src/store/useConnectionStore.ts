import { create } from 'zustand';

import type { RequestError } from '@/api/RequestError';

interface ConnectionState {
  /** False while NetInfo reports no network, or no answer from the health route. */
  isServerReachable: boolean;
  isSocketConnected: boolean;
  /** Why the latest refresh of the snapshot failed, or null if it succeeded. */
  refreshError: RequestError | null;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  isServerReachable: true,
  isSocketConnected: false,
  refreshError: null,
}));
