import { useConnectionStore } from '@/store/useConnectionStore';

/** False while the app can show only cached data. A socket that is down alone does not count. */
export function useIsConnected(): boolean {
  return useConnectionStore(
    ({ isServerReachable, refreshError, isRefreshOverdue }) =>
      isServerReachable && refreshError === null && !isRefreshOverdue,
  );
}
