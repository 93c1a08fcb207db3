import { create } from 'zustand';

import type { RequestError } from '@/api/RequestError';

interface ConnectionState {
  /** False while NetInfo reports no network, or no answer from the health route. */
  isServerReachable: boolean;
  isSocketConnected: boolean;
  /** Why the latest refresh of the snapshot failed, or null if it succeeded. */
  refreshError: RequestError | null;
  /** True while an old snapshot is shown because its refresh is slow. */
  isRefreshOverdue: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  isServerReachable: true,
  isSocketConnected: false,
  refreshError: null,
  isRefreshOverdue: false,
}));
