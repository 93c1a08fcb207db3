import { AppState } from 'react-native';

import { getDefaultServerUrl, getServerUrl, useServerStore } from '@/api/useServerStore';
import { usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { getServices } from '@/services/services';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { endSession } from './endSession';
import { getUnexpiredSignIn } from './signIn';

let restoration: Promise<void> | null = null;

async function loadStoredSession(): Promise<void> {
  const [tokenRead] = await Promise.allSettled([
    getServices().tokenStorage.readToken(),
    useServerStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    useSnapshotStore.persist.rehydrate(),
    usePresenceStore.persist.rehydrate(),
    usePendingCommandStore.persist.rehydrate(),
  ]);
  // The keychain is locked from a reboot until the first unlock, so the next call reads it again.
  if (tokenRead.status === 'rejected' && AppState.currentState === 'background') return;
  // In the foreground an unreadable entry is lost, as after a backup is restored.
  const token = tokenRead.status === 'fulfilled' ? tokenRead.value : null;
  const { sessionId, serverUrl: storedServerUrl } = useSessionStore.getState();
  const serverUrl = storedServerUrl ?? getDefaultServerUrl();
  // The iOS keychain outlives an uninstall, so a token alone is not a session. An update of the app
  // can change the default server, which must not receive the previous one's token.
  if (token === null || sessionId === null || serverUrl !== getServerUrl())
    await endSession(getUnexpiredSignIn());
  else useSessionStore.setState({ status: 'signedIn', token, serverUrl });
}

/**
 * Loads the token and the cached data, without a request. The root layout and background tasks may
 * both call it: the stores are loaded once. In the background, `status` may remain `restoring`.
 */
export async function restoreSession(): Promise<void> {
  if (useSessionStore.getState().status !== 'restoring') return;
  restoration ??= loadStoredSession().finally(() => {
    restoration = null;
  });
  await restoration;
}
