import { act, fireEvent, screen } from '@testing-library/react-native';

import { translate } from '@/localization/translate';
import { setPreferences } from '@/localization/usePreferenceStore';

import { buildAccount } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { FakePushService } from '../../../dev/standIns/FakePushService';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

async function saveName(name: string) {
  await pressControl('button', /you@example.com/);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('button', 'Save');
}

describe('display name', () => {
  test('is saved and shown', async () => {
    await renderApp('/account');

    await saveName(' Ada ');

    expect(screen.getByRole('button', { name: 'Ada, you@example.com' })).toBeOnTheScreen();
  });

  test('is cleared by a blank one', async () => {
    await renderApp('/account', { account: buildAccount({ displayName: 'Ada' }) });

    await saveName(' ');

    expect(screen.getByText('Add your name')).toBeOnTheScreen();
  });

  test('is refused at 25 characters', async () => {
    await renderApp('/account');

    await saveName('a'.repeat(25));

    expect(screen.getByText('A name can have up to 24 characters.')).toBeOnTheScreen();
  });
});

describe('notification switch', () => {
  test('changes only its own kind', async () => {
    const api = await renderApp('/account');

    await pressControl('switch', 'Frost risk');

    expect(api.account.notifications).toEqual({
      ...buildAccount().notifications,
      frostRisk: false,
    });
  });

  test('moves before the server has answered, also behind another change', async () => {
    const api = await renderApp('/account');
    api.responseDelayMs = 5000;

    await pressControl('switch', 'Frost risk');
    await pressControl('switch', 'Away and back');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
  });

  test('reverts with a message when saving fails', async () => {
    const routes = [defineFailingRoute('patch', '/account', 503, 'service_unavailable')];
    await renderApp('/account', { routes });

    await pressControl('switch', 'Frost risk');

    expect(screen.getByRole('switch', { name: 'Frost risk' })).toBeChecked();
    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
  });

  test('is disabled without a connection', async () => {
    const api = await renderApp('/account');

    await setNetworkConnected(api, false);

    expect(screen.getByRole('switch', { name: 'Frost risk' })).toBeDisabled();
  });
});

describe('notice that notifications do not arrive', () => {
  test('opens the settings of the phone', async () => {
    const push = new FakePushService();
    push.registration = null;
    const openSettings = jest.spyOn(push, 'openSettings');
    await renderApp('/account', { services: { push } });

    await pressControl('button', /^Not reaching this phone/);

    expect(openSettings).toHaveBeenCalled();
  });

  test('is absent after a successful registration', async () => {
    await renderApp('/account');

    expect(screen.queryByText('Not reaching this phone')).toBeNull();
  });
});

describe('account language', () => {
  afterEach(() => {
    screen.unmount();
    setPreferences({ language: undefined });
  });

  test('follows the app on start', async () => {
    const api = await renderApp('/', { account: buildAccount({ language: 'it' }) });

    await advanceTime(1000);

    expect(api.account.language).toBe('en');
  });

  test('follows a change made without a connection once it returns', async () => {
    const api = await renderApp('/account');
    await setNetworkConnected(api, false);
    act(() => setPreferences({ language: 'de' }));

    await setNetworkConnected(api, true);
    await advanceTime(1000);

    expect(api.account.language).toBe('de');
  });
});

test('signing out shows the cause of its failure', async () => {
  const api = await renderApp('/account');
  api.isReachable = false;
  await pressControl('button', 'Sign out');

  await pressControl('button', 'Sign out of this phone');

  expect(screen.getByText(translate('errors.codes.no_connection'))).toBeOnTheScreen();
});

test('signing out revokes the session and returns to Sign-in', async () => {
  const api = await renderApp('/account');
  await pressControl('button', 'Sign out');

  await pressControl('button', 'Sign out of this phone');

  expect(api.token).toBeNull();
  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeOnTheScreen();
});
