import { act, screen } from '@testing-library/react-native';

import { buildBoiler } from '../../../dev/inMemoryApi/bridgeFixtures';
import { buildHome, buildId, buildMember, HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import { JOINED_HOME, OTHER_MEMBER, SHARED_HOME } from '../../../dev/inMemoryApi/householdFixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

async function confirmDeletion() {
  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete permanently');
}

test('deletes the account and says so on Sign-in', async () => {
  await renderApp('/delete-account');

  await confirmDeletion();

  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeOnTheScreen();
});

test.each([
  ['Deleted with your account', buildHome()],
  ['Homes you will leave', JOINED_HOME],
])('a home under "%s" needs no decision', async (sectionTitle, home) => {
  await renderApp('/delete-account', { homes: [home] });

  expect(screen.getByText(sectionTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});

test('warns that the boiler of a deleted home is switched off', async () => {
  const home = buildHome({ bridge: { online: true, boiler: buildBoiler() } });
  await renderApp('/delete-account', { homes: [home] });

  await pressControl('button', 'Delete account');

  expect(screen.getByText(/^The boiler’s relay is switched off/)).toBeOnTheScreen();
});

test('a shared home needs a decision', async () => {
  await renderApp('/delete-account', { homes: [SHARED_HOME] });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test.each([
  [/^Transfer to Ada/, OTHER_MEMBER.userId],
  [/^Delete it for everyone/, null],
])('the option %s sends the new owner %s', async (option, newOwnerId) => {
  const api = await renderApp('/delete-account', { homes: [SHARED_HOME] });
  await pressControl('radio', option);

  await confirmDeletion();

  expect(api.requests.find(({ method }) => method === 'delete')?.body).toEqual({
    ownedHomes: [{ homeId: HOME_ID, newOwnerId }],
  });
});

test('asks again when the chosen owner leaves', async () => {
  const api = await renderApp('/delete-account', { homes: [SHARED_HOME] });
  await pressControl('radio', /^Transfer to Ada/);
  const newMember = buildMember({ userId: buildId(10), email: 'leo@example.com', role: 'member' });

  act(() => void api.updateHome(HOME_ID, { members: [buildMember(), newMember] }));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('stays signed in and explains a failure', async () => {
  const routes = [defineFailingRoute('delete', '/account', 503, 'service_unavailable')];
  await renderApp('/delete-account', { routes });

  await confirmDeletion();

  expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeEnabled();
});
