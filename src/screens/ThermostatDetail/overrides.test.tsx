import { screen } from '@testing-library/react-native';

import {
  buildAction,
  buildId,
  buildThermostat,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

const HOME_LATE = buildAction({ reason: 'homeLate', setpointC: 13 });
const RUNNING_HOME_LATE = {
  mode: 'tempManual',
  setpointC: 13,
  nextChange: { at: HOME_LATE.endAt, setpointC: 20, mode: 'auto' },
  actions: [HOME_LATE],
  activeAction: HOME_LATE,
};
const PLANNED_HOME_LATE = {
  actions: [{ ...HOME_LATE, status: 'upcoming', startAt: '2027-01-11T16:00:00Z' }],
};

function renderDetail(fields = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}`, {
    thermostats: [buildThermostat(fields), buildThermostat({ id: buildId(10), name: 'Study' })],
  });
}

test.each([
  ['Boost', /^Boost for/, 'boost'],
  ['Leaving early', /^Turn down until/, 'setback'],
])('%s reaches only this room', async (buttonName, submitName, kind) => {
  const api = await renderDetail();

  await pressControl('button', buttonName);
  await pressControl('button', submitName);

  expect(api.commands).toMatchObject([{ kind, thermostatId: THERMOSTAT_ID }]);
});

test('a running override leads with its setpoint and end', async () => {
  await renderDetail(RUNNING_HOME_LATE);

  expect(screen.getByText('13.0° until 23:00')).toBeOnTheScreen();
  expect(screen.getByText('Home late · Then 20.0°')).toBeOnTheScreen();
});

test('a running override reopens with its stored setpoint', async () => {
  await renderDetail(RUNNING_HOME_LATE);

  await pressControl('button', 'Edit');

  expect(screen.getByRole('adjustable', { name: 'Temperature' })).toHaveTextContent('13.0°');
});

test('an override that began yesterday is lengthened with its start and setpoint kept', async () => {
  const action = { ...HOME_LATE, startAt: '2027-01-10T16:00:00Z', endAt: '2027-01-11T12:00:00Z' };
  const api = await renderDetail({ ...RUNNING_HOME_LATE, actions: [action], activeAction: action });

  await pressControl('button', 'Edit');
  await pressControl('radio', '15:00');
  await pressControl('button', 'Turn down until 15:00');

  expect(api.commands[0].payload).toEqual({
    actionId: action.id,
    reason: 'homeLate',
    startAt: null,
    endAt: '2027-01-11T14:00:00.000Z',
  });
});

test('a planned override is cancelled by its id', async () => {
  const api = await renderDetail(PLANNED_HOME_LATE);

  await pressControl('button', /^Home late, 17:00 to 23:00/);
  await pressControl('button', 'Cancel this plan');
  await pressControl('button', 'Cancel this plan');

  expect(api.commands[0]).toMatchObject({
    kind: 'endAction',
    payload: { actionIds: [HOME_LATE.id] },
  });
});

test('an override that starts within the band shortens the status line and keeps the band’s end', async () => {
  await renderDetail({
    nextChange: { at: '2027-01-11T14:00:00Z', setpointC: 13, mode: 'tempManual' },
  });

  expect(screen.getByText('18.0° until 15:00')).toBeOnTheScreen();
  expect(screen.getByText('Stage 3 until 17:00 · Then 13.0°')).toBeOnTheScreen();
});
