import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { plainTokenStorage } from '../../dev/standIns/plainTokenStorage';
import { renderApp } from '../../dev/testing/renderApp';
import { advanceTime } from '../../dev/testing/testEnvironment';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('the splash screen hides after 3 s when the keychain does not answer', async () => {
  const tokenStorage = { ...plainTokenStorage, readToken: () => new Promise(() => {}) };
  await renderApp('/', { services: { tokenStorage } });
  await advanceTime(2999);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByText('Loading')).toBeOnTheScreen();
});
