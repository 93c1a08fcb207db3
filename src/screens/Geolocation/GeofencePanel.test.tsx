import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { INITIAL_POSITION } from '../../../dev/standIns/FakeLocationService';
import {
  buildPinnedHome,
  listRequestBodies,
  OTHER_MEMBER,
} from '../../../dev/testing/geolocationFixtures';
import { pressControl, renderGeolocation } from '../../../dev/testing/renderGeolocation';

function increaseRadius() {
  fireEvent(screen.getByRole('adjustable', { name: 'Radius' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function saveLatitude(text: string) {
  await pressControl('button', 'Coordinates');
  fireEvent.changeText(screen.getByLabelText('Latitude'), text);
  await pressControl('button', 'Save');
}

describe('the owner', () => {
  it('puts the pin at the phone’s position', async () => {
    const { api } = await renderGeolocation(buildHome());

    await pressControl('button', 'Use my position');
    await pressControl('button', 'Save location');

    expect(api.getHome(HOME_ID)).toMatchObject({ ...INITIAL_POSITION, radiusM: 500 });
  });

  it.each([
    ['denied', /not allowed to use your position/],
    ['locationOff', /could not be found/],
  ] as const)(
    'is told why there is no position when the permission is %s',
    async (permission, expectedText) => {
      const { location } = await renderGeolocation(buildHome());
      location.setPermission(permission);

      await pressControl('button', 'Use my position');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('discards a change without a request', async () => {
    const { api } = await renderGeolocation();
    increaseRadius();

    await pressControl('button', 'Cancel');

    expect(screen.getByText(/^500\sm$/)).toBeOnTheScreen();
    expect(listRequestBodies(api, HOME_ID)).toEqual([]);
  });

  it('keeps the draft when a save fails', async () => {
    const { api } = await renderGeolocation();
    api.routes.unshift(defineFailingRoute('put', '/homes/{homeId}', 503, 'service_unavailable'));
    await saveLatitude('46');
    api.routes.shift();

    await pressControl('button', 'Save location');

    expect(api.getHome(HOME_ID).lat).toBe(46);
  });

  it('types a latitude with a decimal comma', async () => {
    const { api } = await renderGeolocation(buildPinnedHome({ lat: 40 }));

    await saveLatitude('45,4642');

    expect(api.getHome(HOME_ID).lat).toBe(45.4642);
  });

  it('cannot save a latitude that is out of range', async () => {
    const { api } = await renderGeolocation();

    await saveLatitude('95');

    expect(screen.getByText(/Enter a latitude/)).toBeOnTheScreen();
    expect(listRequestBodies(api, HOME_ID)).toEqual([]);
  });

  it('turns geolocation off for the home', async () => {
    await renderGeolocation();

    await pressControl('switch', 'Geolocation for this home');

    expect(screen.getByRole('summary', { name: /^Turned off/ })).toBeOnTheScreen();
  });
});

describe('a member', () => {
  it('sees the radius and none of the owner’s controls', async () => {
    await renderGeolocation(buildPinnedHome({ ownerId: OTHER_MEMBER.userId }));

    expect(screen.getByText(/^500\sm$/)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
    expect(screen.queryByRole('button', { name: /Use my position|Coordinates/ })).toBeNull();
    expect(screen.queryByRole('switch', { name: 'Geolocation for this home' })).toBeNull();
  });
});
