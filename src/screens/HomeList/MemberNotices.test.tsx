import { act, screen } from '@testing-library/react-native';

import type { Notice } from '@/api/generated';

import { buildId, HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const REMOVAL: Notice = {
  id: buildId(50),
  kind: 'membershipRemoved',
  homeId: HOME_ID,
  homeName: 'Lake house',
  participant: null,
  createdAt: '2027-01-11T09:00:00Z',
};

test('a member who lost their only home while the app was closed is told', async () => {
  await renderApp('/', { homes: [], thermostats: [], notices: [REMOVAL] });

  expect(await screen.findByText('You were removed from Lake house')).toBeOnTheScreen();
});

test('a notice that arrives live names the participant', async () => {
  const api = await renderApp('/');
  const participant = { id: buildId(51), email: 'sam@example.com', displayName: 'Sam' };
  api.notices = [{ ...REMOVAL, kind: 'locationOff', participant }];

  act(() => api.emitEvent('noticesChanged', {}));
  await advanceTime(100);

  expect(screen.getByText(/Location was switched off on a phone \(Sam\)/)).toBeOnTheScreen();
});

test('a dismissed notice is deleted', async () => {
  const api = await renderApp('/', { notices: [REMOVAL] });
  await advanceTime(100);

  await pressControl('button', 'Got it');

  expect(screen.queryByText(/You were removed/)).toBeNull();
  expect(api.notices).toEqual([]);
});

test('a notice returns if its dismissal fails', async () => {
  const routes = [defineFailingRoute('delete', '/notices/{noticeId}', 500, 'internal_error')];
  await renderApp('/', { notices: [REMOVAL], routes });
  await advanceTime(100);

  await pressControl('button', 'Got it');

  expect(screen.getByText(/You were removed/)).toBeOnTheScreen();
});
