import { fireEvent, screen } from '@testing-library/react-native';

import { CONTACT, FREE_VALVE, ROOM_VALVE, SENSOR } from '../../../dev/inMemoryApi/bridgeFixtures';
import { HOME_ID, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { InMemoryApi } from '../../../dev/inMemoryApi/InMemoryApi';
import { renderWithBridge, reportBridge } from '../../../dev/testing/renderWithBridge';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const NEW_ROOM_URL = `/homes/${HOME_ID}/rooms/new`;
const EDIT_URL = `/homes/${HOME_ID}/rooms/${THERMOSTAT_ID}/edit`;

async function fillKitchen() {
  fireEvent.changeText(screen.getByLabelText('Name'), ' Kitchen ');
  await pressControl('checkbox', /^kitchen\/valve/);
}

function listRooms(api: InMemoryApi) {
  return api.getHomeBridge(HOME_ID).bridge?.rooms;
}

test('a new room has the chosen devices and the starting week', async () => {
  const api = await renderWithBridge(NEW_ROOM_URL);
  await fillKitchen();
  await pressControl('button', /^Temperature/);
  await pressControl('radio', /^shelf/);
  await pressControl('button', /^Window/);
  await pressControl('checkbox', /^skylight/);
  await pressControl('button', 'Done');

  await pressControl('button', 'Add room');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: /^Kitchen, 1 valve/ })).toBeOnTheScreen();
  expect(listRooms(api)?.[1]).toMatchObject({
    valveIds: [FREE_VALVE.id],
    sensorId: SENSOR.id,
    contactIds: [CONTACT.id],
  });
  expect(api.thermostats[1].days[0].bands[1]).toEqual({ start: '06:30', setpointC: 19 });
});

test('the valve of another room is not offered', async () => {
  await renderWithBridge(NEW_ROOM_URL);

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('a room without a valve is refused', async () => {
  const api = await renderWithBridge(NEW_ROOM_URL);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Kitchen');

  await pressControl('button', 'Add room');

  expect(screen.getByText('Choose at least one valve.')).toBeOnTheScreen();
  expect(listRooms(api)).toHaveLength(1);
});

test('a retry after a lost response makes one room', async () => {
  const api = await renderWithBridge(NEW_ROOM_URL);
  await fillKitchen();
  api.dropResponses = true;
  await pressControl('button', 'Add room');
  api.dropResponses = false;
  await advanceTime(10_000);

  await pressControl('button', 'Add room');

  expect(screen.getByText('Kitchen was added.')).toBeOnTheScreen();
  expect(listRooms(api)).toHaveLength(2);
});

test('the form keeps its input while the bridge is offline', async () => {
  const api = await renderWithBridge(NEW_ROOM_URL);
  await fillKitchen();

  await reportBridge(api, { online: false });

  expect(screen.getByRole('button', { name: 'Add room' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /^kitchen\/valve/ })).toBeChecked();
});

test('a valve that has left the network is replaced in the same room', async () => {
  const api = await renderWithBridge(EDIT_URL, { devices: [FREE_VALVE] });

  await pressControl('checkbox', `${ROOM_VALVE.id}, not responding`);
  await pressControl('checkbox', /^kitchen\/valve/);
  await pressControl('button', 'Save');

  expect(listRooms(api)).toMatchObject([
    { serial: api.thermostats[0].serial, valveIds: [FREE_VALVE.id] },
  ]);
});
