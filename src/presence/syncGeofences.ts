import type { Home } from '@/api/generated';
import type { Geofence, LocationPermission, PermissionProblem } from '@/services/LocationService';
import { getServices } from '@/services/services';
import { usePresenceStore, type PresenceUpdate } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { findParticipant, getHomePin } from './participation';
import { deliverPresence, discardLocationLosses } from './presenceReports';
import { serializeCalls } from './serializeCalls';

/** Switching location on from Android's quick settings causes no event in the app. */
const PERMISSION_POLL_INTERVAL_MS = 10_000;

let permissionPollTimer: ReturnType<typeof setTimeout> | undefined;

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

function isSentOrQueued(home: Home, update: PresenceUpdate): boolean {
  const participant = findParticipant(home, useSessionStore.getState().sessionId);
  return update === (usePresenceStore.getState().unsentPresence[home.id] ?? participant?.presence);
}

/** Location switched off makes the presence unknown. A lost permission ends participation. */
async function reportLocationLoss(homes: Home[], problem: PermissionProblem): Promise<void> {
  const update = problem === 'locationOff' ? 'unknown' : 'withdrawn';
  usePresenceStore.setState({ permissionProblem: problem, registeredGeofences: '' });
  if (update === 'withdrawn') usePresenceStore.setState({ hasUnseenRevocation: true });
  const unreportedHomes = homes.filter((home) => !isSentOrQueued(home, update));
  await Promise.all(unreportedHomes.map(({ id }) => deliverPresence(id, update)));
}

async function applyPermission(
  permission: LocationPermission,
  forceReport: boolean,
): Promise<void> {
  const homes = listParticipatingHomes();
  if (permission === 'always') {
    usePresenceStore.setState({ permissionProblem: null });
    if (homes.length > 0) usePresenceStore.setState({ hasUnseenRevocation: false });
    discardLocationLosses();
    await registerGeofences(listGeofences(homes), forceReport);
    return;
  }
  if (homes.length > 0) await reportLocationLoss(homes, permission);
  // The geofences stay while the phone participates, and with them the background task.
  if (listParticipatingHomes().length === 0) await registerGeofences([], forceReport);
  else schedulePermissionPoll();
}

function schedulePermissionPoll(): void {
  clearTimeout(permissionPollTimer);
  permissionPollTimer = setTimeout(
    () => void syncGeofences({ forceReport: false }),
    PERMISSION_POLL_INTERVAL_MS,
  );
}

/**
 * Makes the OS monitor exactly the homes in which this phone participates, or tells the server
 * that it cannot. `forceReport` registers unchanged geofences again, so that the OS reports the
 * current presence.
 */
export const syncGeofences = serializeCalls(async ({ forceReport }: { forceReport: boolean }) => {
  try {
    const permission = await getServices().location.getPermission();
    // Removing the geofences by mistake would lose the next arrival.
    if (isParticipationKnown()) await applyPermission(permission, forceReport);
  } catch (error) {
    // `registeredGeofences` is unchanged, so the next sync tries again.
    console.warn('Geofence registration failed', error);
  }
});
