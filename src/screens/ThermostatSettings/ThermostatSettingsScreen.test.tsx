import { act, fireEvent, screen } from '@testing-library/react-native';

import { setPreferences, usePreferenceStore } from '@/localization/usePreferenceStore';

import {
  buildHome,
  buildId,
  buildMember,
  buildThermostat,
  THERMOSTAT_ID,
} from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { thermostatSettingsRoutes } from '../../../dev/inMemoryApi/thermostatSettingsRoutes';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

function renderSettings(fields = {}, options = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}/settings`, {
    thermostats: [buildThermostat({ measuredRawC: 20, measuredC: 20, ...fields })],
    routes: thermostatSettingsRoutes,
    ...options,
  });
}

const getOffsetSlider = () => screen.getByRole('adjustable', { name: 'Temperature correction' });
const getButton = (name) => screen.getByRole('button', { name });
const typeName = (name) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));

afterEach(() => act(() => usePreferenceStore.setState(usePreferenceStore.getInitialState(), true)));

test('the powered-off banner turns the thermostat on', async () => {
  const api = await renderSettings({ powered: false });
  await pressControl('button', 'Turn on');
  expect(api.commands).toMatchObject([{ kind: 'power', payload: { powered: true } }]);
});

describe('name', () => {
  test('a name is saved trimmed', async () => {
    const api = await renderSettings();
    await typeName(' <b>Den</b> ');
    await pressControl('button', 'Save name');
    expect(api.getThermostat(THERMOSTAT_ID).name).toBe('<b>Den</b>');
    expect(screen.queryByRole('button', { name: 'Save name' })).toBeNull();
  });

  test.each(['  ', 'x'.repeat(25), 'a\u0007b'])('the name %j is refused', async (name) => {
    const api = await renderSettings();
    await typeName(name);
    await pressControl('button', 'Save name');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(api.getThermostat(THERMOSTAT_ID).name).toBe('Living');
  });

  test('a failed rename keeps the typed name', async () => {
    const route = defineFailingRoute('patch', '/thermostats/{thermostatId}', 500, 'internal_error');
    await renderSettings({}, { routes: [route] });
    await typeName('Den');
    await pressControl('button', 'Save name');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Den');
  });

  test("another member's rename keeps the typed name", async () => {
    const api = await renderSettings();
    await typeName('Den');
    await act(async () => api.updateThermostat(THERMOSTAT_ID, { name: 'Lounge' }));
    expect(screen.getByText('Lounge')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Den');
    expect(getButton('Save name')).toBeOnTheScreen();
  });

  test('leaving with an unsaved name asks first', async () => {
    await renderSettings();
    await typeName('Den');
    await pressControl('button', 'Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('offset', () => {
  const getNativeSlider = () => getOffsetSlider().findByProps({ tapToSeek: true });

  test('a drag previews the corrected reading before anything is sent', async () => {
    const api = await renderSettings();
    act(() => getNativeSlider().props.onValueChange(20));
    await advanceTime(500);
    expect(screen.getByText('Sensor 20.0° · shown as 18.5°')).toBeOnTheScreen();
    expect(api.commands).toEqual([]);
  });

  test('in Fahrenheit an offset is shown as a difference and sent in Celsius', async () => {
    const api = await renderSettings();
    act(() => setPreferences({ temperatureScale: 'fahrenheit' }));
    await pressControl('button', 'Increase Temperature correction');
    expect(getOffsetSlider()).toHaveAccessibilityValue({ text: '+0.2°' });
    expect(api.commands).toMatchObject([{ payload: { offsetC: 0.1 } }]);
  });

  test('a drag sends an exact tenth', async () => {
    const api = await renderSettings();
    act(() => getNativeSlider().props.onValueChange(38));
    await advanceTime(1000);
    expect(api.commands).toMatchObject([{ kind: 'offset', payload: { offsetC: 0.3 } }]);
  });

  test('an offset that is not acknowledged reverts', async () => {
    const api = await renderSettings();
    api.dropAcks = true;
    await pressControl('button', 'Increase Temperature correction');
    expect(getOffsetSlider()).toHaveAccessibilityValue({ text: '+0.1°' });
    await advanceTime(15_000);
    expect(getOffsetSlider()).toHaveAccessibilityValue({ text: '0.0°' });
    expect(screen.getByText('Change failed. Living did not respond.')).toBeOnTheScreen();
  });

  test.each([
    [3.5, 'Increase'],
    [-3.5, 'Decrease'],
  ])('at %d the %s button is disabled', async (offsetC, verb) => {
    await renderSettings({ offsetC });
    expect(getButton(`${verb} Temperature correction`)).toBeDisabled();
  });
});

describe('eco setpoint', () => {
  test('quick taps become one command', async () => {
    const api = await renderSettings();
    fireEvent.press(getButton('Increase Eco temperature'));
    await pressControl('button', 'Increase Eco temperature');
    expect(api.commands).toMatchObject([{ kind: 'eco', payload: { ecoSetpointC: 17 } }]);
  });

  test('a tap just before leaving the screen is sent', async () => {
    const api = await renderSettings();
    fireEvent.press(getButton('Decrease Eco temperature'));
    await pressControl('button', 'Back');
    expect(api.commands).toMatchObject([{ payload: { ecoSetpointC: 15.5 } }]);
  });

  test('a value below 5 is said to act as 5', async () => {
    await renderSettings({ ecoSetpointC: 5 });
    expect(screen.queryByText(/acts as/)).toBeNull();
    await pressControl('button', 'Decrease Eco temperature');
    expect(screen.getByText(/4\.5°, so it uses 5\.0°/)).toBeOnTheScreen();
  });
});

describe('availability', () => {
  test.each([{ online: false }, { powered: false }])(
    'with %j only rename and unpair are enabled',
    async (fields) => {
      await renderSettings(fields);
      expect(getOffsetSlider()).toBeDisabled();
      expect(getButton('Increase Eco temperature')).toBeDisabled();
      expect(screen.getByLabelText('Name')).toBeEnabled();
      expect(getButton('Unpair thermostat')).toBeEnabled();
    },
  );

  test('without a connection rename and unpair are disabled', async () => {
    await setNetworkConnected(await renderSettings(), false);
    expect(screen.getByLabelText('Name')).toBeDisabled();
    expect(getButton('Unpair thermostat')).toBeDisabled();
  });
});

describe('unpair', () => {
  test('a member is not offered it', async () => {
    const home = buildHome({ ownerId: buildId(10), members: [buildMember({ role: 'member' })] });
    await renderSettings({}, { homes: [home] });
    expect(screen.getByText('TP-000142')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unpair thermostat' })).toBeNull();
  });

  test('an offline thermostat is said to change only once it reconnects', async () => {
    await renderSettings({ online: false });
    await pressControl('button', 'Unpair thermostat');
    expect(screen.getByText(/Once it reconnects, it will follow/)).toBeOnTheScreen();
  });

  test('confirming returns to the home list, even with an unsaved name', async () => {
    const api = await renderSettings();
    await typeName('Den');
    await pressControl('button', 'Unpair thermostat');
    expect(screen.getByText(/will follow the default program/)).toBeOnTheScreen();
    await pressControl('button', 'Unpair and delete');
    expect(api.thermostats).toEqual([]);
    expect(getButton('Add your first thermostat')).toBeOnTheScreen();
  });
});
