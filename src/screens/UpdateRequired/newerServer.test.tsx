import { act, screen } from '@testing-library/react-native';

import { buildThermostat, NOW, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

const REFUSED_LIST = defineFailingRoute('get', '/homes', 426, 'app_outdated');

test('an app that the server refuses as too old says "Update Tepore"', async () => {
  await renderApp('/', { cached: true, routes: [REFUSED_LIST] });
  expect(screen.getByRole('heading', { name: 'Update Tepore' })).toBeOnTheScreen();
});

test('the homes return once the server accepts the app again', async () => {
  const api = await renderApp('/', { routes: [REFUSED_LIST] });
  api.routes.shift();
  await pressControl('button', 'Try again');
  expect(screen.getByRole('button', { name: /^Living/ })).toBeOnTheScreen();
});

test('a room with a newer mode, fault and alert shows its setpoint and asks for the update', async () => {
  const alerts = [{ kind: 'newer', since: NOW }];
  await renderApp('/', {
    thermostats: [buildThermostat({ mode: 'newer', fault: 'newer', alerts })],
  });
  expect(
    screen.getByRole('button', { name: /Other mode, Set to 18.*Update Tepore/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Living needs attention')).toBeOnTheScreen();
});

test('a live event with a newer mode is applied', async () => {
  const api = await renderApp(`/thermostats/${THERMOSTAT_ID}`);
  act(() => void api.updateThermostat(THERMOSTAT_ID, { mode: 'newer' }));
  expect(screen.getByText(/in a mode that this version cannot show/)).toBeOnTheScreen();
});
