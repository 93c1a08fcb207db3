import type { Home } from '@/api/generated';
import type { Geofence, PermissionProblem } from '@/services/LocationService';
import { getServices } from '@/services/services';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { findParticipant, getHomePin, saveParticipation } from './participation';
import { serializeCalls } from './serializeCalls';

/** False until the session and its homes have loaded. An app update can discard the cached homes. */
function isParticipationKnown(): boolean {
  const { status } = useSessionStore.getState();
  if (status === 'restoring') return false;
  return status === 'signedOut' || useSnapshotStore.getState().asOf !== null;
}

function listParticipatingHomes(): Home[] {
  const { sessionId } = useSessionStore.getState();
  return useSnapshotStore.getState().homes.filter((home) => findParticipant(home, sessionId));
}

function listGeofences(homes: Home[]): Geofence[] {
  return homes.flatMap((home) => {
    const pin = getHomePin(home);
    return pin && home.geoEnabled ? [{ homeId: home.id, ...pin, radiusM: home.radiusM }] : [];
  });
}

async function registerGeofences(geofences: Geofence[], forceReport: boolean): Promise<void> {
  const registeredGeofences = JSON.stringify(geofences);
  if (!forceReport && registeredGeofences === usePresenceStore.getState().registeredGeofences)
    return;
  await getServices().location.setGeofences(geofences);
  usePresenceStore.setState({ registeredGeofences });
}

/** A home whose request fails stays in the snapshot as participating, so the next sync retries. */
async function withdrawParticipation(
  homes: Home[],
  permissionProblem: PermissionProblem,
): Promise<void> {
  if (homes.length === 0) return;
  usePresenceStore.setState({ permissionProblem, hasUnseenRevocation: true, unsentPresence: {} });
  await Promise.allSettled(homes.map(({ id }) => saveParticipation(id, false)));
}

/**
 * Makes the OS monitor exactly the homes in which this phone participates, or turns participation
 * off if it cannot. `forceReport` registers unchanged geofences again, so that the OS reports the
 * current presence.
 */
export const syncGeofences = serializeCalls(async ({ forceReport }: { forceReport: boolean }) => {
  try {
    const permission = await getServices().location.getPermission();
    // Removing the geofences by mistake would lose the next arrival.
    if (!isParticipationKnown()) return;
    const homes = listParticipatingHomes();
    if (permission === 'always') {
      usePresenceStore.setState({ permissionProblem: null });
      await registerGeofences(listGeofences(homes), forceReport);
    } else {
      await withdrawParticipation(homes, permission);
      await registerGeofences([], forceReport);
    }
  } catch (error) {
    // `registeredGeofences` is unchanged, so the next sync tries again.
    console.warn('Geofence registration failed', error);
  }
});
