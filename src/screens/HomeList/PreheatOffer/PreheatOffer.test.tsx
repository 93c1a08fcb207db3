import { screen } from '@testing-library/react-native';

import { offerPreheat } from '@/store/usePreheatOfferStore';

import { buildThermostat, THERMOSTAT_ID } from '../../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressControl } from '../../../../dev/testing/userActions';

test.each([
  ['Turn on preheat', [{ kind: 'preheat', payload: { preheatEnabled: true } }]],
  ['Not now', []],
])('%j ends the offer', async (buttonName, expectedCommands) => {
  offerPreheat(THERMOSTAT_ID);
  const api = await renderApp('/', { thermostats: [buildThermostat()] });

  await pressControl('button', buttonName);

  expect(api.commands).toMatchObject(expectedCommands);
  expect(screen.queryByText(/warm on time/)).toBeNull();
});
