import { findParticipant } from '@/presence/participation';
import { isLocationLoss, usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/**
 * Returns the state of a phone that still participates but cannot locate itself, or else null.
 * It is `unsent` until the server knows.
 */
export function useLocationInterruption(): 'unsent' | 'locationOff' | null {
  const sessionId = useSessionStore((state) => state.sessionId);
  const isParticipating = useSnapshotStore(({ homes }) =>
    homes.some((home) => findParticipant(home, sessionId)),
  );
  return usePresenceStore(({ unsentPresence, permissionProblem }) => {
    if (!isParticipating) return null;
    if (Object.values(unsentPresence).some(isLocationLoss)) return 'unsent';
    return permissionProblem === 'locationOff' ? 'locationOff' : null;
  });
}
