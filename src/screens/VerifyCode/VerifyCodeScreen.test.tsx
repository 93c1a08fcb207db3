import { fireEvent, screen } from '@testing-library/react-native';

import { getServices } from '@/services/services';

import { SESSION_TOKEN } from '../../../dev/inMemoryApi/fixtures';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';

let api;

beforeEach(async () => {
  api = await renderApp('/', { signedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'you@example.com');
  fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
  await advanceTime(0);
});

test('a complete code signs in without a button press', async () => {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123 456');
  expect(await screen.findByRole('tab', { name: 'Homes' })).toBeOnTheScreen();
  expect(await getServices().tokenStorage.readToken()).toBe(SESSION_TOKEN);
});

test('a wrong code is explained and stays editable', async () => {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '654321');
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('654321');
});

test('a new code can be requested after 30 s', async () => {
  await advanceTime(29_000);
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();

  await advanceTime(1000);
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(api.requests).toMatchObject([
    { path: '/auth/request-code' },
    { path: '/auth/request-code' },
  ]);
});

test('the app reopens on the code screen, with its countdown', async () => {
  await advanceTime(10_000);
  await restartApp();

  expect(screen.getByText('Send a new code in 20 s')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123456');
  expect(await screen.findByRole('tab', { name: 'Homes' })).toBeOnTheScreen();
});

test('the app reopens on Sign-in once the code has expired', async () => {
  jest.setSystemTime(Date.now() + 10 * 60_000);
  await restartApp();

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

test('the app reopens on Sign-in after the user has gone back', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(0);
  await restartApp();

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});
