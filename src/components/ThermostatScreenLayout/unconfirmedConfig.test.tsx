import { act, screen } from '@testing-library/react-native';

import {
  buildHome,
  buildThermostat,
  HOME_ID,
  NOW,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { defineRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const DETAIL_URL = `/thermostats/${THERMOSTAT_ID}`;
const thermostats = [buildThermostat({ configConfirmed: false })];

test.each(['/', DETAIL_URL, `${DETAIL_URL}/holiday`, `${DETAIL_URL}/settings`])(
  '%s says that the settings are not confirmed',
  async (url) => {
    await renderApp(url, { thermostats });
    expect(screen.getByText('Settings not confirmed')).toBeOnTheScreen();
  },
);

test('Weekly program does not claim that the thermostat has the program', async () => {
  await renderApp(`${DETAIL_URL}/program`, { thermostats });
  expect(screen.getByText('The thermostat may be running a different program')).toBeOnTheScreen();
});

test('an open confirmation is disabled when the connection is lost', async () => {
  const api = await renderApp(`${DETAIL_URL}/settings`);
  await pressControl('button', /^Unpair/);
  await setNetworkConnected(api, false);
  expect(screen.getByRole('button', { name: 'Unpair and delete' })).toBeDisabled();
});

describe('Resume program', () => {
  async function resumeProgram() {
    const resumeRoute = defineRoute('post', '/homes/{homeId}/resume-program', (_, api) => {
      api.updateThermostat(THERMOSTAT_ID, { mode: 'auto', configConfirmed: false });
      return api.updateHome(HOME_ID, { geoAwaySince: null });
    });
    const api = await renderApp('/', {
      homes: [buildHome({ geoAwaySince: NOW })],
      thermostats: [buildThermostat({ mode: 'geoAway' })],
      routes: [resumeRoute],
    });
    await pressControl('button', 'Resume program');
    return api;
  }

  test('reports success only when the thermostat has confirmed', async () => {
    const api = await resumeProgram();
    expect(screen.queryByRole('alert')).toBeNull();
    act(() => void api.updateThermostat(THERMOSTAT_ID, { configConfirmed: true }));
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Program resumed/);
  });

  test('reports success although the live event was lost', async () => {
    const api = await resumeProgram();
    jest.spyOn(api.socket, 'deliverEvent').mockImplementation(() => undefined);
    api.updateThermostat(THERMOSTAT_ID, { configConfirmed: true });
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Program resumed/);
  });

  test('names a thermostat that does not confirm', async () => {
    await resumeProgram();
    await advanceTime(15_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not confirmed in Living/);
  });
});
