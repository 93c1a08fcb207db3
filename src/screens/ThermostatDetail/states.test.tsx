import { screen } from '@testing-library/react-native';

import { buildHome, buildThermostat, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const SCHEDULED_HOLIDAY = {
  startAt: '2027-01-15T07:00:00Z',
  endAt: '2027-01-24T17:00:00Z',
  action: 'antifreeze',
  antifreezeC: 7,
  status: 'scheduled',
};
const ON_HOLIDAY = {
  mode: 'holiday',
  setpointC: 7,
  holiday: { ...SCHEDULED_HOLIDAY, status: 'active' },
};
const POWERED_OFF = { powered: false, setpointC: null };
const CONTROLS = [
  ['switch', 'Power'],
  ['adjustable', 'Temperature dial'],
  ['button', 'Increase Target'],
  ['radio', 'Permanent'],
  ['button', 'Extend stage'],
  ['button', 'Leaving early'],
  ['button', 'Home late'],
];

function renderState(fields, homeFields = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}`, {
    homes: [buildHome(homeFields)],
    thermostats: [buildThermostat(fields)],
  });
}

function listEnabledControls() {
  return CONTROLS.filter(([role, name]) => screen.queryByRole(role, { name, disabled: false })).map(
    ([, name]) => name,
  );
}

test.each([
  ['heating', { heatingActive: true }, 'Heating'],
  ['idle', {}, 'Not heating'],
  ['without a heating state', { heatingActive: null }, 'Online'],
  ['without a temperature', { measuredC: null, measuredRawC: null }, 'No reading'],
  ['offline', { online: false }, 'Thermostat offline'],
  ['off', POWERED_OFF, /^No frost protection/],
  ['in geo-away', { mode: 'geoAway', setpointC: 16 }, 'Everyone is away'],
  ['unconfirmed', { configConfirmed: false }, 'Settings not confirmed'],
  ['faulty', { fault: 'notFollowing' }, /not following its target/],
  ['unreachable', { fault: 'unreachable' }, 'Not responding'],
  ['before a holiday', { holiday: SCHEDULED_HOLIDAY }, /^7.0° from Fri 15 Jan, 08:00 until/],
  ['on holiday', ON_HOLIDAY, 'Holiday until Sun 24 Jan, 18:00'],
])('describes a thermostat that is %s', async (_description, fields, expectedText) => {
  await renderState(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['in Auto', {}, CONTROLS.map(([, name]) => name)],
  ['offline', { online: false }, []],
  ['off', POWERED_OFF, ['Power']],
  ['on holiday', ON_HOLIDAY, ['Power']],
])('enables only the controls that work while %s', async (_description, fields, expectedNames) => {
  await renderState(fields);

  expect(listEnabledControls()).toEqual(expectedNames);
});

test('disables every control without a connection', async () => {
  const api = await renderState({});

  await setNetworkConnected(api, false);

  expect(listEnabledControls()).toEqual([]);
});

test('cancels a holiday after a confirmation', async () => {
  const api = await renderState(ON_HOLIDAY);

  await pressControl('button', 'Cancel holiday');
  await pressControl('button', 'Yes, cancel it');

  expect(api.commands).toMatchObject([{ kind: 'cancelHoliday' }]);
});

test('shows times in the zone of the home, and names it', async () => {
  await renderState({}, { timeZone: 'Europe/London' });

  expect(screen.getByText('Stage 3 until 16:00')).toBeOnTheScreen();
  expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
});

test.each([
  ['2027-01-11T16:00:00Z', 20, 'Then 20.0°'],
  ['2027-01-11T21:00:00Z', 16, '16.0° from 22:00'],
  ['2027-01-11T13:00:00Z', null, 'Off from 14:00'],
])('announces a next change at %s to %s', async (at, setpointC, expectedText) => {
  await renderState({ nextChange: { at, setpointC, mode: 'auto' } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
