import { screen } from '@testing-library/react-native';

import type { Thermostat } from '@/api/generated';

import { buildId, buildThermostat, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

function renderSettings(...thermostats: Thermostat[]) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}/settings`, { thermostats });
}

test.each([
  ['Be warm on time', { kind: 'preheat', payload: { preheatEnabled: true } }],
  ['Pause the heating', { kind: 'windowPause', payload: { windowPauseEnabled: true } }],
])('the switch %j sends its command and is on at once', async (name, expectedCommand) => {
  const api = await renderSettings(buildThermostat());

  await pressControl('switch', name);

  expect(api.commands).toMatchObject([expectedCommand]);
  expect(screen.getByRole('switch', { name })).toBeChecked();
});

test('all rooms sends one request to the rooms that differ and can run it', async () => {
  const api = await renderSettings(
    buildThermostat({ preheatEnabled: true }),
    buildThermostat({ id: buildId(21) }),
    buildThermostat({ id: buildId(22) }),
    buildThermostat({ id: buildId(23), needsUpdate: true }),
  );

  await pressControl('button', 'Turn on in all rooms');

  const id = api.commands[0]?.id;
  expect(api.commands).toMatchObject([
    { id, thermostatId: buildId(21), payload: { preheatEnabled: true } },
    { id, thermostatId: buildId(22), payload: { preheatEnabled: true } },
  ]);
});

test('a thermostat that needs an update says so', async () => {
  await renderSettings(buildThermostat({ needsUpdate: true }));

  expect(screen.getByRole('switch', { name: 'Be warm on time' })).toBeDisabled();
  expect(screen.getAllByText('Update this thermostat to use this.')).toHaveLength(2);
});
