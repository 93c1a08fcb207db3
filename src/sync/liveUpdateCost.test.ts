import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import * as replyParser from '@/api/parseReply';
import { submitHomeCommand } from '@/commands/submitCommand';
import { listRoomIds } from '@/utils/homeActions';

import { buildRooms, HOME_ID, NOW, THERMOSTAT_ID } from '../../dev/inMemoryApi/fixtures';
import { renderWithSync } from '../../dev/testing/renderWithSync';
import { advanceTime, setAppState } from '../../dev/testing/testEnvironment';

let api;

async function readCachedRooms() {
  return JSON.parse(await AsyncStorage.getItem('tepore.snapshot')).state.thermostats;
}

function reportReading(measuredC: number) {
  act(() => void api.updateThermostat(THERMOSTAT_ID, { measuredC }));
}

async function submitUnansweredCommand() {
  Object.assign(api, { responseDelayMs: 5000, dropAcks: true });
  const input = { kind: 'setback', payload: {} };
  act(() => void submitHomeCommand(HOME_ID, listRoomIds(api.thermostats), input));
  await advanceTime(0);
}

beforeEach(async () => {
  ({ api } = await renderWithSync(() => null, { thermostats: buildRooms(10) }));
});

test('a live update does not write the cache', async () => {
  reportReading(21.3);
  expect((await readCachedRooms())[0].measuredC).toBe(19.4);
});

test.each(['inactive', 'background'])('becoming %s caches a live update', async (appState) => {
  reportReading(21.3);
  await setAppState(appState);
  expect((await readCachedRooms())[0].measuredC).toBe(21.3);
});

test('a live update is cached within a minute', async () => {
  reportReading(21.3);
  await advanceTime(60_000);
  expect((await readCachedRooms())[0].measuredC).toBe(21.3);
});

test('a removed thermostat leaves the cache at once', async () => {
  act(() => api.emitEvent('thermostatRemoved', { thermostatId: THERMOSTAT_ID, asOf: NOW }));
  expect(await readCachedRooms()).toHaveLength(9);
});

test('a command for ten rooms is stored in two writes', async () => {
  jest.mocked(AsyncStorage.setItem).mockClear();
  await submitUnansweredCommand();
  const writes = AsyncStorage.setItem.mock.calls.filter(([key]) => key === 'tepore.commands');
  expect(writes.map(([, json]) => JSON.parse(json).state.unresolvedCommands.length)).toEqual([
    1, 10,
  ]);
});

test('an event is validated once while ten commands are pending', async () => {
  await submitUnansweredCommand();
  const parseSpy = jest.spyOn(replyParser, 'parseReply');
  reportReading(21.3);
  expect(parseSpy).toHaveBeenCalledTimes(1);
});
