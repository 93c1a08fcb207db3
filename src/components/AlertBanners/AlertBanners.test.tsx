import { act, screen } from '@testing-library/react-native';

import type { AlertKind, Thermostat } from '@/api/generated';

import { buildThermostat, NOW, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';

function renderAlert(kind: AlertKind, fields: Partial<Thermostat> = {}, url = '/') {
  const thermostat = buildThermostat({ alerts: [{ kind, since: NOW }], ...fields });
  return renderApp(url, { thermostats: [thermostat] });
}

test.each([
  ['frostRisk', 'Frost risk in Living'],
  ['notWarming', 'Living is not warming up'],
  ['backOnline', 'Living is back online'],
] as const)('the home list shows %s', async (kind, title) => {
  await renderAlert(kind);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('frost risk tells the user to turn on a thermostat that is off', async () => {
  await renderAlert('frostRisk', { powered: false }, `/thermostats/${THERMOSTAT_ID}`);

  expect(screen.getByText(/Turn it on to protect the pipes/)).toBeOnTheScreen();
});

test('back online is hidden while the thermostat is offline again', async () => {
  await renderAlert('backOnline', { online: false });

  expect(screen.queryByText('Living is back online')).toBeNull();
});

test('a banner disappears when its episode closes', async () => {
  const api = await renderAlert('frostRisk');

  act(() => void api.updateThermostat(THERMOSTAT_ID, { alerts: [] }));
  await advanceTime(0);

  expect(screen.queryByText('Frost risk in Living')).toBeNull();
});

test.each([
  [{ sensorFault: 'noReading' }, /Check the sensor and its batteries/],
  [{ sensorFault: 'roomSensorSilent' }, /The valves use their own readings/],
  [{ battery: { levelPercent: 3, isLow: true, deviceName: null } }, /They are at 3%/],
  [{ battery: { levelPercent: null, isLow: true, deviceName: 'sofa' } }, /new batteries: sofa/],
] as const)('the home list says what to do about %j', async (fields, text) => {
  await renderApp('/', { thermostats: [buildThermostat(fields)] });

  expect(screen.getByText(text)).toBeOnTheScreen();
});
