import { screen } from '@testing-library/react-native';

import {
  ACTION_ID,
  buildAction,
  buildId,
  buildThermostat,
  THERMOSTAT_ID,
} from '../../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { setNetworkConnected } from '../../../../dev/testing/testEnvironment';
import { pressControl } from '../../../../dev/testing/userActions';

const STUDY_ID = buildId(10);
// It began yesterday evening, so the edit happens after midnight.
const HOME_LATE = buildAction({
  reason: 'homeLate',
  setpointC: 13,
  startAt: '2027-01-10T16:00:00Z',
  endAt: '2027-01-11T12:00:00Z',
});

function renderRooms(livingFields = {}, studyFields = livingFields) {
  return renderApp('/', {
    thermostats: [
      buildThermostat(livingFields),
      buildThermostat({ id: STUDY_ID, name: 'Study', ...studyFields }),
    ],
  });
}

function listRequestBodies(api) {
  return api.requests.filter(({ path }) => path.endsWith('/commands')).map(({ body }) => body);
}

async function editHomeLate() {
  const api = await renderRooms({ actions: [HOME_LATE] });
  await pressControl('button', /^Home late until/);
  await pressControl('button', 'Edit');
  return api;
}

test('Out is one request for the rooms that are online', async () => {
  const api = await renderRooms({}, { online: false });
  await pressControl('button', 'Out');
  await pressControl('button', 'Turn down until 17:00');
  expect(listRequestBodies(api)).toMatchObject([
    { kind: 'setback', thermostatIds: [THERMOSTAT_ID] },
  ]);
});

test('a reopened Home late keeps its setpoint, and can be lengthened after midnight', async () => {
  const api = await editHomeLate();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '13.0°' });
  await pressControl('radio', '15:00');
  await pressControl('button', 'Turn down until 15:00');
  expect(listRequestBodies(api)[0].payload).toEqual({
    actionId: ACTION_ID,
    reason: 'homeLate',
    startAt: null,
    endAt: '2027-01-11T14:00:00.000Z',
  });
});

test('a room that an edit deselects loses the action', async () => {
  const api = await editHomeLate();
  await pressControl('checkbox', /^Study/);
  await pressControl('button', /^Turn down/);
  expect(listRequestBodies(api)).toMatchObject([
    { kind: 'setback', thermostatIds: [THERMOSTAT_ID] },
    { kind: 'endAction', thermostatIds: [STUDY_ID] },
  ]);
});

test('an end before the start is named, and cannot be sent', async () => {
  await renderRooms();
  await pressControl('button', 'Plan');
  await pressControl('button', /^Keep rooms warm/);
  await pressControl('switch', 'Starts now');
  await pressControl('button', /^Until/);
  await pressControl('button', 'Previous day');
  await pressControl('button', 'Done');
  expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start.');
  expect(screen.getByRole('button', { name: /^Keep warm until/ })).toBeDisabled();
});

test('without a connection the actions are disabled', async () => {
  const api = await renderRooms({ actions: [HOME_LATE] });
  await setNetworkConnected(api, false);
  expect(screen.getByRole('button', { name: 'Boost' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'I’m back' })).toBeDisabled();
});
