import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useThermostat } from '@/hooks/useThermostat';
import { endSession } from '@/session/endSession';
import { useToastStore } from '@/store/useToastStore';

import { buildThermostat, THERMOSTAT_ID } from '../../dev/inMemoryApi/fixtures';
import { renderWithSync } from '../../dev/testing/renderWithSync';
import { advanceTime, setAppState } from '../../dev/testing/testEnvironment';
import { submitCommand, submitSetpoint } from './submitCommand';

const SET_22 = { kind: 'setpoint', payload: { setpointC: 22 } };
const EXTEND_ONE_HOUR = { kind: 'extend', payload: { minutes: 60 } };

let api;
let displayed;
let displayedSetpoints;

function useRecordedThermostat() {
  const thermostat = useThermostat(THERMOSTAT_ID);
  if (thermostat && thermostat.setpointC !== displayedSetpoints.at(-1))
    displayedSetpoints.push(thermostat.setpointC);
  return thermostat;
}

async function submitAndWait(input, durationMs) {
  act(() => void submitCommand(THERMOSTAT_ID, input));
  await advanceTime(durationMs);
}

async function stepUpAndWait(durationMs) {
  act(() => submitSetpoint(THERMOSTAT_ID, displayed.current.setpointC + 0.5));
  await advanceTime(durationMs);
}

function getToast() {
  return useToastStore.getState().toast;
}

async function retryAndWait(durationMs) {
  act(() => getToast().action.onPress());
  await advanceTime(durationMs);
}

function dropSocket() {
  act(() => api.socket.setAvailable(false));
}

beforeEach(async () => {
  displayedSetpoints = [];
  const thermostats = [buildThermostat({ setpointC: 20 })];
  ({ api, result: displayed } = await renderWithSync(useRecordedThermostat, { thermostats }));
});

describe('pending values', () => {
  test('a step is displayed before any timer or request', () => {
    act(() => submitSetpoint(THERMOSTAT_ID, 20.5));
    expect(displayed.current).toMatchObject({
      setpointC: 20.5,
      mode: 'tempManual',
      isPending: true,
    });
  });

  test('four steps 1 s apart, each acked 3 s late, never lower the displayed value', async () => {
    api.ackDelayMs = 3000;
    for (let stepCount = 0; stepCount < 4; stepCount += 1) await stepUpAndWait(1000);
    for (let second = 0; second < 4; second += 1) await advanceTime(1000);
    expect(displayedSetpoints).toEqual([20, 20.5, 21, 21.5, 22]);
    expect(displayed.current.isPending).toBe(false);
  });

  test('a command whose event was lost does not hide the value of a later one', async () => {
    jest.spyOn(api.socket, 'deliverEvent').mockImplementationOnce(() => undefined);
    await stepUpAndWait(1000);
    await stepUpAndWait(1000);
    expect(displayed.current).toMatchObject({ setpointC: 21, isPending: false });
  });

  test('pending extensions add up', async () => {
    api.ackDelayMs = 3000;
    await submitAndWait(EXTEND_ONE_HOUR, 0);
    await submitAndWait(EXTEND_ONE_HOUR, 0);
    expect(displayed.current).toMatchObject({
      extendUntil: '2027-01-11T18:00:00.000Z',
      extensionMinutesLeft: 60,
    });
  });

  test('a pending Home late keeps the geo-away setpoint until its start', async () => {
    act(() => void api.updateThermostat(THERMOSTAT_ID, { mode: 'geoAway', setpointC: 16 }));
    api.ackDelayMs = 3000;
    const payload = { reason: 'homeLate', startAt: '2027-01-11T16:00:00Z' };
    await submitAndWait({ kind: 'setback', payload }, 0);
    expect(displayed.current).toMatchObject({ mode: 'geoAway', setpointC: 16, isPending: true });
  });

  test('a pending offset corrects the displayed temperature', async () => {
    api.ackDelayMs = 3000;
    await submitAndWait({ kind: 'offset', payload: { offsetC: -1.5 } }, 0);
    expect(displayed.current.measuredC).toBeCloseTo(17.9);
  });
});

describe('sending', () => {
  test('steps within 600 ms become one command', async () => {
    await stepUpAndWait(599);
    await stepUpAndWait(600);
    expect(api.commands).toMatchObject([{ payload: { setpointC: 21 } }]);
  });

  test('a debounced setpoint is sent before the command that follows it', async () => {
    await stepUpAndWait(100);
    await submitAndWait({ kind: 'mode', payload: { mode: 'auto' } }, 1000);
    expect(api.commands).toMatchObject([{ kind: 'setpoint' }, { kind: 'mode' }]);
  });

  test('a debounced setpoint is sent when the app moves to the background', async () => {
    await stepUpAndWait(100);
    await setAppState('background');
    expect(api.commands).toHaveLength(1);
  });

  test('a command waits for the response to the previous one', async () => {
    Object.assign(api, { responseDelayMs: 2000, ackDelayMs: 5000 });
    await submitAndWait(EXTEND_ONE_HOUR, 0);
    await submitAndWait(SET_22, 1999);
    expect(api.commands).toHaveLength(1);
    await advanceTime(1);
    expect(api.commands).toHaveLength(2);
  });

  test('a request that failed on the network is repeated', async () => {
    api.isReachable = false;
    await submitAndWait(SET_22, 2500);
    api.isReachable = true;
    await advanceTime(1000);
    expect(displayed.current).toMatchObject({ setpointC: 22, isPending: false });
  });

  test.each([4.5, 35.5, 20.3, NaN, null])(
    'setpoint %p is rejected without a request',
    async (setpointC) => {
      await submitAndWait({ kind: 'setpoint', payload: { setpointC } }, 1000);
      expect(api.commands).toEqual([]);
      expect(getToast().message).toMatch(/not allowed/);
    },
  );

  test('a program without days is rejected without a request', async () => {
    await submitAndWait({ kind: 'program', payload: { scenarioCount: 4, days: [] } }, 1000);
    expect(api.commands).toEqual([]);
  });
});

describe('outcomes', () => {
  test('an ack is announced', async () => {
    await submitAndWait(SET_22, 100);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Living confirmed the change.',
    );
  });

  test('an event that arrives before the response settles the command', async () => {
    api.responseDelayMs = 5000;
    await submitAndWait(SET_22, 100);
    expect(displayed.current).toMatchObject({ setpointC: 22, isPending: false });
  });

  test('the result is polled after 1 s while the socket is down', async () => {
    dropSocket();
    await submitAndWait(SET_22, 1000);
    expect(displayed.current).toMatchObject({ setpointC: 22, isPending: false });
  });

  test('the result is polled at 15 s if its event was lost', async () => {
    jest.spyOn(api.socket, 'deliverEvent').mockImplementation(() => undefined);
    await submitAndWait(SET_22, 14_999);
    expect(displayed.current.isPending).toBe(true);
    await advanceTime(1);
    expect(displayed.current).toMatchObject({ setpointC: 22, isPending: false });
  });

  test('a refusal by the server reverts the value and gives the reason', async () => {
    api.thermostats[0].online = false;
    await submitAndWait(SET_22, 0);
    expect(displayed.current.setpointC).toBe(20);
    expect(getToast().message).toMatch(/^Thermostat offline/);
  });

  test('with no answer the value reverts and the result is reported as unknown', async () => {
    api.isReachable = false;
    await submitAndWait(SET_22, 15_000);
    expect(displayed.current).toMatchObject({ setpointC: 20, isPending: false });
    expect(getToast().message).toMatch(/^Result unknown/);
  });

  test('the timeouts of four unanswered steps do not add up', async () => {
    api.isReachable = false;
    for (let stepCount = 0; stepCount < 4; stepCount += 1) await stepUpAndWait(600);
    await advanceTime(19_000);
    expect(displayed.current).toMatchObject({ setpointC: 20, isPending: false });
  });

  test.each([
    ['just before', 14_900],
    ['after', 15_000],
  ])('a step that succeeds, made %s a failure, leaves no failure toast', async (_, delayMs) => {
    api.dropAcks = true;
    await submitAndWait(SET_22, delayMs);
    api.dropAcks = false;
    await stepUpAndWait(1000);
    expect(api.commands).toMatchObject([{ status: 'failed' }, { status: 'acked' }]);
    expect(getToast()).toBeNull();
  });

  test('a step keeps the failure toast of another kind of command', async () => {
    api.dropAcks = true;
    await submitAndWait(EXTEND_ONE_HOUR, 15_000);
    await stepUpAndWait(1000);
    expect(getToast().message).toMatch(/^Change failed/);
  });

  test('Retry after a failure sends a new command', async () => {
    api.dropAcks = true;
    await submitAndWait(SET_22, 15_000);
    api.dropAcks = false;
    await retryAndWait(100);
    expect(api.commands).toMatchObject([{ status: 'failed' }, { status: 'acked' }]);
  });

  test('Retry resends every command that failed together', async () => {
    api.dropAcks = true;
    await submitAndWait(EXTEND_ONE_HOUR, 0);
    await submitAndWait(SET_22, 15_000);
    await retryAndWait(100);
    expect(api.commands.slice(2)).toMatchObject([EXTEND_ONE_HOUR, SET_22]);
  });

  test('Retry keeps the order of submission when the failures arrive in reverse', async () => {
    api.dropAcks = true;
    await submitAndWait(EXTEND_ONE_HOUR, 0);
    await submitAndWait(SET_22, 0);
    for (const { id } of api.commands.toReversed()) {
      await act(async () => api.updateThermostat(THERMOSTAT_ID, {}, [{ id, status: 'failed' }]));
    }
    await retryAndWait(100);
    expect(api.commands.slice(2)).toMatchObject([EXTEND_ONE_HOUR, SET_22]);
  });

  test('Retry omits a failed setpoint that a later step has replaced', async () => {
    api.dropAcks = true;
    await submitAndWait(EXTEND_ONE_HOUR, 0);
    await submitAndWait(SET_22, 15_000);
    await stepUpAndWait(1000);
    await retryAndWait(100);
    expect(api.commands.slice(3)).toMatchObject([EXTEND_ONE_HOUR]);
  });

  test('Retry after an unknown result does not apply the command twice', async () => {
    dropSocket();
    api.dropResponses = true;
    await submitAndWait(EXTEND_ONE_HOUR, 18_000);
    api.dropResponses = false;
    await retryAndWait(1000);
    expect(displayed.current).toMatchObject({ extensionMinutesLeft: 120, isPending: false });
  });

  test('a failure after sign-out shows no toast', async () => {
    api.dropAcks = true;
    await submitAndWait(SET_22, 1000);
    await act(endSession);
    await advanceTime(15_000);
    expect(getToast()).toBeNull();
  });
});
