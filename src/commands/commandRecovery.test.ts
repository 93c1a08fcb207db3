import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';

import { axiosInstance } from '@/api/client';
import { useThermostat } from '@/hooks/useThermostat';
import { dismissToast, useToastStore } from '@/store/useToastStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import {
  buildId,
  buildThermostat,
  HOME_ID,
  NOW,
  THERMOSTAT_ID,
} from '../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../dev/inMemoryApi/route';
import { renderWithSync } from '../../dev/testing/renderWithSync';
import { advanceTime, setAppState, setNetworkConnected } from '../../dev/testing/testEnvironment';
import { submitCommand, submitHomeCommand } from './submitCommand';
import { usePendingCommandStore } from './usePendingCommandStore';

const STUDY_ID = buildId(11);
const ROOM_IDS = [THERMOSTAT_ID, STUDY_ID];
const POWER_OFF = { kind: 'power', payload: { powered: false } };
const SETBACK = { kind: 'setback', payload: {} };

let api;
let displayed;

function getToast() {
  return useToastStore.getState().toast;
}

function listPostedBodies() {
  return api.requests.filter(({ method }) => method === 'post').map(({ body }) => body);
}

async function runAndWait(action, durationMs) {
  act(() => void action());
  await advanceTime(durationMs);
}

function sendPowerOff() {
  return submitCommand(THERMOSTAT_ID, POWER_OFF);
}

/** Empties the store of commands and loads it again, `durationMs` later. */
async function restartApp(durationMs) {
  const entry = await AsyncStorage.getItem('tepore.commands');
  act(() => void usePendingCommandStore.setState(usePendingCommandStore.getInitialState()));
  await advanceTime(durationMs);
  await AsyncStorage.setItem('tepore.commands', entry);
  await act(async () => void (await usePendingCommandStore.persist.rehydrate()));
  await runAndWait(refreshSnapshot, 0);
}

/** Returns the requests, which get no response until their timeout. */
function dropNetworkSilently() {
  const requests = [];
  axiosInstance.defaults.adapter = (config) => {
    requests.push(config);
    return new Promise((_, reject) =>
      setTimeout(() => reject(new AxiosError('Timeout', 'ECONNABORTED', config)), config.timeout),
    );
  };
  return requests;
}

beforeEach(async () => {
  const thermostats = [buildThermostat(), buildThermostat({ id: STUDY_ID, name: 'Study' })];
  ({ api, result: displayed } = await renderWithSync(() => useThermostat(THERMOSTAT_ID), {
    thermostats,
  }));
});

describe('several rooms', () => {
  test('two rooms that fail together share one message and one Retry', async () => {
    api.dropAcks = true;
    await runAndWait(() => ROOM_IDS.forEach((id) => submitCommand(id, POWER_OFF)), 15_000);
    expect(getToast().message).toBe('Change failed or not confirmed in Living and Study.');
    await runAndWait(getToast().action.onPress, 0);
    expect(api.commands.slice(2).map(({ thermostatId }) => thermostatId)).toEqual(ROOM_IDS);
  });

  test('one request gives each room its own result', async () => {
    api.thermostats[1].online = false;
    let outcomes;
    await runAndWait(
      async () => (outcomes = await submitHomeCommand(HOME_ID, ROOM_IDS, SETBACK)),
      100,
    );
    expect(listPostedBodies()).toHaveLength(1);
    expect(outcomes).toMatchObject({
      [THERMOSTAT_ID]: { status: 'acked' },
      [STUDY_ID]: { status: 'rejected' },
    });
    expect(getToast().message).toMatch(/in Study\. Thermostat offline/);
  });

  test('Retry is one new request that keeps the id of the action', async () => {
    api.dropAcks = true;
    await runAndWait(() => submitHomeCommand(HOME_ID, ROOM_IDS, SETBACK), 15_000);
    await runAndWait(getToast().action.onPress, 0);
    const [first, ...retries] = listPostedBodies();
    expect(retries).toMatchObject([{ thermostatIds: ROOM_IDS, payload: { actionId: first.id } }]);
    expect(retries[0].id).not.toBe(first.id);
  });

  test('a room that only the server chose is tracked too', async () => {
    api.dropAcks = true;
    await runAndWait(
      () => submitHomeCommand(HOME_ID, [THERMOSTAT_ID], SETBACK, { omitsRooms: true }),
      15_000,
    );
    expect(getToast().message).toMatch(/Living and Study/);
  });
});

describe('a closed app', () => {
  test('reports a change that failed meanwhile, with its time', async () => {
    api.dropAcks = true;
    await runAndWait(sendPowerOff, 1000);
    await restartApp(125_000);
    expect(getToast().message).toBe('Change failed. Living did not respond. Sent: 12:00.');
  });

  test('reports a change that never reached the server, and does not send it', async () => {
    api.isReachable = false;
    await runAndWait(sendPowerOff, 1000);
    await restartApp(25_000);
    await setNetworkConnected(api, true);
    await runAndWait(refreshSnapshot, 0);
    expect(getToast().message).toBe('Change failed. It did not reach Living.');
    expect(api.commands).toEqual([]);
  });

  test('shows no toast for a change that was confirmed meanwhile', async () => {
    api.ackDelayMs = 3000;
    await runAndWait(sendPowerOff, 1000);
    await restartApp(25_000);
    expect(getToast()).toBeNull();
  });

  test('does not repeat a failure that was dismissed', async () => {
    api.dropAcks = true;
    await runAndWait(sendPowerOff, 15_000);
    act(dismissToast);
    await restartApp(1000);
    expect(getToast()).toBeNull();
  });

  test('keeps a failure in the background until the foreground', async () => {
    api.dropAcks = true;
    await runAndWait(sendPowerOff, 1000);
    AppState.currentState = 'background';
    await advanceTime(15_000);
    AppState.currentState = 'active';
    expect(getToast()).toBeNull();
    await setAppState('active');
    expect(getToast().message).toMatch(/^Change failed/);
  });
});

describe('a dropped network', () => {
  test('the pending value reverts after 15 s', async () => {
    dropNetworkSilently();
    await runAndWait(sendPowerOff, 14_999);
    expect(displayed.current.isPending).toBe(true);
    await advanceTime(1);
    expect(displayed.current).toMatchObject({ powered: true, isPending: false });
  });

  test("the deadline follows the server's clock after the phone's is changed", async () => {
    const requests = dropNetworkSilently();
    jest.setSystemTime(Date.now() + 3_600_000);
    await runAndWait(sendPowerOff, 0);
    expect(Date.parse(requests[0].headers['Tepore-Deadline'])).toBe(Date.parse(NOW) + 12_000);
  });

  test('a command that is refused as late while there is time left is sent again', async () => {
    api.routes.unshift(
      defineFailingRoute('post', '/thermostats/{id}/commands', 409, 'deadline_exceeded'),
    );
    await runAndWait(sendPowerOff, 0);
    api.routes.shift();
    await advanceTime(1100);
    expect(displayed.current).toMatchObject({ powered: false, isPending: false });
  });

  test('an unknown result is replaced by the real one when the connection returns', async () => {
    api.dropResponses = true;
    act(() => api.socket.setAvailable(false));
    await runAndWait(sendPowerOff, 15_000);
    expect(getToast().message).toMatch(/^Result unknown/);
    api.dropResponses = false;
    await runAndWait(refreshSnapshot, 0);
    expect(getToast().message).toBe('Living confirmed the change.');
  });
});
