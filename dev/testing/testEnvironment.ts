import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { axiosInstance } from '@/api/client';
import { useServerStore } from '@/api/useServerStore';
import { startPresenceTracking } from '@/presence/startPresenceTracking';
import { getServices, setServices, type Services } from '@/services/services';
import { authorizeRequests } from '@/session/authorizeRequests';
import { endSession } from '@/session/endSession';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { applyHomeList, useSnapshotStore } from '@/store/useSnapshotStore';
import { dismissToast } from '@/store/useToastStore';

import { createAxiosAdapter } from '../inMemoryApi/createAxiosAdapter';
import { NOW, SESSION_ID, SESSION_TOKEN } from '../inMemoryApi/fixtures';
import { InMemoryApi, type InMemoryApiOptions } from '../inMemoryApi/InMemoryApi';
import { createStandInServices } from '../standIns/createStandInServices';

export interface TestEnvironmentOptions extends InMemoryApiOptions {
  /** An API whose switches are already set. It replaces the other API options. */
  api?: InMemoryApi;
  signedIn?: boolean;
  /** Whether an earlier run of the app has cached the API's homes and thermostats. */
  cached?: boolean;
  services?: Partial<Services>;
}

let stopPresenceTracking: (() => void) | undefined;

afterEach(() => stopPresenceTracking?.());

/** Empties the stores and keeps what they have persisted, as a restart of the app does. */
export async function unloadStores(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSnapshotStore.setState(useSnapshotStore.getInitialState());
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
}

/** Prepares a phone on which the app is about to start, at `NOW` and with fake timers. */
export async function setUpTestEnvironment(
  options: TestEnvironmentOptions = {},
): Promise<InMemoryApi> {
  const { api = new InMemoryApi(options), signedIn = true, cached = false, services } = options;
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.mocked(NetInfo.addEventListener).mockClear();
  jest.mocked(AppState.addEventListener).mockClear();
  jest.requireMock('socket.io-client').io.mockImplementation(() => api.socket.connect());
  axiosInstance.defaults.adapter = createAxiosAdapter(api);
  setServices({ ...createStandInServices('http://api.test'), ...services });
  authorizeRequests();

  dismissToast();
  useServerStore.setState(useServerStore.getInitialState());
  usePresenceStore.setState(usePresenceStore.getInitialState());
  await endSession();
  if (signedIn) {
    await getServices().tokenStorage.writeToken(SESSION_TOKEN);
    useSessionStore.setState({ sessionId: SESSION_ID, account: api.account });
  }
  if (cached) applyHomeList({ asOf: NOW, homes: api.homes, thermostats: api.thermostats });
  await unloadStores();
  stopPresenceTracking = startPresenceTracking();
  return api;
}

/** Runs the timers, requests and renders that are due within `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Turns the phone's network on or off, for HTTP, the socket and NetInfo alike. */
export async function setNetworkConnected(api: InMemoryApi, isConnected: boolean): Promise<void> {
  const state: NetInfoState = {
    type: NetInfoStateType.unknown,
    isConnected,
    isInternetReachable: null,
    details: null,
  };
  api.isReachable = isConnected;
  act(() => {
    api.socket.setAvailable(isConnected);
    jest.mocked(NetInfo.addEventListener).mock.calls.forEach(([listener]) => listener(state));
  });
  await advanceTime(0);
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  const subscriptions = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
  await advanceTime(0);
}
