import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { getServices } from '@/services/services';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { SESSION_TOKEN } from '../../dev/inMemoryApi/fixtures';
import { renderWithSync } from '../../dev/testing/renderWithSync';
import { advanceTime, setUpTestEnvironment } from '../../dev/testing/testEnvironment';
import { endSession } from './endSession';
import { restoreSession } from './restoreSession';
import { signOutOfAccount } from './signOut';

function useSessionStatus() {
  return useSessionStore(({ status }) => status);
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('restoring', () => {
  test.each([
    ['another version', (entry) => entry.replace('"version":1', '"version":2')],
    ['another shape', (entry) => entry.replace('"setpointRange"', '"range"')],
    ['truncated JSON', (entry) => entry.slice(0, 100)],
  ])('a cached snapshot with %s is discarded and the session is kept', async (_, corruptEntry) => {
    await setUpTestEnvironment({ cached: true });
    await AsyncStorage.setItem(
      'tepore.snapshot',
      corruptEntry(await AsyncStorage.getItem('tepore.snapshot')),
    );
    await restoreSession();
    expect(useSnapshotStore.getState().thermostats).toEqual([]);
    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  test('a token that outlived an uninstall is cleared', async () => {
    await setUpTestEnvironment();
    await AsyncStorage.removeItem('tepore.session');
    await restoreSession();
    expect(await getServices().tokenStorage.readToken()).toBeNull();
  });

  test('the cached session omits the token', async () => {
    await renderWithSync(useSessionStatus);
    expect(await AsyncStorage.getItem('tepore.session')).not.toContain(SESSION_TOKEN);
  });
});

describe('ending', () => {
  test('a 401 clears the token and the cached data', async () => {
    const { api } = await renderWithSync(useSessionStatus);
    api.token = null;
    await act(refreshSnapshot);
    expect(await getServices().tokenStorage.readToken()).toBeNull();
    expect(await readStoredText()).not.toMatch(/Living|you@example\.com/);
  });

  test.each([
    ['a sessionRevoked event', (api) => api.emitEvent('sessionRevoked', {})],
    [
      'a refused socket token',
      (api) => api.socket.emit('connect_error', new Error('unauthorized')),
    ],
  ])('%s ends the session', async (_, revokeSession) => {
    const { api, result } = await renderWithSync(useSessionStatus);
    await act(async () => revokeSession(api));
    expect(result.current).toBe('signedOut');
  });

  test('a sign-out that does not reach the server keeps the session', async () => {
    const { api, result } = await renderWithSync(useSessionStatus);
    api.isReachable = false;
    await expect(signOutOfAccount()).rejects.toMatchObject({ code: 'no_connection' });
    expect(result.current).toBe('signedIn');
  });

  test('a response that arrives after sign-out is not stored', async () => {
    const { api } = await renderWithSync(useSessionStatus);
    api.responseDelayMs = 2000;
    void refreshSnapshot();
    await advanceTime(1000);
    await act(endSession);
    await advanceTime(1000);
    expect(await readStoredText()).not.toContain('Living');
  });

  test('a late 401 for the previous session does not end the next one', async () => {
    const { api, result } = await renderWithSync(useSessionStatus);
    Object.assign(api, { token: null, responseDelayMs: 2000 });
    void refreshSnapshot();
    await advanceTime(1000);
    act(() => void useSessionStore.setState({ token: 'next-token' }));
    await advanceTime(1000);
    expect(result.current).toBe('signedIn');
  });
});
