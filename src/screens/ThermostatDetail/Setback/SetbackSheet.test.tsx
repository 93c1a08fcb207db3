import { screen } from '@testing-library/react-native';

import { buildId, buildThermostat, THERMOSTAT_ID } from '../../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { advanceTime } from '../../../../dev/testing/testEnvironment';
import { pressControl } from '../../../../dev/testing/userActions';

const BEDROOM_ID = buildId(10);
const BEDROOM_PROPOSAL = {
  setpointC: 15,
  maxSetpointC: 16,
  manualFrom: null,
  manualUntil: '2027-01-11T20:00:00Z',
};
const SCHEDULED_HOME_LATE = {
  storedMode: 'tempManual',
  manualReason: 'homeLate',
  manualSetpointC: 16,
  manualFrom: '2027-01-11T16:00:00Z',
  manualUntil: '2027-01-11T20:00:00Z',
};

function renderTwoRooms(bedroomFields = {}, livingFields = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}`, {
    thermostats: [
      buildThermostat(livingFields),
      buildThermostat({ id: BEDROOM_ID, name: 'Bedroom', ...bedroomFields }),
    ],
  });
}

test('Leaving early sends each room in Auto its own proposal', async () => {
  const api = await renderTwoRooms({ leavingEarly: BEDROOM_PROPOSAL });

  await pressControl('button', 'Leaving early');
  await pressControl('button', 'Apply to 2 rooms');

  expect(api.commands.map(({ payload }) => payload)).toMatchObject([
    { manualReason: 'leavingEarly', setpointC: 16, manualUntil: '2027-01-11T16:00:00Z' },
    { manualReason: 'leavingEarly', setpointC: 15, manualUntil: '2027-01-11T20:00:00Z' },
  ]);
});

test('an adjusted setpoint never exceeds the program of a room', async () => {
  await renderTwoRooms({ leavingEarly: BEDROOM_PROPOSAL });

  await pressControl('button', 'Leaving early');
  await pressControl('button', 'Increase Target while you are out');

  expect(screen.getByText('16.5° from now until 17:00')).toBeOnTheScreen();
  expect(screen.getByText('16.0° from now until 21:00')).toBeOnTheScreen();
});

test('Home late gives every room the same time of return', async () => {
  await renderTwoRooms({ homeLate: BEDROOM_PROPOSAL });

  await pressControl('button', 'Home late');

  expect(screen.getByText('16.0° from 17:00 until 19:00')).toBeOnTheScreen();
  expect(screen.getByText('15.0° from now until 19:00')).toBeOnTheScreen();
});

test.each([
  ['Permanent', { mode: 'permManual', storedMode: 'permManual' }],
  ['Offline', { online: false }],
  ['Off', { powered: false, homeLate: null }],
  [
    'its warm stage starts later',
    { homeLate: { ...BEDROOM_PROPOSAL, manualFrom: '2027-01-11T18:00:00Z' } },
  ],
])('leaves a room out with the reason "%s"', async (reason, fields) => {
  await renderTwoRooms(fields);

  await pressControl('button', 'Home late');

  expect(screen.getByRole('checkbox', { name: `Bedroom, No change: ${reason}` })).not.toBeChecked();
});

test('sends nothing to a room that the user clears', async () => {
  const api = await renderTwoRooms();

  await pressControl('button', 'Home late');
  await pressControl('checkbox', /^Bedroom/);
  await pressControl('button', 'Apply to 1 room');

  expect(api.commands).toMatchObject([{ thermostatId: THERMOSTAT_ID }]);
});

test('says that cooler stages still apply when the end is moved later', async () => {
  await renderTwoRooms();

  await pressControl('button', 'Home late');
  await pressControl('radio', '21:00');

  expect(screen.getByText('A cooler stage keeps its own target.')).toBeOnTheScreen();
});

test.each([
  ['a scheduled Home late', SCHEDULED_HOME_LATE],
  ['an extension', { extendUntil: '2027-01-11T17:00:00Z' }],
])('warns before it replaces %s', async (_description, fields) => {
  await renderTwoRooms({}, fields);

  await pressControl('button', 'Leaving early');

  expect(screen.getByText(/^This replaces .* Living\.$/)).toBeOnTheScreen();
});

test('names every room that did not confirm', async () => {
  const api = await renderTwoRooms();
  api.dropAcks = true;

  await pressControl('button', 'Leaving early');
  await pressControl('button', 'Apply to 2 rooms');
  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Living and Bedroom/);
});

test('shows a scheduled Home late beside the band in force', async () => {
  await renderTwoRooms({}, SCHEDULED_HOME_LATE);

  expect(screen.getByText('18.0° until 17:00')).toBeOnTheScreen();
  expect(screen.getByText('16.0° from 17:00 until 21:00')).toBeOnTheScreen();
});

test.each([
  ['In all these rooms', [THERMOSTAT_ID, BEDROOM_ID]],
  ['Only in Living', [THERMOSTAT_ID]],
])('cancels a scheduled Home late: %s', async (scope, thermostatIds) => {
  const api = await renderTwoRooms(SCHEDULED_HOME_LATE, SCHEDULED_HOME_LATE);

  await pressControl('button', 'Cancel “Home late”');
  await pressControl('button', scope);

  expect(api.commands).toMatchObject(
    thermostatIds.map((thermostatId) => ({ thermostatId, payload: { mode: 'auto' } })),
  );
});
