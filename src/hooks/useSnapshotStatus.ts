import { useSnapshotStore } from '@/store/useSnapshotStore';

import { useIsConnected } from './useIsConnected';

/** The status is `ready` once a list of homes is available, from the server or the cache. */
export function useSnapshotStatus(): 'loading' | 'error' | 'ready' {
  const isLoaded = useSnapshotStore(({ asOf }) => asOf !== null);
  const isConnected = useIsConnected();
  if (isLoaded) return 'ready';
  return isConnected ? 'loading' : 'error';
}
