import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import {
  buildSentInvite,
  JOINED_HOME,
  SHARED_HOME,
} from '../../../dev/inMemoryApi/householdFixtures';
import type { InMemoryApiOptions } from '../../../dev/inMemoryApi/InMemoryApi';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const INVITES_URL = '/homes/{homeId}/invites';

function renderSharing(options: InMemoryApiOptions = {}) {
  return renderApp(`/homes/${HOME_ID}/sharing`, { homes: [SHARED_HOME], ...options });
}

async function sendInvite(email: string) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressControl('button', 'Send invite');
}

test('lists a sent invite and empties the field', async () => {
  await renderSharing();

  await sendInvite(' Guest@Example.COM ');

  expect(screen.getByText('guest@example.com')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
});

test('refuses a malformed address before sending it', async () => {
  const api = await renderSharing();

  await sendInvite('guest@example');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.sentInvites).toEqual([]);
});

test('explains a refused invite and keeps the address', async () => {
  await renderSharing({ routes: [defineFailingRoute('post', INVITES_URL, 409, 'already_member')] });

  await sendInvite('ada@example.com');

  expect(screen.getByText(/already a member/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
});

test.each([
  ['2027-01-18T10:59:00Z', 'Expires in 7 days'],
  ['2027-01-12T12:00:00Z', 'Expires in 1 day'],
  ['2027-01-12T10:00:00Z', 'Expires within a day'],
])('an invite that lasts until %s reads "%s"', async (expiresAt, expectedText) => {
  await renderSharing({ sentInvites: [buildSentInvite({ expiresAt })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows that the e-mail was refused, with the whole address', async () => {
  await renderSharing({ sentInvites: [buildSentInvite({ mailStatus: 'refused' })] });

  expect(await screen.findByText('The e-mail was refused. Check the address.')).toBeOnTheScreen();
  expect(screen.getByText('guest@example.com')).not.toHaveProp('numberOfLines');
});

test('revokes an invite', async () => {
  await renderSharing();
  await sendInvite('guest@example.com');

  await pressControl('button', 'Revoke the invite to guest@example.com');

  expect(screen.queryByText('guest@example.com')).toBeNull();
});

test('renews an expired invite', async () => {
  await renderSharing({ sentInvites: [buildSentInvite({ status: 'expired' })] });
  await screen.findByText('Expired');
  await pressControl('button', 'guest@example.com, Expired');

  await pressControl('button', 'Invite again');

  expect(screen.getByText('Expires in 7 days')).toBeOnTheScreen();
});

test('loads the invites on Retry after a failure', async () => {
  const api = await renderSharing({
    sentInvites: [buildSentInvite()],
    routes: [defineFailingRoute('get', INVITES_URL, 500, 'internal_error')],
  });
  await advanceTime(2000);
  api.routes.shift();

  await pressControl('button', 'Retry');

  expect(screen.getByText('guest@example.com')).toBeOnTheScreen();
});

test('removes a member after a confirmation', async () => {
  await renderSharing();
  await pressControl('button', /^Ada/);
  await pressControl('button', 'Remove from home');

  await pressControl('button', 'Remove from home');

  expect(screen.queryByText('Ada')).toBeNull();
});

test('becomes read-only after a transfer', async () => {
  await renderSharing();
  await pressControl('button', /^Ada/);
  await pressControl('button', 'Transfer ownership');

  await pressControl('button', 'Transfer ownership');

  expect(screen.getByText('Only the owner can invite or remove people.')).toBeOnTheScreen();
});

test('shows a member the roles and no editing', async () => {
  await renderSharing({ homes: [JOINED_HOME] });

  expect(screen.getByText('Owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send invite|Ada|You/ })).toBeNull();
});

test('says so when the member is removed while looking', async () => {
  const api = await renderSharing({ homes: [JOINED_HOME] });

  act(() => api.emitEvent('homeRemoved', { homeId: HOME_ID, asOf: new Date().toISOString() }));

  expect(screen.getByText('This home is no longer available')).toBeOnTheScreen();
});

test('disables inviting without a connection', async () => {
  const api = await renderSharing();

  await setNetworkConnected(api, false);

  expect(screen.getByRole('button', { name: 'Send invite' })).toBeDisabled();
});
