import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Home } from '@/api/generated';

import { buildId, buildMember, HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import { geolocationRoutes } from '../../../dev/inMemoryApi/geolocationRoutes';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import {
  buildParticipant,
  buildPinnedHome,
  listRequestBodies,
  OTHER_MEMBER,
} from '../../../dev/testing/geolocationFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, renderGeolocation } from '../../../dev/testing/renderGeolocation';
import {
  advanceTime,
  setAppState,
  setNetworkConnected,
} from '../../../dev/testing/testEnvironment';

const PARTICIPATION = 'My device participates';
const AWAY_MEMBERS = [buildMember(), buildParticipant({ ...OTHER_MEMBER, presence: 'away' })];
const GEO_AWAY = { members: AWAY_MEMBERS, geoAwaySince: '2027-01-11T07:35:00Z' };
const COUNTDOWN = { members: AWAY_MEMBERS, geoAwayStartsAt: '2027-01-11T11:07:00Z' };

const getParticipationSwitch = () => screen.getByRole('switch', { name: PARTICIPATION });

describe('participation', () => {
  it('is explained first, and is still off after the explainer', async () => {
    await renderApp('/geolocation', { homes: [buildPinnedHome()], routes: geolocationRoutes });
    expect(screen.getByRole('link', { name: 'Privacy policy' })).toBeOnTheScreen();

    await pressControl('button', 'Continue');

    expect(getParticipationSwitch()).not.toBeChecked();
  });

  it('starts once the permission is granted', async () => {
    const { location } = await renderGeolocation();
    location.setPromptAnswer('always');

    await pressControl('switch', PARTICIPATION);
    await pressControl('button', 'Continue');

    expect(getParticipationSwitch()).toBeChecked();
    expect(screen.getByRole('summary', { name: /^Home\./ })).toBeOnTheScreen();
  });

  it('discloses the use of location before the prompt, also after a while-in-use grant', async () => {
    const { location } = await renderGeolocation();
    location.setPermission('whileInUse');
    const requestPermission = jest.spyOn(location, 'requestPermission');

    await pressControl('switch', PARTICIPATION);

    expect(screen.getByText(/uses location data .* even when the app is closed/)).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('has a disclosure that can be declined on Android only', async () => {
    const { location } = await renderGeolocation();
    location.setPromptAnswer('always');

    await pressControl('switch', PARTICIPATION);

    const declineButtons = screen.queryAllByRole('button', { name: 'Not now' });
    expect(declineButtons).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  it.each([
    ['denied', /Location access is denied/],
    ['whileInUse', /only while the app is open/],
    ['approximate', /Allow precise location/],
    ['locationOff', /switched off on this phone/],
  ] as const)(
    'returns to off with a banner when the permission is %s',
    async (answer, expectedText) => {
      const { api, location } = await renderGeolocation();
      location.setPromptAnswer(answer);

      await pressControl('switch', PARTICIPATION);
      await pressControl('button', 'Continue');

      expect(getParticipationSwitch()).not.toBeChecked();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(listRequestBodies(api, '/participation')).toEqual([]);
    },
  );

  it('returns to off and says why when the request fails', async () => {
    const { api } = await renderGeolocation();
    api.routes.unshift(
      defineFailingRoute('put', '/homes/{homeId}/participation', 503, 'service_unavailable'),
    );

    await pressControl('switch', PARTICIPATION);

    expect(getParticipationSwitch()).not.toBeChecked();
    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
  });

  it('removes the geofence when turned off', async () => {
    const { location } = await renderGeolocation(
      buildPinnedHome({ members: [buildParticipant()] }),
    );

    await pressControl('switch', PARTICIPATION);

    expect(location.geofences).toEqual([]);
  });

  it('is off on a phone other than the participating one', async () => {
    await renderGeolocation(
      buildPinnedHome({ members: [buildParticipant({ geoSessionId: buildId(30) })] }),
    );

    expect(getParticipationSwitch()).not.toBeChecked();
    expect(screen.getByText(/Your other phone participates/)).toBeOnTheScreen();
  });

  it('is disabled without a connection', async () => {
    const { api } = await renderGeolocation();

    await setNetworkConnected(api, false);

    expect(getParticipationSwitch()).toBeDisabled();
  });
});

describe('a permission that is revoked later', () => {
  beforeEach(async () => {
    const { location } = await renderGeolocation(
      buildPinnedHome({ members: [buildParticipant()] }),
    );
    await pressControl('tab', 'Homes');
    location.setPermission('denied');
    await setAppState('active');
    await pressControl('button', 'Review');
  });

  it('leads from the Home list to its explanation', () => {
    expect(getParticipationSwitch()).not.toBeChecked();
    expect(screen.getByText(/Location access is denied/)).toBeOnTheScreen();
  });

  it('loses its banner once it is granted in the phone’s settings', async () => {
    await pressControl('button', 'Open Settings');
    await setAppState('active');

    expect(screen.queryByText(/Location access is denied/)).toBeNull();
  });
});

describe('status', () => {
  it.each<[RegExp, Partial<Home>]>([
    [/^Not set up\./, { lat: null, lng: null, geoEnabled: false }],
    [/^Turned off\./, { geoEnabled: false }],
    [/^Inactive\./, {}],
    [
      /^Waiting for a phone\./,
      { members: [buildParticipant({ ...OTHER_MEMBER, presence: 'unknown' })] },
    ],
    [/^Away\. Eco starts in 7\smin, at 12:07/, COUNTDOWN],
    [/^Away\. Eco since 08:35/, GEO_AWAY],
    [/^Away\. The program runs/, { members: AWAY_MEMBERS }],
  ])('reads %s', async (name, fields) => {
    await renderGeolocation(buildPinnedHome(fields));

    expect(screen.getByRole('summary', { name })).toBeOnTheScreen();
  });

  it('counts down to eco', async () => {
    await renderGeolocation(buildPinnedHome(COUNTDOWN));

    await advanceTime(2 * 60_000);

    expect(screen.getByRole('summary', { name: /in 5\smin/ })).toBeOnTheScreen();
  });

  it('lists when each participant last reported, and other members as not counted', async () => {
    await renderGeolocation(buildPinnedHome({ members: AWAY_MEMBERS }));

    expect(screen.getByText(/since 08:25 · updated 12\smin ago/)).toBeOnTheScreen();
    expect(screen.getByText('Not counted')).toBeOnTheScreen();
  });
});

describe('the Home list’s geo-away banner', () => {
  it.each([
    ['Everyone is away', [buildParticipant({ presence: 'away' })]],
    ['Participating phones are away', AWAY_MEMBERS],
  ])('says "%s" by who is counted', async (expectedTitle, members) => {
    await renderApp('/', { homes: [buildPinnedHome({ ...GEO_AWAY, members })] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('resumes the program with one press', async () => {
    const api = await renderApp('/', { homes: [buildPinnedHome()], routes: geolocationRoutes });
    act(() => void api.updateHome(HOME_ID, GEO_AWAY));

    await pressControl('button', 'Resume program');

    expect(api.getHome(HOME_ID).geoAwaySince).toBeNull();
    expect(screen.queryByText(/Eco since/)).toBeNull();
  });
});
