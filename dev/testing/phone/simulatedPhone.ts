/** Runs the production services over simulated native modules. Import it before any of src/native. */
import { AppState } from 'react-native';

import { createNativeServices } from '@/native/createNativeServices';

import { locationSettings } from './expoLocation';
import { keychain } from './expoSecureStore';
import { registeredTasks } from './expoTaskManager';

jest.mock('expo-location', () => jest.requireActual('./expoLocation'));
jest.mock('expo-notifications', () => jest.requireActual('./expoNotifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./expoSecureStore'));
jest.mock('expo-task-manager', () => jest.requireActual('./expoTaskManager'));
jest.mock('expo-background-task');
jest.mock('expo-camera', () => jest.requireActual('./expoCamera'));
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./dateTimePicker'));
jest.mock('react-native-maps', () => ({}));
jest.mock('@/native/buildConfig', () => ({
  getAppVersion: () => '1.2.3 (45)',
  getBuildConfig: () => ({
    hasGoogleMapsKey: {},
    pushAppIds: { ios: 'app.tepore', android: 'tepore-firebase' },
  }),
}));

export const DEFAULT_SERVER_URL = 'https://default.example.com';
export const PRIVACY_POLICY_URL = 'https://example.com/privacy';

export const phoneServices = createNativeServices({
  apiUrl: DEFAULT_SERVER_URL,
  privacyPolicyUrl: PRIVACY_POLICY_URL,
});

beforeEach(() => {
  AppState.currentState = 'active';
  keychain.lockState = 'unlocked';
  locationSettings.authorization = 'undetermined';
  registeredTasks.clear();
});
