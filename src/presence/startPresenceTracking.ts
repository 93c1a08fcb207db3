import { AppState } from 'react-native';

import type { Home } from '@/api/generated';
import type { ReportedPresence } from '@/services/LocationService';
import { getServices } from '@/services/services';
import { restoreSession } from '@/session/restoreSession';
import { useConnectionStore } from '@/store/useConnectionStore';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { findParticipant } from './participation';
import { deliverPresence, sendUnsentPresence } from './presenceReports';
import { syncGeofences } from './syncGeofences';

function isSignedIn(): boolean {
  return useSessionStore.getState().status === 'signedIn';
}

async function handlePresence(homeId: string, presence: ReportedPresence): Promise<void> {
  await restoreSession();
  if (isSignedIn()) await deliverPresence(homeId, presence);
  // The response may carry a moved pin, which must be registered before the OS suspends the app.
  await syncGeofences({ forceReport: false });
}

async function refreshPresence(): Promise<void> {
  await restoreSession();
  await syncGeofences({ forceReport: true });
  await sendUnsentPresence();
}

async function handleBackgroundRefresh(): Promise<void> {
  await restoreSession();
  await refreshSnapshot();
  await refreshPresence();
}

function countUnknownPresences(homes: Home[]): number {
  const { sessionId } = useSessionStore.getState();
  return homes.filter((home) => findParticipant(home, sessionId)?.presence === 'unknown').length;
}

function subscribeToStores(): (() => void)[] {
  return [
    useSessionStore.subscribe(({ status }, previous) => {
      if (status === previous.status || status === 'restoring') return;
      if (status === 'signedOut') usePresenceStore.setState(usePresenceStore.getInitialState());
      void refreshPresence();
    }),
    useSnapshotStore.subscribe(({ homes }, previous) => {
      if (homes === previous.homes || !isSignedIn()) return;
      const wasPresenceReset = countUnknownPresences(homes) > countUnknownPresences(previous.homes);
      void syncGeofences({ forceReport: wasPresenceReset || previous.asOf === null });
    }),
    useConnectionStore.subscribe(({ isServerReachable }, previous) => {
      if (isServerReachable && !previous.isServerReachable) void refreshPresence();
    }),
  ];
}

/**
 * Keeps the server informed of this phone's presence. Call it from the entry module, not from a
 * component: the OS delivers geofence events without mounting one. Returns a stop function.
 */
export function startPresenceTracking(): () => void {
  getServices().location.setHandlers({
    onPresence: handlePresence,
    onBackgroundRefresh: handleBackgroundRefresh,
  });
  const storeSubscriptions = subscribeToStores();
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshPresence();
  });

  return () => {
    storeSubscriptions.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
  };
}
