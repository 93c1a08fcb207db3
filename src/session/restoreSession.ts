import { getServices } from '@/services/services';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { endSession } from './endSession';

let restoration: Promise<void> | null = null;

async function loadStoredSession(): Promise<void> {
  const [token] = await Promise.all([
    // An unreadable keystore entry, as after a backup is restored, counts as no token.
    getServices()
      .tokenStorage.readToken()
      .catch(() => null),
    useSessionStore.persist.rehydrate(),
    useSnapshotStore.persist.rehydrate(),
    usePresenceStore.persist.rehydrate(),
  ]);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  if (token === null || useSessionStore.getState().sessionId === null) await endSession();
  else useSessionStore.setState({ status: 'signedIn', token });
}

/**
 * Loads the token and the cached data, without a request. The root layout and background tasks may
 * both call it: the stores are loaded once.
 */
export async function restoreSession(): Promise<void> {
  if (useSessionStore.getState().status !== 'restoring') return;
  restoration ??= loadStoredSession().finally(() => {
    restoration = null;
  });
  await restoration;
}
