import { queryOptions } from '@tanstack/react-query';

import { createBridgeCode, getBridge, type HomeBridge } from './generated';

import { queryClient } from './queryClient';

const BRIDGE_CODE_KEY = 'bridgeCode';
/** No live event says that a bridge has gone silent. Each event restarts this interval. */
const BRIDGE_POLL_INTERVAL_MS = 10_000;
const BRIDGE_CODE_CACHE_TIME_MS = 10 * 60_000;

function getBridgeKey(homeId: string): string[] {
  return ['bridge', homeId];
}

/** Returns `state`, or the cached state of the same home if that is newer. */
function selectNewerState(state: HomeBridge): HomeBridge {
  const cachedState = queryClient.getQueryData<HomeBridge>(getBridgeKey(state.homeId));
  return cachedState && Date.parse(cachedState.asOf) > Date.parse(state.asOf) ? cachedState : state;
}

export function getBridgeQuery(homeId: string) {
  return queryOptions({
    queryKey: getBridgeKey(homeId),
    queryFn: async () => selectNewerState((await getBridge({ path: { homeId } })).data),
    // Without data, a poll would replace the error on screen with the skeleton.
    refetchInterval: ({ state }) => state.data !== undefined && BRIDGE_POLL_INTERVAL_MS,
  });
}

export function applyHomeBridge(state: HomeBridge): void {
  queryClient.setQueryData(getBridgeKey(state.homeId), selectNewerState(state));
}

/**
 * Each request voids the previous code, which the user may have shared. So the code is cached until
 * the bridge's `connectedAt` changes, and only `refetch` replaces it.
 */
export function getBridgeCodeQuery(homeId: string, connectedAt: string | undefined) {
  return queryOptions({
    queryKey: [BRIDGE_CODE_KEY, homeId, connectedAt],
    queryFn: async () => (await createBridgeCode({ path: { homeId } })).data,
    staleTime: 'static',
    gcTime: BRIDGE_CODE_CACHE_TIME_MS,
  });
}

export function removeCachedBridgeCodes(homeId: string): void {
  queryClient.removeQueries({ queryKey: [BRIDGE_CODE_KEY, homeId] });
}
