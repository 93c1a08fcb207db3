import { screen } from '@testing-library/react-native';

import { buildId, HOME_ID, SESSION_ID } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { buildParticipant, buildPinnedHome } from '../../../dev/testing/geolocationFixtures';
import { pressControl, renderGeolocation } from '../../../dev/testing/renderGeolocation';
import { advanceTime, setAppState } from '../../../dev/testing/testEnvironment';

const OTHER_SESSION_ID = buildId(30);

test.each([
  ['Use this phone', SESSION_ID],
  ['Keep the other phone', OTHER_SESSION_ID],
])('moving participation asks first, and follows "%s"', async (answer, expectedSessionId) => {
  const members = [buildParticipant({ geoSessionId: OTHER_SESSION_ID })];
  const { api } = await renderGeolocation(buildPinnedHome({ members }));
  await pressControl('switch', 'My device participates');

  await pressControl('button', answer);
  await advanceTime(500);

  expect(api.getHome(HOME_ID).members[0]?.geoSessionId).toBe(expectedSessionId);
});

test('location switched off is explained, and the switch stays on', async () => {
  const { location } = await renderGeolocation(buildPinnedHome({ members: [buildParticipant()] }));

  location.setPermission('locationOff');
  await setAppState('active');

  expect(screen.getByText(/This phone still participates/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'My device participates' })).toBeChecked();
});

test('the Home list does not show a failed withdrawal as done', async () => {
  const home = buildPinnedHome({ members: [buildParticipant()] });
  const { api, location } = await renderGeolocation(home);
  await pressControl('tab', 'Homes');
  api.routes.unshift(
    defineFailingRoute('put', '/homes/{homeId}/participation', 500, 'internal_error'),
  );

  location.setPermission('denied');
  await setAppState('active');
  await advanceTime(7000);

  expect(screen.getByText(/Until then, its last report counts/)).toBeOnTheScreen();
  expect(screen.queryByText(/no longer counts/)).toBeNull();
});
