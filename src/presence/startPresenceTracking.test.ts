import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { getServices } from '@/services/services';
import { endSession } from '@/session/endSession';
import { restoreSession } from '@/session/restoreSession';
import { useConnectionStore } from '@/store/useConnectionStore';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { applyHome, useSnapshotStore } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { buildMember, HOME_ID } from '../../dev/inMemoryApi/fixtures';
import { geolocationRoutes } from '../../dev/inMemoryApi/geolocationRoutes';
import type { InMemoryApi } from '../../dev/inMemoryApi/InMemoryApi';
import { defineFailingRoute } from '../../dev/inMemoryApi/route';
import { FakeLocationService, INITIAL_POSITION } from '../../dev/standIns/FakeLocationService';
import {
  buildParticipant,
  buildPinnedHome,
  DISTANT_POSITION,
  listRequestBodies,
} from '../../dev/testing/geolocationFixtures';
import { advanceTime, setAppState, setUpTestEnvironment } from '../../dev/testing/testEnvironment';

// No test here renders a component, as none is rendered when the OS starts the app for an event.
let api: InMemoryApi;
let location: FakeLocationService;

const listReports = () => listRequestBodies(api, '/presence');
const getStoredMember = () => api.getHome(HOME_ID).members[0];

async function restartProcess() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  usePresenceStore.setState(usePresenceStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
}

beforeEach(async () => {
  location = new FakeLocationService();
  api = await setUpTestEnvironment({
    homes: [buildPinnedHome({ members: [buildParticipant()] })],
    routes: geolocationRoutes,
    services: { location },
    cached: true,
  });
  await restoreSession();
  await advanceTime(1000);
  api.requests.length = 0;
});

describe('reporting', () => {
  it('registers the pin and radius of the home', () => {
    expect(location.geofences).toEqual([{ homeId: HOME_ID, ...INITIAL_POSITION, radiusM: 500 }]);
  });

  it('sends only home or away, never a position', async () => {
    await location.setPosition(DISTANT_POSITION);
    await location.setPosition(INITIAL_POSITION);

    expect(api.requests.map(({ body }) => body)).toEqual([
      { presence: 'away' },
      { presence: 'home' },
    ]);
  });

  it('has sent an event that started the process by the time its handler resolves', async () => {
    await restartProcess();

    await location.setPosition(DISTANT_POSITION);

    expect(getStoredMember()?.presence).toBe('away');
  });

  it('reports on every return to the foreground', async () => {
    await setAppState('active');

    expect(listReports()).toEqual([{ presence: 'home' }]);
  });

  it('reports again when the server has reset its presence', async () => {
    applyHome(api.updateHome(HOME_ID, { members: [buildParticipant({ presence: 'unknown' })] }));
    await advanceTime(0);

    expect(listReports()).toEqual([{ presence: 'home' }]);
  });
});

describe('a "home" report that failed', () => {
  beforeEach(async () => {
    await location.setPosition(DISTANT_POSITION);
    api.isReachable = false;
    useConnectionStore.setState({ isServerReachable: false });
    await Promise.all([location.setPosition(INITIAL_POSITION), advanceTime(7000)]);
    api.isReachable = true;
    // The OS gets no new position, so only the stored value can be sent.
    jest.spyOn(location, 'setGeofences').mockResolvedValue();
  });

  it.each<[string, () => unknown]>([
    ['the connection returns', () => useConnectionStore.setState({ isServerReachable: true })],
    ['the retry delay has passed', () => advanceTime(10_000)],
    ['the OS refreshes the app in the background', () => location.runBackgroundRefresh()],
    ['the app restarts', () => restartProcess().then(restoreSession)],
  ])('is sent again when %s', async (_description, triggerRetry) => {
    expect(getStoredMember()?.presence).toBe('away');

    await triggerRetry();
    await advanceTime(0);

    expect(getStoredMember()?.presence).toBe('home');
  });

  it('is replaced by a later presence', async () => {
    api.requests.length = 0;

    await location.setPosition(DISTANT_POSITION);
    await advanceTime(60_000);

    expect(listReports()).toEqual([{ presence: 'away' }]);
  });
});

describe('delivery', () => {
  it('sends a presence that changed while the previous one was in flight', async () => {
    api.responseDelayMs = 3000;
    void location.setPosition(DISTANT_POSITION);
    await advanceTime(1000);

    void location.setPosition(INITIAL_POSITION);
    await advanceTime(6000);

    expect(listReports()).toEqual([{ presence: 'away' }, { presence: 'home' }]);
  });

  it('retries a failed report before the event handler resolves', async () => {
    api.isReachable = false;
    const memberAtResolution = location.setPosition(DISTANT_POSITION).then(getStoredMember);
    await advanceTime(3000);

    api.isReachable = true;
    await advanceTime(4000);

    expect((await memberAtResolution)?.presence).toBe('away');
  });

  it.each([
    [409, 'not_participating', 1],
    [404, 'not_found', 1],
    [400, 'bad_request', 3],
    [429, 'rate_limited', 3],
    [503, 'service_unavailable', 3],
  ] as const)(
    'after a %i %s, has made %i attempts in 10 s',
    async (status, code, expectedCount) => {
      api.routes.unshift(defineFailingRoute('post', '/homes/{homeId}/presence', status, code));

      void location.setPosition(DISTANT_POSITION);
      await advanceTime(10_000);

      expect(listReports()).toHaveLength(expectedCount);
    },
  );
});

describe('registration', () => {
  it('follows a moved pin with the app closed', async () => {
    api.updateHome(HOME_ID, DISTANT_POSITION);

    await location.runBackgroundRefresh();
    await advanceTime(0);

    expect(location.geofences).toMatchObject([DISTANT_POSITION]);
    expect(getStoredMember()?.presence).toBe('away');
  });

  it('corrects a report that was made for a previous pin', async () => {
    api.updateHome(HOME_ID, DISTANT_POSITION);

    await location.setPosition(DISTANT_POSITION);
    await advanceTime(0);

    expect(listReports()).toEqual([{ presence: 'away' }, { presence: 'home' }]);
  });

  it.each<[string, () => unknown]>([
    [
      'the owner turns geolocation off',
      () => applyHome(api.updateHome(HOME_ID, { geoEnabled: false })),
    ],
    ['participation ends', () => applyHome(api.updateHome(HOME_ID, { members: [buildMember()] }))],
    ['the session ends', endSession],
  ])('is removed when %s', async (_description, triggerRemoval) => {
    await triggerRemoval();
    await advanceTime(0);

    expect(location.geofences).toEqual([]);
  });

  it('is removed when a report gets a 401', async () => {
    api.token = null;

    await location.setPosition(DISTANT_POSITION);
    await advanceTime(0);

    expect(location.geofences).toEqual([]);
  });

  it('is repeated after the OS has refused it', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(location, 'setGeofences')
      .mockRejectedValueOnce(new Error('Geofencing is unavailable'));
    applyHome(api.updateHome(HOME_ID, { radiusM: 900 }));
    await advanceTime(1000);

    applyHome(api.updateHome(HOME_ID, { name: 'Flat' }));
    await advanceTime(0);

    expect(location.geofences).toMatchObject([{ radiusM: 900 }]);
  });
});

describe('a start with an unreadable token', () => {
  const initialAppState = AppState.currentState;

  beforeEach(async () => {
    await location.setPosition(DISTANT_POSITION);
    await restartProcess();
    jest
      .spyOn(getServices().tokenStorage, 'readToken')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
  });

  afterEach(() => {
    AppState.currentState = initialAppState;
  });

  it('in the background still reports the next arrival', async () => {
    AppState.currentState = 'background';
    await location.runBackgroundRefresh();

    await location.setPosition(INITIAL_POSITION);

    expect(getStoredMember()?.presence).toBe('home');
  });

  it('in the foreground ends the session', async () => {
    AppState.currentState = 'active';

    await restoreSession();

    expect(useSessionStore.getState().status).toBe('signedOut');
  });
});

describe('a start with a discarded snapshot', () => {
  beforeEach(async () => {
    await restartProcess();
    useSnapshotStore.setState(useSnapshotStore.getInitialState());
    await restoreSession();
    await advanceTime(0);
  });

  it('keeps the geofences', () => {
    expect(location.geofences).toMatchObject([{ homeId: HOME_ID }]);
  });

  it('reports once the homes have loaded', async () => {
    await refreshSnapshot();
    await advanceTime(0);

    expect(listReports()).toEqual([{ presence: 'home' }]);
  });
});

describe('a revoked permission', () => {
  beforeEach(() => location.setPermission('whileInUse'));

  it('turns participation off with the app closed', async () => {
    await location.runBackgroundRefresh();

    expect(getStoredMember()?.geoParticipating).toBe(false);
    expect(location.geofences).toEqual([]);
  });

  it('turns participation off once the connection returns', async () => {
    api.isReachable = false;
    useConnectionStore.setState({ isServerReachable: false });
    await setAppState('active');
    await advanceTime(7000);

    api.isReachable = true;
    useConnectionStore.setState({ isServerReachable: true });
    await advanceTime(0);

    expect(getStoredMember()?.geoParticipating).toBe(false);
  });

  describe('whose withdrawal gets a 500', () => {
    beforeEach(async () => {
      api.routes.unshift(
        defineFailingRoute('put', '/homes/{homeId}/participation', 500, 'internal_error'),
      );
      await setAppState('active');
    });

    afterEach(() => advanceTime(7000));

    it('is withdrawn 2 s later', async () => {
      api.routes.shift();

      await advanceTime(2000);

      expect(getStoredMember()?.geoParticipating).toBe(false);
    });

    it('keeps the geofences, whose background task retries', async () => {
      await advanceTime(7000);

      expect(location.geofences).toHaveLength(1);
    });

    it('keeps participation if the permission is granted again', async () => {
      await advanceTime(7000);
      api.routes.shift();

      location.setPermission('always');
      await setAppState('active');
      await advanceTime(20_000);

      expect(getStoredMember()?.geoParticipating).toBe(true);
    });
  });
});

describe('location switched off', () => {
  beforeEach(async () => {
    location.setPermission('locationOff');
    await location.runBackgroundRefresh();
  });

  it('makes the presence unknown and keeps participation', () => {
    expect(getStoredMember()).toMatchObject({ presence: 'unknown', geoParticipating: true });
  });

  it('is reported once', async () => {
    await advanceTime(60_000);

    expect(listReports()).toEqual([{ presence: 'unknown' }]);
  });

  it.each<[string, () => unknown]>([
    ['open', () => advanceTime(10_000)],
    ['closed', () => location.runBackgroundRefresh()],
  ])('is followed by a report once it is on again, with the app %s', async (_state, resume) => {
    location.setPermission('always');

    await resume();
    await advanceTime(0);

    expect(getStoredMember()?.presence).toBe('home');
  });
});
