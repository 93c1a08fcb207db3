import { screen } from '@testing-library/react-native';

import { buildThermostat, THERMOSTAT_ID } from '../../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../../dev/testing/renderApp';

test.each([
  ['Target', {}],
  ['Antifreeze', { mode: 'holiday', setpointC: 7 }],
  ['no frost protection', { powered: false, setpointC: null }],
])('captions the setpoint with "%s" for %o', async (expectedCaption, fields) => {
  await renderApp(`/thermostats/${THERMOSTAT_ID}`, { thermostats: [buildThermostat(fields)] });

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});
