import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { HOME_ID } from '../../../dev/inMemoryApi/fixtures';
import { InMemoryApi } from '../../../dev/inMemoryApi/InMemoryApi';
import { defineFailingRoute } from '../../../dev/inMemoryApi/route';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderWithBridge, reportBridge } from '../../../dev/testing/renderWithBridge';
import { advanceTime, setAppState } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const COMMAND = 'tepore-bridge connect https://heat.example.com 7KQ2-M9XD-41TB';
const CONNECT_URL = `/homes/${HOME_ID}/connect-bridge`;

async function openFromAddButton() {
  await pressControl('button', 'Add');
  await pressControl('button', /^Zigbee bridge/);
}

async function renderConnectScreen(options = {}) {
  const api = await renderApp('/', options);
  await openFromAddButton();
  return api;
}

function countCodeRequests(api: InMemoryApi) {
  return api.requests.filter(({ path }) => path.endsWith('/bridge/code')).length;
}

test('a user with no home creates one on the way to the command', async () => {
  const api = await renderApp('/', { homes: [], thermostats: [] });

  await pressControl('button', 'I have Zigbee radiator valves');
  await pressControl('button', 'Continue');
  await advanceTime(100);

  expect(screen.getByText(COMMAND)).toBeOnTheScreen();
  expect(api.homes).toMatchObject([{ name: 'My home' }]);
});

test('a retry after a lost response creates no second home', async () => {
  const api = await renderApp('/add-bridge', { homes: [], thermostats: [] });
  fireEvent.changeText(screen.getByLabelText('Home name'), 'Cabin');
  api.dropResponses = true;
  await pressControl('button', 'Continue');
  api.dropResponses = false;
  await advanceTime(10_000);

  await pressControl('button', 'Continue');

  expect(screen).toHavePathname(`/homes/${api.homes[0].id}/connect-bridge`);
  expect(api.homes).toHaveLength(1);
});

test('the command is shared as one line', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderConnectScreen();

  await pressControl('button', 'Share the command');

  expect(share).toHaveBeenCalledWith({ message: COMMAND });
});

test('a shared code stays valid when the app and the screen are reopened', async () => {
  const api = await renderConnectScreen();

  await setAppState('background');
  await setAppState('active');
  await pressControl('button', 'Back');
  await openFromAddButton();

  expect(screen.getByText(COMMAND)).toBeOnTheScreen();
  expect(countCodeRequests(api)).toBe(1);
});

test('an expired code is replaced on request', async () => {
  const api = await renderConnectScreen();
  jest.setSystemTime(Date.now() + 10 * 60_000);
  await advanceTime(1000);
  expect(screen.queryByText(COMMAND)).toBeNull();

  await pressControl('button', 'Get a new code');

  expect(screen.getByText(COMMAND)).toBeOnTheScreen();
  expect(countCodeRequests(api)).toBe(2);
});

test('a bridge is connected only once it reports', async () => {
  const api = await renderConnectScreen();

  await reportBridge(api, { online: false, rooms: [] });
  expect(screen.getByText('tepore-bridge run')).toBeOnTheScreen();

  await reportBridge(api, { online: true });
  expect(screen.getByText('It has found 2 valves.')).toBeOnTheScreen();
});

test('a used code whose bridge never reports can be replaced', async () => {
  const api = await renderConnectScreen();
  await reportBridge(api, { online: false, rooms: [] });

  await pressControl('link', 'Get a new code');

  expect(screen.getByText(COMMAND)).toBeOnTheScreen();
  expect(countCodeRequests(api)).toBe(2);
});

test('the previous bridge does not count as the new connection', async () => {
  const api = await renderWithBridge(CONNECT_URL);

  await reportBridge(api, { online: true });

  expect(screen.getByText('This home already has a bridge')).toBeOnTheScreen();
  expect(screen.getByText(COMMAND)).toBeOnTheScreen();
});

test('a server without the bridge routes is named as too old', async () => {
  const routes = [defineFailingRoute('get', '/homes/{homeId}/bridge', 404, 'not_found')];
  const api = new InMemoryApi({ routes });
  api.apiVersion = 1;

  await renderConnectScreen({ api });

  expect(screen.getByText(/server runs an older version/)).toBeOnTheScreen();
});
