import { screen } from '@testing-library/react-native';

import type { Thermostat, WarmUp, WindowPause } from '@/api/generated';

import { buildThermostat, NOW, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const PREHEAT: WarmUp = {
  setpointC: 20,
  since: '2027-01-11T15:25:00Z',
  dueAt: '2027-01-11T16:00:00Z',
  expectedAt: null,
  isLate: false,
};
const PAUSE: WindowPause = {
  source: 'temperature',
  since: NOW,
  until: '2027-01-11T11:15:00Z',
  setpointC: 5,
};

function renderDetail(fields: Partial<Thermostat>) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}`, { thermostats: [buildThermostat(fields)] });
}

test.each<[Partial<Thermostat>, (string | RegExp)[]]>([
  [{ warmUp: PREHEAT }, ['Preheating', '20.0° by 17:00', 'Started 35 min early']],
  [
    { warmUp: { ...PREHEAT, expectedAt: '2027-01-11T16:40:00Z', isLate: true } },
    [/won’t make it in time: expected at about 17:40/],
  ],
  [
    { warmUp: { ...PREHEAT, dueAt: null, expectedAt: '2027-01-11T11:40:00Z' } },
    ['20.0° at about 12:40'],
  ],
  [{ windowPause: PAUSE }, ['Window open', 'Paused until 12:15', 'Then 18.0°', '5.0°']],
  [{ windowPause: { ...PAUSE, source: 'contact' } }, ['Paused until the window closes']],
  [{ battery: { levelPercent: 80, isLow: false, deviceName: null } }, ['80%']],
])('the detail describes %j', async (fields, texts) => {
  await renderDetail(fields);

  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a pause names no following setpoint if a preheat may resume', async () => {
  await renderDetail({ windowPause: PAUSE, preheatEnabled: true });

  expect(screen.queryByText(/^Then /)).toBeNull();
});

test('Heat now ends the pause at once', async () => {
  const api = await renderDetail({ windowPause: PAUSE });

  await pressControl('button', 'Heat now');

  expect(api.commands).toMatchObject([{ kind: 'heatNow' }]);
  expect(screen.queryByText('Window open')).toBeNull();
});

test('the paused target cannot be stepped, which would set the room to 5.5°', async () => {
  await renderDetail({ windowPause: PAUSE });

  expect(screen.getByRole('button', { name: 'Increase Target' })).toBeDisabled();
});

test('a step during a preheat starts from its target', async () => {
  const api = await renderDetail({ warmUp: PREHEAT });

  await pressControl('button', 'Increase Target');
  expect(screen.queryByText('Preheating')).toBeNull();

  await advanceTime(600);
  expect(api.commands).toMatchObject([{ kind: 'setpoint', payload: { setpointC: 20.5 } }]);
});

test.each<[Partial<Thermostat>, string]>([
  [{ warmUp: PREHEAT }, 'Set to 20.0°, Preheating for 17:00'],
  [{ windowPause: PAUSE }, 'Set to 5.0°, Window open'],
  [{ battery: { levelPercent: 9, isLow: true, deviceName: null } }, 'Battery 9%'],
  [{ sensorFault: 'roomSensorSilent' }, 'Sensor silent'],
])('the card describes %j', async (fields, expectedText) => {
  await renderApp('/', { thermostats: [buildThermostat(fields)] });

  expect(screen.getByRole('button', { name: /^Living,/ })).toHaveAccessibleName(expectedText, {
    exact: false,
  });
});

test('the card has its own Heat now', async () => {
  const api = await renderApp('/', { thermostats: [buildThermostat({ windowPause: PAUSE })] });

  await pressControl('button', 'Heat now in Living');

  expect(api.commands).toMatchObject([{ kind: 'heatNow' }]);
});
