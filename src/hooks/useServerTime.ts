import { useEffect, useState } from 'react';

import { getServerTime, useSnapshotStore } from '@/store/useSnapshotStore';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const updateTime = (): void => setServerTime(getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    // A full refresh corrects the clock offset, and follows each return to the foreground.
    const unsubscribe = useSnapshotStore.subscribe((state, previousState) => {
      if (state.asOf !== previousState.asOf) updateTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return serverTime;
}
