import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import type { AppStateStatus } from 'react-native';

import type { GetServerInfoData, ServerInfo } from '@/api/generated';

import { HOME_ID, THERMOSTAT_ID } from '../../dev/inMemoryApi/fixtures';
import { geolocationRoutes } from '../../dev/inMemoryApi/geolocationRoutes';
import { defineRoute } from '../../dev/inMemoryApi/route';
import {
  buildParticipant,
  buildPinnedHome,
  listRequestBodies,
} from '../../dev/testing/geolocationFixtures';
import { emitAppState } from '../../dev/testing/phone/appState';
import {
  crossGeofences,
  DIALOG_DURATION_MS,
  locationSettings,
} from '../../dev/testing/phone/expoLocation';
import {
  DEVICE_PUSH_TOKEN,
  receivePush,
  tapNotification,
} from '../../dev/testing/phone/expoNotifications';
import { keychain } from '../../dev/testing/phone/expoSecureStore';
import { registeredTasks } from '../../dev/testing/phone/expoTaskManager';
import { phoneServices } from '../../dev/testing/phone/simulatedPhone';
import { renderApp } from '../../dev/testing/renderApp';
import { advanceTime, setUpTestEnvironment } from '../../dev/testing/testEnvironment';
import { pressControl } from '../../dev/testing/userActions';

const PARTICIPATION = 'My device participates';
const FROST_PAYLOAD = { event: 'frostRisk', homeId: HOME_ID, thermostatId: THERMOSTAT_ID };

function renderOnPhone(
  url = '/',
  pushAppIds: ServerInfo['pushAppIds'] = { ios: 'app.tepore', android: 'tepore-firebase' },
) {
  const serverRoute = defineRoute<GetServerInfoData, ServerInfo>('get', '/server', () => ({
    pushAppIds,
  }));
  return renderApp(url, {
    homes: [buildPinnedHome()],
    routes: [serverRoute, ...geolocationRoutes],
    services: phoneServices,
  });
}

async function changeAppState(appState: AppStateStatus) {
  act(() => emitAppState(appState));
  await advanceTime(0);
}

describe('the location prompts', () => {
  async function answerPrompts(answer: typeof locationSettings.answer) {
    locationSettings.answer = answer;
    await renderOnPhone('/geolocation');
    await pressControl('button', 'Continue');
    await pressControl('switch', PARTICIPATION);
    await pressControl('button', 'Continue');
    await advanceTime(3 * DIALOG_DURATION_MS);
  }

  it('turn participation on for a user who takes seconds to choose Always', async () => {
    await answerPrompts('always');

    expect(screen.getByRole('switch', { name: PARTICIPATION })).toBeChecked();
    expect(registeredTasks).toContain('tepore.geofence');
  });

  it.each([
    ['whenInUse', /only while the app is open/],
    ['denied', /Location access is denied/],
  ] as const)('leave participation off and explain the answer %s', async (answer, expectedText) => {
    await answerPrompts(answer);

    expect(screen.getByRole('switch', { name: PARTICIPATION })).not.toBeChecked();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a geofence event that launches the app without rendering it', () => {
  async function setUpClosedApp() {
    locationSettings.authorization = 'always';
    const api = await setUpTestEnvironment({
      homes: [buildPinnedHome({ members: [buildParticipant()] })],
      routes: geolocationRoutes,
      services: phoneServices,
      cached: true,
    });
    await phoneServices.location.setGeofences([{ homeId: HOME_ID, lat: 45, lng: 9, radiusM: 500 }]);
    emitAppState('background');
    return api;
  }

  it('is reported from a locked phone', async () => {
    const api = await setUpClosedApp();
    keychain.lockState = 'locked';

    await crossGeofences('Outside');

    expect(listRequestBodies(api, '/presence')).toMatchObject([{ presence: 'away' }]);
  });

  it('before the first unlock keeps the session for the next event', async () => {
    const api = await setUpClosedApp();
    keychain.lockState = 'beforeFirstUnlock';
    await crossGeofences('Outside');
    keychain.lockState = 'locked';

    await crossGeofences('Inside');

    expect(listRequestBodies(api, '/presence').at(-1)).toMatchObject({ presence: 'home' });
  });
});

describe('push', () => {
  it('is registered with a server that has the credentials of this build', async () => {
    const api = await renderOnPhone();

    expect(listRequestBodies(api, '/push-token')).toMatchObject([{ token: DEVICE_PUSH_TOKEN }]);
  });

  it.each([null, 'another.app'])(
    'gives way to e-mail if the server pushes to %s',
    async (appId) => {
      const api = await renderOnPhone('/account', { ios: appId, android: appId });

      expect(screen.getByText('Alerts come by e-mail')).toBeOnTheScreen();
      expect(listRequestBodies(api, '/push-token').filter(Boolean)).toEqual([]);
    },
  );

  it('shows a banner in the open app, and stays on the screen', async () => {
    await renderOnPhone();

    const isBannerShown = await act(() => receivePush(FROST_PAYLOAD));

    expect(isBannerShown).toBe(true);
    expect(screen).toHavePathname('/');
  });

  it('opens its thermostat when tapped with the app in the background', async () => {
    await renderOnPhone();
    await changeAppState('background');

    act(() => tapNotification(FROST_PAYLOAD));
    await changeAppState('active');

    expect(screen).toHavePathname(`/thermostats/${THERMOSTAT_ID}`);
  });

  it('opens its thermostat when the tap launches the app', async () => {
    tapNotification(FROST_PAYLOAD);

    await renderOnPhone();

    expect(screen).toHavePathname(`/thermostats/${THERMOSTAT_ID}`);
  });
});

test('a change made while the app is in the background is shown on its return', async () => {
  const api = await renderOnPhone();
  await changeAppState('inactive');
  await changeAppState('background');
  await advanceTime(60_000);
  api.updateThermostat(THERMOSTAT_ID, { name: 'Study' });

  await changeAppState('active');

  expect(screen.getByRole('button', { name: /^Study,/ })).toBeOnTheScreen();
});
