import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { axiosInstance } from '@/api/client';
import type { VerifySignInCodeData, VerifySignInCodeResponse } from '@/api/generated';
import { getServerUrl } from '@/api/useServerStore';

import { createAxiosAdapter } from '../../../dev/inMemoryApi/createAxiosAdapter';
import { buildId, buildThermostat, SESSION_TOKEN, SIGN_IN_CODE } from '../../../dev/inMemoryApi/fixtures';
import { InMemoryApi } from '../../../dev/inMemoryApi/InMemoryApi';
import { defineFailingRoute, defineRoute } from '../../../dev/inMemoryApi/route';
import { keychain } from '../../../dev/testing/phone/expoSecureStore';
import {
  DEFAULT_SERVER_URL,
  phoneServices,
  PRIVACY_POLICY_URL,
} from '../../../dev/testing/phone/simulatedPhone';
import { renderApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';

const OTHER_SERVER_URL = 'https://heat.example.com';
const OTHER_TOKEN = 'other-server-token';
const INVITE_LINK = `/join?server=${encodeURIComponent(OTHER_SERVER_URL)}` as const;

function createOtherApi() {
  const verifyRoute = defineRoute<VerifySignInCodeData, VerifySignInCodeResponse>(
    'post',
    '/auth/verify',
    (_, api) => ({ token: OTHER_TOKEN, sessionId: buildId(90), account: api.account }),
  );
  const thermostats = [buildThermostat({ id: buildId(91), name: 'Attic' })];
  return Object.assign(new InMemoryApi({ thermostats, routes: [verifyRoute] }), { token: OTHER_TOKEN });
}

/** Renders the app with the production services, on a network with two servers. */
async function renderWithTwoServers(url: string, { signedIn }: { signedIn: boolean }) {
  const defaultApi = await renderApp(url, { signedIn, services: phoneServices });
  const otherApi = createOtherApi();
  const sentTokens = { default: new Set(), other: new Set() };
  axiosInstance.defaults.adapter = (config) => {
    const isOther = axiosInstance.getUri(config).startsWith(OTHER_SERVER_URL);
    const { Authorization } = config.headers;
    if (Authorization) sentTokens[isOther ? 'other' : 'default'].add(Authorization);
    return createAxiosAdapter(isOther ? otherApi : defaultApi)(config);
  };
  return { defaultApi, otherApi, sentTokens };
}

async function signIn() {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'you@example.com');
  await pressControl('button', 'E-mail me a code');
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), SIGN_IN_CODE);
  await advanceTime(0);
}

async function submitAddress(address: string) {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  await pressControl('button', 'Use this server');
}

async function openLink(path: typeof INVITE_LINK) {
  act(() => router.navigate(path));
  await advanceTime(0);
}

test('the app signs in to two servers in turn, and they share nothing', async () => {
  const { sentTokens } = await renderWithTwoServers('/', { signedIn: false });
  await signIn();
  expect(screen.getByRole('button', { name: /^Living,/ })).toBeOnTheScreen();

  await openLink(INVITE_LINK);
  await pressControl('button', 'Switch');
  expect(screen.getByText('Server: heat.example.com')).toBeOnTheScreen();
  await signIn();

  expect(screen.getByRole('button', { name: /^Attic,/ })).toBeOnTheScreen();
  expect(sentTokens).toEqual({
    default: new Set([`Bearer ${SESSION_TOKEN}`]),
    other: new Set([`Bearer ${OTHER_TOKEN}`]),
  });
  expect(jest.requireMock('socket.io-client').io.mock.calls.slice(-2)).toMatchObject([
    [DEFAULT_SERVER_URL, { auth: { token: SESSION_TOKEN } }],
    [OTHER_SERVER_URL, { auth: { token: OTHER_TOKEN } }],
  ]);
  expect([...keychain.items.values()]).toMatchObject([{ value: OTHER_TOKEN }]);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain('Living');
});

describe('a typed address', () => {
  async function openServerScreen() {
    const servers = await renderWithTwoServers('/', { signedIn: false });
    await pressControl('link', 'Use another server');
    return servers;
  }

  it('becomes the server on Sign-in', async () => {
    await openServerScreen();

    await submitAddress(' Heat.Example.com/ ');

    expect(screen.getByText('Server: heat.example.com')).toBeOnTheScreen();
  });

  it('can name a server of release 1.0.0, which has no /server', async () => {
    const { otherApi } = await openServerScreen();
    otherApi.routes = [defineRoute('get', '/health', () => ({ status: 'ok' }))];

    await submitAddress('heat.example.com');

    expect(getServerUrl()).toBe(OTHER_SERVER_URL);
  });

  it('can be replaced by the default again', async () => {
    await openServerScreen();
    await submitAddress('heat.example.com');
    await pressControl('link', 'Use another server');

    await pressControl('button', 'Back to the default server');

    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
  });

  it.each([
    [/^No answer from heat.example.com/, { isReachable: false }],
    [/isn’t a Tepore server/, { routes: [defineRoute('get', '/server', () => '<html>')] }],
    [/without its last part/, { routes: [] }],
    [/has a problem/, { routes: [defineFailingRoute('get', '/server', 503, 'service_unavailable')] }],
  ])('is not saved when the check gives %s', async (expectedMessage, apiFields) => {
    const { otherApi } = await openServerScreen();
    Object.assign(otherApi, apiFields);

    await submitAddress('heat.example.com');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
  });

  it('is not saved if the user goes back during the check', async () => {
    const { otherApi } = await openServerScreen();
    otherApi.responseDelayMs = 5000;
    await submitAddress('heat.example.com');

    await pressControl('button', 'Back');
    await advanceTime(5000);

    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
  });

  it('needs a confirmation from a signed-in user', async () => {
    await renderWithTwoServers('/account', { signedIn: true });
    await pressControl('button', 'Server, default.example.com');

    await submitAddress('heat.example.com');
    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
    await pressControl('button', 'Switch');

    expect(screen.getByText('Server: heat.example.com')).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  it.each([
    [true, '/'],
    [false, '/sign-in'],
  ])('changes and sends nothing when cancelled (signed in: %s)', async (signedIn, expectedPath) => {
    const { otherApi } = await renderWithTwoServers(INVITE_LINK, { signedIn });

    await pressControl('button', 'Cancel');

    expect(screen).toHavePathname(expectedPath);
    expect(otherApi.requests).toEqual([]);
    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
  });

  it.each([
    [true, '/invites'],
    [false, '/sign-in'],
  ])('of the current server asks nothing (signed in: %s)', async (signedIn, expectedPath) => {
    await renderWithTwoServers(`/join?server=${DEFAULT_SERVER_URL}`, { signedIn });

    expect(screen).toHavePathname(expectedPath);
  });

  it('without HTTPS is refused', async () => {
    await renderWithTwoServers('/join?server=http://heat.example.com', { signedIn: true });

    expect(screen.getByText('This link doesn’t work')).toBeOnTheScreen();
  });

  it('keeps the session if its server does not answer', async () => {
    const { otherApi } = await renderWithTwoServers(INVITE_LINK, { signedIn: true });
    otherApi.isReachable = false;

    await pressControl('button', 'Switch');

    expect(screen.getByText(/^No answer from heat.example.com/)).toBeOnTheScreen();
    expect(await phoneServices.tokenStorage.readToken()).toBe(SESSION_TOKEN);
  });

  it('asks again before it leaves a server that cannot sign the phone out', async () => {
    const { defaultApi } = await renderWithTwoServers(INVITE_LINK, { signedIn: true });
    defaultApi.isReachable = false;

    await pressControl('button', 'Switch');
    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
    await pressControl('button', 'Switch anyway');

    expect(getServerUrl()).toBe(OTHER_SERVER_URL);
  });

  it('keeps the session if Switch anyway is cancelled during the sign-out', async () => {
    const { defaultApi } = await renderWithTwoServers(INVITE_LINK, { signedIn: true });
    defaultApi.routes.unshift(defineFailingRoute('post', '/auth/sign-out', 503, 'service_unavailable'));
    await pressControl('button', 'Switch');
    defaultApi.responseDelayMs = 5000;
    await pressControl('button', 'Switch anyway');

    await pressControl('button', 'Cancel');
    await advanceTime(5000);

    expect(getServerUrl()).toBe(DEFAULT_SERVER_URL);
  });
});

test('a phone that its server refuses as outdated can still switch', async () => {
  const { defaultApi } = await renderWithTwoServers('/', { signedIn: false });
  defaultApi.routes.unshift(defineFailingRoute('get', '/homes', 426, 'app_outdated'));
  await signIn();

  await pressControl('link', 'Use another server');
  await submitAddress('heat.example.com');
  await pressControl('button', 'Switch');

  expect(screen.getByText('Server: heat.example.com')).toBeOnTheScreen();
});

test('Account shows the version of the app', async () => {
  await renderWithTwoServers('/account', { signedIn: true });

  expect(screen.getByText('1.2.3 (45)')).toBeOnTheScreen();
});

test.each([
  ['/sign-in', false, 'link'],
  ['/account', true, 'button'],
])('%s links to the privacy policy', async (url, signedIn, role) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear();
  await renderWithTwoServers(url, { signedIn });

  await pressControl(role, 'Privacy policy');

  expect(openUrl).toHaveBeenCalledWith(PRIVACY_POLICY_URL);
});
