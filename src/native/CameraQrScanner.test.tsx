import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { AppState, Linking } from 'react-native';

import { CameraQrScanner } from './CameraQrScanner';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(),
}));

const onScan = jest.fn();
const requestPermission = jest.fn();
const readPermission = jest.fn();

function renderScanner(permission) {
  jest.clearAllMocks();
  useCameraPermissions.mockReturnValue([permission, requestPermission, readPermission]);
  render(<CameraQrScanner onScan={onScan} />);
}

const getCameraProps = () => CameraView.mock.lastCall[0];

test('the camera is not mounted before the permission is known', () => {
  renderScanner(null);
  expect(CameraView).not.toHaveBeenCalled();
});

test('a code that stays in view is reported once', () => {
  renderScanner({ granted: true });
  for (const data of ['first', 'first', 'second']) getCameraProps().onBarcodeScanned({ data });
  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('a refused permission is requested again where the system allows it', () => {
  renderScanner({ granted: false, canAskAgain: true });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(requestPermission).toHaveBeenCalled();
});

test("a permanently refused permission leads to the system's settings", () => {
  renderScanner({ granted: false, canAskAgain: false });
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the permission is read again on a return to the app', () => {
  renderScanner({ granted: false, canAskAgain: false });
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(readPermission).toHaveBeenCalled();
});

test('the permission is not read while its prompt keeps the app inactive', () => {
  renderScanner(null);
  AppState.addEventListener.mock.lastCall[1]('inactive');
  expect(readPermission).not.toHaveBeenCalled();
});

test('a camera that fails to start is explained', () => {
  renderScanner({ granted: true });
  act(() => getCameraProps().onMountError({ message: 'Camera is in use' }));
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});
