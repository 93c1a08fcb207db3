import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePreferenceStore } from '@/localization/usePreferenceStore';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

// Release 1.0.0 wrote these files. Never edit them: give a new field a default instead.
import preferences from '../../dev/testing/release_1_0_0/tepore.preferences.json';
import presence from '../../dev/testing/release_1_0_0/tepore.presence.json';
import session from '../../dev/testing/release_1_0_0/tepore.session.json';
import snapshot from '../../dev/testing/release_1_0_0/tepore.snapshot.json';

test.each([
  ['tepore.preferences', preferences, usePreferenceStore],
  ['tepore.presence', presence, usePresenceStore],
  ['tepore.session', session, useSessionStore],
  ['tepore.snapshot', snapshot, useSnapshotStore],
])('the %s entry of release 1.0.0 opens whole', async (key, entry, store) => {
  await AsyncStorage.setItem(key, JSON.stringify(entry));
  await store.persist.rehydrate();
  expect(store.getState()).toMatchObject(entry.state);
});
