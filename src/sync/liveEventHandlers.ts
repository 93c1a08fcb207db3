import { applyHomeBridge } from '@/api/bridgeQueries';
import type { HomeChangedEvent } from '@/api/generated';
import { refreshInvites } from '@/api/inviteQueries';
import { subscribeToLiveEvent } from '@/api/liveSocket';
import { refreshNotices } from '@/api/noticeQueries';
import { endSession } from '@/session/endSession';
import {
  applyHome,
  applyThermostat,
  removeHome,
  removeThermostat,
  useSnapshotStore,
} from '@/store/useSnapshotStore';

import { refreshSnapshot } from './refreshSnapshot';

function handleHomeChanged({ home }: HomeChangedEvent): void {
  const isKnown = useSnapshotStore.getState().homes.some(({ id }) => id === home.id);
  // The event lacks the thermostats of a home that the user has just joined.
  if (isKnown) applyHome(home);
  else void refreshSnapshot();
}

/** Writes live events to the stores. Returns a function that unsubscribes. */
export function subscribeStoresToLiveEvents(): () => void {
  const subscriptions = [
    subscribeToLiveEvent('thermostatChanged', ({ thermostat }) => applyThermostat(thermostat)),
    subscribeToLiveEvent('thermostatRemoved', ({ thermostatId }) => removeThermostat(thermostatId)),
    subscribeToLiveEvent('homeChanged', handleHomeChanged),
    subscribeToLiveEvent('homeRemoved', ({ homeId, asOf }) => removeHome(homeId, asOf)),
    subscribeToLiveEvent('bridgeChanged', applyHomeBridge),
    subscribeToLiveEvent('invitesChanged', () => void refreshInvites()),
    subscribeToLiveEvent('noticesChanged', () => void refreshNotices()),
    subscribeToLiveEvent('sessionRevoked', () => void endSession()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
