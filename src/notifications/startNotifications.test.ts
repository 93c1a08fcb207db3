import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { switchServer } from '@/session/switchServer';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { buildHome, buildId, HOME_ID, THERMOSTAT_ID } from '../../dev/inMemoryApi/fixtures';
import { geolocationRoutes } from '../../dev/inMemoryApi/geolocationRoutes';
import { FakePushService } from '../../dev/standIns/FakePushService';
import { listRequestBodies } from '../../dev/testing/geolocationFixtures';
import { renderApp } from '../../dev/testing/renderApp';
import {
  advanceTime,
  setAppState,
  type TestEnvironmentOptions,
} from '../../dev/testing/testEnvironment';

const REGISTRATION = { token: 'device-token', platform: 'ios' } as const;
const OFFLINE_PAYLOAD = { event: 'offline', homeId: HOME_ID, thermostatId: THERMOSTAT_ID };

let push: FakePushService;

beforeEach(() => {
  push = new FakePushService();
});

function renderWithPush(options: TestEnvironmentOptions = {}) {
  return renderApp('/', { routes: geolocationRoutes, services: { push }, ...options });
}

async function tapNotification(data: unknown) {
  act(() => push.tapNotification(data));
  await advanceTime(0);
}

describe('registration', () => {
  it('sends the token of a signed-in phone to the server', async () => {
    push.registration = REGISTRATION;

    const api = await renderWithPush();

    expect(listRequestBodies(api, '/push-token')).toEqual([REGISTRATION]);
  });

  it('withdraws the token, and leaves the app working, when it fails', async () => {
    push.registration = null;

    const api = await renderWithPush();

    expect(api.requests).toContainEqual(
      expect.objectContaining({ method: 'delete', path: '/account/push-token' }),
    );
    expect(screen.getByRole('button', { name: /^Living,/ })).toBeOnTheScreen();
  });

  it('sends nothing if the session ends while it waits for the server', async () => {
    push.registration = REGISTRATION;
    const api = await renderWithPush();
    api.responseDelayMs = 1000;
    await setAppState('active');

    await act(() => switchServer('https://heat.example.com'));
    await advanceTime(2000);

    expect(listRequestBodies(api, '/push-token')).toEqual([REGISTRATION]);
  });

  it('is repeated on a return to the foreground', async () => {
    push.registration = null;
    const api = await renderWithPush();
    push.registration = REGISTRATION;

    await setAppState('active');

    expect(listRequestBodies(api, '/push-token').at(-1)).toEqual(REGISTRATION);
  });
});

describe('a notification', () => {
  it.each([
    [`/thermostats/${THERMOSTAT_ID}`, OFFLINE_PAYLOAD],
    [`/homes/${HOME_ID}/devices`, { event: 'boilerNotFollowing', homeId: HOME_ID }],
    ['/invites', { event: 'invite', homeId: buildId(30) }],
    ['/geolocation', { event: 'geoAwayStarted', homeId: HOME_ID }],
    ['/geolocation', { event: 'geoAwayEnded', homeId: HOME_ID }],
  ])('opens %s when tapped', async (pathname, payload) => {
    await renderWithPush();

    await tapNotification(payload);

    expect(screen).toHavePathname(pathname);
  });

  it('opens its screen when the tap launches the app', async () => {
    push.tapNotification(OFFLINE_PAYLOAD);

    await renderWithPush();

    expect(screen).toHavePathname(`/thermostats/${THERMOSTAT_ID}`);
  });

  it('selects the home that it is about', async () => {
    const otherHome = buildHome({ id: buildId(30), name: 'Lake house' });
    await renderWithPush({ homes: [buildHome(), otherHome] });

    await tapNotification({ event: 'geoAwayStarted', homeId: otherHome.id });

    expect(useSnapshotStore.getState().selectedHomeId).toBe(otherHome.id);
  });

  it('does not navigate when it only arrives', async () => {
    await renderWithPush();

    act(() => push.deliverMessage(OFFLINE_PAYLOAD));
    await advanceTime(0);

    expect(screen).toHavePathname('/');
  });

  it.each([null, {}, { ...OFFLINE_PAYLOAD, thermostatId: 'account' }])(
    'does not navigate with the payload %j',
    async (payload) => {
      await renderWithPush();

      await tapNotification(payload);

      expect(screen).toHavePathname('/');
    },
  );
});
