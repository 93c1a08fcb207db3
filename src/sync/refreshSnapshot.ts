import { listHomes } from '@/api/generated';
import { toRequestError } from '@/api/RequestError';
import { useConnectionStore } from '@/store/useConnectionStore';
import { useSessionStore } from '@/store/useSessionStore';
import { applyHomeList, useSnapshotStore } from '@/store/useSnapshotStore';

/** Fetches all homes and thermostats. It never rejects: a failure becomes `refreshError`. */
export async function refreshSnapshot(): Promise<void> {
  const { token } = useSessionStore.getState();
  const { asOf } = useSnapshotStore.getState();
  if (token === null) return;

  try {
    applyHomeList((await listHomes()).data);
    useConnectionStore.setState({
      isServerReachable: true,
      refreshError: null,
      isRefreshOverdue: false,
    });
  } catch (error) {
    const isSuperseded =
      useSessionStore.getState().token !== token || useSnapshotStore.getState().asOf !== asOf;
    if (!isSuperseded) useConnectionStore.setState({ refreshError: toRequestError(error) });
  }
}
