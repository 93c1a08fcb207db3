import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildHome, buildId, HOME_ID } from '../../../../dev/inMemoryApi/fixtures';
import {
  JOINED_HOME,
  OTHER_MEMBER,
  SHARED_HOME,
} from '../../../../dev/inMemoryApi/householdFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../../dev/testing/testEnvironment';
import { pressControl } from '../../../../dev/testing/userActions';

async function openMenu(homes = [SHARED_HOME]) {
  const api = await renderApp('/', { homes });
  await pressControl('button', 'Options for City flat');
  return api;
}

async function renameHome(name: string) {
  await pressControl('button', 'Rename home');
  fireEvent.changeText(screen.getByLabelText('Home name'), name);
  await pressControl('button', 'Save');
}

test('renames the home', async () => {
  await openMenu();

  await renameHome(' Casa 🔥 ');

  expect(screen.getByRole('heading', { name: 'Casa 🔥' })).toBeOnTheScreen();
});

test('refuses a blank name before sending it', async () => {
  const api = await openMenu();

  await renameHome('  ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(api.getHome(HOME_ID).name).toBe('City flat');
});

test('keeps the typed name when saving fails', async () => {
  const api = await openMenu();
  api.isReachable = false;

  await renameHome('Villa');

  expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Home name')).toHaveDisplayValue('Villa');
});

test.each([
  ['Change time zone', 'Europe/Rome'],
  ['Cancel', 'Asia/Tokyo'],
])('after picking a time zone, "%s" leaves the home in %s', async (button, expectedTimeZone) => {
  const api = await openMenu([buildHome({ timeZone: 'Asia/Tokyo' })]);
  await pressControl('button', 'Time zone, Tokyo');
  // The picker starts to slide in only after the menu has closed.
  await advanceTime(1000);
  await pressControl('radio', /^Rome/);

  await pressControl('button', button);

  expect(api.getHome(HOME_ID).timeZone).toBe(expectedTimeZone);
});

test('transfers the home to the chosen member', async () => {
  const api = await openMenu();
  await pressControl('button', 'Transfer ownership');
  await pressControl('radio', /^Ada/);

  await pressControl('button', 'Transfer ownership');

  expect(api.getHome(HOME_ID).ownerId).toBe(OTHER_MEMBER.userId);
});

test('offers no transfer without another member', async () => {
  await openMenu([buildHome()]);

  expect(screen.queryByText('Transfer ownership')).toBeNull();
});

test('warns that the thermostats of a deleted home follow the default program', async () => {
  await openMenu();

  await pressControl('button', 'Delete home');

  expect(screen.getByText(/will follow the default program/)).toBeOnTheScreen();
});

test.each([
  ['Delete home', SHARED_HOME],
  ['Leave home', JOINED_HOME],
])('"%s" removes the home after a confirmation', async (action, home) => {
  await openMenu([home]);
  await pressControl('button', action);

  await pressControl('button', action);

  expect(screen.getByRole('button', { name: 'Add your first thermostat' })).toBeOnTheScreen();
});

test('offers a member none of the actions of the owner', async () => {
  await openMenu([JOINED_HOME]);

  expect(screen.getByText('Shared with you by Ada')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Rename|Time zone|Transfer|Delete/ })).toBeNull();
});

test('an open confirmation does not carry over to the next home', async () => {
  const api = await openMenu([SHARED_HOME, buildHome({ id: buildId(10), name: 'Lake house' })]);
  await pressControl('button', 'Delete home');

  act(() => api.emitEvent('homeRemoved', { homeId: HOME_ID, asOf: new Date().toISOString() }));
  await advanceTime(1000);

  expect(screen.queryByRole('button', { name: 'Delete home' })).toBeNull();
});

test('disables changes without a connection', async () => {
  const api = await openMenu();

  await setNetworkConnected(api, false);

  expect(screen.getByRole('button', { name: 'Delete home' })).toBeDisabled();
});
