import { queryClient } from '@/api/queryClient';
import { usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { getServices } from '@/services/services';
import { useConnectionStore } from '@/store/useConnectionStore';
import { usePushStore } from '@/store/usePushStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/** Clears the token and all of the account's data from the phone, which returns it to Sign-in. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ ...useSessionStore.getInitialState(), status: 'signedOut' });
  useSnapshotStore.setState(useSnapshotStore.getInitialState());
  usePendingCommandStore.setState(usePendingCommandStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePushStore.setState(usePushStore.getInitialState());
  queryClient.clear();
  await getServices().tokenStorage.clearToken();
}
