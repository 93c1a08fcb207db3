import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServerUrl } from '@/api/useServerStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import {
  buildAccount,
  SESSION_ID,
  SESSION_TOKEN,
  SIGN_IN_CODE,
} from '../../dev/inMemoryApi/fixtures';
import { advanceTime, setUpTestEnvironment } from '../../dev/testing/testEnvironment';
import { restoreSession } from './restoreSession';
import { getUnexpiredSignIn, signInWithCode } from './signIn';
import { switchServer } from './switchServer';

const DEFAULT_URL = 'https://default.example.com';
const OTHER_URL = 'https://heat.example.com';

async function restoreEntries(sessionFields: object, chosenUrl: string | null) {
  await setUpTestEnvironment({ cached: true, services: { apiUrl: DEFAULT_URL } });
  const session = { sessionId: SESSION_ID, account: buildAccount(), ...sessionFields };
  await AsyncStorage.multiSet([
    ['tepore.session', JSON.stringify({ version: 1, state: session })],
    ['tepore.server', JSON.stringify({ version: 1, state: { chosenUrl } })],
  ]);
  await restoreSession();
}

test('a session stored without a server belongs to the default one', async () => {
  await restoreEntries({}, null);

  expect(useSessionStore.getState()).toMatchObject({
    token: SESSION_TOKEN,
    serverUrl: DEFAULT_URL,
  });
});

test('a session on a chosen server survives a restart', async () => {
  await restoreEntries({ serverUrl: OTHER_URL }, OTHER_URL);

  expect([useSessionStore.getState().status, getServerUrl()]).toEqual(['signedIn', OTHER_URL]);
});

test.each([
  ['the default server has changed', { serverUrl: 'https://previous.example.com' }, null],
  ['it names no server and another is chosen', {}, OTHER_URL],
])('a session and its cache are discarded if %s', async (_, sessionFields, chosenUrl) => {
  await restoreEntries(sessionFields, chosenUrl);

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', token: null });
  expect(useSnapshotStore.getState().homes).toEqual([]);
});

test.each([
  [DEFAULT_URL, true],
  ['https://previous.example.com', false],
])('a sign-in with a code from %s is resumed: %s', async (serverUrl, isResumed) => {
  await setUpTestEnvironment({ signedIn: false, services: { apiUrl: DEFAULT_URL } });
  const pendingSignIn = { email: 'you@example.com', sentAt: Date.now(), serverUrl };
  useSessionStore.setState({ pendingSignIn });

  expect(getUnexpiredSignIn()).toEqual(isResumed ? pendingSignIn : null);
});

test("the build's default server is normalized like a typed address", async () => {
  await setUpTestEnvironment({ services: { apiUrl: 'https://Default.Example.com:443/' } });

  expect(getServerUrl()).toBe(DEFAULT_URL);
});

test('a token that arrives after a switch of server is discarded', async () => {
  const api = await setUpTestEnvironment({ signedIn: false });
  api.responseDelayMs = 1000;
  const signIn = Promise.allSettled([signInWithCode('you@example.com', SIGN_IN_CODE)]);
  await advanceTime(0);

  await switchServer(OTHER_URL);
  await advanceTime(1000);
  await signIn;

  expect(useSessionStore.getState().token).toBeNull();
});
