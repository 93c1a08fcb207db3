import { queryClient } from '@/api/queryClient';
import { usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { getServices } from '@/services/services';
import { useConnectionStore } from '@/store/useConnectionStore';
import { usePushStore } from '@/store/usePushStore';
import { useSessionStore, type PendingSignIn } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/**
 * Clears the token and all of the account's data from the phone, which returns it to Sign-in, or to
 * the code screen of `pendingSignIn`.
 */
export async function endSession(pendingSignIn: PendingSignIn | null = null): Promise<void> {
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    status: 'signedOut',
    pendingSignIn,
  });
  useSnapshotStore.setState(useSnapshotStore.getInitialState());
  usePendingCommandStore.setState(usePendingCommandStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  usePushStore.setState(usePushStore.getInitialState());
  queryClient.clear();
  await getServices().tokenStorage.clearToken();
}
