import NetInfo from '@react-native-community/netinfo';

import { getServerUrl } from '@/api/useServerStore';
import { useConnectionStore } from '@/store/useConnectionStore';

import { refreshAllData } from './refreshAllData';

/** Tracks whether the server is reachable, and refreshes on reconnect. Returns a stop function. */
export function watchReachability(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${getServerUrl()}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    // Android's own check probes the internet, which says nothing about this server.
    useNativeReachability: false,
  });

  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until the first check has finished.
    const isServerReachable = isConnected !== false && isInternetReachable !== false;
    if (isServerReachable === useConnectionStore.getState().isServerReachable) return;
    useConnectionStore.setState({ isServerReachable });
    if (isServerReachable) void refreshAllData();
  });
}
