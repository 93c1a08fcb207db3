import { reportPresence } from '@/api/generated';
import { toRequestError } from '@/api/RequestError';
import type { ReportedPresence } from '@/services/LocationService';
import { usePresenceStore } from '@/store/usePresenceStore';
import { applyHome } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { serializeCalls } from './serializeCalls';

const RETRY_DELAY_MS = 10_000;

let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces any unsent presence for the home, so that a stale value is never sent. */
export function enqueuePresence(homeId: string, presence: ReportedPresence): void {
  usePresenceStore.setState(({ unsentPresence }) => ({
    unsentPresence: { ...unsentPresence, [homeId]: presence },
  }));
}

/** Keeps a different presence that was enqueued while `presence` was being sent. */
function dequeuePresence(homeId: string, presence: ReportedPresence): void {
  const { [homeId]: latestPresence, ...otherHomes } = usePresenceStore.getState().unsentPresence;
  if (latestPresence === presence) usePresenceStore.setState({ unsentPresence: otherHomes });
}

async function sendPresence(homeId: string): Promise<void> {
  const presence = usePresenceStore.getState().unsentPresence[homeId];
  if (!presence) return;
  try {
    applyHome((await reportPresence({ path: { homeId }, body: { presence } })).data);
  } catch (cause) {
    const error = toRequestError(cause);
    if (!error.isRejection || error.code === 'rate_limited') return;
    // This phone no longer participates. The refreshed snapshot removes its geofence.
    await refreshSnapshot();
  }
  dequeuePresence(homeId, presence);
}

function listUnsentHomeIds(): string[] {
  return Object.keys(usePresenceStore.getState().unsentPresence);
}

/** Sends every unsent presence, and retries those that fail. It never rejects. */
export const sendUnsentPresence = serializeCalls(async () => {
  clearTimeout(retryTimer);
  await Promise.all(listUnsentHomeIds().map(sendPresence));
  if (listUnsentHomeIds().length > 0)
    retryTimer = setTimeout(() => void sendUnsentPresence(), RETRY_DELAY_MS);
});
