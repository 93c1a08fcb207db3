import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';

async function requestCode(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'E-mail me a code' }));
  await advanceTime(100);
}

test('the code is requested for the normalized address, in the language of the app', async () => {
  const api = await renderApp('/', { signedIn: false });
  await requestCode(' You@Example.COM ');
  expect(api.requests).toMatchObject([{ body: { email: 'you@example.com', language: 'en' } }]);
  expect(screen.getByText(/code to you@example\.com/)).toBeOnTheScreen();
});

test('an address with URL syntax reaches the code screen unchanged', async () => {
  await renderApp('/', { signedIn: false });
  await requestCode('you+a&b%41#c@example.com');
  expect(screen.getByText('you+a&b%41#c@example.com', { exact: false })).toBeOnTheScreen();
});

test('an invalid address is explained without a request', async () => {
  const api = await renderApp('/', { signedIn: false });
  await requestCode('you@example');
  expect(screen.getByText(/such as name@example\.com/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('a failed request shows its cause and can be retried', async () => {
  const api = await renderApp('/', { signedIn: false });
  api.isReachable = false;
  await requestCode('you@example.com');
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

  api.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});
