import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { buildHome, THERMOSTAT_ID } from '../../dev/inMemoryApi/fixtures';
import { emitAppState } from '../../dev/testing/phone/appState';
import { confirmDialog } from '../../dev/testing/phone/dateTimePicker';
import { cameraSettings } from '../../dev/testing/phone/expoCamera';
import { phoneServices } from '../../dev/testing/phone/simulatedPhone';
import { renderApp } from '../../dev/testing/renderApp';
import { advanceTime } from '../../dev/testing/testEnvironment';
import { pressControl } from '../../dev/testing/userActions';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

describe('the camera', () => {
  async function openScanner(promptAnswer) {
    Object.assign(cameraSettings, { status: 'undetermined', promptAnswer });
    await renderApp('/add-thermostat', { services: phoneServices });
    await pressControl('button', 'Scan the label');
  }

  it('fills in the code of a label that stays in view', async () => {
    await openScanner('granted');

    const camera = screen.getByTestId('camera');
    act(() => {
      fireEvent(camera, 'barcodeScanned', { data: '7KQ2M9XD41TB' });
      fireEvent(camera, 'barcodeScanned', { data: '7KQ2M9XD41TB' });
    });
    await advanceTime(500);

    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('7KQ2-M9XD-41TB');
  });

  it("starts after a refusal is undone in the system's settings", async () => {
    await openScanner('denied');
    await pressControl('button', 'Open Settings');

    cameraSettings.status = 'granted';
    act(() => emitAppState('active'));
    await advanceTime(0);

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

test("Android's dialogs set a day and a time in the home's zone", async () => {
  await renderApp(`/thermostats/${THERMOSTAT_ID}/holiday`, {
    homes: [buildHome({ timeZone: 'Asia/Tokyo' })],
    services: { ...phoneServices, DateTimePicker: AndroidDateTimePicker },
  });
  await pressControl('button', /^Ends/);

  act(() => confirmDialog('date', { date: 20 }));
  act(() => confirmDialog('time', { hour: 7, minute: 15 }));

  expect(screen.getByRole('button', { name: 'Ends, Wed 20 Jan, 07:15' })).toBeOnTheScreen();
});
