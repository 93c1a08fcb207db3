import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';

import {
  buildAction,
  buildHoliday,
  buildHome,
  buildId,
  buildThermostat,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const HOLIDAY = buildAction({
  kind: 'holiday',
  endAt: '2027-01-24T17:00:00Z',
  setpointC: 7,
  holidayAction: 'antifreeze',
});
const ON_HOLIDAY = {
  mode: 'holiday',
  setpointC: 7,
  nextChange: null,
  holiday: buildHoliday({ endAt: HOLIDAY.endAt }),
  actions: [HOLIDAY],
  activeAction: HOLIDAY,
};
const POWERED_OFF = { powered: false, setpointC: null };
const CONTROLS = [
  ['switch', 'Power'],
  ['adjustable', 'Temperature dial'],
  ['button', 'Increase Target'],
  ['radio', 'Permanent'],
  ['button', 'Extend stage'],
  ['button', 'Boost'],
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
  ['in geo-away', { mode: 'geoAway', setpointC: 16 }, '16.0° until someone is home'],
  ['unconfirmed', { configConfirmed: false }, 'Settings not confirmed'],
  ['faulty', { fault: 'notFollowing' }, /not following its target/],
  ['unreachable', { fault: 'unreachable' }, 'Not responding'],
  ['on holiday', ON_HOLIDAY, '7.0° until 24 Jan, 18:00'],
  [
    'on holiday on a 1.0.0 server',
    { ...ON_HOLIDAY, actions: [], activeAction: null },
    '7.0° until 24 Jan, 18:00',
  ],
  ['on 1.0.0 firmware', { needsUpdate: true }, /needs an update to boost/],
])('describes a thermostat that is %s', async (_description, fields, expectedText) => {
  await renderState(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['in Auto', {}, CONTROLS.map(([, name]) => name)],
  ['offline', { online: false }, []],
  ['off', POWERED_OFF, ['Power']],
  ['on holiday', ON_HOLIDAY, ['Power', 'Boost']],
  [
    'boosted on holiday',
    { ...ON_HOLIDAY, setpointC: 20, activeAction: buildAction({ id: buildId(11), kind: 'boost' }) },
    ['Power', 'Temperature dial', 'Increase Target', 'Boost'],
  ],
  ['on 1.0.0 firmware and on holiday', { ...ON_HOLIDAY, needsUpdate: true }, ['Power']],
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

  expect(api.commands).toMatchObject([{ kind: 'endAction', payload: { actionIds: [HOLIDAY.id] } }]);
});

describe('cancelling a holiday that Study shares', () => {
  const STUDY_ID = buildId(10);

  async function openCancelSheet(studyFields = {}) {
    const study = buildThermostat({ ...ON_HOLIDAY, id: STUDY_ID, name: 'Study', ...studyFields });
    const thermostats = [buildThermostat(ON_HOLIDAY), study];
    const api = await renderApp(`/thermostats/${THERMOSTAT_ID}`, { thermostats });
    await pressControl('button', 'Cancel holiday');
    return api;
  }

  test('reaches both rooms by default', async () => {
    const api = await openCancelSheet();

    await pressControl('button', 'Yes, cancel it');

    expect(api.commands).toMatchObject([
      { thermostatId: THERMOSTAT_ID },
      { thermostatId: STUDY_ID },
    ]);
  });

  test('reaches only this room when Study is deselected', async () => {
    const api = await openCancelSheet();

    await pressControl('checkbox', /^Study/);
    await pressControl('button', 'Yes, cancel it');

    expect(api.commands).toMatchObject([{ thermostatId: THERMOSTAT_ID }]);
  });

  test('names Study if it is offline', async () => {
    await openCancelSheet({ online: false });

    await pressControl('button', 'Yes, cancel it');

    expect(screen.getByRole('alert')).toHaveTextContent(/not confirmed in Study/);
  });
});

describe('with the phone in Denver', () => {
  beforeEach(() => {
    jest.replaceProperty(getCalendars()[0], 'timeZone', 'America/Denver');
    moment.tz.setDefault('America/Denver');
  });

  afterEach(() => {
    jest.replaceProperty(getCalendars()[0], 'timeZone', 'Europe/Rome');
    moment.tz.setDefault();
  });

  test('a band of a London home that ends at 17:00 is extended to 18:00 London time', async () => {
    const currentBand = { ...buildThermostat().currentBand, endsAt: '2027-01-11T17:00:00Z' };
    const api = await renderState({ currentBand }, { timeZone: 'Europe/London' });

    await pressControl('button', 'Extend stage');
    await pressControl('radio', '+1 h');
    await pressControl('button', 'Keep 18.0° until 18:00');

    expect(api.commands).toMatchObject([{ payload: { minutes: 60 }, status: 'acked' }]);
    expect(screen.getByText('18.0° until 18:00')).toBeOnTheScreen();
    expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
  });

  test('the zone of a Denver home is not named', async () => {
    await renderState({}, { timeZone: 'America/Denver' });

    expect(screen.queryByText(/^Times are in/)).toBeNull();
  });
});

test('shows times in the zone of the home, and names it', async () => {
  await renderState({}, { timeZone: 'Europe/London' });

  expect(screen.getByText('18.0° until 16:00')).toBeOnTheScreen();
  expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
});

test.each([
  ['2027-01-11T16:00:00Z', 20, 'Then 20.0°'],
  ['2027-01-11T21:00:00Z', 16, '16.0° from 22:00'],
  ['2027-01-11T13:00:00Z', null, 'Off from 14:00'],
])('announces a next change at %s to %s', async (at, setpointC, expectedText) => {
  await renderState({ nextChange: { at, setpointC, mode: 'auto' } });

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});
