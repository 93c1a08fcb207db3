import { useState } from 'react';

import { refreshAllData } from '@/sync/refreshAllData';

interface PullToRefresh {
  /** True only during a refresh that the user asked for. */
  refreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refreshAllData().then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
