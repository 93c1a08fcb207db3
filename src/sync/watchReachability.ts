import NetInfo from '@react-native-community/netinfo';

import { getServerUrl } from '@/api/useServerStore';
import { useConnectionStore } from '@/store/useConnectionStore';

import { refreshAllData } from './refreshAllData';

const PROBE_INTERVAL_MS = 5_000;
const PROBE_TIMEOUT_MS = 5_000;

/** Tracks whether the server is reachable, and refreshes on reconnect. Returns a stop function. */
export function watchReachability(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${getServerUrl()}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    // The defaults would take 75 s to notice a network that drops packets silently.
    reachabilityLongTimeout: PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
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
