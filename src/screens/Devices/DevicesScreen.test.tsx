import { act, screen } from 'expo-router/testing-library';

import {
  buildBoiler,
  FREE_VALVE,
  RELAY,
  ROOM_VALVE,
} from '../../../dev/inMemoryApi/bridgeFixtures';
import { HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import { JOINED_HOME } from '../../../dev/inMemoryApi/householdFixtures';
import { renderWithBridge, reportBridge } from '../../../dev/testing/renderWithBridge';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const DEVICES_URL = `/homes/${HOME_ID}/devices`;

test('the boiler says for which rooms it runs, and since when', async () => {
  const api = await renderWithBridge(DEVICES_URL);

  await reportBridge(api, { boilerRelayId: RELAY.id, boiler: buildBoiler() });

  expect(screen.getByText(/^For Living, since 11:02/)).toBeOnTheScreen();
});

test('an offline bridge does not say that the boiler runs', async () => {
  await renderWithBridge(DEVICES_URL, { online: false, boiler: buildBoiler() });

  expect(screen.getByText('The bridge is offline')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler on')).toBeNull();
});

test('an event older than the displayed state is ignored', async () => {
  const api = await renderWithBridge(DEVICES_URL, { boiler: buildBoiler() });
  const asOf = '2027-01-11T10:59:00.000Z';

  act(() => api.emitEvent('bridgeChanged', { homeId: HOME_ID, asOf, bridge: null }));
  await advanceTime(100);

  expect(screen.getByText('Boiler on')).toBeOnTheScreen();
});

test.each([
  [{ zigbeeConnected: false }, 'Zigbee2MQTT is not responding'],
  [{ boiler: buildBoiler({ running: false, following: false }) }, 'Check the boiler'],
  [{ boiler: buildBoiler({ running: false, since: null }) }, 'Due to start for Living'],
  [{ layoutConfirmed: false }, 'It has not confirmed the last change yet'],
  [{ devices: [{ ...ROOM_VALVE, reachable: false }] }, 'Not responding in Living'],
  [{ devices: [{ ...FREE_VALVE, name: '<b>{{name}}</b>' }] }, '<b>{{name}}</b>'],
])('bridge state %# shows its text', async (fields, expectedText) => {
  await renderWithBridge(DEVICES_URL, fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a relay is saved only once it is confirmed as the boiler’s', async () => {
  const api = await renderWithBridge(DEVICES_URL);
  await pressControl('button', /^No boiler relay/);
  await pressControl('radio', /^cellar/);
  expect(api.getHomeBridge(HOME_ID).bridge?.boilerRelayId).toBeNull();

  await pressControl('button', 'Yes, it is the boiler’s');

  expect(api.getHomeBridge(HOME_ID).bridge?.boilerRelayId).toBe(RELAY.id);
});

test('removing the relay warns of the lost frost protection', async () => {
  const api = await renderWithBridge(DEVICES_URL, { boiler: buildBoiler() });
  await pressControl('button', /^Boiler on/);
  await pressControl('button', 'Remove the relay');
  expect(screen.getByText(/no frost protection/)).toBeOnTheScreen();

  await pressControl('button', 'Remove the relay');

  expect(api.getHomeBridge(HOME_ID).bridge?.boilerRelayId).toBeNull();
});

test('removing the bridge names its rooms, and takes them off the Home list', async () => {
  await renderWithBridge(DEVICES_URL);
  await pressControl('button', /^Zigbee bridge/);
  await pressControl('button', 'Remove bridge');
  expect(screen.getByText(/^This deletes Living for everyone/)).toBeOnTheScreen();

  await pressControl('button', 'Remove bridge');

  expect(screen.getByRole('button', { name: 'Add your first thermostat' })).toBeOnTheScreen();
});

test('a device in no room is preselected in the room to which it is added', async () => {
  await renderWithBridge(DEVICES_URL);

  await pressControl('button', 'Add shelf to a room');
  await pressControl('button', 'Add to Living');

  expect(screen.getByRole('button', { name: 'Temperature, shelf · 19.4°' })).toBeOnTheScreen();
});

test('a member can only open the rooms', async () => {
  await renderWithBridge(DEVICES_URL, {}, { homes: [JOINED_HOME] });

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['Back', 'Living, 1 valve']);
});

test('the Home list leads to the boiler’s fault', async () => {
  await renderWithBridge('/', { boiler: buildBoiler({ running: false, following: false }) });
  expect(screen.getByText('Check the boiler')).toBeOnTheScreen();

  await pressControl('button', 'Devices');

  expect(screen).toHavePathname(DEVICES_URL);
});
