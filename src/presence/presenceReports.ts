import { reportPresence } from '@/api/generated';
import { toRequestError, type RequestErrorCode } from '@/api/RequestError';
import { isLocationLoss, usePresenceStore, type PresenceUpdate } from '@/store/usePresenceStore';
import { applyHome } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { saveParticipation } from './participation';
import { serializeCalls } from './serializeCalls';

const RETRY_DELAY_MS = 10_000;
/** Their sum is below the 10 s or so for which iOS runs the app after a geofence event. */
const AWAITED_RETRY_DELAYS_MS = [2_000, 5_000];
const PARTICIPATION_ENDED_CODES: RequestErrorCode[] = ['not_participating', 'not_found'];

let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces any unsent presence for the home, so that a stale value is never sent. */
function enqueuePresence(homeId: string, presence: PresenceUpdate): void {
  usePresenceStore.setState(({ unsentPresence }) => ({
    unsentPresence: { ...unsentPresence, [homeId]: presence },
  }));
}

/** Keeps a different presence that was enqueued while `presence` was being sent. */
function dequeuePresence(homeId: string, presence: PresenceUpdate): void {
  const { [homeId]: latestPresence, ...otherHomes } = usePresenceStore.getState().unsentPresence;
  if (latestPresence === presence) usePresenceStore.setState({ unsentPresence: otherHomes });
}

/** Drops the unsent updates that are outdated once the phone can locate itself again. */
export function discardLocationLosses(): void {
  for (const [homeId, presence] of Object.entries(usePresenceStore.getState().unsentPresence)) {
    if (isLocationLoss(presence)) dequeuePresence(homeId, presence);
  }
}

async function sendPresence(homeId: string): Promise<void> {
  const presence = usePresenceStore.getState().unsentPresence[homeId];
  if (!presence) return;
  try {
    if (presence === 'withdrawn') await saveParticipation(homeId, false);
    else applyHome((await reportPresence({ path: { homeId }, body: { presence } })).data);
  } catch (error) {
    if (!PARTICIPATION_ENDED_CODES.includes(toRequestError(error).code)) return;
    // The refreshed snapshot removes the geofence.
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

/** Awaits the first retries, because a closed app's timers stop once its event handler resolves. */
export async function deliverPresence(homeId: string, presence: PresenceUpdate): Promise<void> {
  enqueuePresence(homeId, presence);
  await sendUnsentPresence();
  for (const delayMs of AWAITED_RETRY_DELAYS_MS) {
    if (usePresenceStore.getState().unsentPresence[homeId] !== presence) return;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await sendUnsentPresence();
  }
}
