import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSnapshotStore } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { buildHome, buildId, HOME_ID, PAIRING_CODE } from '../../../dev/inMemoryApi/fixtures';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime, setNetworkConnected } from '../../../dev/testing/testEnvironment';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function scanText(text) {
  await pressButton('Scan the label');
  await enterText('QR code content', text);
  fireEvent(screen.getByLabelText('QR code content'), 'submitEditing', { nativeEvent: { text } });
  await advanceTime(500);
}

async function openForm(options) {
  const api = await renderApp('/', { thermostats: [], ...options });
  await pressButton('Add');
  await pressButton(/^Thermostat,/);
  await enterText('Name', 'Study');
  return api;
}

async function submitCode(code, buttonName = 'Pair thermostat') {
  await enterText('Pairing code', code);
  await pressButton(buttonName);
}

test('a code as people type it pairs the thermostat with the selected home', async () => {
  const api = await openForm();
  await submitCode('7kq2-m9xd-4ltb');
  expect(api.thermostats).toMatchObject([{ name: 'Study', homeId: HOME_ID }]);
  expect(screen.getByRole('button', { name: /^Study,/ })).toBeOnTheScreen();
});

test('invalid fields are explained, and nothing is created', async () => {
  const api = await openForm({ homes: [] });
  await enterText('Name', ' ');
  await submitCode('7KQ2');
  expect(screen.getByText('A pairing code has 12 letters and digits.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(api.homes).toEqual([]);
});

test.each([
  ['code_unknown', /No thermostat has this code/],
  ['already_claimed', /already paired/],
  ['device_offline', /This thermostat is offline/],
  ['thermostat_limit_reached', /any more thermostats/],
])('the claim error %s is explained, and the input is kept', async (code, expected) => {
  await openForm({ routes: [defineFailingRoute('post', '/thermostats/claim', 409, code)] });
  await submitCode(PAIRING_CODE);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Study');
});

test('a new home gets the typed name and the chosen time zone', async () => {
  const api = await openForm();
  fireEvent.press(screen.getByRole('radio', { name: 'New home' }));
  await enterText('Home name', 'Lake house');
  await pressButton(/^Time zone/);
  await enterText('Search', 'Lisbon');
  fireEvent.press(screen.getByRole('radio', { name: /Lisbon/ }));
  await advanceTime(1000);
  await submitCode(PAIRING_CODE);
  expect(api.homes[1]).toMatchObject({ name: 'Lake house', timeZone: 'Europe/Lisbon' });
  expect(screen.getByRole('radio', { name: 'Lake house' })).toBeChecked();
});

test('a home of which the user is only a member is not offered', async () => {
  await openForm({ homes: [buildHome({ ownerId: buildId(10) })] });
  expect(screen.queryByRole('radio', { name: 'City flat' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Home name')).toBeOnTheScreen();
});

test('a retry after a failed claim creates no second home', async () => {
  const api = await openForm({ homes: [] });
  await submitCode('0000-0000-0000');
  await submitCode(PAIRING_CODE, 'Try again');
  expect(api.homes).toMatchObject([{ id: api.thermostats[0].homeId }]);
});

test('a retry after a lost response ends with one thermostat in one home', async () => {
  const api = await openForm({ homes: [] });
  api.dropResponses = true;
  await submitCode(PAIRING_CODE);
  api.dropResponses = false;
  await advanceTime(10_000);
  await pressButton('Try again');
  expect(screen.getByText('Study is paired.')).toBeOnTheScreen();
  expect([api.homes.length, api.thermostats.length]).toEqual([1, 1]);
});

describe('while the homes are loading', () => {
  async function openFormWithoutHomes() {
    const api = await renderApp('/', { thermostats: [] });
    act(() => void useSnapshotStore.setState(useSnapshotStore.getInitialState()));
    await pressButton('Add');
    await pressButton(/^Thermostat,/);
    await enterText('Name', 'Study');
    return api;
  }

  test('pairing is disabled', async () => {
    await openFormWithoutHomes();
    expect(screen.getByRole('button', { name: 'Pair thermostat' })).toBeDisabled();
  });

  test('the home that then loads is selected', async () => {
    const api = await openFormWithoutHomes();
    void refreshSnapshot();
    await advanceTime(500);
    await submitCode(PAIRING_CODE);
    expect(api.thermostats).toMatchObject([{ homeId: HOME_ID }]);
  });
});

test('a failed claim creates no home, and its name can still be edited', async () => {
  const api = await openForm({ homes: [] });
  await submitCode('0000-0000-0000');
  expect(api.homes).toEqual([]);
  expect(screen.getByLabelText('Home name')).toHaveDisplayValue('My home');
});

test('pairing is disabled without a connection', async () => {
  const api = await openForm();
  await setNetworkConnected(api, false);
  expect(screen.getByRole('button', { name: 'Pair thermostat' })).toBeDisabled();
});

test('a scanned label fills in the code and keeps the typed name', async () => {
  await openForm();
  await scanText(PAIRING_CODE);
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('7KQ2-M9XD-41TB');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Study');
});

test('a QR code with other content is explained, and scanning continues', async () => {
  await openForm();
  await scanText('WIFI:S:Home;;');
  expect(screen.getByText(/not from a thermostat’s label/)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code content')).toBeOnTheScreen();
});
