import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useIsConnected } from '@/hooks/useIsConnected';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { buildHome, buildThermostat, HOME_ID } from '../../dev/inMemoryApi/fixtures';
import { renderWithSync } from '../../dev/testing/renderWithSync';
import { advanceTime, setAppState, setNetworkConnected } from '../../dev/testing/testEnvironment';
import { refreshSnapshot } from './refreshSnapshot';

function useMeasuredTemperature() {
  return useSnapshotStore(({ thermostats }) => thermostats[0]?.measuredC);
}

test('a lost event is repaired after 60 s while the socket is connected', async () => {
  const { api, result } = await renderWithSync(useMeasuredTemperature);
  api.thermostats[0].measuredC = 21;
  await advanceTime(59_999);
  expect(result.current).toBe(19.4);
  await advanceTime(1);
  expect(result.current).toBe(21);
});

test('a start in the background fetches nothing until the foreground', async () => {
  AppState.currentState = 'background';
  const { result } = await renderWithSync(useMeasuredTemperature);
  AppState.currentState = 'active';
  expect(result.current).toBeUndefined();
  await setAppState('active');
  expect(result.current).toBe(19.4);
});

test('the snapshot is polled every 10 s while the socket is down', async () => {
  const { api, result } = await renderWithSync(useMeasuredTemperature);
  act(() => api.socket.setAvailable(false));
  for (const measuredC of [20, 21]) {
    api.thermostats[0].measuredC = measuredC;
    await advanceTime(9999);
    expect(result.current).not.toBe(measuredC);
    await advanceTime(1);
    expect(result.current).toBe(measuredC);
  }
});

test('a change that was missed without a network is fetched on reconnect', async () => {
  const { api, result } = await renderWithSync(useMeasuredTemperature);
  await setNetworkConnected(api, false);
  api.thermostats[0].measuredC = 21;
  await setNetworkConnected(api, true);
  expect(result.current).toBe(21);
});

test('a change that was missed in the background is fetched on foreground', async () => {
  const { api, result } = await renderWithSync(useMeasuredTemperature);
  await setAppState('background');
  api.thermostats[0].measuredC = 21;
  await advanceTime(60_000);
  expect(result.current).toBe(19.4);
  await setAppState('active');
  expect(result.current).toBe(21);
});

test('an event about an unknown home fetches its thermostats', async () => {
  const { api, result } = await renderWithSync(useMeasuredTemperature, {
    homes: [],
    thermostats: [],
  });
  Object.assign(api, { homes: [buildHome()], thermostats: [buildThermostat()] });
  api.updateHome(HOME_ID, {});
  await advanceTime(0);
  expect(result.current).toBe(19.4);
});

test('a failed refresh is repeated although the socket is connected', async () => {
  const { api, result } = await renderWithSync(useIsConnected);
  api.isReachable = false;
  await act(refreshSnapshot);
  expect(result.current).toBe(false);
  api.isReachable = true;
  await advanceTime(10_000);
  expect(result.current).toBe(true);
});

test('a slow refresh that fails after a later one succeeded is ignored', async () => {
  const { api, result } = await renderWithSync(useIsConnected);
  Object.assign(api, { dropResponses: true, responseDelayMs: 5000 });
  void refreshSnapshot();
  await advanceTime(1000);
  Object.assign(api, { dropResponses: false, responseDelayMs: 0 });
  await act(refreshSnapshot);
  await advanceTime(5000);
  expect(result.current).toBe(true);
});

test('an old snapshot counts as cached data from 2 s into a slow refresh until its response', async () => {
  const { api, result } = await renderWithSync(useIsConnected);
  await setAppState('background');
  await advanceTime(60_000);
  api.responseDelayMs = 5000;
  await setAppState('active');
  await advanceTime(1999);
  expect(result.current).toBe(true);
  await advanceTime(1);
  expect(result.current).toBe(false);
  await advanceTime(3000);
  expect(result.current).toBe(true);
});

test('a recent snapshot stays current during a slow refresh', async () => {
  const { api, result } = await renderWithSync(useIsConnected);
  await setAppState('background');
  api.responseDelayMs = 5000;
  await setAppState('active');
  await advanceTime(2000);
  expect(result.current).toBe(true);
});

test('an invalid response leaves the snapshot unchanged', async () => {
  const { api, result } = await renderWithSync(useMeasuredTemperature);
  api.thermostats[0].measuredC = 'warm';
  await act(refreshSnapshot);
  expect(result.current).toBe(19.4);
});

test('NetInfo probes the health route', async () => {
  await renderWithSync(useIsConnected);
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://api.test/health' }),
  );
});
