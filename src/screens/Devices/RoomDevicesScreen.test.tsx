import { screen } from 'expo-router/testing-library';

import { ROOM_VALVE } from '../../../dev/inMemoryApi/bridgeFixtures';
import { buildThermostat, HOME_ID, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { JOINED_HOME } from '../../../dev/inMemoryApi/householdFixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { thermostatSettingsRoutes } from '../../../dev/inMemoryApi/thermostatSettingsRoutes';
import { renderWithBridge, reportBridge } from '../../../dev/testing/renderWithBridge';
import { pressControl } from '../../../dev/testing/userActions';

const ROOM_URL = `/homes/${HOME_ID}/rooms/${THERMOSTAT_ID}`;
const CHILD_LOCK = 'Child lock of living/sofa';

test('a valve shows its reading and battery', async () => {
  await renderWithBridge(ROOM_URL);

  expect(screen.getByText('SONOFF TRVZB · 22.4° · battery 71%')).toBeOnTheScreen();
});

test('a member’s child lock is pending until the valve reports it', async () => {
  const api = await renderWithBridge(ROOM_URL, {}, { homes: [JOINED_HOME] });

  await pressControl('switch', CHILD_LOCK);
  expect(screen.getByText('Waiting for the valve…')).toBeOnTheScreen();

  await reportBridge(api, { devices: [{ ...ROOM_VALVE, childLocked: true }] });
  expect(screen.queryByText('Waiting for the valve…')).toBeNull();
  expect(screen.getByRole('switch', { name: CHILD_LOCK })).toBeChecked();
});

test('a refused child lock reverts and says why', async () => {
  const url = '/homes/{homeId}/bridge/child-lock';
  const routes = [defineFailingRoute('put', url, 409, 'bridge_offline')];
  await renderWithBridge(ROOM_URL, {}, { routes });

  await pressControl('switch', CHILD_LOCK);

  expect(screen.getByRole('switch', { name: CHILD_LOCK })).not.toBeChecked();
  expect(screen.getByText(/^The Zigbee bridge is offline/)).toBeOnTheScreen();
});

test('removing a room says what its valves will do, and returns to Devices', async () => {
  const api = await renderWithBridge(ROOM_URL, {}, { routes: thermostatSettingsRoutes });
  await pressControl('button', 'Remove room');
  expect(screen.getByText(/Its valves are set to 17°/)).toBeOnTheScreen();

  await pressControl('button', 'Remove and delete');

  expect(api.thermostats).toEqual([]);
  expect(screen).toHavePathname(`/homes/${HOME_ID}/devices`);
});

test('a room’s settings lead to its devices', async () => {
  await renderWithBridge(`/thermostats/${THERMOSTAT_ID}/settings`);

  await pressControl('button', 'Devices');

  expect(screen).toHavePathname(ROOM_URL);
});

test('a wall thermostat in a home with a bridge is still unpaired', async () => {
  await renderWithBridge(`/thermostats/${THERMOSTAT_ID}/settings`, { rooms: [] });

  await pressControl('button', 'Unpair thermostat');

  expect(screen.getByText(/will follow the default program/)).toBeOnTheScreen();
});

test('an offline room points to its bridge, and not to Wi-Fi', async () => {
  const thermostats = [buildThermostat({ online: false })];

  await renderWithBridge(`/thermostats/${THERMOSTAT_ID}`, { online: false }, { thermostats });

  expect(screen.getByText('The bridge is offline')).toBeOnTheScreen();
  expect(screen.queryByText(/Wi-Fi/)).toBeNull();
});
