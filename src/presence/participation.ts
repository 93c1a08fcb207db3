import { setParticipation, type Home, type Member } from '@/api/generated';
import type { Coordinates } from '@/services/LocationService';
import { getServices } from '@/services/services';
import { usePresenceStore } from '@/store/usePresenceStore';
import { applyHome } from '@/store/useSnapshotStore';

export function getHomePin({ lat, lng }: Home): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the member whose presence the phone with `sessionId` reports. */
export function findParticipant(home: Home, sessionId: string | null): Member | undefined {
  return home.members.find(
    ({ geoSessionId }) => geoSessionId !== null && geoSessionId === sessionId,
  );
}

export async function saveParticipation(homeId: string, participating: boolean): Promise<void> {
  applyHome((await setParticipation({ path: { homeId }, body: { participating } })).data);
}

/** Asks for permission, and participates only if the phone can monitor a geofence. */
export async function requestParticipation(homeId: string): Promise<void> {
  const permission = await getServices().location.requestPermission();
  usePresenceStore.setState({ permissionProblem: permission === 'always' ? null : permission });
  if (permission === 'always') await saveParticipation(homeId, true);
}
