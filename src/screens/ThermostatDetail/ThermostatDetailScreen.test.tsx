import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { buildThermostat, THERMOSTAT_ID } from '../../../dev/inMemoryApi/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { firePanGesture, pressControl } from '../../../dev/testing/userActions';

const PERMANENT_MANUAL = { mode: 'permManual', storedMode: 'permManual', nextChange: null };
// From the top of the dial, which is 20 °C, to 45 degrees clockwise, which is 25.5 °C.
const CLOCKWISE_DRAG = [
  { translationX: 0, translationY: 0 },
  { translationX: 112, translationY: 0 },
];

function renderDetail(fields = {}) {
  return renderApp(`/thermostats/${THERMOSTAT_ID}`, { thermostats: [buildThermostat(fields)] });
}

function getSetpoint() {
  return screen.getByRole('adjustable', { name: 'Target' });
}

describe('stepper', () => {
  test('shows a step before any request is sent', async () => {
    const api = await renderDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Increase Target' }));

    expect(getSetpoint()).toHaveTextContent('18.5°');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(api.commands).toEqual([]);
  });

  test('starts Temporary Manual from Auto', async () => {
    await renderDetail();

    await pressControl('button', 'Decrease Target');

    expect(screen.getByRole('radio', { name: 'Temporary' })).toBeChecked();
  });

  test.each([
    [35, 'Increase Target', { minC: 5, maxC: 35, stepC: 0.5 }],
    [5, 'Decrease Target', { minC: 5, maxC: 35, stepC: 0.5 }],
    [30, 'Increase Target', { minC: 7, maxC: 30, stepC: 1 }],
  ])('is disabled at the limit of %d °C', async (setpointC, name, setpointRange) => {
    await renderDetail({ ...PERMANENT_MANUAL, setpointC, setpointRange });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('moves by the step of the device', async () => {
    const api = await renderDetail({ setpointRange: { minC: 7, maxC: 30, stepC: 1 } });

    await pressControl('button', 'Increase Target');

    expect(api.commands).toMatchObject([{ kind: 'setpoint', payload: { setpointC: 19 } }]);
  });
});

describe('dial', () => {
  test('sends the setpoint at which the knob is released', async () => {
    const api = await renderDetail({ setpointC: 20 });

    await firePanGesture('setpoint-dial', CLOCKWISE_DRAG);

    expect(api.commands).toMatchObject([{ kind: 'setpoint', payload: { setpointC: 25.5 } }]);
  });

  test('sends nothing when the knob is released where it started', async () => {
    const api = await renderDetail({ setpointC: 20 });

    await firePanGesture('setpoint-dial', [...CLOCKWISE_DRAG, CLOCKWISE_DRAG[0]]);

    expect(api.commands).toEqual([]);
  });

  test('keeps the setpoint when the system cancels the drag', async () => {
    await renderDetail({ setpointC: 20 });

    await firePanGesture('setpoint-dial', CLOCKWISE_DRAG, State.CANCELLED);

    expect(getSetpoint()).toHaveTextContent('20.0°');
  });

  test('can be adjusted with a screen reader', async () => {
    await renderDetail();

    fireEvent(screen.getByRole('adjustable', { name: 'Temperature dial' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getSetpoint()).toHaveTextContent('17.5°');
  });
});

describe('modes', () => {
  test('Temporary proposes the current setpoint for 2 h', async () => {
    await renderDetail();

    await pressControl('radio', 'Temporary');

    expect(screen.getByRole('button', { name: 'Keep 18.0° until 14:00' })).toBeEnabled();
  });

  test('Temporary sends the chosen setpoint and end time', async () => {
    const api = await renderDetail();

    await pressControl('radio', 'Temporary');
    await pressControl('button', 'Increase Temporary target');
    await pressControl('radio', '4 h');
    await pressControl('button', 'Keep 18.5° until 16:00');

    expect(api.commands).toMatchObject([
      { payload: { mode: 'tempManual', setpointC: 18.5, manualUntil: '2027-01-11T15:00:00.000Z' } },
    ]);
  });

  test('a dismissed sheet discards its input', async () => {
    await renderDetail();
    await pressControl('radio', 'Temporary');
    await pressControl('radio', '4 h');
    await pressControl('button', 'Close');

    await pressControl('radio', 'Temporary');

    expect(screen.getByRole('radio', { name: '2 h' })).toBeChecked();
  });

  test('Change opens with the end time in force', async () => {
    await renderDetail({
      mode: 'tempManual',
      storedMode: 'tempManual',
      manualUntil: '2027-01-11T20:15:00Z',
    });

    await pressControl('button', 'Change the end time');

    expect(screen.getByRole('button', { name: 'Keep 18.0° until 21:15' })).toBeEnabled();
  });

  test.each([
    ['Permanent in Auto', 'Permanent', {}, 'permManual'],
    ['Auto in Permanent Manual', 'Auto', PERMANENT_MANUAL, 'auto'],
    ['Auto during geo-away', 'Auto', { mode: 'geoAway' }, 'auto'],
    ['Auto during an extension', 'Auto', { extendUntil: '2027-01-11T17:00:00Z' }, 'auto'],
  ])('pressing %s sends that mode', async (_description, name, fields, mode) => {
    const api = await renderDetail(fields);

    await pressControl('radio', name);

    expect(api.commands).toMatchObject([{ kind: 'mode', payload: { mode } }]);
  });

  test('pressing the mode in force sends nothing', async () => {
    const api = await renderDetail();

    await pressControl('radio', 'Auto');

    expect(api.commands).toEqual([]);
  });
});

describe('power', () => {
  test('warns about frost before turning off', async () => {
    const api = await renderDetail();

    await pressControl('switch', 'Power');

    expect(screen.getByText(/no frost protection/)).toBeOnTheScreen();
    expect(api.commands).toEqual([]);
  });

  test('turns off after the confirmation', async () => {
    const api = await renderDetail();

    await pressControl('switch', 'Power');
    await pressControl('button', 'Turn off');

    expect(api.commands).toMatchObject([{ kind: 'power', payload: { powered: false } }]);
  });

  test('turns on without a confirmation', async () => {
    const api = await renderDetail({ powered: false, setpointC: null });

    await pressControl('switch', 'Power');

    expect(api.commands).toMatchObject([{ kind: 'power', payload: { powered: true } }]);
  });
});

describe('extension', () => {
  test('moves the end of the band', async () => {
    await renderDetail();

    await pressControl('button', 'Extend stage');
    await pressControl('radio', '+1 h 30 min');
    await pressControl('button', 'Keep 18.0° until 18:30');

    expect(screen.getByText('18.0° until 18:30')).toBeOnTheScreen();
  });

  test('disables the options above the remaining time', async () => {
    await renderDetail({ extendUntil: '2027-01-11T17:00:00Z', extensionMinutesLeft: 120 });

    await pressControl('button', 'Extend stage');

    expect(screen.getByRole('radio', { name: '+2 h' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: '+2 h 30 min' })).toBeDisabled();
  });

  test.each([
    ['at the limit', { extensionMinutesLeft: 0 }, /3 h, which is the limit/],
    ['outside Auto', { storedMode: 'tempManual' }, /only in Auto/],
  ])('is refused %s, with the reason', async (_description, fields, expectedReason) => {
    await renderDetail(fields);

    await pressControl('button', 'Extend stage');

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Keep/ })).toBeNull();
  });
});
