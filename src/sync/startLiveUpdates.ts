import { refreshInvites } from '@/api/inviteQueries';
import { openLiveSocket } from '@/api/liveSocket';
import { refreshNotices } from '@/api/noticeQueries';
import { endSession } from '@/session/endSession';
import { useConnectionStore } from '@/store/useConnectionStore';
import { useSessionStore } from '@/store/useSessionStore';
import { getServerTime, useSnapshotStore } from '@/store/useSnapshotStore';

import { subscribeStoresToLiveEvents } from './liveEventHandlers';
import { refreshAllData } from './refreshAllData';
import { refreshSnapshot } from './refreshSnapshot';

const POLL_INTERVAL_MS = 10_000;
const MAX_SNAPSHOT_AGE_MS = 60_000;
const INITIAL_REFRESH_TIMEOUT_MS = 2_000;

function isSnapshotExpired(): boolean {
  const { asOf } = useSnapshotStore.getState();
  return asOf !== null && getServerTime() - Date.parse(asOf) >= MAX_SNAPSHOT_AGE_MS;
}

/** A connected socket can still miss events: the server drops them while Redis is down. */
function isRefreshDue(): boolean {
  const { isSocketConnected, refreshError } = useConnectionStore.getState();
  const { asOf } = useSnapshotStore.getState();
  return !isSocketConnected || refreshError !== null || asOf === null || isSnapshotExpired();
}

/** Opens the socket, and polls while it is down. Returns a function that stops both. */
export function startLiveUpdates(): () => void {
  const unsubscribeStores = subscribeStoresToLiveEvents();
  const socket = openLiveSocket(useSessionStore.getState().token);

  socket.on('connect', () => {
    useConnectionStore.setState({ isSocketConnected: true });
    void refreshAllData();
  });
  socket.on('disconnect', () => useConnectionStore.setState({ isSocketConnected: false }));
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') void endSession();
  });

  const pollTimer = setInterval(() => {
    // Socket.IO does not reconnect after the server has closed or refused the connection.
    if (!socket.active) socket.connect();
    if (!isRefreshDue()) return;
    void refreshSnapshot();
    void refreshInvites();
    void refreshNotices();
  }, POLL_INTERVAL_MS);
  void refreshSnapshot();
  // Otherwise setpoints from hours ago would look current until the request times out.
  const overdueTimer = setTimeout(
    () => useConnectionStore.setState({ isRefreshOverdue: isSnapshotExpired() }),
    INITIAL_REFRESH_TIMEOUT_MS,
  );

  return () => {
    clearTimeout(overdueTimer);
    clearInterval(pollTimer);
    socket.disconnect();
    unsubscribeStores();
  };
}
