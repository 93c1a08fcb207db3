import { act, screen } from '@testing-library/react-native';

import { RECEIVED_INVITE } from '../../../dev/inMemoryApi/householdFixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const ACCEPT_LABEL = 'Accept the invite to Lake house';

async function openInbox() {
  const api = await renderApp('/invites', { receivedInvites: [RECEIVED_INVITE] });
  await screen.findByText('Lake house');
  return api;
}

test('an empty inbox names the address to invite', async () => {
  await renderApp('/invites');

  expect(await screen.findByText(/ask its owner to invite you@example.com/)).toBeOnTheScreen();
});

test('an invite shows the address of the owner beside their name', async () => {
  await openInbox();

  expect(screen.getByText(/^Ada \(ada@example.com\) invited you/)).toBeOnTheScreen();
});

test('accepting opens the joined home', async () => {
  await openInbox();

  await pressControl('button', ACCEPT_LABEL);

  expect(screen.getByRole('radio', { name: 'Lake house' })).toBeChecked();
});

test('declining empties the inbox', async () => {
  await openInbox();

  await pressControl('button', 'Decline the invite to Lake house');

  expect(screen.getByText('No invites')).toBeOnTheScreen();
});

test('accepting a revoked invite explains it and removes it', async () => {
  const api = await openInbox();
  api.receivedInvites = [];

  await pressControl('button', ACCEPT_LABEL);

  expect(screen.getByText('The owner has withdrawn this invite.')).toBeOnTheScreen();
  expect(screen.getByText('No invites')).toBeOnTheScreen();
});

test('loads on Try again after a failure', async () => {
  const routes = [defineFailingRoute('get', '/invites', 500, 'internal_error')];
  const api = await renderApp('/invites', { routes });
  await advanceTime(2000);
  api.routes.shift();

  await pressControl('button', 'Try again');

  expect(screen.getByText('No invites')).toBeOnTheScreen();
});

test('the badge counts an invite that arrives live', async () => {
  const api = await renderApp('/');
  api.receivedInvites = [RECEIVED_INVITE];

  act(() => api.emitEvent('invitesChanged', {}));

  expect(await screen.findByRole('button', { name: 'Invites, 1 pending' })).toBeOnTheScreen();
});

test('the badge is polled while the socket is down', async () => {
  const api = await renderApp('/');
  act(() => api.socket.setAvailable(false));
  api.receivedInvites = [RECEIVED_INVITE];

  await advanceTime(11_000);

  expect(screen.getByRole('button', { name: 'Invites, 1 pending' })).toBeOnTheScreen();
});

test('a new user is offered the invite in the empty state', async () => {
  await renderApp('/', { homes: [], thermostats: [], receivedInvites: [RECEIVED_INVITE] });

  expect(await screen.findByRole('button', { name: ACCEPT_LABEL })).toBeOnTheScreen();
});
